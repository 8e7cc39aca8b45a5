import { calculatePanelLoad } from '@/services/load/panelLoad';
import { buildFeeder, buildLoadedBreaker, buildPanelsWithBreakers } from '@/test/support/circuitFactories';
import { buildPanel } from '@/test/support/factories';

function calculate100AmpLoad(breakers, breakersBySubpanelId = {}) {
  return calculatePanelLoad(buildPanel({ mainRating: 100, breakers }), buildPanelsWithBreakers(breakersBySubpanelId));
}

describe('the main', () => {
  test('is green and unloaded in an empty panel', () => {
    expect(calculate100AmpLoad([])).toMatchObject({ totalWatts: 0, mainAmps: 0, mainPct: 0, worstStatus: 'green' });
  });

  test('divides the watts of the active circuits by 240', () => {
    const load = calculate100AmpLoad([
      buildLoadedBreaker(1200, { slot: 1 }),
      buildLoadedBreaker(4800, { slot: 2, poles: 2 }),
      buildLoadedBreaker(900, { slot: 3, switchOn: false }),
    ]);

    expect(load).toMatchObject({ totalWatts: 6000, mainAmps: 25, mainPct: 25 });
  });

  test.each([
    [16799, 'green'],
    [16800, 'yellow'],
    [21600, 'yellow'],
    [21601, 'red'],
  ])('at %d W on 100 A is %s', (watts, expected) => {
    expect(calculate100AmpLoad([buildLoadedBreaker(watts, { poles: 2 })]).mainStatus).toBe(expected);
  });

  test('is measured against the label rating in a panel without a main breaker', () => {
    const panel = buildPanel({ hasMainBreaker: false, mainRating: 125, breakers: [buildLoadedBreaker(6000)] });

    expect(calculatePanelLoad(panel, {}).mainPct).toBe(20);
  });
});

describe('the legs', () => {
  test.each([
    [{ slot: 1 }, 10, 0],
    [{ slot: 2 }, 10, 0],
    [{ slot: 3 }, 0, 10],
    [{ slot: 4 }, 0, 10],
    [{ slot: 5 }, 10, 0],
    [{ slot: 3, slotPosition: 'A' }, 0, 10],
    [{ slot: 3, slotPosition: 'B' }, 0, 10],
    [{ slot: 3, poles: 2 }, 5, 5],
    [{ slot: 3, poles: 2, slotPosition: 'B' }, 5, 5],
  ])('1,200 W at %j is %d A on leg 1 and %d A on leg 2', (placement, leg1Amps, leg2Amps) => {
    expect(calculate100AmpLoad([buildLoadedBreaker(1200, placement)])).toMatchObject({ leg1Amps, leg2Amps });
  });

  test('one overloaded leg makes the panel red while the main and every circuit are green', () => {
    const breakers = [1, 2, 5, 6].map((slot) => buildLoadedBreaker(3300, { slot, rating: 40 }));

    expect(calculate100AmpLoad(breakers)).toMatchObject({
      mainAmps: 55,
      mainStatus: 'green',
      leg1Amps: 110,
      leg1Status: 'red',
      leg2Status: 'green',
      redCircuitCount: 0,
      worstStatus: 'red',
    });
  });
});

test('counts the red and the yellow circuits', () => {
  const breakers = [2400, 1800, 1800, 100].map((watts, index) => buildLoadedBreaker(watts, { slot: index + 1 }));

  expect(calculate100AmpLoad(breakers)).toMatchObject({
    redCircuitCount: 1,
    yellowCircuitCount: 2,
    worstStatus: 'red',
  });
});

describe('a subpanel', () => {
  const garage = [buildLoadedBreaker(2400, { slot: 1 })];

  test.each([
    [true, 2400],
    [false, 0],
  ])('behind a feeder with switchOn %j adds %d W to the total', (switchOn, expected) => {
    expect(calculate100AmpLoad([buildFeeder('garage', { switchOn })], { garage }).totalWatts).toBe(expected);
  });

  test.each([
    [true, { redCircuitCount: 1, worstStatus: 'red' }],
    [false, { redCircuitCount: 0, worstStatus: 'green' }],
  ])('with a red circuit behind a feeder with switchOn %j gives %j', (switchOn, expected) => {
    expect(calculate100AmpLoad([buildFeeder('garage', { switchOn })], { garage })).toMatchObject(expected);
  });

  test.each([
    [1, { leg1Amps: 20, leg2Amps: 0 }],
    [3, { leg1Amps: 0, leg2Amps: 20 }],
  ])('has its leg 1 on the leg of a feeder in slot %d', (slot, expected) => {
    expect(calculate100AmpLoad([buildFeeder('garage', { slot })], { garage })).toMatchObject(expected);
  });

  test('has its legs swapped twice by two nested feeders on leg 2', () => {
    const load = calculate100AmpLoad([buildFeeder('barn', { slot: 3 })], {
      barn: [buildFeeder('garage', { slot: 3 })],
      garage,
    });

    expect(load).toMatchObject({ leg1Amps: 20, leg2Amps: 0 });
  });

  test('that cannot be read keeps the panel from showing as green', () => {
    expect(calculate100AmpLoad([buildFeeder('unreadable')])).toMatchObject({
      mainStatus: 'unknown',
      worstStatus: 'unknown',
    });
  });
});
