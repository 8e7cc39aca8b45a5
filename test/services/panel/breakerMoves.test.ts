import { formatSlots } from '@/services/panel/breakerLabels';
import { listBreakerDestinations, moveBreaker } from '@/services/panel/breakerMoves';
import {
  buildFeeder,
  buildLoadedBreaker,
  buildPanelsWithBreakers,
  buildPlacement,
} from '@/test/support/circuitFactories';
import { buildBreaker, buildPanel } from '@/test/support/factories';

function moveFirstBreaker(breakers, destination) {
  const panelsById = buildPanelsWithBreakers({ home: breakers, garage: [] });
  return moveBreaker(panelsById, { panelId: 'home', breakerId: breakers[0].id }, destination).home.breakers;
}

test.each([
  ['devices', buildLoadedBreaker(100, { poles: 2 })],
  ['subpanel', buildFeeder('garage')],
])('moves a breaker with its %s', (_, breaker) => {
  expect(moveFirstBreaker([breaker], buildPlacement(8, 2))).toEqual([{ ...breaker, slot: 8 }]);
});

test('moves a double-pole breaker onto its own lower slot', () => {
  expect(moveFirstBreaker([buildBreaker({ poles: 2 })], buildPlacement(3, 2))).toMatchObject([{ slot: 3 }]);
});

test.each([
  ['single-pole breakers', buildPlacement(1), buildPlacement(8)],
  ['double-pole breakers', buildPlacement(1, 2), buildPlacement(8, 2)],
  ['circuits of one tandem', buildPlacement(1, 1, 'A'), buildPlacement(1, 1, 'B')],
  ['pairs of one quad', buildPlacement(1, 2, 'A'), buildPlacement(1, 2, 'B')],
])('swaps two %s', (_, source, destination) => {
  const movedBreaker = buildLoadedBreaker(100, source);
  const otherBreaker = buildLoadedBreaker(200, destination);

  expect(moveFirstBreaker([movedBreaker, otherBreaker], destination)).toEqual([
    { ...movedBreaker, ...destination },
    { ...otherBreaker, ...source },
  ]);
});

test.each([
  ['onto a larger breaker', buildPlacement(1), buildPlacement(8), 'Slot 8 is in use.'],
  ['onto half of an equal breaker', buildPlacement(1, 2), buildPlacement(10, 2), 'Slot 10 is in use.'],
  ['past the last row', buildPlacement(1, 2), buildPlacement(23, 2), 'Slot 23 is the last on this side.'],
  ['that changes the size', buildPlacement(1), buildPlacement(8, 2), 'Slot 8 holds a breaker of another size.'],
])('refuses a move %s', (_, source, destination, message) => {
  expect(() => moveFirstBreaker([buildBreaker(source), buildBreaker({ slot: 8, poles: 2 })], destination)).toThrow(
    message,
  );
});

test.each([
  [
    'a single-pole breaker',
    ['3', '5'],
    [buildPlacement(1), buildPlacement(2, 2), buildPlacement(3), buildPlacement(6, 1, 'A')],
  ],
  ['a double-pole breaker', ['2/4', '3/5'], [buildPlacement(1, 2), buildPlacement(2, 2)]],
  ['a tandem circuit', ['1B', '6A'], [buildPlacement(1, 1, 'A'), buildPlacement(2, 2), buildPlacement(3, 2)]],
  ['a double-pole breaker without free slots', [], [buildPlacement(1, 2), buildPlacement(4), buildPlacement(5)]],
])('the destinations of %s in a 6-slot panel are %j', (_, expected, placements) => {
  const panel = buildPanel({ slotCount: 6, breakers: placements.map(buildBreaker) });

  expect(listBreakerDestinations(panel, panel.breakers[0]).map(({ placement }) => formatSlots(placement))).toEqual(
    expected,
  );
});
