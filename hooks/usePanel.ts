import { calculatePanelLoad, type PanelLoad } from '@/services/load/panelLoad';
import { getRemainingPanelCount, type PanelSettings } from '@/services/panel/panelEdits';
import type { Panel, PanelsById } from '@/services/panel/panelSchema';
import { getPlacement, type Placement, type SlotLayout } from '@/services/panel/placement';
import { useAppSelector } from './useAppStore';

/** The part of a panel that no toggle changes. */
export interface PanelOutline extends PanelSettings, SlotLayout<Placement & { id: string }> {
  id: string;
}

/** Returns undefined if `panelId` does not exist. */
export function usePanelSelector<Selection>(
  panelId: string,
  selector: (panel: Panel, panelsById: PanelsById) => Selection,
): Selection | undefined {
  return useAppSelector(({ panelsById }) => {
    const panel = panelsById[panelId];
    return panel && selector(panel, panelsById);
  });
}

export function usePanel(panelId: string): Panel | undefined {
  return useAppSelector(({ panelsById }) => panelsById[panelId]);
}

export function usePanelOutline(panelId: string): PanelOutline | undefined {
  return usePanelSelector(panelId, ({ id, name, slotCount, mainRating, hasMainBreaker, breakers }) => ({
    id,
    name,
    slotCount,
    mainRating,
    hasMainBreaker,
    breakers: breakers.map((breaker) => ({ id: breaker.id, ...getPlacement(breaker) })),
  }));
}

export function usePanelLoad(panelId: string): PanelLoad | undefined {
  return usePanelSelector(panelId, calculatePanelLoad);
}

export function useRemainingPanelCount(): number {
  return useAppSelector(({ panelsById }) => getRemainingPanelCount(panelsById));
}

export function usePanelExists(panelId: string): boolean {
  return useAppSelector(({ panelsById }) => panelId in panelsById);
}
