import { parseName, parseOptionalText } from '@/services/text/fieldInput';

test.each([
  ['trims it', '  Main house ', 'Main house'],
  ['collapses inner white space', 'Main \n\t house', 'Main house'],
  ['keeps accents', 'Chalet d’été', 'Chalet d’été'],
  ['keeps emoji sequences', '👨‍👩‍👧 Home', '👨‍👩‍👧 Home'],
  ['accepts 40 characters', 'a'.repeat(40), 'a'.repeat(40)],
  ['counts an emoji as one character', '🏠'.repeat(40), '🏠'.repeat(40)],
  ['counts a letter and its combining accent as one character', 'e\u0301'.repeat(40), '\u00E9'.repeat(40)],
])('parsing a name %s', (_, text, expected) => {
  expect(parseName(text, 40)).toEqual({ value: expected, error: null });
});

test.each(['', '   ', '\t\n', '\u00A0'])('refuses the blank name %j', (text) => {
  expect(parseName(text, 40)).toEqual({ value: null, error: 'Enter a name.' });
});

test('refuses a name above the maximum length', () => {
  expect(parseName('a'.repeat(41), 40)).toEqual({ value: null, error: 'Use 40 characters or fewer.' });
});

test('accepts blank optional text as empty', () => {
  expect(parseOptionalText('  ', 30)).toEqual({ value: '', error: null });
});
