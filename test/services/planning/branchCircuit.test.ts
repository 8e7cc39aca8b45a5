import { sizeBranchCircuit } from '@/services/planning/branchCircuit';

describe('published examples', () => {
  test.each([
    ['continuous', 4500, { requiredAmps: expect.closeTo(23.4, 1), breakerAmps: 25, nmAwg: '10' }],
    ['continuous', 3840, { breakerAmps: 20 }],
    ['continuous', 7680, { breakerAmps: 40 }],
    ['continuous', 9600, { breakerAmps: 50 }],
    ['continuous', 11_520, { requiredAmps: 60, breakerAmps: 60, nmAwg: '4', conduitAwg: '6' }],
    ['range', 12_000, { breakerAmps: 40 }],
    ['range', 16_000, { requiredAmps: 40, breakerAmps: 40 }],
    ['range', 27_000, { requiredAmps: expect.closeTo(58.33, 2) }],
  ])('sizes a %s load of %i VA', (sizingRule, va, expected) => {
    expect(sizeBranchCircuit({ sizingRule, va, voltage: 240 })).toMatchObject(expected);
  });

  test.each([
    [44, 60, { breakerAmps: 60, conduitAwg: '8' }],
    [26.4, 45, { breakerAmps: 45, conduitAwg: '10' }],
  ])('sizes a compressor with mca %d and mocp %d', (mca, mocp, expected) => {
    expect(sizeBranchCircuit({ sizingRule: 'nameplateMcaMocp', mca, mocp })).toMatchObject(expected);
  });
});

test.each([
  [1620, 15],
  [1621, 20],
])('keeps a noncontinuous load of %i VA within 90%% with a %i A breaker', (va, expectedAmps) => {
  expect(sizeBranchCircuit({ sizingRule: 'noncontinuous', va, voltage: 120 }).breakerAmps).toBe(expectedAmps);
});

test('has no cable size above the largest NM-B', () => {
  expect(sizeBranchCircuit({ sizingRule: 'continuous', va: 19_200, voltage: 240 })).toMatchObject({
    nmAwg: null,
    conduitAwg: '3',
  });
});

test('throws when mocp is below mca', () => {
  expect(() => sizeBranchCircuit({ sizingRule: 'nameplateMcaMocp', mca: 30, mocp: 25 })).toThrow(RangeError);
});
