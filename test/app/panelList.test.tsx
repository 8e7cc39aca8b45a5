import { screen } from '@testing-library/react-native';
import { buildBreaker, buildDevice, buildPanel } from '../support/factories';
import { getButton, listControlNames, readSavedPanels, renderPanel } from '../support/panelScreens';
import { renderApp, tapControl, typeText } from '../support/renderApp';

async function selectPanelAction(actionName) {
  await tapControl('Actions for Main house');
  await tapControl(actionName);
}

test('a row gives the name, size, breaker count, worst status and last-edited date', async () => {
  const breakers = [buildBreaker({ devices: [buildDevice({ watts: 2280 })] }), buildBreaker({ slot: 2 })];

  await renderApp({ panels: [buildPanel({ breakers, updatedAt: new Date(2020, 2, 5).toISOString() })] });

  expect(listControlNames('button', /^Main house/)).toEqual([
    'Main house, 24 slots · 200 A · 2 breakers, 1 could trip, edited Mar 5, 2020',
  ]);
});

test('panels with the same name are distinguished by the time of their last edit', async () => {
  const panels = [9, 15].map((hour) => buildPanel({ updatedAt: new Date(2020, 2, 5, hour).toISOString() }));

  await renderApp({ panels });

  expect(screen.getByText('Mar 5, 2020, 9:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('Mar 5, 2020, 3:00 PM')).toBeOnTheScreen();
});

test('Open shows the panel', async () => {
  await renderApp({ panels: [buildPanel({ id: 'home' })] });

  await selectPanelAction('Open');

  expect(screen).toHavePathname('/panel/home');
});

test('Rename trims the name and keeps its accents and emoji', async () => {
  const services = await renderApp({ panels: [buildPanel()] });
  await selectPanelAction('Rename');

  await typeText('Name', '  Chalet d’été 🏡 ');
  await tapControl('Save');

  expect(getButton(/^Chalet d’été 🏡,/)).toBeOnTheScreen();
  expect(await readSavedPanels(services)).toMatchObject([{ name: 'Chalet d’été 🏡' }]);
});

test('Duplicate adds a row whose name ends in "(copy)"', async () => {
  await renderApp({ panels: [buildPanel()] });

  await selectPanelAction('Duplicate');

  expect(screen.getByText('Main house (copy)')).toBeOnTheScreen();
  expect(screen.getByText('2 / 10')).toBeOnTheScreen();
});

test('cancelling a delete keeps the panel', async () => {
  await renderApp({ panels: [buildPanel()] });
  await selectPanelAction('Delete');

  await tapControl('Cancel');

  expect(getButton(/^Main house,/)).toBeOnTheScreen();
});

test('deleting a panel from its own view returns to the list and removes its file', async () => {
  const services = await renderPanel();
  await selectPanelAction('Delete');

  await tapControl('Delete panel');

  expect(screen.getByText('No panels yet')).toBeOnTheScreen();
  expect(await readSavedPanels(services)).toEqual([]);
});

test('"Try a sample home" opens a panel with green, yellow and red circuits', async () => {
  await renderApp();

  await tapControl('Try a sample home');

  expect(getButton(/^Slot 6, Refrigerator,.* OK$/)).toBeOnTheScreen();
  expect(listControlNames('button', /^\d+ circuit/)).toEqual(['1 circuit could trip', '2 circuits near limit']);
});
