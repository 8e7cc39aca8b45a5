import { summarizePanel } from '@/services/load/panelSummary';
import { buildFeeder, buildLoadedBreaker, buildPanelsWithBreakers } from '@/test/support/circuitFactories';
import { buildBreaker, buildPanel, buildPanelsById } from '@/test/support/factories';

test('gives the slot count, main rating and breaker count', () => {
  const panel = buildPanel({ slotCount: 40, mainRating: 150, breakers: [buildBreaker()] });

  expect(summarizePanel(panel, {}).sizeText).toBe('40 slots · 150 A · 1 breaker');
});

test('gives the displayed status of each breaker', () => {
  const panel = buildPanel({ breakers: [buildLoadedBreaker(2400), buildBreaker({ slot: 2, switchOn: false })] });

  expect(summarizePanel(panel, {}).layout.breakers).toMatchObject([
    { slot: 1, status: 'red' },
    { slot: 2, status: 'off' },
  ]);
});

test('names the panel that feeds a subpanel', () => {
  const panelsById = buildPanelsWithBreakers({ home: [buildFeeder('garage')], garage: [] });

  expect(summarizePanel(panelsById.garage, panelsById).parentName).toBe('home');
});

test.each([
  ['Cabin', true],
  ['Rental', false],
])('for "Cabin" beside %j, hasDuplicateName is %j', (otherName, expected) => {
  const panel = buildPanel({ name: 'Cabin' });

  expect(summarizePanel(panel, buildPanelsById(panel, buildPanel({ name: otherName }))).hasDuplicateName).toBe(
    expected,
  );
});
