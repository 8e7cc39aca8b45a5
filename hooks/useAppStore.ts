import { dequal } from 'dequal/lite';
import { createContext, useContext } from 'react';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import type { AppState } from '@/store/appState';
import type { AppActions, AppStore } from '@/store/createAppStore';

export const AppStoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  const appStore = useContext(AppStoreContext);
  if (!appStore) throw new Error('useAppStore requires an AppStoreContext provider');
  return appStore;
}

export function useActions(): AppActions {
  return useAppStore().actions;
}

/** Re-renders only when the selection changes by deep equality, so `selector` may build plain objects and arrays. */
export function useAppSelector<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStoreWithEqualityFn(useAppStore().stateStore, selector, dequal);
}
