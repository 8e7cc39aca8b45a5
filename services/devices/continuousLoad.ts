import type { Device } from '../panel/panelSchema';
import { findPreset } from './presets';

const CONTINUOUS_CATEGORIES: Device['loadCategory'][] = [
  'evse',
  'waterHeater',
  'continuousAppliance',
  'supplementalHeat',
  'centralResistanceHeat',
  'roomResistanceHeat',
];

/** Returns whether `device` can run for three hours or more, by its preset or by the category that the user chose. */
export function isContinuousLoad(device: Device): boolean {
  return findPreset(device.presetKey)?.isContinuous === true || CONTINUOUS_CATEGORIES.includes(device.loadCategory);
}
