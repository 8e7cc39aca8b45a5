import { createAppStore } from '@/store/createAppStore';
import { buildPanel } from './factories';
import { createFakeServices } from './fakeServices';

export const PANEL_SETTINGS = { name: 'Cabin', slotCount: 30, mainRating: 100, hasMainBreaker: true };

/** Creates the store as an app launch does. The caller must enable fake timers, which autosave uses. */
export function launchStore(services = createFakeServices()) {
  const { stateStore, actions } = createAppStore(services);
  return {
    actions,
    panelStore: services.panelStore,
    getPanelsById: () => stateStore.getState().panelsById,
    getHomeBreakers: () => stateStore.getState().panelsById.home.breakers,
    listMessages: () => stateStore.getState().notices.map(({ message }) => message),
    findNoticeAction: (label) => stateStore.getState().notices.find(({ action }) => action?.label === label)?.action,
  };
}

/** Launches with `otherPanels` and a saved panel whose id is "home". */
export function launchHomeStore(breakers = [], otherPanels = []) {
  return launchStore(createFakeServices([buildPanel({ id: 'home', breakers }), ...otherPanels]));
}
