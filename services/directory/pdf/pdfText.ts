import { grayscale, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import { findGlyph, type Glyph } from '../glyphs';

// Helvetica's proportions, as fractions of the font size.
const CAP_HEIGHT = 0.72;
const X_HEIGHT = 0.54;
const ACCENT_GAP = 0.08;
const ACCENT_HEIGHT = 0.18;

/** An accent's path is in hundredths of the font size. */
const ACCENT_UNITS_PER_EM = 100;
const ACCENT_STROKE_UNITS = 8;
const TALL_LETTER_PATTERN = /[A-ZÆØbdfhklt]/;
const ELLIPSIS = '…';

export const BLACK = grayscale(0);
const WHITE = grayscale(1);

interface TextStyle {
  font: PDFFont;
  size: number;
}

/** The box of one line of text. */
interface TextOptions extends TextStyle {
  x: number;
  width: number;
  centerY: number;
  align?: 'left' | 'center' | 'right';
  isInverted?: boolean;
}

/** Throws for an unprintable character, which the library would silently replace with "?". */
function listGlyphs(text: string): Glyph[] {
  return Array.from(text, (character) => {
    const glyph = findGlyph(character);
    if (!glyph) throw new Error(`no glyph for character "${character}"`);
    return glyph;
  });
}

/** Sums single characters: for a longer text the library measures with kerning, but draws without it. */
export function measureText(text: string, { font, size }: TextStyle): number {
  return listGlyphs(text).reduce((width, glyph) => width + font.widthOfTextAtSize(glyph.baseCharacter, size), 0);
}

function drawAccents(page: PDFPage, glyph: Glyph, centerX: number, baselineY: number, size: number): void {
  const { baseCharacter, accents } = glyph;
  const topAccents = accents.filter(({ anchor }) => anchor === 'top');
  const letterTopY = baselineY + size * (TALL_LETTER_PATTERN.test(baseCharacter) ? CAP_HEIGHT : X_HEIGHT);
  if (baseCharacter === 'i' && topAccents.length > 0) {
    const dotMaskSize = size * 0.2;
    page.drawSquare({ x: centerX - dotMaskSize / 2, y: letterTopY, size: dotMaskSize, color: WHITE });
  }
  for (const accent of accents) {
    const stackedY = letterTopY + size * (ACCENT_GAP + topAccents.indexOf(accent) * ACCENT_HEIGHT);
    page.drawSvgPath(accent.path, {
      x: centerX,
      y: accent.anchor === 'top' ? stackedY : baselineY,
      scale: size / ACCENT_UNITS_PER_EM,
      borderColor: BLACK,
      borderWidth: ACCENT_STROKE_UNITS,
    });
  }
}

/** Draws all of `text` on one line, at a smaller size if it exceeds `options.width`. */
export function drawTextLine(page: PDFPage, text: string, options: TextOptions): void {
  const { font, width, centerY, align = 'left', isInverted } = options;
  const naturalWidth = measureText(text, options);
  const size = naturalWidth > width ? (options.size * width) / naturalWidth : options.size;
  const freeWidth = Math.max(0, width - naturalWidth);
  const glyphs = listGlyphs(text);
  const y = centerY - (size * CAP_HEIGHT) / 2;
  let x = options.x + { left: 0, center: freeWidth / 2, right: freeWidth }[align];

  const baseText = glyphs.map((glyph) => glyph.baseCharacter).join('');
  page.drawText(baseText, { x, y, font, size, color: isInverted ? WHITE : BLACK });
  for (const glyph of glyphs) {
    const glyphWidth = font.widthOfTextAtSize(glyph.baseCharacter, size);
    if (glyph.accents.length > 0) drawAccents(page, glyph, x + glyphWidth / 2, y, size);
    x += glyphWidth;
  }
}

/** Breaks `text` between words. If it needs more than `maxLineCount` lines, the last one ends in an ellipsis. */
export function wrapText(text: string, style: TextStyle, width: number, maxLineCount: number): string[] {
  if (text === '' || maxLineCount < 1) return [];
  const [firstWord = '', ...otherWords] = text.split(' ');
  const completeLines: string[] = [];
  let line = firstWord;
  for (const word of otherWords) {
    if (measureText(`${line} ${word}`, style) <= width) {
      line = `${line} ${word}`;
    } else if (completeLines.length + 1 < maxLineCount) {
      completeLines.push(line);
      line = word;
    } else {
      return [...completeLines, line.replace(/,$/, '') + ELLIPSIS];
    }
  }
  return [...completeLines, line];
}
