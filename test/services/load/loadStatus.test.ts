import { describeLoad, formatLoadPct, getLoadStatus, getStatusLabel, getWorstStatus } from '@/services/load/loadStatus';

test.each([
  [0, 'green'],
  [1679, 'green'],
  [1680, 'yellow'],
  [2160, 'yellow'],
  [2161, 'red'],
])('%d W of 2,400 W is %s', (watts, expected) => {
  expect(getLoadStatus(watts, 2400)).toBe(expected);
});

test.each([
  [0, '0%'],
  [49.5, '50%'],
  [69.96, '69%'],
  [70, '70%'],
  [89.6, '90%'],
  [90, '90%'],
  [90.04, '91%'],
  [99.6, '100%'],
  [100, '100%'],
  [100.04, '101%'],
  [277.8, '278%'],
])('displays a load of %d percent as %s', (loadPct, expected) => {
  expect(formatLoadPct(loadPct)).toBe(expected);
});

test.each([
  ['green', 50, 'OK'],
  ['yellow', 70, 'Near limit'],
  ['red', 100, 'Could trip'],
  ['red', 100.04, 'Overloaded'],
  ['off', 0, 'OFF'],
  ['unknown', 0, 'Load unknown'],
])('labels %s at %d percent as "%s"', (status, loadPct, expected) => {
  expect(getStatusLabel(status, loadPct)).toBe(expected);
});

test.each([
  [[], 'green'],
  [['green', 'unknown'], 'unknown'],
  [['yellow', 'unknown'], 'yellow'],
  [['yellow', 'red', 'green'], 'red'],
])('the worst of %j is %s', (statuses, expected) => {
  expect(getWorstStatus(statuses)).toBe(expected);
});

test('describes a bar to a screen reader by its percentage and status', () => {
  expect(describeLoad('red', 95)).toBe('95%, Could trip');
});
