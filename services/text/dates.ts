const timeFormat = new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: '2-digit' });
const monthDayFormat = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric' });
const fullDateFormat = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric', year: 'numeric' });

/** Returns "Today", "Jan 6" or, for another year than that of `now`, "Jan 6, 2026". */
export function formatDay(date: Date, now: Date): string {
  if (date.toDateString() === now.toDateString()) return 'Today';
  return (date.getFullYear() === now.getFullYear() ? monthDayFormat : fullDateFormat).format(date);
}

export function formatDayAndTime(date: Date, now: Date): string {
  return `${formatDay(date, now)}, ${timeFormat.format(date)}`;
}
