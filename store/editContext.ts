import type { PanelsById } from '@/services/panel/panelSchema';
import { indexPanelsById } from '@/services/panel/records';
import { RefusedEditError } from '@/services/panel/refusedEditError';
import type { CreateId } from '@/services/services';
import type { StateStore } from './appState';
import type { NoticeActions } from './noticeActions';

/** Returns the changed panels, or throws `RefusedEditError`. */
type Edit = (panelsById: PanelsById) => PanelsById;

/** What the actions use to read and change panels. */
export interface EditContext {
  createId: CreateId;
  getPanelsById(): PanelsById;
  /** Applies all of `edit` and returns true or, if it is refused, shows the reason and returns false. */
  applyEdit(edit: Edit): boolean;
  /** Also offers Undo. Undo applies `inverseEdit` instead of a snapshot, so that later edits are kept. */
  applyUndoableEdit(options: { message: string; edit: Edit; inverseEdit: Edit }): boolean;
}

function updateTimestamps(previousPanels: PanelsById, editedPanels: PanelsById): PanelsById {
  const updatedAt = new Date().toISOString();
  return indexPanelsById(
    Object.values(editedPanels).map((panel) => {
      const previousPanel = previousPanels[panel.id];
      return previousPanel && previousPanel !== panel ? { ...panel, updatedAt } : panel;
    }),
  );
}

export function createEditContext(stateStore: StateStore, notices: NoticeActions, createId: CreateId): EditContext {
  function getPanelsById(): PanelsById {
    return stateStore.getState().panelsById;
  }

  function applyEdit(edit: Edit): boolean {
    try {
      const panelsById = getPanelsById();
      stateStore.setState({ panelsById: updateTimestamps(panelsById, edit(panelsById)) });
      return true;
    } catch (error) {
      if (!(error instanceof RefusedEditError)) throw error;
      notices.showNotice(error.message);
      return false;
    }
  }

  return {
    createId,
    getPanelsById,
    applyEdit,
    applyUndoableEdit({ message, edit, inverseEdit }) {
      if (!applyEdit(edit)) return false;
      const noticeId = notices.showNotice(message, { action: { label: 'Undo', onPress: undoEdit } });
      let isUndone = false;
      function undoEdit(): void {
        // The second press of a double tap can arrive before the notice is hidden.
        if (isUndone) return;
        isUndone = true;
        notices.dismissNotice(noticeId);
        applyEdit(inverseEdit);
      }
      return true;
    },
  };
}
