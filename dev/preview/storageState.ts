import type { BrowserContextOptions } from '@playwright/test';
import { getStorageKey } from '../browser/browserPanelStore';

/** Returns the browser storage of an install that has saved `panels`. */
export function createStorageState(
  origin: string,
  panels: readonly { id: string }[],
): BrowserContextOptions['storageState'] {
  const localStorage = panels.map((panel) => ({ name: getStorageKey(panel.id), value: JSON.stringify(panel) }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}
