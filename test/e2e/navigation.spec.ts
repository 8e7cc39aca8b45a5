import { expect } from '@playwright/test';
import { tapControls } from '@/dev/screenshots/scenario';
import { test } from './fixtures';

test('deleting a breaker after editing its circuit returns to the panel', async ({ page }) => {
  await page.goto('/');
  await tapControls(page, 'Try a sample home', /^Slot 1,/, 'Add device', /^TV/, 'Save');

  await tapControls(page, 'Edit', 'Delete', 'Delete breaker');

  await expect(page).toHaveURL(/\/panel\/[^/]+$/);
  await expect(page.getByRole('button', { name: 'Slot 1, empty' })).toBeVisible();
});
