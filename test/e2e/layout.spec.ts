import { expect } from '@playwright/test';
import { buildBreaker, buildDevice, buildPanel, HOME } from '@/dev/screenshots/fixtures';
import { fillField, tapControls } from '@/dev/screenshots/scenario';
import { test } from './fixtures';

const TALL_PANEL = buildPanel('tall', 'Farmhouse', {
  slotCount: 84,
  breakers: [buildBreaker(61, 'Pottery studio', { devices: [buildDevice('Kiln', 1200)] })],
});

test.use({ saved: { panels: [HOME, TALL_PANEL] } });

function getSwitchFrames(page) {
  return page
    .getByRole('switch')
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));
}

test('"Show in panel" scrolls the breaker into view', async ({ page }) => {
  await page.goto('/panel/tall');
  const tile = page.getByRole('button', { name: /^Slot 61, Pottery studio,/ });
  await expect(tile).toBeAttached();
  await expect(tile).not.toBeInViewport();
  await tapControls(page, 'Search');
  await fillField(page, 'Search devices and breakers', 'kiln');

  await page.getByText('Show in panel').click();

  await expect(tile).toBeInViewport({ ratio: 1 });
});

test('a toggle that changes the advice moves no switch of the circuit', async ({ page }) => {
  await page.goto('/panel/home/circuit/1');
  await expect(page.getByText(/^Switch off the Toaster/)).toBeVisible();
  const initialFrames = await getSwitchFrames(page);

  await tapControls(page, 'Toaster');

  await expect(page.getByText(/stay green\.$/)).toBeVisible();
  expect(await getSwitchFrames(page)).toEqual(initialFrames);
});

test('switching off a red breaker moves no handle of the panel', async ({ page }) => {
  await page.goto('/panel/home');
  await expect(page.getByRole('switch', { name: 'Slot 18 breaker' })).toBeAttached();
  const initialFrames = await getSwitchFrames(page);

  await tapControls(page, 'Slot 1 breaker');

  await expect(page.getByRole('button', { name: '0 circuits could trip' })).toBeVisible();
  expect(await getSwitchFrames(page)).toEqual(initialFrames);
});
