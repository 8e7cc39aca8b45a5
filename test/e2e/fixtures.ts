import { test as baseTest, expect } from '@playwright/test';
import { startPreviewServer } from '@/dev/preview/previewServer';
import { createStorageState } from '@/dev/preview/storageState';

/** Serves the preview build, and fails a test on any page error. `test.use({ saved: { panels } })` seeds the storage. */
export const test = baseTest.extend({
  // An object, because Playwright reads an array in `test.use` as a value followed by fixture options.
  saved: [{ panels: [] }, { option: true }],

  previewServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewServer }, provide) => provide(previewServer.url),

  storageState: ({ baseURL, saved }, provide) => provide(createStorageState(baseURL, saved.panels)),

  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});
