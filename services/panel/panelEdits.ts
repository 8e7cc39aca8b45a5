import { MAX_PANEL_COUNT, PANEL_LIMIT_MESSAGE } from './limits';
import { type Panel, panelSchema, type PanelsById } from './panelSchema';
import { formatSlotSubject, listSlots, type Placement } from './placement';
import { indexPanelsById, patchPanel, requirePanel } from './records';
import { RefusedEditError } from './refusedEditError';
import { disconnectFeeder, findFeeder } from './subpanels';

export type PanelSettings = Pick<Panel, 'name' | 'slotCount' | 'mainRating' | 'hasMainBreaker'>;

export function createPanel(id: string, settings: PanelSettings): Panel {
  const now = new Date().toISOString();
  return panelSchema.parse({ ...settings, id, createdAt: now, updatedAt: now, breakers: [] });
}

/** Returns how many more panels can be saved. */
export function getRemainingPanelCount(panelsById: PanelsById): number {
  return Math.max(0, MAX_PANEL_COUNT - Object.keys(panelsById).length);
}

/** Adds all of `panels` or, if they exceed the panel limit, none. */
export function insertPanels(panelsById: PanelsById, panels: readonly Panel[]): PanelsById {
  const remainingCount = getRemainingPanelCount(panelsById);
  if (remainingCount === 0) throw new RefusedEditError(PANEL_LIMIT_MESSAGE);
  if (panels.length > remainingCount) {
    throw new RefusedEditError(
      `This adds ${panels.length} panels, subpanels included, and the limit is ${MAX_PANEL_COUNT} — ` +
        `delete ${panels.length - remainingCount} first.`,
    );
  }
  return { ...panelsById, ...indexPanelsById(panels) };
}

/** Returns the user-facing reason why `breakers` do not fit in `slotCount` slots, or null if they fit. */
export function findShrinkConflict(breakers: readonly Placement[], slotCount: number): string | null {
  const removedSlots = breakers.flatMap(listSlots).filter((slot) => slot > slotCount);
  if (removedSlots.length === 0) return null;
  return `${formatSlotSubject(removedSlots)} in use. Move or delete what is there before changing to ${slotCount} slots.`;
}

export function updatePanel(panelsById: PanelsById, panelId: string, settings: Partial<PanelSettings>): PanelsById {
  const panel = requirePanel(panelsById, panelId);
  const validatedPanel = panelSchema.parse({ ...panel, ...settings, breakers: [] });
  const conflict = findShrinkConflict(panel.breakers, validatedPanel.slotCount);
  if (conflict) throw new RefusedEditError(conflict);
  return patchPanel(panelsById, panelId, { ...validatedPanel, breakers: panel.breakers });
}

/** Removes the panel and disconnects its feeder. Its own subpanels remain, as top-level panels. */
export function removePanel(panelsById: PanelsById, panelId: string): PanelsById {
  const remainingPanels = indexPanelsById(Object.values(panelsById).filter((panel) => panel.id !== panelId));
  const feeder = findFeeder(panelId, remainingPanels);
  return feeder ? disconnectFeeder(remainingPanels, feeder) : remainingPanels;
}
