import { type Device, deviceSchema, type PanelsById } from './panelSchema';
import {
  type BreakerPath,
  type DevicePath,
  getBreakerPath,
  patchBreaker,
  patchDevice,
  requireBreaker,
  requireDevice,
  requirePanel,
} from './records';
import { RefusedEditError } from './refusedEditError';
import { listTreeCircuits } from './subpanels';

export type DeviceSettings = Pick<Device, 'name' | 'watts' | 'room' | 'presetKey'>;

/** A new device is switched on. */
export function createDevice(id: string, settings: DeviceSettings): Device {
  return deviceSchema.parse({ ...settings, id, on: true });
}

/** Inserts `device` at `index`, by default at the end. A breaker with a device is no longer spare. */
export function insertDevice(panelsById: PanelsById, path: BreakerPath, device: Device, index = Infinity): PanelsById {
  const { devices } = requireBreaker(panelsById, path);
  if (devices.some(({ id }) => id === device.id)) throw new RefusedEditError('That device is already on this circuit.');
  return patchBreaker(panelsById, path, {
    devices: [...devices.slice(0, index), device, ...devices.slice(index)],
    isSpare: false,
  });
}

/** A nameplate that equals the running watts follows a change to them, and no nameplate stays below raised watts. */
function adjustNameplateVa({ nameplateVa, watts }: Device, newWatts: number): number | null {
  if (nameplateVa === null || newWatts === watts) return nameplateVa;
  return nameplateVa === watts ? newWatts : Math.max(nameplateVa, newWatts);
}

export function updateDevice(panelsById: PanelsById, path: DevicePath, settings: DeviceSettings): PanelsById {
  const device = requireDevice(panelsById, path);
  return patchDevice(
    panelsById,
    path,
    deviceSchema.parse({ ...device, ...settings, nameplateVa: adjustNameplateVa(device, settings.watts) }),
  );
}

export function removeDevice(panelsById: PanelsById, path: DevicePath): PanelsById {
  const target = requireDevice(panelsById, path);
  const { devices } = requireBreaker(panelsById, path);
  return patchBreaker(panelsById, path, { devices: devices.filter((device) => device !== target) });
}

export function moveDevice(
  panelsById: PanelsById,
  source: DevicePath,
  destination: BreakerPath,
  index?: number,
): PanelsById {
  return insertDevice(removeDevice(panelsById, source), destination, requireDevice(panelsById, source), index);
}

/** Sets `on` to `shouldBeOn(device)` for every device of the panel and its subpanels. */
export function switchTreeDevices(
  panelsById: PanelsById,
  panelId: string,
  shouldBeOn: (device: Device) => boolean,
): PanelsById {
  return listTreeCircuits(requirePanel(panelsById, panelId), panelsById)
    .filter(({ breaker }) => breaker.devices.some((device) => device.on !== shouldBeOn(device)))
    .reduce((result, circuit) => {
      const devices = circuit.breaker.devices.map((device) => ({ ...device, on: shouldBeOn(device) }));
      return patchBreaker(result, getBreakerPath(circuit), { devices });
    }, panelsById);
}
