import type { Voltage } from '../panel/panelSchema';

interface PresetDefinition {
  name: string;
  /** Typical running watts, which can be far below the nameplate. */
  watts: number;
  suggestedVoltage: Voltage;
  /** Can be carried to another outlet. */
  isPortable?: boolean;
  /** Can run for three hours or more, so it should stay within 80% of its breaker. */
  isContinuous?: boolean;
}

// Saved devices refer to these keys: a key is never renamed.
const COMMON_DEFINITIONS = {
  refrigerator: { name: 'Refrigerator', watts: 700, suggestedVoltage: 120 },
  freezer: { name: 'Freezer', watts: 500, suggestedVoltage: 120 },
  microwave: { name: 'Microwave', watts: 1200, suggestedVoltage: 120, isPortable: true },
  dishwasher: { name: 'Dishwasher', watts: 1800, suggestedVoltage: 120 },
  electricRange: { name: 'Electric range', watts: 5000, suggestedVoltage: 240 },
  oven: { name: 'Oven', watts: 3500, suggestedVoltage: 240 },
  dryer: { name: 'Dryer', watts: 5000, suggestedVoltage: 240 },
  washer: { name: 'Washer', watts: 1200, suggestedVoltage: 120 },
  waterHeater: { name: 'Water heater', watts: 4500, suggestedVoltage: 240, isContinuous: true },
  hvac: { name: 'HVAC', watts: 3500, suggestedVoltage: 240 },
  evCharger: { name: 'EV charger', watts: 7200, suggestedVoltage: 240, isContinuous: true },
  spaceHeater: { name: 'Space heater', watts: 1500, suggestedVoltage: 120, isPortable: true },
  windowAc: { name: 'Window AC', watts: 1000, suggestedVoltage: 120 },
  hairDryer: { name: 'Hair dryer', watts: 1500, suggestedVoltage: 120, isPortable: true },
  toaster: { name: 'Toaster', watts: 1100, suggestedVoltage: 120, isPortable: true },
  coffeeMaker: { name: 'Coffee maker', watts: 1000, suggestedVoltage: 120, isPortable: true },
  tv: { name: 'TV', watts: 150, suggestedVoltage: 120, isPortable: true },
  computer: { name: 'Computer', watts: 300, suggestedVoltage: 120, isPortable: true },
  lighting: { name: 'Lighting', watts: 600, suggestedVoltage: 120 },
  garbageDisposal: { name: 'Garbage disposal', watts: 600, suggestedVoltage: 120 },
} satisfies Record<string, PresetDefinition>;

