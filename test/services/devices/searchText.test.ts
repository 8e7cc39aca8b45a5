import { containsTerm, createSearchText } from '@/services/devices/searchText';

test.each([
  ['Refrigerator', 'refrigerator', 'fridge', true],
  ['Central AC', 'centralAc', 'ac', true],
  ['Gas furnace', 'gasFurnace', 'ac', false],
  ['Dishwasher', 'dishwasher', 'wash', true],
])('for %s with presetKey %s, the term "%s" matches: %j', (name, presetKey, term, expected) => {
  expect(containsTerm(createSearchText(name, presetKey), term)).toBe(expected);
});
