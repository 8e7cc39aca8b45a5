import { memoizeByReference } from '../memoizeByReference';
import type { Breaker, Device, Panel, PanelsById } from '../panel/panelSchema';
import { getPlacement, type Placement } from '../panel/placement';
import { listTreeCircuits } from '../panel/subpanels';

export type IndexedDevice = Pick<Device, 'id' | 'name' | 'room' | 'presetKey'>;

export interface IndexedBreaker extends Placement, Pick<Breaker, 'id' | 'label'> {
  devices: IndexedDevice[];
}

export interface IndexedCircuit {
  panelId: string;
  breaker: IndexedBreaker;
}

const indexBreaker = memoizeByReference((breaker: Breaker): IndexedBreaker => ({
  ...getPlacement(breaker),
  id: breaker.id,
  label: breaker.label,
  devices: breaker.devices.map(({ id, name, room, presetKey }) => ({ id, name, room, presetKey })),
}));

/** Returns what grouping and search need of `panel` and its subpanels. It omits switch states, so no toggle changes it. */
export function buildCircuitIndex(panel: Panel, panelsById: PanelsById): IndexedCircuit[] {
  return listTreeCircuits(panel, panelsById).map((circuit) => ({
    panelId: circuit.panel.id,
    breaker: indexBreaker(circuit.breaker),
  }));
}
