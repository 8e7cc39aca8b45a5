import { formatSlots, getCircuitName } from '../panel/breakerLabels';
import type { Breaker, Panel, PanelsById, Voltage } from '../panel/panelSchema';
import { type BreakerPath, type Circuit, type DevicePath, getBreakerPath } from '../panel/records';
import { findSubpanel, findTopLevelPanel, listTreeCircuits } from '../panel/subpanels';
import { formatWatts } from '../text/formatting';
import { classifyDevice, LOAD_CATEGORIES } from './loadCategories';
import {
  type HomeAnswers,
  type LoadCategory,
  type LoadType,
  loadTypeSchema,
  serviceLoadInputSchema,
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
  unreadableFeeders: ReviewedBreaker[];
  /** The topics that a listed load answers. */
  foundLoadTypes: LoadType[];
  unansweredLoadTypes: LoadType[];
}

export function getHomeAnswers(panel: Panel): HomeAnswers {
  return panel.serviceLoadInput ?? serviceLoadInputSchema.parse({});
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
    key: `unmapped:${unmappedIndex}`,
    path: { panelId: panel.id, unmappedIndex },
    presetKey: LOAD_CATEGORIES[equipment.category].presetKey,
    voltage: 240,
    breakerRating: null,
    isPlanned: false,
  }));
}

function describeBreaker(circuit: Circuit): ReviewedBreaker {
  const { panel, breaker } = circuit;
  return {
    path: getBreakerPath(circuit),
    name: getCircuitName(breaker),
    description: `${breaker.rating} A breaker in slot ${formatSlots(breaker)} of ${panel.name}`,
  };
}

function isUnidentified(breaker: Breaker): boolean {
  return breaker.poles === 2 && breaker.devices.length === 0 && breaker.subpanelId === null && !breaker.isSpare;
}

/** Returns the topics that `load` answers. */
function listAnsweredLoadTypes({ category, voltage, isPlanned }: ReviewedLoad): LoadType[] {
  // A window air conditioner or a bathroom heater says nothing about the home's main system.
  const isRoomUnit = voltage === 120 && (category === 'cooling' || category === 'roomResistanceHeat');
  if (category === null || isPlanned || isRoomUnit) return [];
  if (category === 'heatPump') return ['heating', 'cooling'];
  // No load answers `other`: only the user knows that nothing else is missing.
  return [LOAD_CATEGORIES[category].loadType].filter((loadType) => loadType !== 'other');
}

/** Collects what the service load needs from the whole home that `panel` belongs to. */
export function reviewHome(panel: Panel, panelsById: PanelsById): HomeReview {
  const topLevelPanel = findTopLevelPanel(panel, panelsById);
  const answers = getHomeAnswers(topLevelPanel);
  const circuits = listTreeCircuits(topLevelPanel, panelsById);
  const loads = [...circuits.flatMap(listDeviceLoads), ...listUnmappedLoads(topLevelPanel)];
  const foundLoadTypes = [...new Set(loads.flatMap(listAnsweredLoadTypes))];
  const answeredLoadTypes = new Set([...answers.answeredLoadTypes, ...foundLoadTypes]);
  return {
    panelId: topLevelPanel.id,
    panelName: topLevelPanel.name,
    answers,
    serviceRating: topLevelPanel.hasMainBreaker ? topLevelPanel.mainRating : answers.disconnectRating,
    loads,
    unidentifiedBreakers: circuits.filter(({ breaker }) => isUnidentified(breaker)).map(describeBreaker),
    unreadableFeeders: circuits
      .filter(({ breaker }) => breaker.subpanelId !== null && !findSubpanel(breaker, panelsById))
      .map(describeBreaker),
    foundLoadTypes,
    unansweredLoadTypes: loadTypeSchema.options.filter((loadType) => !answeredLoadTypes.has(loadType)),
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
