import { getBreakerType, resolvePlacement } from '@/services/panel/breakerTypes';
import { buildPlacement } from '@/test/support/circuitFactories';

function buildLayout(...breakers) {
  return { slotCount: 24, breakers };
}

describe.each([
  ['single', buildPlacement(3)],
  ['double', buildPlacement(3, 2)],
  ['tandem', buildPlacement(3, 1, 'A')],
  ['quadInner', buildPlacement(3, 2, 'B')],
  ['quadOuter', buildPlacement(3, 2, 'A')],
])('the type %s', (type, placement) => {
  test('determines the placement in an empty slot', () => {
    expect(resolvePlacement(buildLayout(), buildPlacement(3), type)).toEqual(placement);
  });

  test('is derived from its placement', () => {
    expect(getBreakerType(placement)).toBe(type);
  });
});

test('a tandem circuit stays in the half that was chosen', () => {
  expect(resolvePlacement(buildLayout(), buildPlacement(3, 1, 'B'), 'tandem')).toEqual(buildPlacement(3, 1, 'B'));
});

test('a quad pair extends upward from a half where it cannot start', () => {
  const layout = buildLayout(buildPlacement(3, 1, 'A'), buildPlacement(5, 1, 'B'));

  expect(resolvePlacement(layout, buildPlacement(5, 1, 'A'), 'quadInner')).toEqual(buildPlacement(3, 2, 'B'));
});

test('a double-pole breaker never extends upward', () => {
  expect(resolvePlacement(buildLayout(), buildPlacement(23), 'double')).toEqual(buildPlacement(23, 2));
});
