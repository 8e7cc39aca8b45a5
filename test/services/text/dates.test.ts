import { formatDay, formatDayAndTime } from '@/services/text/dates';

const NOW = new Date(2027, 0, 8, 9, 30);

test.each([
  ['Today', new Date(2027, 0, 8, 0, 0)],
  ['Jan 7', new Date(2027, 0, 7, 23, 59)],
  ['Jan 8, 2026', new Date(2026, 0, 8, 9, 30)],
])('formats a day as "%s"', (expected, date) => {
  expect(formatDay(date, NOW)).toBe(expected);
});

test('appends the local time to the day', () => {
  expect(formatDayAndTime(new Date(2027, 0, 6, 15, 5), NOW)).toMatch(/^Jan 6, 3:05\sPM$/);
});
