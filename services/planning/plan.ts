import { formatSlots } from '../panel/breakerLabels';
import type { Panel, PanelsById } from '../panel/panelSchema';
import { listSlots } from '../panel/placement';
import { requirePanel } from '../panel/records';
import { listVacancies } from '../panel/vacancies';
import { type Addition, createChargerCircuit, type NewCircuit } from './addition';
import { checkFeeders, type FeederCheck } from './feederChecks';
import { reviewHome } from './homeReview';
import { listMissingAnswers } from './missingAnswers';
import { getPoleCount, listReplacedLoads, placeCircuits, removeLoads } from './planSpace';
import { calculateServiceCapacity, findService, type ElectricalService, type ServiceCapacity } from './serviceCapacity';

/** The current limits that chargers commonly offer, in ascending order. */
export const CHARGER_SETTINGS = [12, 16, 24, 32, 40, 48, 64, 80];

interface CapacityChecks {
  service: ServiceCapacity;
  feederChecks: FeederCheck[];
}

export interface CapacityFinding extends CapacityChecks {
  /** The highest of the three methods without the addition. */
  ampsBefore: number;
  /** For a charger that does not pass every check, the largest setting that does. */
  largestChargerAmps?: number;
}

export interface SpaceFinding {
  requiredSlotCount: number;
  /** Whole slots only: not every panel accepts a tandem, so a free half is never counted. */
  freeSlotCount: number;
  /** Null when the circuits do not fit. */
  assignedSlots: number[] | null;
  spareBreakerSlots: string[];
}

export interface Plan {
  addition: Addition;
  panelName: string;
  topLevelPanelName: string;
  replacedNames: string[];
  missingAnswers: string[];
  /** Null while an answer is missing. */
  capacity: CapacityFinding | null;
  space: SpaceFinding;
}

export function hasCapacity({ service, feederChecks }: CapacityChecks): boolean {
  return service.verdict === 'likely' && feederChecks.every((check) => check.isPassing);
}

function evaluateSpace(panel: Panel, circuits: readonly NewCircuit[]): SpaceFinding {
  const assignedSlots = placeCircuits(panel, circuits)?.flatMap(({ placement }) => listSlots(placement));
  return {
    requiredSlotCount: circuits.reduce((count, circuit) => count + getPoleCount(circuit), 0),
    freeSlotCount: listVacancies(panel).filter((vacancy) => vacancy.slotPosition === null).length,
    assignedSlots: assignedSlots?.sort((first, second) => first - second) ?? null,
    spareBreakerSlots: panel.breakers.filter((breaker) => breaker.isSpare).map(formatSlots),
  };
}

/** Finds whether `addition` fits in `panel`. The service is calculated for the whole home that `panel` belongs to. */
export function evaluatePlan(panel: Panel, panelsById: PanelsById, addition: Addition): Plan {
  const review = reviewHome(panel, panelsById);
  const replacedLoads = listReplacedLoads(review, addition);
  const keptLoads = review.loads.filter((load) => !replacedLoads.includes(load));
  const panelsAfterRemoval = removeLoads(panelsById, replacedLoads);

  function checkCapacity(service: ElectricalService, circuits: readonly NewCircuit[]): CapacityChecks {
    const newLoads = circuits.map((circuit) => ({ ...circuit, isPlanned: true }));
    const addedAmps = circuits.reduce((sum, circuit) => sum + circuit.sizing.requiredAmps, 0);
    return {
      service: calculateServiceCapacity(service, [...keptLoads, ...newLoads]),
      feederChecks: checkFeeders(panel.id, panelsAfterRemoval, addedAmps),
    };
  }

  function evaluateCapacity(service: ElectricalService): CapacityFinding {
    const finding = {
      ...checkCapacity(service, addition.circuits),
      ampsBefore: calculateServiceCapacity(service, review.loads).highestAmps,
    };
    if (addition.kind !== 'evCharger' || hasCapacity(finding)) return finding;
    const firstFailingIndex = CHARGER_SETTINGS.findIndex(
      (amps) => !hasCapacity(checkCapacity(service, [createChargerCircuit(amps)])),
    );
    return { ...finding, largestChargerAmps: CHARGER_SETTINGS[firstFailingIndex - 1] };
  }

  const reviewedService = findService(review);
  return {
    addition,
    panelName: panel.name,
    topLevelPanelName: review.panelName,
    replacedNames: replacedLoads.map((load) => load.name),
    missingAnswers: listMissingAnswers(review),
    capacity: reviewedService && evaluateCapacity(reviewedService),
    space: evaluateSpace(requirePanel(panelsAfterRemoval, panel.id), addition.circuits),
  };
}
