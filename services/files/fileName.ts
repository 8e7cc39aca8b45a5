import { normalizeText } from '../text/userText';

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** `toISOString` would give the date in UTC, which is already tomorrow on a US evening. */
function formatLocalIsoDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Returns "Loadline-Main-house-backup-2027-01-08.json". Only the letters and digits of `title` are kept. */
export function createFileName(title: string, date: Date, extension: string): string {
  const words = normalizeText(title).replace(/['’]/g, '').match(WORD_PATTERN) ?? [];
  return `${['Loadline', ...words, formatLocalIsoDate(date)].join('-')}.${extension}`;
}
