import { expect } from '@playwright/test';
import { tapControls } from '@/dev/screenshots/scenario';
import { test } from './fixtures';

test('a reload keeps the panel and the state of its switches', async ({ page }) => {
  await page.goto('/');
  await tapControls(page, 'Try a sample home', /^Slot 1,/, 'Toaster', 'Back', 'Slot 6 breaker');
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toMatch(/"switchOn": ?false/);

  await page.reload();

  await expect(page.getByRole('switch', { name: 'Slot 6 breaker' })).not.toBeChecked();
  await tapControls(page, /^Slot 1,/);
  await expect(page.getByRole('switch', { name: 'Toaster' })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'Microwave' })).toBeChecked();
});
