import { normalizeText } from '../text/userText';
import { findGlyph } from './glyphs';

// Unicode counts ©, ® and ™ as pictographs, but the fonts have them.
const EMOJI_PATTERN = /(?![©®™])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]/gu;
// Joiners, direction marks, variation selectors and the keycap frame.
const INVISIBLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\u20E3]/gu;

/** Returns `text` without its emoji, or null if nothing else is left or another character cannot be printed. */
export function toPrintableText(text: string): string | null {
  const plainText = normalizeText(text.replace(INVISIBLE_PATTERN, '').replace(EMOJI_PATTERN, ' '));
  return plainText !== '' && Array.from(plainText).every(findGlyph) ? plainText : null;
}
