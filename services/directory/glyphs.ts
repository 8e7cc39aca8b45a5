/** The characters of the WinAnsi encoding, to which the standard PDF fonts are limited. */
const WIN_ANSI_PATTERN = /^[\x20-\x7E\xA0-\xFF€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]$/;

export interface Accent {
  /** An SVG path in hundredths of the font size. Its origin is at the letter's horizontal center, and y points down. */
  path: string;
  /** Whether the origin is above the letter or on the baseline. */
  anchor: 'top' | 'baseline';
}

/** A character of the font, and the accents to draw on it. */
export interface Glyph {
  baseCharacter: string;
  accents: Accent[];
}

const ACCENTS_BY_COMBINING_MARK: Record<string, Accent> = {
  '\u0300': { anchor: 'top', path: 'M-9 -13 L5 0' }, // grave
  '\u0301': { anchor: 'top', path: 'M-5 0 L9 -13' }, // acute
  '\u0302': { anchor: 'top', path: 'M-13 0 L0 -11 L13 0' }, // circumflex
  '\u0303': { anchor: 'top', path: 'M-16 -2 C-7 -20 7 8 16 -10' }, // tilde
  '\u0304': { anchor: 'top', path: 'M-16 -4 L16 -4' }, // macron
  '\u0306': { anchor: 'top', path: 'M-13 -13 C-11 3 11 3 13 -13' }, // breve
  '\u0307': { anchor: 'top', path: 'M0 -11 L0 0' }, // dot above
  '\u0308': { anchor: 'top', path: 'M-10 -11 L-10 0 M10 -11 L10 0' }, // diaeresis
  '\u0309': { anchor: 'top', path: 'M-8 -16 C12 -22 12 -7 0 -6 L0 2' }, // hook above
  '\u030A': { anchor: 'top', path: 'M0 0 C-12 0 -12 -17 0 -17 C12 -17 12 0 0 0' }, // ring
  '\u030B': { anchor: 'top', path: 'M-12 0 L-2 -13 M5 0 L15 -13' }, // double acute
  '\u030C': { anchor: 'top', path: 'M-13 -13 L0 -2 L13 -13' }, // caron
  '\u031B': { anchor: 'baseline', path: 'M20 -44 C34 -44 36 -52 35 -64' }, // horn
  '\u0323': { anchor: 'baseline', path: 'M0 9 L0 20' }, // dot below
  '\u0326': { anchor: 'baseline', path: 'M3 8 L-4 24' }, // comma below
  '\u0327': { anchor: 'baseline', path: 'M0 0 L0 7 C14 9 10 24 -8 19' }, // cedilla
  '\u0328': { anchor: 'baseline', path: 'M16 -2 C0 10 6 23 23 16' }, // ogonek
};

/** The characters that Unicode does not decompose into a WinAnsi character and combining marks. */
const SUBSTITUTE_GLYPHS: Record<string, Glyph> = {
  Ł: { baseCharacter: 'L', accents: [{ anchor: 'baseline', path: 'M-31 -24 L6 -48' }] },
  ł: { baseCharacter: 'l', accents: [{ anchor: 'baseline', path: 'M-15 -28 L15 -48' }] },
  Đ: { baseCharacter: '\xD0', accents: [] },
  đ: { baseCharacter: 'd', accents: [{ anchor: 'baseline', path: 'M-2 -62 L32 -62' }] },
  // Any top accent replaces the dot of an "i", so an empty one gives the dotless letter.
  ı: { baseCharacter: 'i', accents: [{ anchor: 'top', path: 'M0 0' }] },
  '\u02BB': { baseCharacter: '‘', accents: [] }, // okina
  '\u02BC': { baseCharacter: '’', accents: [] }, // modifier apostrophe
  '\u2010': { baseCharacter: '-', accents: [] }, // hyphen
  '\u2011': { baseCharacter: '-', accents: [] }, // non-breaking hyphen
  '\u2032': { baseCharacter: "'", accents: [] }, // prime
  '\u2033': { baseCharacter: '"', accents: [] }, // double prime
  '\u2212': { baseCharacter: '–', accents: [] }, // minus
};

/** Returns how to print `character`, or undefined if it cannot be printed. */
export function findGlyph(character: string): Glyph | undefined {
  if (WIN_ANSI_PATTERN.test(character)) return { baseCharacter: character, accents: [] };
  const [baseCharacter = '', ...marks] = character.normalize('NFD');
  const accents = marks.flatMap((mark) => ACCENTS_BY_COMBINING_MARK[mark] ?? []);
  const isComposable = WIN_ANSI_PATTERN.test(baseCharacter) && accents.length === marks.length;
  return isComposable ? { baseCharacter, accents } : SUBSTITUTE_GLYPHS[character];
}
