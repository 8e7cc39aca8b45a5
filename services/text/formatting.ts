const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatWatts(watts: number): string {
  return `${formatInteger(watts)} W`;
}

/** Rounds half up to one decimal. `toFixed` alone rounds 0.35 down, because of its binary representation. */
export function formatAmps(amps: number): string {
  return `${(Math.round(amps * 10) / 10).toFixed(1)} A`;
}

/** Returns "1 panel" or "3 panels". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items: readonly (string | number)[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
