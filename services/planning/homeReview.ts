import { isUnmappedBreaker } from '../panel/breakerEdits';
import { formatSlots, getCircuitName } from '../panel/breakerLabels';
import type { Breaker, Panel, PanelsById, Voltage } from '../panel/panelSchema';
import { type BreakerPath, type Circuit, type DevicePath, getBreakerPath } from '../panel/records';
import { findSubpanel, findTopLevelPanel, listTreeCircuits } from '../panel/subpanels';
import { formatWatts } from '../text/formatting';
import { MIN_RANGE_VA } from './branchCircuit';
import { classifyDevice, LOAD_CATEGORIES } from './loadCategories';
import {
  type HomeAnswers,
  type LoadCategory,
  type ReviewTopic,
  reviewTopicSchema,
  homeAnswersSchema,
} from './serviceLoadSchema';

/** Identifies an entry of `unmappedLoads` in the top-level panel. */
export type UnmappedLoadPath = { panelId: string; unmappedIndex: number };

/** A large load that the review lists. */
export interface ReviewedLoad {
  /** Unique in the home. */
  key: string;
  path: DevicePath | UnmappedLoadPath;
  name: string;
  presetKey: string | null;
  /** Null until the user says what the device is. */
  category: LoadCategory | null;
  va: number;
  voltage: Voltage;
  breakerRating: number | null;
  isPlanned: boolean;
}

export interface ReviewedBreaker {
  path: BreakerPath;
  name: string;
  description: string;
  /** Set for a feeder whose subpanel can be read. */
  subpanel?: Pick<Panel, 'id' | 'name'>;
}

export interface HomeReview {
  /** The top-level panel, which holds the answers. */
  panelId: string;
  panelName: string;
  answers: HomeAnswers;
  serviceRating: number | null;
  loads: ReviewedLoad[];
  /** Double-pole breakers with no device that are not marked spare. */
  unidentifiedBreakers: ReviewedBreaker[];
  /** Feeders whose subpanel is empty or cannot be read. */
  unmappedFeeders: ReviewedBreaker[];
  /** The topics that a listed load answers. */
  foundTopics: ReviewTopic[];
  unansweredTopics: ReviewTopic[];
}

export function getHomeAnswers(panel: Panel): HomeAnswers {
  return panel.serviceLoadInput ?? homeAnswersSchema.parse({});
}

function listDeviceLoads({ panel, breaker }: Circuit): ReviewedLoad[] {
  return breaker.devices.flatMap((device) => {
    const classification = classifyDevice(device, breaker.voltage);
    if (!classification) return [];
    return {
      key: `${panel.id}:${breaker.id}:${device.id}`,
      path: { panelId: panel.id, breakerId: breaker.id, deviceId: device.id },
      name: device.name,
      presetKey: device.presetKey,
      category: classification.category,
      va: classification.va,
      voltage: breaker.voltage,
      breakerRating: breaker.rating,
      isPlanned: breaker.isPlanned,
    };
  });
}

function listUnmappedLoads(panel: Panel): ReviewedLoad[] {
  return getHomeAnswers(panel).unmappedLoads.map((equipment, unmappedIndex) => ({
    ...equipment,
    // After a deletion shifts the indexes, an old key must not match a different load.
    key: `unmapped:${unmappedIndex}:${equipment.category}:${equipment.va}`,
    path: { panelId: panel.id, unmappedIndex },
    presetKey: LOAD_CATEGORIES[equipment.category].presetKey,
    voltage: 240,
    breakerRating: null,
    isPlanned: false,
  }));
}

function describeBreaker(circuit: Circuit, panelsById: PanelsById): ReviewedBreaker {
  const { panel, breaker } = circuit;
  const subpanel = findSubpanel(breaker, panelsById);
  return {
    path: getBreakerPath(circuit),
    subpanel: subpanel && { id: subpanel.id, name: subpanel.name },
    name: getCircuitName(breaker),
    description: `${breaker.rating} A breaker in slot ${formatSlots(breaker)} of ${panel.name}`,
  };
}

function feedsUnmappedSubpanel(breaker: Breaker, panelsById: PanelsById): boolean {
  return breaker.subpanelId !== null && (findSubpanel(breaker, panelsById)?.breakers.length ?? 0) === 0;
}

/**
 * Returns the topics that `load` answers by being the home's main equipment of that kind. An oven leaves a cooktop
 * possible, a heat pump backup heat, and a window air conditioner a central one.
 */
export function listAnsweredTopics({ category, va, voltage, presetKey, isPlanned }: ReviewedLoad): ReviewTopic[] {
  if (isPlanned) return [];
  switch (category) {
    case 'cooking':
      return va >= MIN_RANGE_VA ? ['cooking'] : [];
    case 'dryer':
    case 'waterHeater':
      return [category];
    case 'cooling':
    case 'heatPump':
      return voltage === 240 && presetKey !== 'airHandler' ? ['cooling'] : [];
    case 'furnaceBlower':
    case 'centralResistanceHeat':
    case 'supplementalHeat':
      return ['heating'];
    default:
      return [];
  }
}

/** A panel without a main breaker is limited by its disconnect and by its own rating. */
function getServiceRating({ hasMainBreaker, mainRating }: Panel, { disconnectRating }: HomeAnswers): number | null {
  if (hasMainBreaker) return mainRating;
  return disconnectRating === null ? null : Math.min(disconnectRating, mainRating);
}

/** Collects what the service load needs from the whole home that `panel` belongs to. */
export function reviewHome(panel: Panel, panelsById: PanelsById): HomeReview {
  const topLevelPanel = findTopLevelPanel(panel, panelsById);
  const answers = getHomeAnswers(topLevelPanel);
  const circuits = listTreeCircuits(topLevelPanel, panelsById);
  const loads = [...circuits.flatMap(listDeviceLoads), ...listUnmappedLoads(topLevelPanel)];
  const foundTopics = [...new Set(loads.flatMap(listAnsweredTopics))];
  const answeredTopics = new Set([...answers.answeredTopics, ...foundTopics]);
  return {
    panelId: topLevelPanel.id,
    panelName: topLevelPanel.name,
    answers,
    serviceRating: getServiceRating(topLevelPanel, answers),
    loads,
    unidentifiedBreakers: circuits
      .filter(({ breaker }) => breaker.poles === 2 && isUnmappedBreaker(breaker))
      .map((circuit) => describeBreaker(circuit, panelsById)),
    unmappedFeeders: circuits
      .filter(({ breaker }) => feedsUnmappedSubpanel(breaker, panelsById))
      .map((circuit) => describeBreaker(circuit, panelsById)),
    foundTopics,
    unansweredTopics: reviewTopicSchema.options.filter((topic) => !answeredTopics.has(topic)),
  };
}

/** Returns "Range or oven · 12,000 W · 40 A breaker". The category is omitted where it repeats the name. */
export function describeReviewedLoad({ name, category, va, breakerRating, isPlanned }: ReviewedLoad): string {
  const categoryLabel = category === null ? 'Kind unknown' : LOAD_CATEGORIES[category].label;
  const parts = [
    isPlanned && 'Planned',
    categoryLabel !== name && categoryLabel,
    formatWatts(va),
    breakerRating === null ? 'Not on your map' : `${breakerRating}\u00A0A\u00A0breaker`,
  ];
  return parts.filter(Boolean).join(' · ');
}
