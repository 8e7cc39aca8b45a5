import { calculateServiceLoad } from '@/services/planning/serviceLoad';
import { PUBLISHED_SERVICE_LOADS } from './publishedServiceLoads';

const SMALL_HOME = { floorAreaSqFt: 1000, smallApplianceCircuitCount: 2, laundryCircuitCount: 1 };

function buildInput(loads, home = SMALL_HOME) {
  return {
    ...home,
    loads: loads.map(([category, va, fields]) => ({ name: category, category, va, isNew: false, ...fields })),
  };
}

test.each(PUBLISHED_SERVICE_LOADS)('reproduces $title', ({ method, home, loads, expectedVa }) => {
  expect(calculateServiceLoad(method, buildInput(loads, home)).totalVa).toBeCloseTo(expectedVa, 0);
});

test('counts a heat pump in full and its backup heat at 65%', () => {
  const input = buildInput([
    ['heatPump', 5000],
    ['supplementalHeat', 10_000],
  ]);

  expect(calculateServiceLoad('220.82', input).totalVa).toBe(19_000);
});

test.each([
  [3, 14_000],
  [4, 11_500],
])('counts 10,000 VA of heat in %i units as a total of %i VA', (unitCount, expectedVa) => {
  const input = buildInput([['roomResistanceHeat', 10_000, { unitCount }]]);

  expect(calculateServiceLoad('220.82', input).totalVa).toBe(expectedVa);
});

test('adds nothing for a load that the base load covers', () => {
  expect(calculateServiceLoad('220.82', buildInput([['baseLoad', 1500]])).totalVa).toBe(7500);
});

test('lists each step with its code section', () => {
  const { lineItems } = calculateServiceLoad(
    '120.82',
    buildInput([
      ['cooking', 11_500],
      ['cooling', 3000],
      ['evse', 3840],
    ]),
  );

  expect(lineItems.map(({ section, va }) => `${section} ${va}`)).toEqual([
    '120.82(B) 2000',
    '120.82(B) 4500',
    '120.82(B) 11500',
    '120.82(B) -6000',
    '120.82(C) 3000',
    '120.82(D) 3840',
  ]);
});
