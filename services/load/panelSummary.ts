import type { Panel, PanelsById } from '../panel/panelSchema';
import { getPlacement, type Placement, type SlotLayout } from '../panel/placement';
import { findFeeder } from '../panel/subpanels';
import { formatCount } from '../text/formatting';
import { calculateCircuitLoad, getDisplayStatus } from './circuitLoad';
import type { DisplayStatus } from './loadStatus';
import { calculatePanelLoad } from './panelLoad';
import { describeLegImbalance, describeWorstStatus, type StatusMessage } from './panelStatusText';

const MINUTE_MS = 60_000;

/** What a list row shows of a panel. */
export interface PanelSummary {
  name: string;
  sizeText: string;
  parentName: string | undefined;
  layout: SlotLayout<Placement & { status: DisplayStatus }>;
  worstStatus: StatusMessage;
  legImbalance: StatusMessage | null;
  /** Rounded down to the minute, so that most edits leave the summary unchanged. */
  updatedAtMs: number;
  hasDuplicateName: boolean;
}

/** Returns "40 slots · 200 A · 10 breakers". */
export function formatPanelSize(panel: Panel): string {
  return `${panel.slotCount} slots · ${panel.mainRating} A · ${formatCount(panel.breakers.length, 'breaker')}`;
}

export function summarizePanel(panel: Panel, panelsById: PanelsById): PanelSummary {
  const load = calculatePanelLoad(panel, panelsById);
  const breakers = panel.breakers.map((breaker) => ({
    ...getPlacement(breaker),
    status: getDisplayStatus(breaker, calculateCircuitLoad(breaker, panelsById)),
  }));
  return {
    name: panel.name,
    sizeText: formatPanelSize(panel),
    parentName: findFeeder(panel.id, panelsById)?.panel.name,
    layout: { slotCount: panel.slotCount, breakers },
    worstStatus: describeWorstStatus(load),
    legImbalance: describeLegImbalance(load),
    updatedAtMs: Math.floor(Date.parse(panel.updatedAt) / MINUTE_MS) * MINUTE_MS,
    hasDuplicateName: Object.values(panelsById).some((other) => other !== panel && other.name === panel.name),
  };
}
