import type { HomeReview, ReviewedLoad } from './homeReview';
import { listMissingAnswers } from './missingAnswers';
import {
  calculateServiceLoad,
  type LineItem,
  SERVICE_METHODS,
  type ServiceLoad,
  type ServiceMethod,
} from './serviceLoad';

export const SERVICE_VOLTAGE = 240;
const MIN_CIRCUIT_COUNTS = { smallApplianceCircuitCount: 2, laundryCircuitCount: 1 };
const MIN_CHARGER_VA = 7200;

type HomeLoad = Pick<ReviewedLoad, 'name' | 'category' | 'va' | 'voltage' | 'isPlanned'>;

/** The figures of a home whose review is complete. */
export interface ElectricalService {
  floorAreaSqFt: number;
  rating: number;
}

export interface MethodResult {
  method: ServiceMethod;
  lineItems: LineItem[];
  totalVa: number;
  /** Rounded up, so that a load above the rating never displays as equal to it. */
  amps: number;
  isPassing: boolean;
}

export interface ServiceCapacity {
  rating: number;
  results: MethodResult[];
  lowestAmps: number;
  highestAmps: number;
  verdict: 'likely' | 'borderline' | 'unlikely';
}

/** Returns null until the review is complete. */
export function findService(review: HomeReview): ElectricalService | null {
  const { floorAreaSqFt } = review.answers;
  if (floorAreaSqFt === null || review.serviceRating === null || listMissingAnswers(review).length > 0) return null;
  return { floorAreaSqFt, rating: review.serviceRating };
}

function createServiceLoad({ name, category, va, voltage, isPlanned }: HomeLoad, method: ServiceMethod): ServiceLoad {
  const load = { name, va, category: category ?? 'appliance', isNew: isPlanned };
  const isBelowChargerMinimum = category === 'evse' && voltage === 240 && method !== '120.82' && va < MIN_CHARGER_VA;
  return isBelowChargerMinimum ? { ...load, name: `${name}, at the minimum of 220.57`, va: MIN_CHARGER_VA } : load;
}

function getVerdict(results: readonly MethodResult[]): ServiceCapacity['verdict'] {
  if (results.every((result) => result.isPassing)) return 'likely';
  return results.some((result) => result.isPassing) ? 'borderline' : 'unlikely';
}

/** Jurisdictions differ on the method, and a homeowner cannot know which applies, so all three are calculated. */
export function calculateServiceCapacity(
  { floorAreaSqFt, rating }: ElectricalService,
  homeLoads: readonly HomeLoad[],
): ServiceCapacity {
  // The discount for four or more heaters would also cut an electric furnace, so beside one no heater is counted.
  const unitCount = homeLoads.some((load) => load.category === 'centralResistanceHeat') ? 0 : 1;
  const results = SERVICE_METHODS.map((method) => {
    const loads = homeLoads.map((load) => ({ ...createServiceLoad(load, method), unitCount }));
    const { totalVa, lineItems } = calculateServiceLoad(method, { ...MIN_CIRCUIT_COUNTS, floorAreaSqFt, loads });
    // Whole VA first, so that floating-point error cannot lift an exact result to the next amp.
    const amps = Math.ceil(Math.round(totalVa) / SERVICE_VOLTAGE);
    return { method, lineItems, totalVa, amps, isPassing: amps <= rating };
  });
  const allAmps = results.map((result) => result.amps);
  return {
    rating,
    results,
    lowestAmps: Math.min(...allAmps),
    highestAmps: Math.max(...allAmps),
    verdict: getVerdict(results),
  };
}
