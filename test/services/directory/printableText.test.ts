import { Encodings } from '@cantoo/pdf-lib/standard-fonts';
import { findGlyph } from '@/services/directory/glyphs';
import { toPrintableText } from '@/services/directory/printableText';

test.each(['Café “Niño’s” – ½', 'Łazienka', 'Kuchyně', 'Phòng ngủ, bếp', 'Lānai', 'Işık', 'Jacuzzi® ™ ©', 'What?'])(
  'keeps %s',
  (text) => {
    expect(toPrintableText(text)).toBe(text);
  },
);

test.each([
  ['🍳 Kitchen', 'Kitchen'],
  ['Kids👨‍👩‍👧room', 'Kids room'],
  ['Den 👍🏽 🇺🇸 ❤️', 'Den'],
  ['Unit 1️⃣', 'Unit 1'],
])('omits the emoji of %s', (text, expectedText) => {
  expect(toPrintableText(text)).toBe(expectedText);
});

test('composes a letter and its combining accent', () => {
  expect(toPrintableText('Cafe\u0301')).toBe('Café');
});

test.each(['厨房', 'Кухня', 'Den מטבח', '🔥', 'a ≠ b', 'a\u0000b'])('returns null for %j', (text) => {
  expect(toPrintableText(text)).toBeNull();
});

test('the base characters of the glyphs are exactly those that the PDF library can encode', () => {
  const glyphs = Array.from({ length: 0x10000 }, (_, codePoint) => findGlyph(String.fromCodePoint(codePoint)));
  const baseCodePoints = glyphs.filter(Boolean).map(({ baseCharacter }) => baseCharacter.codePointAt(0));

  expect(new Set(baseCodePoints)).toEqual(new Set(Encodings.WinAnsi.supportedCodePoints));
});
