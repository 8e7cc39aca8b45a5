import { screen } from '@testing-library/react-native';
import { buildBreaker, buildDevice, buildPanel } from '../support/factories';
import { getButton, getOption, readSavedPanels, renderCircuit, renderPanel } from '../support/panelScreens';
import { tapControl, typeText } from '../support/renderApp';

const GARAGE = buildPanel({
  id: 'garage',
  name: 'Garage',
  breakers: [buildBreaker({ poles: 2, rating: 40, devices: [buildDevice({ name: 'Welder', watts: 7200 })] })],
});
const HOUSE = buildPanel({
  id: 'house',
  breakers: [buildBreaker({ poles: 2, rating: 60, label: 'Feeder', subpanelId: 'garage' })],
});

async function openFeederForm() {
  await tapControl('Slot 2, empty');
  await tapControl(/^Double-pole/, 'radio');
  await tapControl('Other sizes and types');
}

test('a double-pole breaker can feed a new panel, which takes its label as a name', async () => {
  const services = await renderPanel();
  await openFeederForm();

  await typeText('Label (optional)', 'Shed');
  await tapControl(/^A new subpanel/, 'radio');
  await tapControl('Save');

  const [house, shed] = await readSavedPanels(services);
  expect(shed.name).toBe('Shed');
  expect(house.breakers).toMatchObject([{ slot: 2, subpanelId: shed.id }]);
});

test('a new subpanel is unavailable at the limit of 10 panels', async () => {
  await renderPanel(
    {},
    Array.from({ length: 9 }, () => buildPanel()),
  );

  await openFeederForm();

  expect(getOption('A new subpanel, Limit of 10 panels reached — delete one first.')).toBeDisabled();
});

test('a subpanel cannot feed the panel that supplies it', async () => {
  await renderPanel(GARAGE, [HOUSE]);

  await openFeederForm();

  expect(getOption('Main house, It supplies this panel')).toBeDisabled();
});

test('a feeder leads to its subpanel', async () => {
  await renderPanel(HOUSE, [GARAGE]);

  await tapControl(/^Slot 1\/3, Feeder,/);
  await tapControl('Open subpanel');

  expect(screen).toHavePathname('/panel/garage');
});

test('a subpanel leads to its feeder, which carries its load', async () => {
  await renderPanel(GARAGE, [HOUSE]);

  await tapControl(/^Fed by slot 1\/3 of Main house/);

  expect(getButton('Slot 1/3, Feeder, 240 V, 30.0 A of 60 A, 50%, OK')).toBeOnTheScreen();
});

test('switching a device of the subpanel updates the feeder', async () => {
  await renderPanel(HOUSE, [GARAGE]);
  await tapControl('Devices');

  await tapControl('Welder', 'switch');

  await tapControl('Back');
  expect(getButton('Slot 1/3, Feeder, 240 V, 0.0 A of 60 A, 0%, OK')).toBeOnTheScreen();
});

test('a device behind a switched-off feeder says "Breaker off"', async () => {
  await renderPanel(HOUSE, [GARAGE]);

  await tapControl('Slot 1/3 breaker', 'switch');

  await tapControl('Devices');
  expect(getButton('Welder, 7,200 W · Garage · Breaker off')).toBeOnTheScreen();
});

test('deleting a subpanel says which feeder it disconnects', async () => {
  await renderPanel(GARAGE, [HOUSE]);

  await tapControl('Actions for Garage');
  await tapControl('Delete');

  expect(screen.getByText(/in slot 1\/3 of Main house, is disconnected\.$/)).toBeOnTheScreen();
});

test('a feeder whose subpanel cannot be read shows an unknown load', async () => {
  await renderCircuit({ poles: 2, subpanelId: 'unreadable' });

  expect(screen.getByText('Load unknown')).toBeOnTheScreen();
});
