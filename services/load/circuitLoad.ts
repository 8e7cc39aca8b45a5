import type { Breaker, PanelsById } from '../panel/panelSchema';
import { formatAmps } from '../text/formatting';
import { calculateBreakerLegLoad, calculateLegReading } from './legLoad';
import type { DisplayStatus, LoadStatus } from './loadStatus';

export interface CircuitLoad {
  circuitWatts: number;
  circuitAmps: number;
  loadPct: number;
  status: LoadStatus;
}

/** A breaker responds to its higher leg. For every breaker but a feeder, that equals `circuitWatts / voltage`. */
export function calculateCircuitLoad(breaker: Breaker, panelsById: PanelsById): CircuitLoad {
  const { leg1Watts, leg2Watts, isIncomplete } = calculateBreakerLegLoad(breaker, panelsById);
  const { amps, loadPct, status } = calculateLegReading(Math.max(leg1Watts, leg2Watts), breaker.rating, isIncomplete);
  return { circuitWatts: leg1Watts + leg2Watts, circuitAmps: amps, loadPct, status };
}

export function getDisplayStatus(breaker: Breaker, load: CircuitLoad): DisplayStatus {
  return breaker.switchOn ? load.status : 'off';
}

export function formatCircuitAmps(breaker: Breaker, load: CircuitLoad): string {
  if (!breaker.switchOn) return 'OFF';
  return load.status === 'unknown' ? '? A' : formatAmps(load.circuitAmps);
}
