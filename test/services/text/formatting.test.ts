import { formatAmps, formatCount, formatList, formatWatts } from '@/services/text/formatting';

test.each([
  [0, '0.0 A'],
  [10, '10.0 A'],
  [5.8333, '5.8 A'],
  [0.35, '0.4 A'],
  [19.95, '20.0 A'],
])('formats %d amps as "%s"', (amps, expected) => {
  expect(formatAmps(amps)).toBe(expected);
});

test('groups the thousands of watts', () => {
  expect(formatWatts(13200)).toBe('13,200 W');
});

test.each([
  [0, '0 breakers'],
  [1, '1 breaker'],
  [2, '2 breakers'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'breaker')).toBe(expected);
});

test.each([
  [[], ''],
  [[35], '35'],
  [[35, 37], '35 and 37'],
  [[31, 35, 37], '31, 35 and 37'],
])('formats the list %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
