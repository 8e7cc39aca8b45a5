import { type BreakerDraft, type DraftTarget, saveBreakerDraft } from '@/services/panel/breakerDraft';
import { insertBreaker, removeBreaker } from '@/services/panel/breakerEdits';
import { formatSlots } from '@/services/panel/breakerLabels';
import { moveBreaker } from '@/services/panel/breakerMoves';
import type { Placement } from '@/services/panel/placement';
import { type BreakerPath, findBreaker, patchBreaker, requireBreaker } from '@/services/panel/records';
import { findSubpanel } from '@/services/panel/subpanels';
import type { EditContext } from './editContext';

export interface BreakerActions {
  saveBreaker(target: DraftTarget, draft: BreakerDraft): boolean;
  toggleBreaker(path: BreakerPath): boolean;
  markBreakerInstalled(path: BreakerPath): boolean;
  moveBreaker(path: BreakerPath, destination: Placement): boolean;
  deleteBreaker(path: BreakerPath): boolean;
}

export function createBreakerActions(context: EditContext): BreakerActions {
  const { applyEdit, applyUndoableEdit, createId, getPanelsById } = context;
  return {
    saveBreaker: (target, draft) => applyEdit((panels) => saveBreakerDraft(panels, target, draft, createId)),

    toggleBreaker: (path) =>
      applyEdit((panels) => patchBreaker(panels, path, { switchOn: !requireBreaker(panels, path).switchOn })),

    markBreakerInstalled: (path) => applyEdit((panels) => patchBreaker(panels, path, { isPlanned: false })),

    moveBreaker(path, destination) {
      const breaker = findBreaker(getPanelsById(), path);
      if (!breaker) return false;
      return applyUndoableEdit({
        message: `Breaker moved to slot ${formatSlots(destination)}`,
        edit: (panels) => moveBreaker(panels, path, destination),
        inverseEdit: (panels) => moveBreaker(panels, path, breaker),
      });
    },

    deleteBreaker(path) {
      const breaker = findBreaker(getPanelsById(), path);
      if (!breaker) return false;
      const subpanel = findSubpanel(breaker, getPanelsById());
      return applyUndoableEdit({
        message: `Breaker deleted from slot ${formatSlots(breaker)}`,
        edit: (panels) => removeBreaker(panels, path),
        inverseEdit(panels) {
          const isSubpanelDeleted = subpanel !== undefined && !panels[subpanel.id];
          return insertBreaker(panels, path.panelId, isSubpanelDeleted ? { ...breaker, subpanelId: null } : breaker);
        },
      });
    },
  };
}
