import { isContinuousLoad } from '../devices/continuousLoad';
import { calculateBreakerLegLoad, LEG_VOLTAGE } from '../load/legLoad';
import { memoizeByReference } from '../memoizeByReference';
import { isUnmappedBreaker } from '../panel/breakerEdits';
import type { Breaker, Device, PanelsById, Voltage } from '../panel/panelSchema';
import { requirePanel } from '../panel/records';
import { findFeeder } from '../panel/subpanels';
import { CONTINUOUS_LOAD_FACTOR } from './branchCircuit';
import { classifyDevice } from './loadCategories';
import { CIRCUIT_ALLOWANCE_VA } from './serviceLoad';

export interface FeederCheck {
  panelName: string;
  /** The higher leg with every device on, rounded up. */
  amps: number;
  /** The lower of the feeder's rating and the subpanel's own. */
  limitAmps: number;
  isPassing: boolean;
}

function getFeederWatts(device: Device, voltage: Voltage): number {
  const va = classifyDevice(device, voltage)?.va ?? device.watts;
  return isContinuousLoad(device) ? va * CONTINUOUS_LOAD_FACTOR : va;
}

/** A circuit whose devices are not mapped yet gets the code's allowance for a kitchen circuit, instead of zero. */
const measureConnectedWatts = memoizeByReference((breaker: Breaker) =>
  isUnmappedBreaker(breaker)
    ? CIRCUIT_ALLOWANCE_VA
    : breaker.devices.reduce((sum, device) => sum + getFeederWatts(device, breaker.voltage), 0),
);

/** Checks each subpanel from `panelId` up to the top-level panel, with `addedAmps` on its higher leg. */
export function checkFeeders(panelId: string, panelsById: PanelsById, addedAmps: number): FeederCheck[] {
  const feeder = findFeeder(panelId, panelsById);
  if (!feeder) return [];
  const subpanel = requirePanel(panelsById, panelId);
  const { leg1Watts, leg2Watts } = calculateBreakerLegLoad(feeder.breaker, panelsById, measureConnectedWatts);
  const amps = Math.ceil(Math.round(Math.max(leg1Watts, leg2Watts) + addedAmps * LEG_VOLTAGE) / LEG_VOLTAGE);
  const limitAmps = Math.min(feeder.breaker.rating, subpanel.mainRating);
  return [
    { panelName: subpanel.name, amps, limitAmps, isPassing: amps <= limitAmps },
    ...checkFeeders(feeder.panel.id, panelsById, addedAmps),
  ];
}
