import { expect } from '@playwright/test';
import { fillField, tapControls } from '@/dev/screenshots/scenario';
import { test } from './fixtures';

async function createPanel(page, name, slotCount) {
  await tapControls(page, 'New panel');
  await fillField(page, 'Name', name);
  await tapControls(page, new RegExp(`^${slotCount},`), '200 A', 'Save');
}

async function addCustomDevice(page, name, watts) {
  await tapControls(page, 'Add device', /^Custom,/);
  await fillField(page, 'Name', name);
  await fillField(page, 'Watts', watts);
  await tapControls(page, 'Save');
}

test('panels, breakers and devices can be entered offline, with no request to another origin', async ({
  page,
  context,
  baseURL,
}) => {
  const requestOrigins = new Set();
  context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  const loadBar = page.getByRole('progressbar');
  // A phone has the bundle and the icon font installed. The browser has to download them first.
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.resourceType() === 'font'),
    page.goto('/'),
  ]);
  await context.setOffline(true);

  await createPanel(page, 'Main house', 40);
  await expect(page.getByRole('button', { name: /^Slot \d+, empty$/ })).toHaveCount(40);

  await tapControls(page, 'Slot 1, empty', /^20 A/, 'Save', /^Slot 1,/);
  await addCustomDevice(page, 'Heater', '1200');
  await expect(loadBar).toHaveAttribute('aria-valuetext', '50%, OK');
  await addCustomDevice(page, 'Pump', '480');
  await expect(loadBar).toHaveAttribute('aria-valuetext', '70%, Near limit');
  await addCustomDevice(page, 'Lamp', '600');
  await expect(loadBar).toHaveAttribute('aria-valuetext', '95%, Could trip');

  await tapControls(page, 'Back', 'Back');
  await createPanel(page, 'Garage', 24);
  await tapControls(page, 'Slot 3, empty', /^Double-pole/, /^40 A/, 'Save', /^Slot 3\/5,/);
  await tapControls(page, 'Add device', 'EV charger, 7,200 W', 'Save');
  await expect(loadBar).toHaveAttribute('aria-valuetext', '75%, Near limit');

  expect([...requestOrigins]).toEqual([baseURL]);
});
