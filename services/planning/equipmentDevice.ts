import { getPreset, type PresetKey } from '../devices/presets';
import type { Device } from '../panel/panelSchema';
import { getTypicalVa } from './loadCategories';
import type { Equipment } from './serviceLoadSchema';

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
