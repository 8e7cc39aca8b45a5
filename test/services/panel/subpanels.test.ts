import { isSuppliedFrom, listPanelsByHome, listTreeCircuits } from '@/services/panel/subpanels';
import { buildFeeder, buildPanelsWithBreakers } from '@/test/support/circuitFactories';
import { buildBreaker, buildPanel, buildPanelsById } from '@/test/support/factories';

test('lists the circuits of a panel in slot order, then those of its subpanels', () => {
  const panelsById = buildPanelsWithBreakers({
    garage: [buildBreaker({ id: 'inGarage' })],
    home: [
      buildBreaker({ id: 'lower', slot: 10, slotPosition: 'B' }),
      buildBreaker({ id: 'upper', slot: 10, slotPosition: 'A' }),
      buildFeeder('garage', { id: 'feeder', slot: 2 }),
    ],
  });

  expect(listTreeCircuits(panelsById.home, panelsById).map(({ breaker }) => breaker.id)).toEqual([
    'feeder',
    'upper',
    'lower',
    'inGarage',
  ]);
});

test('orders homes by the last edit of any of their panels, each followed by its subpanels', () => {
  const panelsById = buildPanelsById(
    buildPanel({ id: 'cabin', updatedAt: '2026-02-01T00:00:00Z' }),
    buildPanel({ id: 'garage', updatedAt: '2026-03-01T00:00:00Z' }),
    buildPanel({ id: 'home', updatedAt: '2026-01-01T00:00:00Z', breakers: [buildFeeder('garage')] }),
  );

  expect(listPanelsByHome(panelsById).map(({ id }) => id)).toEqual(['home', 'garage', 'cabin']);
});

test.each([
  ['garage', true],
  ['home', false],
])('below a switched-off feeder in "home", a nested subpanel is supplied from %j: %j', (ancestorId, expected) => {
  const panelsById = buildPanelsWithBreakers({
    home: [buildFeeder('garage', { switchOn: false })],
    garage: [buildFeeder('shed')],
    shed: [],
  });

  expect(isSuppliedFrom('shed', ancestorId, panelsById)).toBe(expected);
});
