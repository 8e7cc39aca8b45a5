import { findPlacementConflict, getPositionKey, listPositions } from '@/services/panel/placement';
import { buildPlacement } from '@/test/support/circuitFactories';

test.each([
  ['a single-pole breaker', ['3A', '3B'], buildPlacement(3)],
  ['a double-pole breaker', ['3A', '3B', '5A', '5B'], buildPlacement(3, 2)],
  ['the upper circuit of a tandem', ['3A'], buildPlacement(3, 1, 'A')],
  ['the lower circuit of a tandem', ['3B'], buildPlacement(3, 1, 'B')],
  ['the inner pair of a quad', ['3B', '5A'], buildPlacement(3, 2, 'B')],
  ['the outer pair of a quad', ['3A', '5B'], buildPlacement(3, 2, 'A')],
])('in slot 3, %s occupies %j', (_, expected, placement) => {
  expect(listPositions(placement).map(getPositionKey)).toEqual(expected);
});

describe('a 24-slot panel', () => {
  test.each([
    ['a single-pole breaker in the last slot', buildPlacement(24), []],
    ['a double-pole breaker that ends in the last slot', buildPlacement(22, 2), []],
    ['a breaker across from a double-pole breaker', buildPlacement(4), [buildPlacement(3, 2)]],
    ['a circuit in the free half of a tandem', buildPlacement(3, 1, 'B'), [buildPlacement(3, 1, 'A')]],
    ['an inner pair inside an outer pair', buildPlacement(3, 2, 'B'), [buildPlacement(3, 2, 'A')]],
    [
      'an inner pair between two circuits',
      buildPlacement(3, 2, 'B'),
      [buildPlacement(3, 1, 'A'), buildPlacement(5, 1, 'B')],
    ],
  ])('accepts %s', (_, placement, breakers) => {
    expect(findPlacementConflict({ slotCount: 24, breakers }, placement)).toBeNull();
  });

  test.each([
    [buildPlacement(0), 'This panel has no slot 0'],
    [buildPlacement(25), 'This panel has no slot 25'],
    [buildPlacement(23, 2), 'Slot 23 is the last on this side'],
    [buildPlacement(24, 2, 'B'), 'Slot 24 is the last on this side'],
  ])('refuses %j with "%s"', (placement, expected) => {
    expect(findPlacementConflict({ slotCount: 24, breakers: [] }, placement)).toBe(expected);
  });

  test.each([
    ['a breaker on another', buildPlacement(5), buildPlacement(5)],
    ['a breaker on the lower slot of a double-pole breaker', buildPlacement(5), buildPlacement(3, 2)],
    ['a double-pole breaker above an occupied slot', buildPlacement(3, 2), buildPlacement(5)],
    ['a full-size breaker on a half-filled slot', buildPlacement(5), buildPlacement(5, 1, 'B')],
    ['a tandem circuit on a full-size breaker', buildPlacement(5, 1, 'B'), buildPlacement(5)],
    ['an inner pair on a tandem circuit', buildPlacement(3, 2, 'B'), buildPlacement(5, 1, 'A')],
    ['an outer pair on a tandem circuit', buildPlacement(3, 2, 'A'), buildPlacement(5, 1, 'B')],
  ])('refuses %s', (_, placement, occupant) => {
    expect(findPlacementConflict({ slotCount: 24, breakers: [occupant] }, placement)).toBe('Slot 5 is in use');
  });

  test('names every slot in conflict', () => {
    const breakers = [buildPlacement(5), buildPlacement(3)];

    expect(findPlacementConflict({ slotCount: 24, breakers }, buildPlacement(3, 2))).toBe('Slots 3 and 5 are in use');
  });
});
