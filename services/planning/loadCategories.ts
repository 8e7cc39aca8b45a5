import { findPreset, getPreset, type PresetKey } from '../devices/presets';
import type { Device, Voltage } from '../panel/panelSchema';
import type { Equipment, LoadCategory, LoadType } from './serviceLoadSchema';

const LARGE_CUSTOM_DEVICE_WATTS = 1000;

interface CategoryDefinition {
  label: string;
  /** The review topic that lists the category. */
  loadType: LoadType;
  /** Supplies the icon and typical figures of equipment that is added in the review. */
  presetKey: PresetKey | null;
}

export const LOAD_CATEGORIES: Record<LoadCategory, CategoryDefinition> = {
  cooking: { label: 'Range or oven', loadType: 'cooking', presetKey: 'electricRange' },
  dryer: { label: 'Dryer', loadType: 'dryer', presetKey: 'dryer' },
  waterHeater: { label: 'Water heater', loadType: 'waterHeater', presetKey: 'waterHeater' },
  cooling: { label: 'Air conditioner', loadType: 'cooling', presetKey: 'centralAc' },
  heatPump: { label: 'Heat pump', loadType: 'heating', presetKey: 'heatPump' },
  supplementalHeat: { label: 'Backup heat', loadType: 'heating', presetKey: 'heatStrips' },
  centralResistanceHeat: { label: 'Electric furnace', loadType: 'heating', presetKey: null },
  roomResistanceHeat: { label: 'Built-in room heater', loadType: 'heating', presetKey: 'baseboardHeater' },
  furnaceBlower: { label: 'Furnace fan', loadType: 'heating', presetKey: 'gasFurnace' },
  evse: { label: 'EV charger', loadType: 'other', presetKey: 'evCharger' },
  appliance: { label: 'Other fixed equipment', loadType: 'other', presetKey: null },
  continuousAppliance: { label: 'Other, runs for hours', loadType: 'other', presetKey: null },
  baseLoad: { label: 'Portable or lighting', loadType: 'other', presetKey: null },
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

/** A range rarely has every element on, whatever its size. A motor runs at a fixed share of its nameplate. */
function estimateRunningWatts({ category, va }: Equipment, presetKey: PresetKey | null): number {
  if (presetKey === null) return va;
  const { watts } = getPreset(presetKey);
  return category === 'cooking' ? Math.min(va, watts) : Math.ceil((va * watts) / getTypicalVa(presetKey));
}

/** The device simulates running watts, and keeps the nameplate for the service load. */
export function createEquipmentDevice(id: string, equipment: Equipment, presetKey: PresetKey | null): Device {
  const { name, category, va } = equipment;
  return {
    id,
    name,
    watts: estimateRunningWatts(equipment, presetKey),
    on: true,
    presetKey,
    room: '',
    loadCategory: category,
    nameplateVa: va,
  };
}
