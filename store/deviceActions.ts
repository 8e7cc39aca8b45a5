import { formatSlots } from '@/services/panel/breakerLabels';
import {
  createDevice,
  type DeviceSettings,
  insertDevice,
  moveDevice,
  removeDevice,
  switchTreeDevices,
  updateDevice,
} from '@/services/panel/deviceEdits';
import {
  type BreakerPath,
  type DevicePath,
  findBreaker,
  findDevice,
  patchBreaker,
  patchDevice,
  requireBreaker,
  requireDevice,
} from '@/services/panel/records';
import { listTreeCircuits } from '@/services/panel/subpanels';
import type { EditContext } from './editContext';

export interface DeviceActions {
  addDevice(path: BreakerPath, settings: DeviceSettings): boolean;
  updateDevice(path: DevicePath, settings: DeviceSettings): boolean;
  toggleDevice(path: DevicePath): boolean;
  /** Switches every device of the panel and its subpanels. */
  switchAllDevices(panelId: string, on: boolean): boolean;
  moveDevice(source: DevicePath, destination: BreakerPath): boolean;
  deleteDevice(path: DevicePath): boolean;
}

export function createDeviceActions(context: EditContext): DeviceActions {
  const { applyEdit, applyUndoableEdit, createId, getPanelsById } = context;
  return {
    addDevice: (path, settings) =>
      applyEdit((panels) => insertDevice(panels, path, createDevice(createId(), settings))),

    updateDevice: (path, settings) => applyEdit((panels) => updateDevice(panels, path, settings)),

    toggleDevice: (path) => applyEdit((panels) => patchDevice(panels, path, { on: !requireDevice(panels, path).on })),

    switchAllDevices(panelId, on) {
      const panel = getPanelsById()[panelId];
      if (!panel) return false;
      const devices = listTreeCircuits(panel, getPanelsById()).flatMap(({ breaker }) => breaker.devices);
      const changedIds = new Set(devices.filter((device) => device.on !== on).map((device) => device.id));
      return applyUndoableEdit({
        message: `All devices switched ${on ? 'on' : 'off'}`,
        edit: (panels) => switchTreeDevices(panels, panelId, () => on),
        inverseEdit: (panels) =>
          switchTreeDevices(panels, panelId, (device) => (changedIds.has(device.id) ? !on : device.on)),
      });
    },

    moveDevice(source, destination) {
      const device = findDevice(getPanelsById(), source);
      const destinationBreaker = findBreaker(getPanelsById(), destination);
      if (!device || !destinationBreaker) return false;
      const sourceIndex = requireBreaker(getPanelsById(), source).devices.indexOf(device);
      return applyUndoableEdit({
        message: `${device.name} moved to slot ${formatSlots(destinationBreaker)}`,
        edit: (panels) => moveDevice(panels, source, destination),
        inverseEdit(panels) {
          const restoredPanels = moveDevice(panels, { ...destination, deviceId: device.id }, source, sourceIndex);
          const isSpare =
            destinationBreaker.isSpare && requireBreaker(restoredPanels, destination).devices.length === 0;
          return isSpare ? patchBreaker(restoredPanels, destination, { isSpare }) : restoredPanels;
        },
      });
    },

    deleteDevice(path) {
      const device = findDevice(getPanelsById(), path);
      if (!device) return false;
      const index = requireBreaker(getPanelsById(), path).devices.indexOf(device);
      return applyUndoableEdit({
        message: `${device.name} deleted`,
        edit: (panels) => removeDevice(panels, path),
        inverseEdit: (panels) => insertDevice(panels, path, device, index),
      });
    },
  };
}
