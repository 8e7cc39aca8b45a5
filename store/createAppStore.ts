import { createStore } from 'zustand/vanilla';
import { indexPanelsById } from '@/services/panel/records';
import type { Services } from '@/services/services';
import { disconnectStaleFeeders, loadPanels } from '@/services/storage/loadPanels';
import type { PanelStore } from '@/services/storage/panelStore';
import type { AppState, StateStore } from './appState';
import { type AutosaveActions, startAutosave } from './autosave';
import { type BreakerActions, createBreakerActions } from './breakerActions';
import { createDeviceActions, type DeviceActions } from './deviceActions';
import { createEditContext } from './editContext';
import { createFileActions, type FileActions } from './fileActions';
import { createNoticeActions, type NoticeActions } from './noticeActions';
import { createPanelActions, type PanelActions } from './panelActions';
import { createPlanningActions, type PlanningActions } from './planningActions';

/** An action that returns a boolean returns whether it was applied. A refused action changes nothing. */
export type AppActions = NoticeActions &
  AutosaveActions &
  PanelActions &
  BreakerActions &
  DeviceActions &
  PlanningActions &
  FileActions;

export interface AppStore {
  stateStore: StateStore;
  actions: AppActions;
}

function describeUnreadablePanels(panelCount: number): string {
  return panelCount === 1
    ? 'One panel could not be read. Its file was left untouched.'
    : `${panelCount} panels could not be read. Their files were left untouched.`;
}

function loadSavedPanels(stateStore: StateStore, panelStore: PanelStore, notices: NoticeActions): void {
  try {
    const { panelsById, unreadablePanelCount } = loadPanels(panelStore);
    stateStore.setState({ panelsById, unreadablePanelCount });
    if (unreadablePanelCount > 0) {
      notices.showNotice(describeUnreadablePanels(unreadablePanelCount), { channel: 'storage' });
    }
  } catch {
    notices.showNotice('Your panels could not be read. Close Loadline and open it again.', { channel: 'storage' });
  }
}

/** Loads the saved panels and starts saving changes. */
export function createAppStore(services: Services): AppStore {
  const stateStore = createStore<AppState>(() => ({
    panelsById: indexPanelsById([]),
    unreadablePanelCount: 0,
    notices: [],
  }));
  const notices = createNoticeActions(stateStore);
  const editContext = createEditContext(stateStore, notices, services.createId);
  loadSavedPanels(stateStore, services.panelStore, notices);
  const autosave = startAutosave(stateStore, services.panelStore, notices);
  // After the start of autosave, so that the repair is saved.
  stateStore.setState(({ panelsById }) => ({ panelsById: disconnectStaleFeeders(panelsById) }));
  return {
    stateStore,
    actions: {
      ...notices,
      ...autosave,
      ...createPanelActions(editContext),
      ...createBreakerActions(editContext),
      ...createDeviceActions(editContext),
      ...createPlanningActions(editContext),
      ...createFileActions(editContext, notices, services),
    },
  };
}
