import { foldText, truncateText } from '@/services/text/userText';

test.each([
  ['keeps a short text', 'Den', 'Den'],
  ['keeps an emoji whole', 'abcd🏠🏠', 'abcd🏠'],
  ['drops a trailing space', 'Main house', 'Main'],
  ['drops a trailing zero-width joiner', 'abc👨‍👩‍👧', 'abc👨'],
])('truncating to 5 characters %s', (_, text, expected) => {
  expect(truncateText(text, 5)).toBe(expected);
});

test.each([
  ['case', 'KITCHEN', 'kitchen'],
  ['accents', 'Salón', 'salon'],
  ['apostrophe style', 'kid’s room', "kid's room"],
  ['white space', ' living   room ', 'living room'],
])('folding removes differences of %s', (_, text, expected) => {
  expect(foldText(text)).toBe(expected);
});
