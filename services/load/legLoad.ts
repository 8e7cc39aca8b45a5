import { memoizeByReference } from '../memoizeByReference';
import type { Breaker, Panel, PanelsById } from '../panel/panelSchema';
import { getLeg } from '../panel/placement';
import { getLoadStatus, type LoadStatus } from './loadStatus';

export const LEG_VOLTAGE = 120;

/** Watts on each 120 V leg. A 240 V load puts half of its watts on each, so a leg's amps are always `watts / 120`. */
interface LegLoad {
  leg1Watts: number;
  leg2Watts: number;
  /** True if an unreadable subpanel is missing from the sums. */
  isIncomplete: boolean;
}

/** Returns the watts of a breaker's own devices, or null if no current passes through the breaker. */
type MeasureBreaker = (breaker: Breaker) => number | null;

interface LoadReading {
  amps: number;
  loadPct: number;
  status: LoadStatus;
}

const NO_LOAD: LegLoad = { leg1Watts: 0, leg2Watts: 0, isIncomplete: false };

const measureSimulatedWatts: MeasureBreaker = memoizeByReference((breaker: Breaker) =>
  breaker.switchOn ? breaker.devices.reduce((sum, device) => (device.on ? sum + device.watts : sum), 0) : null,
);

function addLegLoads(first: LegLoad, second: LegLoad): LegLoad {
  return {
    leg1Watts: first.leg1Watts + second.leg1Watts,
    leg2Watts: first.leg2Watts + second.leg2Watts,
    isIncomplete: first.isIncomplete || second.isIncomplete,
  };
}

function calculateSubpanelLegLoad(breaker: Breaker, panelsById: PanelsById, measureBreaker: MeasureBreaker): LegLoad {
  if (!breaker.subpanelId) return NO_LOAD;
  const subpanel = panelsById[breaker.subpanelId];
  return subpanel ? calculatePanelLegLoad(subpanel, panelsById, measureBreaker) : { ...NO_LOAD, isIncomplete: true };
}

/** Returns the load of `breaker`, with that of its subpanel, on the legs of the panel that holds it. */
export function calculateBreakerLegLoad(
  breaker: Breaker,
  panelsById: PanelsById,
  measureBreaker: MeasureBreaker = measureSimulatedWatts,
): LegLoad {
  const deviceWatts = measureBreaker(breaker);
  if (deviceWatts === null) return NO_LOAD;
  // Until the last line, leg 1 stands for the leg of the breaker's top slot, which is also its subpanel's leg 1.
  const topSlotWatts = deviceWatts / breaker.poles;
  const load = addLegLoads(
    { leg1Watts: topSlotWatts, leg2Watts: deviceWatts - topSlotWatts, isIncomplete: false },
    calculateSubpanelLegLoad(breaker, panelsById, measureBreaker),
  );
  return getLeg(breaker.slot) === 1 ? load : { ...load, leg1Watts: load.leg2Watts, leg2Watts: load.leg1Watts };
}

export function calculatePanelLegLoad(
  panel: Panel,
  panelsById: PanelsById,
  measureBreaker: MeasureBreaker = measureSimulatedWatts,
): LegLoad {
  return panel.breakers
    .map((breaker) => calculateBreakerLegLoad(breaker, panelsById, measureBreaker))
    .reduce(addLegLoads, NO_LOAD);
}

/** Compares the watts on one leg with a breaker's `rating` in amps. */
export function calculateLegReading(legWatts: number, rating: number, isIncomplete: boolean): LoadReading {
  const capacityWatts = rating * LEG_VOLTAGE;
  const status = getLoadStatus(legWatts, capacityWatts);
  return {
    amps: legWatts / LEG_VOLTAGE,
    loadPct: (legWatts * 100) / capacityWatts,
    status: isIncomplete && status === 'green' ? 'unknown' : status,
  };
}
