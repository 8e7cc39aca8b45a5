import { findNextVacancy, listVacancies } from '@/services/panel/vacancies';
import { buildPlacement } from '@/test/support/circuitFactories';

test('lists the empty slots and the free halves', () => {
  expect(listVacancies({ slotCount: 4, breakers: [buildPlacement(1, 2, 'B'), buildPlacement(2)] })).toEqual([
    buildPlacement(1, 1, 'A'),
    buildPlacement(3, 1, 'B'),
    buildPlacement(4),
  ]);
});

test.each([
  ['the slot below', [buildPlacement(3)], buildPlacement(5)],
  ['below both slots of a double-pole breaker', [buildPlacement(3, 2)], buildPlacement(7)],
  ['the other half of a tandem', [buildPlacement(3, 1, 'A')], buildPlacement(3, 1, 'B')],
  ['at the top of the other side when none is below', [buildPlacement(3), buildPlacement(5, 2)], buildPlacement(2)],
  ['above when no other remains', [2, 3, 4, 5, 6, 7, 8].map((slot) => buildPlacement(slot)), buildPlacement(1)],
  ['undefined in a full panel', [1, 2, 5, 6].map((slot) => buildPlacement(slot, 2)), undefined],
])('the next vacancy after slot 3 of 8 is %s', (_, breakers, expected) => {
  expect(findNextVacancy({ slotCount: 8, breakers }, 3)).toEqual(expected);
});
