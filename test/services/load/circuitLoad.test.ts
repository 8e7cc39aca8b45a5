import { calculateCircuitLoad, formatCircuitAmps, getDisplayStatus } from '@/services/load/circuitLoad';
import { buildFeeder, buildLoadedBreaker, buildPanelsWithBreakers } from '@/test/support/circuitFactories';
import { buildBreaker, buildDevice } from '@/test/support/factories';

describe('a branch circuit', () => {
  test.each([
    { watts: 1200, poles: 1, rating: 20, circuitAmps: 10, loadPct: 50, status: 'green' },
    { watts: 1680, poles: 1, rating: 20, circuitAmps: 14, loadPct: 70, status: 'yellow' },
    { watts: 2280, poles: 1, rating: 20, circuitAmps: 19, loadPct: 95, status: 'red' },
    { watts: 1620, poles: 1, rating: 15, circuitAmps: 13.5, loadPct: 90, status: 'yellow' },
    { watts: 3600, poles: 1, rating: 15, circuitAmps: 30, loadPct: 200, status: 'red' },
    { watts: 7200, poles: 2, rating: 40, circuitAmps: 30, loadPct: 75, status: 'yellow' },
    { watts: 7560, poles: 2, rating: 45, circuitAmps: 31.5, loadPct: 70, status: 'yellow' },
  ])(
    '$watts W on a $poles-pole $rating A breaker is $circuitAmps A, $status',
    ({ watts, poles, rating, ...expected }) => {
      const breaker = buildLoadedBreaker(watts, { poles, rating });

      expect(calculateCircuitLoad(breaker, {})).toEqual({ circuitWatts: watts, ...expected });
    },
  );

  test('sums only the devices that are switched on', () => {
    const devices = [buildDevice({ watts: 1200 }), buildDevice({ watts: 480 }), buildDevice({ watts: 600, on: false })];

    expect(calculateCircuitLoad(buildBreaker({ devices }), {}).circuitWatts).toBe(1680);
  });

  test('uses the voltage of the circuit, not that of the preset', () => {
    const breaker = buildBreaker({ devices: [buildDevice({ watts: 7200, presetKey: 'evCharger' })] });

    expect(calculateCircuitLoad(breaker, {}).circuitAmps).toBe(60);
  });

  test('has no load while its breaker is off', () => {
    const breaker = buildLoadedBreaker(2400, { switchOn: false });

    expect(calculateCircuitLoad(breaker, {})).toMatchObject({ circuitWatts: 0, circuitAmps: 0, loadPct: 0 });
  });
});

describe('a feeder', () => {
  test('carries the watts of its subpanels at every depth', () => {
    const panelsById = buildPanelsWithBreakers({
      garage: [buildLoadedBreaker(1200), buildFeeder('shed', { slot: 2 })],
      shed: [buildLoadedBreaker(300)],
    });

    expect(calculateCircuitLoad(buildFeeder('garage'), panelsById).circuitWatts).toBe(1500);
  });

  test('takes its amps and status from its higher leg', () => {
    const panelsById = buildPanelsWithBreakers({
      garage: [buildLoadedBreaker(600, { slot: 1 }), buildLoadedBreaker(3600, { slot: 3 })],
    });

    expect(calculateCircuitLoad(buildFeeder('garage', { rating: 30 }), panelsById)).toEqual({
      circuitWatts: 4200,
      circuitAmps: 30,
      loadPct: 100,
      status: 'red',
    });
  });

  test('has an unknown status when a nested subpanel cannot be read', () => {
    const panelsById = buildPanelsWithBreakers({ garage: [buildFeeder('unreadable')] });

    expect(calculateCircuitLoad(buildFeeder('garage'), panelsById).status).toBe('unknown');
  });

  test('is red when the readable part of its load is already red', () => {
    const panelsById = buildPanelsWithBreakers({
      garage: [buildFeeder('unreadable'), buildLoadedBreaker(7000, { slot: 2 })],
    });

    expect(calculateCircuitLoad(buildFeeder('garage'), panelsById).status).toBe('red');
  });
});

test.each([
  ['a loaded breaker', ['5.8 A', 'green'], buildLoadedBreaker(700)],
  ['a switched-off breaker', ['OFF', 'off'], buildLoadedBreaker(700, { switchOn: false })],
  ['the feeder of an unreadable subpanel', ['? A', 'unknown'], buildFeeder('unreadable')],
])('%s is displayed as %j', (_, expected, breaker) => {
  const load = calculateCircuitLoad(breaker, {});

  expect([formatCircuitAmps(breaker, load), getDisplayStatus(breaker, load)]).toEqual(expected);
});
