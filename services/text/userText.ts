/** Trims `text`, collapses its white space, and composes its accents so that "é" counts as one character. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Counts code points, as the panel schema does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Cuts between code points, and drops a trailing space or zero-width joiner. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text)
    .slice(0, maxLength)
    .join('')
    .replace(/[\s\u200D]+$/, '');
}

/** Returns a key that is equal for texts that differ only in case, accents, apostrophe style or white space. */
export function foldText(text: string): string {
  return normalizeText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}
