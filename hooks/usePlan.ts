import { createAddition } from '@/services/planning/addition';
import { parseAdditionDraft } from '@/services/planning/additionDraft';
import { type HomeReview, reviewHome } from '@/services/planning/homeReview';
import { evaluatePlan, type Plan } from '@/services/planning/plan';
import { usePanelSelector } from './usePanel';

/** A plan is not stored. Its routes carry the addition draft as JSON, and evaluate it against the current panels. */
export type PlanParams = { panelId: string; draft: string };

export function useHomeReview(panelId: string): HomeReview | undefined {
  return usePanelSelector(panelId, reviewHome);
}

/** Returns undefined if the panel does not exist or the draft is invalid. */
export function usePlan({ panelId, draft }: PlanParams): Plan | undefined {
  const additionDraft = parseAdditionDraft(draft);
  const addition = additionDraft && createAddition(additionDraft);
  return usePanelSelector(panelId, (panel, panelsById) =>
    addition ? evaluatePlan(panel, panelsById, addition) : undefined,
  );
}
