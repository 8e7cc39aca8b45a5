import { formatInteger } from '../text/formatting';
import { getStatusLabel, isWorseStatus, type LoadStatus } from './loadStatus';
import type { PanelLoad } from './panelLoad';

export interface StatusMessage {
  status: LoadStatus;
  text: string;
}

function describeStatus(subject: string, status: LoadStatus, loadPct?: number): StatusMessage {
  return { status, text: `${subject} ${getStatusLabel(status, loadPct).toLowerCase()}` };
}

function describeHigherLeg(load: PanelLoad): StatusMessage {
  return load.leg1Amps >= load.leg2Amps
    ? describeStatus('Leg 1', load.leg1Status, load.leg1Pct)
    : describeStatus('Leg 2', load.leg2Status, load.leg2Pct);
}

/** Returns a message only when a leg's status is worse than the main's, whose figure is the mean of both legs. */
export function describeLegImbalance(load: PanelLoad): StatusMessage | null {
  const { status, text } = describeHigherLeg(load);
  return isWorseStatus(status, load.mainStatus) ? { status, text: `Uneven load: ${text.toLowerCase()}` } : null;
}

/** Returns the status line of the main breaker. */
export function describeMainStatus(load: PanelLoad): StatusMessage {
  const imbalance = describeLegImbalance(load);
  if (imbalance) return imbalance;
  if (load.mainStatus === 'green') return { status: 'green', text: 'Both supply wires (legs) are OK' };
  if (load.mainStatus === 'unknown') return { status: 'unknown', text: 'A subpanel could not be read' };
  return describeStatus('Main', load.mainStatus, load.mainPct);
}

/** Names the cause of the panel's worst status, for its row in the list. */
export function describeWorstStatus(load: PanelLoad): StatusMessage {
  const status = load.worstStatus;
  if (status === 'green') return { status, text: 'All OK' };
  if (status === 'unknown') return { status, text: getStatusLabel(status) };
  if (load.mainStatus === status) return describeStatus('Main', status, load.mainPct);
  const circuitCount = status === 'red' ? load.redCircuitCount : load.yellowCircuitCount;
  if (circuitCount > 0) return describeStatus(formatInteger(circuitCount), status);
  const higherLeg = describeHigherLeg(load);
  return higherLeg.status === status ? higherLeg : describeStatus('Subpanel', status);
}
