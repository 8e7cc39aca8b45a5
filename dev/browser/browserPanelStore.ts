import type { PanelStore } from '@/services/storage/panelStore';

const STORAGE_KEY_PATTERN = /^panels\/(.+)\.json$/;

export function getStorageKey(panelId: string): string {
  return `panels/${panelId}.json`;
}

/** Stands in for the phone's files in the browser preview. */
export const browserPanelStore: PanelStore = {
  list: () => Object.keys(localStorage).flatMap((key) => STORAGE_KEY_PATTERN.exec(key)?.[1] ?? []),
  read: (panelId) => localStorage.getItem(getStorageKey(panelId)) ?? '',
  write: (panelId, text) => localStorage.setItem(getStorageKey(panelId), text),
  remove: (panelId) => localStorage.removeItem(getStorageKey(panelId)),
};
