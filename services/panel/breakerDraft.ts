import type { CreateId } from '../services';
import { parseOptionalText } from '../text/fieldInput';
import { normalizeText } from '../text/userText';
import { createBreaker, insertBreaker, isOutletRating, removeBreaker, splitPlacement } from './breakerEdits';
import { MAX_LABEL_LENGTH } from './limits';
import { createPanel, insertPanels } from './panelEdits';
import type { Breaker, Panel, PanelsById } from './panelSchema';
import { getPlacement, type Placement } from './placement';
import { patchPanel, requireBreaker } from './records';

export type SubpanelChoice =
  { kind: 'none' } | { kind: 'existing'; panelId: string } | { kind: 'new'; slotCount: number };

/** The values of the breaker form. A choice that does not apply to `placement` or `rating` is ignored on save. */
export interface BreakerDraft extends Pick<Breaker, 'label' | 'rating' | 'protectionType' | 'isSpare'> {
  placement: Placement;
  subpanel: SubpanelChoice;
  feedsOutlets: boolean;
}

/** `breakerId` is absent for a new breaker. */
export interface DraftTarget {
  panelId: string;
  breakerId?: string;
}

export function createEmptyDraft(placement: Placement, rating: Breaker['rating']): BreakerDraft {
  return {
    placement,
    rating,
    label: '',
    protectionType: 'none',
    isSpare: false,
    subpanel: { kind: 'none' },
    feedsOutlets: false,
  };
}

export function createDraftFromBreaker(breaker: Breaker): BreakerDraft {
  const { label, protectionType, isSpare, subpanelId } = breaker;
  const subpanel: SubpanelChoice = subpanelId === null ? { kind: 'none' } : { kind: 'existing', panelId: subpanelId };
  return { ...createEmptyDraft(getPlacement(breaker), breaker.rating), label, protectionType, isSpare, subpanel };
}

/** The label is the only part of a draft that the form lets the user make invalid. */
export function findLabelError(draft: BreakerDraft): string | null {
  return parseOptionalText(draft.label, MAX_LABEL_LENGTH).error;
}

export function isFeederDraft(draft: BreakerDraft): boolean {
  return draft.placement.poles === 2 && draft.subpanel.kind !== 'none';
}

/** Each pole of such a breaker can be a separate 120 V circuit, whose load `watts / 240` would halve. */
export function canFeedOutlets(draft: BreakerDraft): boolean {
  return draft.placement.poles === 2 && isOutletRating(draft.rating) && !isFeederDraft(draft);
}

/** Returns the placement of each circuit that saving `draft` produces. */
export function listDraftPlacements(draft: BreakerDraft): Placement[] {
  return draft.feedsOutlets && canFeedOutlets(draft) ? splitPlacement(draft.placement) : [draft.placement];
}

function resolveSubpanel(draft: BreakerDraft, createId: CreateId): { subpanelId: string | null; newPanel?: Panel } {
  const { subpanel } = draft;
  if (subpanel.kind === 'none' || !isFeederDraft(draft)) return { subpanelId: null };
  if (subpanel.kind === 'existing') return { subpanelId: subpanel.panelId };
  const newPanel = createPanel(createId(), {
    name: normalizeText(draft.label) || 'Subpanel',
    slotCount: subpanel.slotCount,
    mainRating: draft.rating > 100 ? 125 : 100,
    hasMainBreaker: false,
  });
  return { subpanelId: newPanel.id, newPanel };
}

/** A panel that becomes a subpanel must not keep saying that it serves the whole home, if it is later disconnected. */
function resetWholeHomeAnswer(panelsById: PanelsById, subpanelId: string): PanelsById {
  const answers = panelsById[subpanelId]?.serviceLoadInput;
  if (!answers?.servesWholeHome) return panelsById;
  return patchPanel(panelsById, subpanelId, { serviceLoadInput: { ...answers, servesWholeHome: null } });
}

/** Adds or replaces a breaker. When `draft` splits an existing breaker, the upper circuit keeps its id and devices. */
export function saveBreakerDraft(
  panelsById: PanelsById,
  { panelId, breakerId }: DraftTarget,
  draft: BreakerDraft,
  createId: CreateId,
): PanelsById {
  const original = breakerId === undefined ? undefined : requireBreaker(panelsById, { panelId, breakerId });
  const { subpanelId, newPanel } = resolveSubpanel(draft, createId);
  const hasLoad = subpanelId !== null || (original !== undefined && original.devices.length > 0);
  const breakers = listDraftPlacements(draft).map((placement, index) =>
    createBreaker({
      ...original,
      ...placement,
      ...(original && index === 0 ? { id: original.id } : { id: createId(), devices: [] }),
      label: normalizeText(draft.label),
      rating: draft.rating,
      protectionType: draft.protectionType,
      isSpare: draft.isSpare && !hasLoad,
      subpanelId,
    }),
  );

  let result = panelsById;
  if (original) result = removeBreaker(result, { panelId, breakerId: original.id });
  if (newPanel) result = insertPanels(result, [newPanel]);
  if (subpanelId !== null) result = resetWholeHomeAnswer(result, subpanelId);
  for (const breaker of breakers) result = insertBreaker(result, panelId, breaker);
  return result;
}
