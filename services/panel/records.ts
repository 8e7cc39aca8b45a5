import type { Breaker, Device, Panel, PanelsById } from './panelSchema';
import { RefusedEditError } from './refusedEditError';

export type BreakerPath = { panelId: string; breakerId: string };
export type DevicePath = BreakerPath & { deviceId: string };

/** A breaker together with the panel that holds it. */
export interface Circuit {
  panel: Panel;
  breaker: Breaker;
}

export function getBreakerPath({ panel, breaker }: Circuit): BreakerPath {
  return { panelId: panel.id, breakerId: breaker.id };
}

/** The result has no prototype, so an id such as "constructor" in a route finds nothing. */
export function indexPanelsById(panels: readonly Panel[]): PanelsById {
  return Object.assign(Object.create(null), Object.fromEntries(panels.map((panel) => [panel.id, panel])));
}

export function sortNewestFirst(panels: readonly Panel[]): Panel[] {
  return [...panels].sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

export function findBreaker(panelsById: PanelsById, path: BreakerPath): Breaker | undefined {
  return panelsById[path.panelId]?.breakers.find((breaker) => breaker.id === path.breakerId);
}

export function findDevice(panelsById: PanelsById, path: DevicePath): Device | undefined {
  return findBreaker(panelsById, path)?.devices.find((device) => device.id === path.deviceId);
}

function requireRecord<Value>(record: Value | undefined, noun: string): Value {
  if (record === undefined) throw new RefusedEditError(`That ${noun} no longer exists.`);
  return record;
}

export function requirePanel(panelsById: PanelsById, panelId: string): Panel {
  return requireRecord(panelsById[panelId], 'panel');
}

export function requireBreaker(panelsById: PanelsById, path: BreakerPath): Breaker {
  return requireRecord(findBreaker(panelsById, path), 'breaker');
}

export function requireDevice(panelsById: PanelsById, path: DevicePath): Device {
  return requireRecord(findDevice(panelsById, path), 'device');
}

// The patch functions check no rule. Every record outside the path keeps its identity, which the selectors rely on.

export function patchPanel(panelsById: PanelsById, panelId: string, patch: Partial<Panel>): PanelsById {
  return { ...panelsById, [panelId]: { ...requirePanel(panelsById, panelId), ...patch } };
}

export function patchBreaker(panelsById: PanelsById, path: BreakerPath, patch: Partial<Breaker>): PanelsById {
  const target = requireBreaker(panelsById, path);
  const { breakers } = requirePanel(panelsById, path.panelId);
  return patchPanel(panelsById, path.panelId, {
    breakers: breakers.map((breaker) => (breaker === target ? { ...breaker, ...patch } : breaker)),
  });
}

export function patchDevice(panelsById: PanelsById, path: DevicePath, patch: Partial<Device>): PanelsById {
  const target = requireDevice(panelsById, path);
  const { devices } = requireBreaker(panelsById, path);
  return patchBreaker(panelsById, path, {
    devices: devices.map((device) => (device === target ? { ...device, ...patch } : device)),
  });
}
