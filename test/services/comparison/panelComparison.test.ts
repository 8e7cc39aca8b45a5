import { comparePanels } from '@/services/comparison/panelComparison';
import { buildBreaker, buildDevice, buildPanel, buildPanelsById } from '../../support/factories';
import { buildReviewedPanel } from '../../support/planningFactories';

function compareBreakers(firstBreakers, secondBreakers, ...subpanels) {
  const first = buildPanel({ breakers: firstBreakers });
  const second = buildPanel({ breakers: secondBreakers });
  return comparePanels(first, second, buildPanelsById(first, second, ...subpanels));
}

test('matches circuits by position, not by id', () => {
  expect(
    compareBreakers([buildBreaker({ devices: [buildDevice()] })], [buildBreaker({ devices: [buildDevice()] })]).changes,
  ).toEqual([]);
});

test('reports a circuit that is in only one of the panels', () => {
  expect(compareBreakers([buildBreaker({ slot: 1 })], [buildBreaker({ slot: 2 })]).changes).toMatchObject([
    { kind: 'removed', location: 'Slot 1' },
    { kind: 'added', location: 'Slot 2' },
  ]);
});

test('reports a changed rating', () => {
  expect(compareBreakers([buildBreaker({ rating: 15 })], [buildBreaker({ rating: 20 })]).changes).toMatchObject([
    { kind: 'changed', details: ['15 A → 20 A'] },
  ]);
});

test('reports a second device of the same name', () => {
  const lamp = { name: 'Lamp', watts: 60, on: false };

  const { changes } = compareBreakers(
    [buildBreaker({ devices: [buildDevice(lamp)] })],
    [buildBreaker({ devices: [buildDevice(lamp), buildDevice(lamp)] })],
  );

  expect(changes[0].details).toEqual(['Adds Lamp (60 W)']);
});

test('compares the subpanels of feeders at the same position', () => {
  const garage = buildPanel({ name: 'Garage' });
  const garageCopy = buildPanel({ name: 'Garage (copy)', breakers: [buildBreaker({ slot: 4 })] });

  const { changes } = compareBreakers(
    [buildBreaker({ poles: 2, subpanelId: garage.id })],
    [buildBreaker({ poles: 2, subpanelId: garageCopy.id })],
    garage,
    garageCopy,
  );

  expect(changes).toMatchObject([{ kind: 'added', location: 'Garage (copy) · Slot 4' }]);
});

test('counts a tandem as one slot and a double-pole breaker as two', () => {
  const tandem = [buildBreaker({ slotPosition: 'A' }), buildBreaker({ slotPosition: 'B' })];

  expect(compareBreakers(tandem, [buildBreaker({ poles: 2 })]).figures).toContainEqual({
    label: 'Slots used',
    first: '1 of 24',
    second: '2 of 24',
  });
});

test('shows the service load only for a panel whose review is complete', () => {
  const [reviewed, unreviewed] = [buildReviewedPanel(), buildPanel()];

  const { figures } = comparePanels(reviewed, unreviewed, buildPanelsById(reviewed, unreviewed));

  expect(figures).toContainEqual({ label: 'Service load', first: '38 A', second: 'Not known' });
});

test('reports a changed nameplate', () => {
  const { changes } = compareBreakers(
    [buildBreaker({ devices: [buildDevice()] })],
    [buildBreaker({ devices: [buildDevice({ nameplateVa: 900 })] })],
  );

  expect(changes[0].details).toContain('Adds Device (100 W, nameplate 900 W)');
});

test('does not report the circuits of an unreadable subpanel as removed', () => {
  const garage = buildPanel({ breakers: [buildBreaker()] });

  const { changes } = compareBreakers(
    [buildBreaker({ poles: 2, subpanelId: garage.id })],
    [buildBreaker({ poles: 2, subpanelId: 'unreadable' })],
    garage,
  );

  expect(changes).toMatchObject([{ details: ['0 W on → Load unknown'] }]);
});
