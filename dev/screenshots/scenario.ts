import type { Page } from '@playwright/test';

/** One screen in one state. */
export interface Scenario {
  name: string;
  /** The saved files at launch. An object that is not a valid panel is an unreadable file. */
  panels: readonly { id: string }[];
  path: string;
  prepare?: (page: Page) => Promise<unknown>;
  /** Captures a long screen whole. */
  viewportHeight?: number;
}

/** Taps, in order, the visible control whose accessible name matches each of `names`. */
export async function tapControls(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByLabel(name, { exact: true }).filter({ visible: true }).last().click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}
