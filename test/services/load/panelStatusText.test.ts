import { calculatePanelLoad } from '@/services/load/panelLoad';
import { describeLegImbalance, describeMainStatus, describeWorstStatus } from '@/services/load/panelStatusText';
import { buildFeeder, buildLoadedBreaker } from '@/test/support/circuitFactories';
import { buildPanel } from '@/test/support/factories';

const BREAKERS_BY_CONDITION = {
  'no load': [],
  'a yellow circuit': [buildLoadedBreaker(1800)],
  'two red circuits': [buildLoadedBreaker(2300, { slot: 1 }), buildLoadedBreaker(2300, { slot: 3 })],
  'a yellow leg 2': [buildLoadedBreaker(5400, { slot: 3, rating: 125 })],
  'an overloaded leg 1': [buildLoadedBreaker(7500, { slot: 1, rating: 125 })],
  'a red main': [buildLoadedBreaker(14000, { poles: 2, rating: 125 })],
  'an unreadable subpanel': [buildFeeder('unreadable')],
};

function calculate60AmpLoad(condition) {
  return calculatePanelLoad(buildPanel({ mainRating: 60, breakers: BREAKERS_BY_CONDITION[condition] }), {});
}

test.each([
  ['no load', 'All OK', 'green'],
  ['a yellow circuit', '1 near limit', 'yellow'],
  ['two red circuits', '2 could trip', 'red'],
  ['a yellow leg 2', 'Leg 2 near limit', 'yellow'],
  ['a red main', 'Main could trip', 'red'],
  ['an unreadable subpanel', 'Load unknown', 'unknown'],
])('the worst status of a panel with %s reads "%s"', (condition, text, status) => {
  expect(describeWorstStatus(calculate60AmpLoad(condition))).toEqual({ status, text });
});

test.each([
  ['two red circuits', 'Both supply wires (legs) are OK', 'green'],
  ['an overloaded leg 1', 'Uneven load: leg 1 overloaded', 'red'],
  ['a red main', 'Main could trip', 'red'],
  ['an unreadable subpanel', 'A subpanel could not be read', 'unknown'],
])('the main breaker of a panel with %s reads "%s"', (condition, text, status) => {
  expect(describeMainStatus(calculate60AmpLoad(condition))).toEqual({ status, text });
});

test('reports no imbalance when the legs are no worse than the main', () => {
  expect(describeLegImbalance(calculate60AmpLoad('a red main'))).toBeNull();
});

test('the worst status covers the main of a subpanel', () => {
  const garage = buildPanel({ id: 'garage', mainRating: 60, breakers: BREAKERS_BY_CONDITION['a red main'] });
  const home = buildPanel({ breakers: [{ ...buildFeeder('garage'), rating: 100 }] });

  expect(describeWorstStatus(calculatePanelLoad(home, { garage })).text).toBe('Subpanel could trip');
});
