import type { Panel, PanelsById } from '../panel/panelSchema';
import { listSuppliedPanels } from '../panel/subpanels';
import { calculateCircuitLoad } from './circuitLoad';
import { calculateLegReading, calculatePanelLegLoad } from './legLoad';
import { getWorstStatus, type LoadStatus } from './loadStatus';

export interface PanelLoad {
  totalWatts: number;
  mainAmps: number;
  mainPct: number;
  mainStatus: LoadStatus;
  leg1Amps: number;
  leg1Pct: number;
  leg1Status: LoadStatus;
  leg2Amps: number;
  leg2Pct: number;
  leg2Status: LoadStatus;
  /** The circuit counts include the circuits of subpanels whose feeders are on. */
  redCircuitCount: number;
  yellowCircuitCount: number;
  /** The worst status among the circuits, the main and both legs, those of subpanels included. */
  worstStatus: LoadStatus;
}

/** This is never better than the status of the main, whose figure is the mean of the legs. */
function getHigherLegStatus(panel: Panel, panelsById: PanelsById): LoadStatus {
  const { leg1Watts, leg2Watts, isIncomplete } = calculatePanelLegLoad(panel, panelsById);
  return calculateLegReading(Math.max(leg1Watts, leg2Watts), panel.mainRating, isIncomplete).status;
}

export function calculatePanelLoad(panel: Panel, panelsById: PanelsById): PanelLoad {
  const { leg1Watts, leg2Watts, isIncomplete } = calculatePanelLegLoad(panel, panelsById);
  const totalWatts = leg1Watts + leg2Watts;
  // The main figure assumes balanced legs, which makes it `totalWatts / 240`.
  const main = calculateLegReading(totalWatts / 2, panel.mainRating, isIncomplete);
  const leg1 = calculateLegReading(leg1Watts, panel.mainRating, isIncomplete);
  const leg2 = calculateLegReading(leg2Watts, panel.mainRating, isIncomplete);
  const suppliedPanels = listSuppliedPanels(panel, panelsById);
  const subpanelStatuses = suppliedPanels
    .filter((suppliedPanel) => suppliedPanel !== panel)
    .map((subpanel) => getHigherLegStatus(subpanel, panelsById));
  const circuitStatuses = suppliedPanels.flatMap(({ breakers }) =>
    breakers.map((breaker) => calculateCircuitLoad(breaker, panelsById).status),
  );
  return {
    totalWatts,
    mainAmps: main.amps,
    mainPct: main.loadPct,
    mainStatus: main.status,
    leg1Amps: leg1.amps,
    leg1Pct: leg1.loadPct,
    leg1Status: leg1.status,
    leg2Amps: leg2.amps,
    leg2Pct: leg2.loadPct,
    leg2Status: leg2.status,
    redCircuitCount: circuitStatuses.filter((status) => status === 'red').length,
    yellowCircuitCount: circuitStatuses.filter((status) => status === 'yellow').length,
    worstStatus: getWorstStatus([leg1.status, leg2.status, ...subpanelStatuses, ...circuitStatuses]),
  };
}
