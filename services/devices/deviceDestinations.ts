import { type CircuitSummary, summarizeCircuit } from '../load/circuitSummary';
import { isOutletCircuit } from '../panel/breakerEdits';
import { getCircuitName } from '../panel/breakerLabels';
import type { Breaker, PanelsById } from '../panel/panelSchema';
import { type DevicePath, findBreaker, findDevice } from '../panel/records';
import { findTopLevelPanel, listTreeCircuits } from '../panel/subpanels';
import { isFixedPreset } from '../planning/loadCategories';
import { isSameRoom } from './rooms';

/** `loadPct` and `status` are what the circuit would have with the moved device switched on. */
interface DeviceDestination extends CircuitSummary {
  isSameRoom: boolean;
  /** True if the user can plug a portable device into the circuit today. */
  hasOutlets: boolean;
}

function servesRoom(breaker: Breaker, room: string): boolean {
  const circuitRooms = new Set(breaker.devices.map((device) => device.room));
  return room !== '' && [...circuitRooms].some((circuitRoom) => isSameRoom(circuitRoom, room));
}

function hasOutlets(breaker: Breaker): boolean {
  const isDedicated = breaker.devices.length > 0 && breaker.devices.every((device) => isFixedPreset(device.presetKey));
  return isOutletCircuit(breaker) && !isDedicated && !breaker.isSpare && !breaker.isPlanned;
}

function compareDestinations(first: DeviceDestination, second: DeviceDestination): number {
  return (
    Number(second.isSameRoom) - Number(first.isSameRoom) ||
    Number(first.status === 'off') - Number(second.status === 'off') ||
    first.loadPct - second.loadPct
  );
}

/** Returns the home's other circuits of the same voltage: those in the device's room first, then the least loaded. */
export function listDeviceDestinations(panelsById: PanelsById, path: DevicePath): DeviceDestination[] {
  const sourcePanel = panelsById[path.panelId];
  const sourceBreaker = findBreaker(panelsById, path);
  const device = findDevice(panelsById, path);
  if (!sourcePanel || !sourceBreaker || !device) return [];
  return listTreeCircuits(findTopLevelPanel(sourcePanel, panelsById), panelsById)
    .filter(({ breaker }) => breaker !== sourceBreaker && breaker.voltage === sourceBreaker.voltage)
    .filter(({ breaker }) => breaker.subpanelId === null)
    .map(({ panel, breaker }) => {
      const breakerAfterMove = { ...breaker, devices: [...breaker.devices, { ...device, on: true }] };
      return {
        ...summarizeCircuit({ panel, breaker: breakerAfterMove }, path.panelId, panelsById),
        name: getCircuitName(breaker),
        isSameRoom: servesRoom(breaker, device.room),
        hasOutlets: hasOutlets(breaker),
      };
    })
    .sort(compareDestinations);
}
