import { expect } from '@playwright/test';
import { HOME } from '@/dev/screenshots/fixtures';
import { fillField, tapControls } from '@/dev/screenshots/scenario';
import { test } from './fixtures';

test.use({ saved: { panels: [HOME] } });

/** Drags from the right edge of `locator`, and releases the pointer while it is still over it. */
async function swipeLeft(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  const startX = x + width - 5;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

function listSavedPanelNames(page) {
  return page.evaluate(() =>
    Object.values(localStorage)
      .map((text) => JSON.parse(text).name)
      .sort(),
  );
}

test('a swipe deletes a device without opening its editor', async ({ page }) => {
  await page.goto('/panel/home/circuit/1');
  const toasterRow = page.getByRole('button', { name: /^Toaster,/ });

  await swipeLeft(page, toasterRow, 220);

  await expect(page.getByText('Toaster deleted')).toBeVisible();
  await expect(toasterRow).toHaveCount(0);
  await expect(page).toHaveURL('/panel/home/circuit/1');
});

test('a double click on Save creates one panel', async ({ page }) => {
  await page.goto('/');
  await tapControls(page, 'New panel');
  await fillField(page, 'Name', 'Cabin');

  await page.getByRole('button', { name: 'Save' }).dblclick();

  await expect(page.getByLabel('Slot 1, empty')).toHaveCount(1);
  await expect.poll(() => listSavedPanelNames(page)).toEqual(['Cabin', 'Main house']);
});

test('a double click on "Save and add next" creates one breaker', async ({ page }) => {
  await page.goto('/panel/home');
  await tapControls(page, 'Slot 19, empty');
  await fillField(page, 'Label (optional)', 'Attic');

  await page.getByRole('button', { name: 'Save and add next' }).dblclick();

  await tapControls(page, 'Done');
  await expect(page.getByRole('button', { name: /^Slot 19, Attic,/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Slot 21, empty' })).toBeVisible();
});
