import { findPreset, getPreset, type PresetKey } from '../devices/presets';
import type { Device, Voltage } from '../panel/panelSchema';
import type { LoadCategory, ReviewTopic } from './serviceLoadSchema';

const LARGE_CUSTOM_DEVICE_WATTS = 1000;

export const TOPIC_LABELS: Record<ReviewTopic, string> = {
  cooking: 'Cooking',
  dryer: 'Dryer',
  waterHeater: 'Water heater',
  heating: 'Heating',
  cooling: 'Cooling',
  other: 'Other equipment',
};

interface CategoryDefinition {
  label: string;
  /** The review topic that lists the category. */
  topic: ReviewTopic;
  /** Supplies the icon and typical figures of equipment that is added in the review. */
  presetKey: PresetKey | null;
}

export const LOAD_CATEGORIES: Record<LoadCategory, CategoryDefinition> = {
  cooking: { label: 'Range or oven', topic: 'cooking', presetKey: 'electricRange' },
  dryer: { label: 'Dryer', topic: 'dryer', presetKey: 'dryer' },
  waterHeater: { label: 'Water heater', topic: 'waterHeater', presetKey: 'waterHeater' },
  cooling: { label: 'Air conditioner', topic: 'cooling', presetKey: 'centralAc' },
  heatPump: { label: 'Heat pump', topic: 'heating', presetKey: 'heatPump' },
  supplementalHeat: { label: 'Backup heat', topic: 'heating', presetKey: 'heatStrips' },
  centralResistanceHeat: { label: 'Electric furnace', topic: 'heating', presetKey: null },
  roomResistanceHeat: { label: 'Built-in room heater', topic: 'heating', presetKey: 'baseboardHeater' },
  furnaceBlower: { label: 'Furnace fan', topic: 'heating', presetKey: 'gasFurnace' },
  evse: { label: 'EV charger', topic: 'other', presetKey: 'evCharger' },
  appliance: { label: 'Other fixed equipment', topic: 'other', presetKey: null },
  continuousAppliance: { label: 'Other, runs for hours', topic: 'other', presetKey: null },
  baseLoad: { label: 'Portable or lighting', topic: 'other', presetKey: null },
};

/** The presets that are fixed equipment. `nameplateVa` is given where it exceeds the preset's running watts. */
const FIXED_PRESETS: Partial<Record<PresetKey, { category: LoadCategory | null; nameplateVa?: number }>> = {
  electricRange: { category: 'cooking', nameplateVa: 12_000 },
  oven: { category: 'cooking' },
  cooktop: { category: 'cooking', nameplateVa: 7200 },
  dryer: { category: 'dryer' },
  waterHeater: { category: 'waterHeater' },
  // "HVAC" can be an air conditioner, a heat pump or a furnace.
  hvac: { category: null },
  centralAc: { category: 'cooling', nameplateVa: 4800 },
  windowAc: { category: 'cooling' },
  heatPump: { category: 'heatPump', nameplateVa: 5832 },
  miniSplit: { category: 'heatPump', nameplateVa: 2880 },
  airHandler: { category: 'heatPump', nameplateVa: 1200 },
  heatStrips: { category: 'supplementalHeat' },
  baseboardHeater: { category: 'roomResistanceHeat' },
  bathFanHeater: { category: 'roomResistanceHeat' },
  gasFurnace: { category: 'furnaceBlower', nameplateVa: 1236 },
  evCharger: { category: 'evse' },
  evLevel1: { category: 'evse' },
  dishwasher: { category: 'appliance' },
  garbageDisposal: { category: 'appliance' },
  builtInMicrowave: { category: 'appliance' },
  rangeHood: { category: 'appliance' },
  sumpPump: { category: 'appliance' },
  wellPump: { category: 'appliance' },
  poolPump: { category: 'appliance' },
  garageDoorOpener: { category: 'appliance' },
  hotTub: { category: 'appliance' },
};

export function isFixedPreset(presetKey: string | null): boolean {
  const preset = findPreset(presetKey);
  return preset !== undefined && preset.key in FIXED_PRESETS;
}

function isLargeCustomDevice(device: Device): boolean {
  return !findPreset(device.presetKey) && device.watts >= LARGE_CUSTOM_DEVICE_WATTS;
}

/**
 * Returns how `device` counts in the service load, or undefined if the base load covers it without a review.
 * `category` is null when only the user can tell: a guess could count a charger or a heater at a discount.
 */
export function classifyDevice(
  device: Device,
  voltage: Voltage,
): { category: LoadCategory | null; va: number } | undefined {
  const preset = findPreset(device.presetKey);
  const fixedPreset = preset && FIXED_PRESETS[preset.key];
  const va = device.nameplateVa ?? Math.max(device.watts, fixedPreset?.nameplateVa ?? 0);
  if (device.loadCategory !== null) return { category: device.loadCategory, va };
  if (fixedPreset) return { category: fixedPreset.category, va };
  if (isLargeCustomDevice(device)) return { category: voltage === 240 ? null : 'appliance', va };
  return voltage === 240 ? { category: 'appliance', va } : undefined;
}

export function getTypicalVa(presetKey: PresetKey): number {
  return FIXED_PRESETS[presetKey]?.nameplateVa ?? getPreset(presetKey).watts;
}