const ADDITIONAL_DEFINITIONS = {
  airFryer: { name: 'Air fryer', watts: 1500, suggestedVoltage: 120, isPortable: true },
  kettle: { name: 'Electric kettle', watts: 1500, suggestedVoltage: 120, isPortable: true },
  toasterOven: { name: 'Toaster oven', watts: 1225, suggestedVoltage: 120, isPortable: true },
  espressoMachine: { name: 'Espresso machine', watts: 1300, suggestedVoltage: 120, isPortable: true },
  blender: { name: 'Blender', watts: 1000, suggestedVoltage: 120, isPortable: true },
  slowCooker: { name: 'Slow cooker', watts: 250, suggestedVoltage: 120, isPortable: true },
  pressureCooker: { name: 'Pressure cooker', watts: 1000, suggestedVoltage: 120, isPortable: true },
  builtInMicrowave: { name: 'Built-in microwave', watts: 1500, suggestedVoltage: 120 },
  rangeHood: { name: 'Range hood', watts: 250, suggestedVoltage: 120 },
  gasDryer: { name: 'Gas dryer', watts: 700, suggestedVoltage: 120 },
  clothesIron: { name: 'Clothes iron', watts: 1500, suggestedVoltage: 120, isPortable: true },
  vacuumCleaner: { name: 'Vacuum cleaner', watts: 1440, suggestedVoltage: 120, isPortable: true },
  gasFurnace: { name: 'Gas furnace', watts: 800, suggestedVoltage: 120 },
  bathFanHeater: { name: 'Bathroom heater', watts: 1545, suggestedVoltage: 120, isContinuous: true },
  ceilingFan: { name: 'Ceiling fan', watts: 65, suggestedVoltage: 120 },
  dehumidifier: { name: 'Dehumidifier', watts: 785, suggestedVoltage: 120, isPortable: true },
  portableAc: { name: 'Portable AC', watts: 1300, suggestedVoltage: 120, isPortable: true },
  sumpPump: { name: 'Sump pump', watts: 828, suggestedVoltage: 120 },
  garageDoorOpener: { name: 'Garage door opener', watts: 875, suggestedVoltage: 120 },
  evLevel1: { name: 'EV charger, Level 1', watts: 1440, suggestedVoltage: 120, isContinuous: true },
  tableSaw: { name: 'Table saw', watts: 1800, suggestedVoltage: 120, isPortable: true },
  treadmill: { name: 'Treadmill', watts: 1440, suggestedVoltage: 120, isPortable: true },
  laptop: { name: 'Laptop', watts: 50, suggestedVoltage: 120, isPortable: true },
  gameConsole: { name: 'Game console', watts: 195, suggestedVoltage: 120, isPortable: true },
  laserPrinter: { name: 'Laser printer', watts: 900, suggestedVoltage: 120, isPortable: true },
  router: { name: 'Wi-Fi router', watts: 20, suggestedVoltage: 120, isPortable: true },
  centralAc: { name: 'Central AC', watts: 3500, suggestedVoltage: 240 },
  heatPump: { name: 'Heat pump', watts: 3800, suggestedVoltage: 240 },
  miniSplit: { name: 'Mini split', watts: 1500, suggestedVoltage: 240 },
  airHandler: { name: 'Air handler', watts: 800, suggestedVoltage: 240 },
  heatStrips: { name: 'Backup heat', watts: 10_000, suggestedVoltage: 240, isContinuous: true },
  baseboardHeater: { name: 'Baseboard heater', watts: 1500, suggestedVoltage: 240, isContinuous: true },
  cooktop: { name: 'Cooktop', watts: 3600, suggestedVoltage: 240 },
  hotTub: { name: 'Hot tub', watts: 9200, suggestedVoltage: 240, isContinuous: true },
  wellPump: { name: 'Well pump', watts: 1127, suggestedVoltage: 240 },
  poolPump: { name: 'Pool pump', watts: 2400, suggestedVoltage: 240, isContinuous: true },
} satisfies Record<string, PresetDefinition>;

export type PresetKey = keyof typeof COMMON_DEFINITIONS | keyof typeof ADDITIONAL_DEFINITIONS;

export interface Preset extends PresetDefinition {
  key: PresetKey;
}

const DEFINITIONS: Record<PresetKey, PresetDefinition> = { ...COMMON_DEFINITIONS, ...ADDITIONAL_DEFINITIONS };

export function getPreset(key: PresetKey): Preset {
  return { key, ...DEFINITIONS[key] };
}

export const COMMON_PRESETS = (Object.keys(COMMON_DEFINITIONS) as PresetKey[]).map(getPreset);
export const ADDITIONAL_PRESETS = (Object.keys(ADDITIONAL_DEFINITIONS) as PresetKey[]).map(getPreset);

const presetsByKey = new Map<string | null, Preset>(
  [...COMMON_PRESETS, ...ADDITIONAL_PRESETS].map((preset) => [preset.key, preset]),
);

/** Returns undefined for a custom device, and for a key that this version does not know. */
export function findPreset(presetKey: string | null): Preset | undefined {
  return presetsByKey.get(presetKey);
}

/** Returns the voltage that the preset normally uses, if it differs from `circuitVoltage`. */
export function findVoltageMismatch(presetKey: string | null, circuitVoltage: Voltage): Voltage | undefined {
  const suggestedVoltage = findPreset(presetKey)?.suggestedVoltage;
  return suggestedVoltage === circuitVoltage ? undefined : suggestedVoltage;
}

export function describeVoltageMismatch(presetKey: string | null, circuitVoltage: Voltage): string | undefined {
  const suggestedVoltage = findVoltageMismatch(presetKey, circuitVoltage);
  return suggestedVoltage && `normally a ${suggestedVoltage} V appliance`;
}
