import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { HOME_WITH_FEEDER, NINE_PANELS, WORKSHOP } from '@/dev/screenshots/fixtures';
import { tapControls } from '@/dev/screenshots/scenario';
import { readPdfPages } from '../support/pdfReader';
import { test } from './fixtures';

test.use({ saved: { panels: [HOME_WITH_FEEDER, WORKSHOP, ...NINE_PANELS.slice(1)] } });

async function downloadFile(page, ...controlNames) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapControls(page, ...controlNames)]);
  return download.path();
}

test('a backup of 10 panels restores into a fresh install with the same load', async ({ page }) => {
  await page.goto('/');
  const backupPath = await downloadFile(page, 'Backup and restore', /^Back up all panels/);
  await tapControls(page, /^Main house,/);
  const feederLabel = await page.getByLabel(/^Slot 19\/21,/).getAttribute('aria-label');
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControls(page, 'Restore from a backup', 'Choose a file'),
  ]);
  await fileChooser.setFiles(backupPath);
  await tapControls(page, 'Restore 10 panels');

  await expect(page.getByText('10 / 10')).toBeVisible();
  await tapControls(page, /^Main house,/);
  await expect(page.getByLabel(/^Slot 19\/21,/)).toHaveAccessibleName(feederLabel);
});

test('the bundled PDF library renders the door directory', async ({ page }) => {
  await page.goto('/panel/home/directory');

  const pdfPath = await downloadFile(page, 'Print or share PDF');

  const [cardPage] = await readPdfPages(await readFile(pdfPath));
  expect(cardPage.texts).toContain('Kitchen counter outlets');
});
