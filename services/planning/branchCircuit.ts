// docs/calculations.md gives the rules and their sources.

const STANDARD_RATINGS = [15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 110, 125] as const;
type StandardRating = (typeof STANDARD_RATINGS)[number];

export const CONTINUOUS_LOAD_FACTOR = 1.25;
const MAX_NONCONTINUOUS_LOAD_PCT = 90;
/** Smaller cooking equipment is sized as an ordinary appliance. */
export const MIN_RANGE_VA = 8750;
const MIN_RANGE_RATING = 40;

/** Copper conductors, thinnest first. `maxBreakerAmps` is the code's fixed limit for small conductors. */
const CONDUCTORS = [
  { awg: '14', nmAmpacity: 15, conduitAmpacity: 20, maxBreakerAmps: 15 },
  { awg: '12', nmAmpacity: 20, conduitAmpacity: 25, maxBreakerAmps: 20 },
  { awg: '10', nmAmpacity: 30, conduitAmpacity: 35, maxBreakerAmps: 30 },
  { awg: '8', nmAmpacity: 40, conduitAmpacity: 50 },
  { awg: '6', nmAmpacity: 55, conduitAmpacity: 65 },
  { awg: '4', nmAmpacity: 70, conduitAmpacity: 85 },
  { awg: '3', nmAmpacity: 85, conduitAmpacity: 100 },
  { awg: '2', nmAmpacity: 95, conduitAmpacity: 115 },
  { awg: '1', conduitAmpacity: 130 },
];

type BranchCircuitInput =
  | { sizingRule: 'noncontinuous' | 'continuous' | 'range'; va: number; voltage: number }
  | { sizingRule: 'nameplateMcaMocp'; mca: number; mocp: number };

export interface BranchCircuit {
  requiredAmps: number;
  breakerAmps: StandardRating;
  /** Null when no NM-B cable is made that large. */
  nmAwg: string | null;
  conduitAwg: string | null;
}

function roundUpToRating(amps: number): StandardRating | undefined {
  return STANDARD_RATINGS.find((rating) => rating >= amps);
}

function calculateRequiredAmps(input: BranchCircuitInput): number {
  switch (input.sizingRule) {
    case 'noncontinuous':
      return input.va / input.voltage;
    case 'continuous':
      return (CONTINUOUS_LOAD_FACTOR * input.va) / input.voltage;
    case 'range':
      // Table 220.55: 8,000 VA for a range of up to 12 kW, and 400 VA for each further kW.
      return (8000 + 400 * Math.max(0, Math.round(input.va / 1000 - 12))) / 240;
    case 'nameplateMcaMocp':
      return input.mca;
  }
}

/** Returns undefined when no standard breaker suits `input`. */
export function findBreakerAmps(input: BranchCircuitInput): StandardRating | undefined {
  const requiredAmps = calculateRequiredAmps(input);
  switch (input.sizingRule) {
    case 'noncontinuous':
      return roundUpToRating((requiredAmps * 100) / MAX_NONCONTINUOUS_LOAD_PCT);
    case 'continuous':
      return roundUpToRating(requiredAmps);
    case 'range':
      return roundUpToRating(Math.max(requiredAmps, MIN_RANGE_RATING));
    case 'nameplateMcaMocp':
      return STANDARD_RATINGS.findLast((rating) => rating >= input.mca && rating <= input.mocp);
  }
}

function findConductor(
  column: 'nmAmpacity' | 'conduitAmpacity',
  minAmpacity: number,
  breakerAmps: number,
): string | null {
  const match = CONDUCTORS.find((conductor) => {
    const ampacity = conductor[column] ?? 0;
    const maxBreakerAmps = conductor.maxBreakerAmps ?? roundUpToRating(ampacity) ?? ampacity;
    return ampacity >= minAmpacity && breakerAmps <= maxBreakerAmps;
  });
  return match?.awg ?? null;
}

/** Throws a `RangeError` when `findBreakerAmps` finds no breaker. */
export function sizeBranchCircuit(input: BranchCircuitInput): BranchCircuit {
  const requiredAmps = calculateRequiredAmps(input);
  const breakerAmps = findBreakerAmps(input);
  if (breakerAmps === undefined) throw new RangeError(`no standard breaker rating for input ${JSON.stringify(input)}`);
  const minAmpacity = input.sizingRule === 'range' ? breakerAmps : requiredAmps;
  // A compressor has its own overload protection, so its breaker may exceed the conductor's limit.
  const protectedAmps = input.sizingRule === 'nameplateMcaMocp' ? 0 : breakerAmps;
  return {
    requiredAmps,
    breakerAmps,
    nmAwg: findConductor('nmAmpacity', minAmpacity, protectedAmps),
    conduitAwg: findConductor('conduitAmpacity', minAmpacity, protectedAmps),
  };
}
