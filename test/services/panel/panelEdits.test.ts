import { removePanel, updatePanel } from '@/services/panel/panelEdits';
import { buildFeeder, buildPanelsWithBreakers, buildPlacement } from '@/test/support/circuitFactories';
import { buildBreaker, buildPanel, buildPanelsById } from '@/test/support/factories';

function update40SlotPanel(breakerFields, settings) {
  const panel = buildPanel({ id: 'home', slotCount: 40, breakers: breakerFields.map(buildBreaker) });
  return updatePanel(buildPanelsById(panel), 'home', settings).home;
}

describe('updatePanel', () => {
  test('shrinks down to the last occupied slot', () => {
    expect(update40SlotPanel([buildPlacement(28, 2)], { slotCount: 30 })).toMatchObject({
      slotCount: 30,
      breakers: [{ slot: 28 }],
    });
  });

  test.each([
    ['Slot 35 is in use', [buildPlacement(35)]],
    ['Slot 31 is in use', [buildPlacement(29, 2)]],
    ['Slot 32 is in use', [buildPlacement(32, 1, 'A'), buildPlacement(32, 1, 'B')]],
    ['Slots 33, 35 and 40 are in use', [buildPlacement(40), buildPlacement(33, 2), buildPlacement(1)]],
  ])('refuses to shrink to 30 slots with "%s"', (message, placements) => {
    expect(() => update40SlotPanel(placements, { slotCount: 30 })).toThrow(message);
  });

  test('allows a main rating below the rating of a breaker', () => {
    expect(update40SlotPanel([{ rating: 125 }], { mainRating: 60 }).mainRating).toBe(60);
  });
});

describe('removePanel', () => {
  const panelsById = buildPanelsWithBreakers({ home: [buildFeeder('garage')], garage: [] });

  test('disconnects the feeder of the removed panel', () => {
    expect(removePanel(panelsById, 'garage').home.breakers).toMatchObject([{ subpanelId: null }]);
  });

  test('keeps the subpanels of the removed panel', () => {
    expect(Object.keys(removePanel(panelsById, 'home'))).toEqual(['garage']);
  });
});
