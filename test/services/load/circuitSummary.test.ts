import { listCircuitsWithStatus, summarizeCircuit } from '@/services/load/circuitSummary';
import { buildFeeder, buildLoadedBreaker, buildPanelsWithBreakers } from '@/test/support/circuitFactories';
import { buildBreaker, buildPanel } from '@/test/support/factories';

test.each([
  ['garage', 'Slot 7 · Left side, row 4'],
  ['home', 'Garage · Slot 7 · Left side, row 4'],
])('from panel %j, a circuit in the garage is located at "%s"', (currentPanelId, expected) => {
  const circuit = { panel: buildPanel({ id: 'garage', name: 'Garage' }), breaker: buildBreaker({ slot: 7 }) };

  expect(summarizeCircuit(circuit, currentPanelId, {}).location).toBe(expected);
});

test.each([
  [true, ['inHome', 'inGarage']],
  [false, ['inHome']],
])('with a feeder whose switchOn is %j, the red circuits are %j', (switchOn, expectedIds) => {
  const panelsById = buildPanelsWithBreakers({
    home: [
      buildFeeder('garage', { switchOn }),
      buildLoadedBreaker(2400, { id: 'inHome', slot: 2 }),
      buildLoadedBreaker(1800, { slot: 4 }),
    ],
    garage: [buildLoadedBreaker(2400, { id: 'inGarage' })],
  });

  expect(listCircuitsWithStatus(panelsById.home, panelsById, 'red').map(({ breaker }) => breaker.id)).toEqual(
    expectedIds,
  );
});
