import { calculateCircuitLoad, type CircuitLoad } from '@/services/load/circuitLoad';
import { formatSlots } from '@/services/panel/breakerLabels';
import type { Breaker, Device, PanelsById } from '@/services/panel/panelSchema';
import { type BreakerPath, type Circuit, type DevicePath, findBreaker, findDevice } from '@/services/panel/records';
import { useAppSelector } from './useAppStore';
import { usePanel } from './usePanel';

/** The part of a circuit that no toggle changes. */
export interface CircuitOutline extends Pick<Breaker, 'voltage' | 'subpanelId'> {
  path: BreakerPath;
  slots: string;
  deviceIds: string[];
}

/** Returns undefined if `path` does not exist. */
export function useBreakerSelector<Selection>(
  path: BreakerPath,
  selector: (breaker: Breaker, panelsById: PanelsById) => Selection,
): Selection | undefined {
  return useAppSelector(({ panelsById }) => {
    const breaker = findBreaker(panelsById, path);
    return breaker && selector(breaker, panelsById);
  });
}

export function useBreaker(path: BreakerPath): Breaker | undefined {
  return useAppSelector(({ panelsById }) => findBreaker(panelsById, path));
}

export function useCircuit(path: BreakerPath): Circuit | undefined {
  const panel = usePanel(path.panelId);
  const breaker = useBreaker(path);
  return panel && breaker && { panel, breaker };
}

export function useCircuitOutline(path: BreakerPath): CircuitOutline | undefined {
  return useBreakerSelector(path, (breaker) => ({
    path,
    slots: formatSlots(breaker),
    voltage: breaker.voltage,
    subpanelId: breaker.subpanelId,
    deviceIds: breaker.devices.map((device) => device.id),
  }));
}

export function useCircuitLoad(path: BreakerPath): CircuitLoad | undefined {
  return useBreakerSelector(path, calculateCircuitLoad);
}

export function useDevice(path: DevicePath): Device | undefined {
  return useAppSelector(({ panelsById }) => findDevice(panelsById, path));
}
