import { insertDevice } from '../panel/deviceEdits';
import type { PanelsById } from '../panel/panelSchema';
import { type BreakerPath, type DevicePath, patchDevice, patchPanel, requirePanel } from '../panel/records';
import { RefusedEditError } from '../panel/refusedEditError';
import type { CreateId } from '../services';
import { createEquipmentDevice } from './equipmentDevice';
import { getHomeAnswers, type UnmappedLoadPath } from './homeReview';
import { LOAD_CATEGORIES } from './loadCategories';
import { type Equipment, type HomeAnswers, homeAnswersSchema } from './serviceLoadSchema';

/** An existing device, a breaker that gets a new device, or an unmapped load. The index after the last adds one. */
export type EquipmentTarget = DevicePath | BreakerPath | UnmappedLoadPath;

export function updateHomeAnswers(panelsById: PanelsById, panelId: string, patch: Partial<HomeAnswers>): PanelsById {
  const answers = getHomeAnswers(requirePanel(panelsById, panelId));
  return patchPanel(panelsById, panelId, { serviceLoadInput: homeAnswersSchema.parse({ ...answers, ...patch }) });
}

export function saveEquipment(
  panelsById: PanelsById,
  target: EquipmentTarget,
  equipment: Equipment,
  createId: CreateId,
): PanelsById {
  const { name, category, va } = equipment;
  if ('deviceId' in target) return patchDevice(panelsById, target, { name, loadCategory: category, nameplateVa: va });
  if ('breakerId' in target) {
    return insertDevice(
      panelsById,
      target,
      createEquipmentDevice(createId(), equipment, LOAD_CATEGORIES[category].presetKey),
    );
  }
  const unmappedLoads = [...getHomeAnswers(requirePanel(panelsById, target.panelId)).unmappedLoads];
  unmappedLoads.splice(target.unmappedIndex, 1, equipment);
  return updateHomeAnswers(panelsById, target.panelId, { unmappedLoads });
}

export function removeUnmappedLoad(panelsById: PanelsById, { panelId, unmappedIndex }: UnmappedLoadPath): PanelsById {
  const { unmappedLoads } = getHomeAnswers(requirePanel(panelsById, panelId));
  return updateHomeAnswers(panelsById, panelId, {
    unmappedLoads: unmappedLoads.filter((_, index) => index !== unmappedIndex),
  });
}

/** Turns an unmapped load into a device on a breaker, so that it does not count twice. */
export function moveUnmappedLoad(
  panelsById: PanelsById,
  source: UnmappedLoadPath,
  destination: BreakerPath,
  createId: CreateId,
): PanelsById {
  const equipment = getHomeAnswers(requirePanel(panelsById, source.panelId)).unmappedLoads[source.unmappedIndex];
  if (!equipment) throw new RefusedEditError('That equipment no longer exists.');
  return saveEquipment(removeUnmappedLoad(panelsById, source), destination, equipment, createId);
}
