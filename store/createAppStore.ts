import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { loadPanels } from '@/services/storage/loadPanels';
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

/** Loads the saved panels and starts saving changes. */
export function createAppStore(services: Services): AppStore {
  const { panelsById, unreadablePanelCount } = loadPanels(services.panelStore);
  const stateStore = createStore<AppState>(() => ({ panelsById, notices: [] }));
  const notices = createNoticeActions(stateStore);
  const editContext = createEditContext(stateStore, notices, services.createId);
  if (unreadablePanelCount > 0) {
    notices.showNotice(describeUnreadablePanels(unreadablePanelCount), { channel: 'storage' });
  }
  return {
    stateStore,
    actions: {
      ...notices,
      ...startAutosave(stateStore, services.panelStore, notices),
      ...createPanelActions(editContext),
      ...createBreakerActions(editContext),
      ...createDeviceActions(editContext),
      ...createPlanningActions(editContext),
      ...createFileActions(editContext, notices, services),
    },
  };
}
