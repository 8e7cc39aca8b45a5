import { formatList } from '../text/formatting';
import { type CapacityFinding, hasCapacity, type Plan, type SpaceFinding } from './plan';

const SERVICE_UPGRADE_RATINGS = [150, 200, 400];

export const HANDLE_SUM_NOTE =
  'Adding up the numbers on the handles means nothing: circuits are never all at their limit at once, so the sum is normally far above the main breaker’s.';

/** Something to ask an electrician about when an addition does not fit. */
export interface PlanOption {
  kind: 'method' | 'chargerSetting' | 'space' | 'loadManagement' | 'feeder' | 'service';
  title: string;
  detail: string;
}

function describeChargerOption({ largestChargerAmps }: CapacityFinding): PlanOption {
  if (largestChargerAmps === undefined) {
    return {
      kind: 'chargerSetting',
      title: 'No charger setting passes every check',
      detail: 'Even the lowest 240 V setting is too much without one of the other options.',
    };
  }
  return {
    kind: 'chargerSetting',
    title: `Setting the charger to ${largestChargerAmps} A`,
    detail: 'The largest setting that passes all three methods. Most chargers can be turned down.',
  };
}

function describeSpaceOption({ spareBreakerSlots }: SpaceFinding): PlanOption {
  const spareClause = spareBreakerSlots.length > 0 ? `remove the spare in slot ${formatList(spareBreakerSlots)}, ` : '';
  return {
    kind: 'space',
    title: 'Making space',
    detail: `They can ${spareClause}rearrange breakers, fit thin ones if your panel accepts them, or add a subpanel.`,
  };
}

function listCapacityOptions(capacity: CapacityFinding, isCharger: boolean): PlanOption[] {
  const { service, feederChecks } = capacity;
  const options = isCharger ? [describeChargerOption(capacity)] : [];
  if (service.verdict === 'borderline') {
    options.push({
      kind: 'method',
      title: 'Which method applies where you live',
      detail: 'If it is one that passes, your service may be enough as it is.',
    });
  }
  options.push({
    kind: 'loadManagement',
    title: 'Load management',
    detail: 'A device that pauses the new load while the rest of the home is busy.',
  });
  if (feederChecks.some((check) => !check.isPassing)) {
    options.push({
      kind: 'feeder',
      title: 'Another way to supply it',
      detail: 'A circuit from the main panel, or new wiring to the subpanel.',
    });
  }
  if (service.verdict !== 'likely') {
    const sufficientRating = SERVICE_UPGRADE_RATINGS.find((rating) => rating >= service.highestAmps);
    const sizeSentence = sufficientRating ? ` ${sufficientRating} A would pass all three methods.` : '';
    options.push({
      kind: 'service',
      title: 'A larger service',
      detail: `New wires from the utility, and usually a new panel.${sizeSentence}`,
    });
  }
  return options;
}

/** Returns an empty list when the addition fits. */
export function listPlanOptions({ addition, capacity, space }: Plan): PlanOption[] {
  const options =
    capacity && !hasCapacity(capacity) ? listCapacityOptions(capacity, addition.kind === 'evCharger') : [];
  return space.assignedSlots ? options : [...options, describeSpaceOption(space)];
}
