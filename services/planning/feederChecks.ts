import { isContinuousLoad } from '../devices/continuousLoad';
import { calculateBreakerLegLoad, LEG_VOLTAGE } from '../load/legLoad';
import { memoizeByReference } from '../memoizeByReference';
import type { Breaker, PanelsById } from '../panel/panelSchema';
import { requirePanel } from '../panel/records';
import { findFeeder } from '../panel/subpanels';
import { CONTINUOUS_LOAD_FACTOR } from './branchCircuit';

export interface FeederCheck {
  panelName: string;
  /** The higher leg with every device on, rounded up. */
  amps: number;
  /** The lower of the feeder's rating and the subpanel's own. */
  limitAmps: number;
  isPassing: boolean;
}

const measureConnectedWatts = memoizeByReference((breaker: Breaker) =>
  breaker.devices.reduce(
    (sum, device) => sum + device.watts * (isContinuousLoad(device) ? CONTINUOUS_LOAD_FACTOR : 1),
    0,
  ),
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
