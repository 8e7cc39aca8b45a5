import { serializePanel } from '@/services/panel/panelFile';
import type { PanelStore } from '@/services/storage/panelStore';
import type { StateStore } from './appState';
import type { NoticeActions } from './noticeActions';

const SAVE_DELAY_MS = 500;
const SAVE_FAILURE_MESSAGE = "Couldn't save — storage full?";

export interface AutosaveActions {
  /** Saves every unsaved change before it returns. */
  flushChanges(): void;
}

/** Mirrors each change of `stateStore` to `panelStore`. A panel that fails to save is retried with the next save. */
export function startAutosave(stateStore: StateStore, panelStore: PanelStore, notices: NoticeActions): AutosaveActions {
  const unsavedPanelIds = new Set<string>();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let failureNoticeId: number | undefined;

  function savePanel(panelId: string): boolean {
    const panel = stateStore.getState().panelsById[panelId];
    try {
      if (panel) panelStore.write(panelId, serializePanel(panel));
      else panelStore.remove(panelId);
      return true;
    } catch {
      return false;
    }
  }

  /** Deleted panels come first, because removing their files frees storage for the writes. */
  function listUnsavedPanelIds(): string[] {
    const { panelsById } = stateStore.getState();
    return [...unsavedPanelIds].sort((first, second) => Number(first in panelsById) - Number(second in panelsById));
  }

  function flushChanges(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    for (const panelId of listUnsavedPanelIds()) {
      if (savePanel(panelId)) unsavedPanelIds.delete(panelId);
    }
    if (unsavedPanelIds.size > 0) {
      failureNoticeId = notices.showNotice(SAVE_FAILURE_MESSAGE, {
        channel: 'storage',
        action: { label: 'Retry', onPress: flushChanges },
      });
    } else if (failureNoticeId !== undefined) {
      notices.dismissNotice(failureNoticeId);
      failureNoticeId = undefined;
    }
  }

  stateStore.subscribe(({ panelsById }, { panelsById: previousPanels }) => {
    if (panelsById === previousPanels) return;
    for (const panelId of Object.keys({ ...previousPanels, ...panelsById })) {
      if (panelsById[panelId] !== previousPanels[panelId]) unsavedPanelIds.add(panelId);
    }
    // The timer runs from the first unsaved change: restarting it would postpone the save while the user keeps toggling.
    if (unsavedPanelIds.size > 0) saveTimer ??= setTimeout(flushChanges, SAVE_DELAY_MS);
  });

  return { flushChanges };
}
