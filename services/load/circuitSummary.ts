import { formatLocation, formatSlots, getCircuitName } from '../panel/breakerLabels';
import type { Panel, PanelsById } from '../panel/panelSchema';
import { type BreakerPath, type Circuit, getBreakerPath } from '../panel/records';
import { listSuppliedPanels, listTreeCircuits } from '../panel/subpanels';
import { calculateCircuitLoad, getDisplayStatus } from './circuitLoad';
import type { DisplayStatus, LoadStatus } from './loadStatus';

/** What a list row shows of a circuit. */
export interface CircuitSummary {
  path: BreakerPath;
  name: string;
  location: string;
  loadPct: number;
  status: DisplayStatus;
}

/** `location` starts with the panel's name when the circuit is not in `currentPanelId`. */
export function summarizeCircuit(circuit: Circuit, currentPanelId: string, panelsById: PanelsById): CircuitSummary {
  const { panel, breaker } = circuit;
  const load = calculateCircuitLoad(breaker, panelsById);
  const location = `Slot ${formatSlots(breaker)} · ${formatLocation(breaker)}`;
  return {
    path: getBreakerPath(circuit),
    name: getCircuitName(breaker),
    location: panel.id === currentPanelId ? location : `${panel.name} · ${location}`,
    loadPct: load.loadPct,
    status: getDisplayStatus(breaker, load),
  };
}

/** Returns the circuits of `panel` and its subpanels that have `status`, except behind a switched-off feeder. */
export function listCircuitsWithStatus(panel: Panel, panelsById: PanelsById, status: LoadStatus): Circuit[] {
  const suppliedPanels = listSuppliedPanels(panel, panelsById);
  return listTreeCircuits(panel, panelsById).filter(
    (circuit) =>
      suppliedPanels.includes(circuit.panel) && calculateCircuitLoad(circuit.breaker, panelsById).status === status,
  );
}
