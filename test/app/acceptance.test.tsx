import { screen } from '@testing-library/react-native';
import { buildBreaker, buildDevice, buildPanel } from '../support/factories';
import {
  addCustomDevice,
  getButton,
  getOption,
  getSwitch,
  listControlNames,
  readSavedPanels,
  renderCircuit,
  renderPanel,
} from '../support/panelScreens';
import { listRedGlows, sampleGlowOpacity } from '../support/redGlow';
import { advanceTime, renderApp, tapControl, typeText } from '../support/renderApp';

const LIMIT_NOTICE = 'Limit of 10 panels reached — delete one first.';

function expectCircuitLoad(amps, barText) {
  expect(screen.getByText(amps)).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: barText });
}

async function createMainHouse() {
  await tapControl('New panel');
  await typeText('Name', 'Main house');
  await tapControl(/^40,/, 'radio');
  await tapControl('200 A', 'radio');
  await tapControl('Save');
}

async function addAndOpenSinglePole() {
  await tapControl('Slot 1, empty');
  await tapControl(/^20 A/, 'radio');
  await tapControl('Save');
  await tapControl(/^Slot 1,/);
}

async function addEvChargerCircuit() {
  await tapControl('Slot 3, empty');
  await tapControl(/^Double-pole/, 'radio');
  await tapControl(/^40 A/, 'radio');
  await tapControl('Save');
  await tapControl(/^Slot 3\/5,/);
  await tapControl('Add device');
  await tapControl('EV charger, 7,200 W');
  await tapControl('Save');
}

function renderThreeDevices({ isLampOn }) {
  const lamp = buildDevice({ name: 'Lamp', watts: 600, on: isLampOn });
  return renderCircuit({ devices: [buildDevice({ watts: 1200 }), buildDevice({ watts: 480 }), lamp] });
}

function renderTenPanels() {
  return renderApp({ panels: Array.from({ length: 10 }, (_, index) => buildPanel({ name: `Unit ${index + 1}` })) });
}

test('1. a fresh install shows "No panels yet" and "0 / 10"', async () => {
  await renderApp();

  expect(screen.getByText('No panels yet')).toBeOnTheScreen();
  expect(screen.getByText('0 / 10')).toBeOnTheScreen();
});

test('2. a new 40-slot panel has 20 empty slots per side and a 200 A main breaker', async () => {
  await renderApp();

  await createMainHouse();

  const slotNames = listControlNames('button', /^Slot \d+, empty$/);
  expect(slotNames).toHaveLength(40);
  expect(slotNames.slice(18, 22)).toEqual(['Slot 37, empty', 'Slot 39, empty', 'Slot 2, empty', 'Slot 4, empty']);
  expect(screen.getByLabelText(/^Main breaker, 0\.0 A, 0% of 200 A/)).toBeOnTheScreen();
});

test('3. 1,200 W on a 20 A single-pole breaker is 10.0 A, 50%, green', async () => {
  await renderPanel();
  await addAndOpenSinglePole();

  await addCustomDevice('Heater', '1200');

  expectCircuitLoad('10.0 A', '50%, OK');
});

test('4. another 480 W makes it 14.0 A, 70%, yellow', async () => {
  await renderCircuit({ devices: [buildDevice({ watts: 1200 })] });

  await addCustomDevice('Pump', '480');

  expectCircuitLoad('14.0 A', '70%, Near limit');
});

test('5a. switching on another 600 W makes it 19.0 A, 95%, red, pulsing at 1 Hz', async () => {
  await renderThreeDevices({ isLampOn: false });

  await tapControl('Lamp', 'switch');

  expectCircuitLoad('19.0 A', '95%, Could trip');
  expect(await sampleGlowOpacity(screen.getByRole('progressbar'))).toEqual([1, 0.3, 1, 0.3, 1]);
});

test('5b. switching it off returns the bar to yellow at once', async () => {
  await renderThreeDevices({ isLampOn: true });

  await tapControl('Lamp', 'switch');

  expectCircuitLoad('14.0 A', '70%, Near limit');
  expect(listRedGlows()).toHaveLength(0);
});

test('6. an EV charger on a 40 A double-pole breaker covers slots 3 and 5 at 30.0 A, 75%, yellow', async () => {
  await renderPanel({ slotCount: 24 });

  await addEvChargerCircuit();
  await tapControl('Back');

  expect(listControlNames('button', /^Slot [1357]\D/)).toEqual([
    'Slot 1, empty',
    'Slot 3/5, EV charger, 240 V, 30.0 A of 40 A, 75%, Near limit',
    'Slot 7, empty',
  ]);
});

test('7. double-pole is disabled in slot 23 of a 24-slot panel', async () => {
  await renderPanel({ slotCount: 24 });

  await tapControl('Slot 23, empty');

  expect(getOption('Double-pole, Slot 23 is the last on this side')).toBeDisabled();
});

test('8a. with 10 panels, New panel shows the limit notice and opens no form', async () => {
  await renderTenPanels();

  await tapControl('New panel');

  expect(screen.getByText(LIMIT_NOTICE)).toBeOnTheScreen();
  expect(screen).toHavePathname('/');
});

test('8b. with 10 panels, Duplicate shows the limit notice and creates no panel', async () => {
  const services = await renderTenPanels();

  await tapControl('Actions for Unit 1');
  await tapControl('Duplicate');

  expect(screen.getByText(LIMIT_NOTICE)).toBeOnTheScreen();
  expect(await readSavedPanels(services)).toHaveLength(10);
});

test('9. breakers, devices and switch states survive a force-quit 500 ms after the edit', async () => {
  const services = await renderPanel();
  await addAndOpenSinglePole();
  await addCustomDevice('Heater', '1200');
  await addCustomDevice('Pump', '480');
  await tapControl('Pump', 'switch');
  await advanceTime(500);

  screen.unmount();
  await renderApp({ services });

  await tapControl(/^Main house,/);
  await tapControl('Slot 1, Heater, Pump, 120 V, 10.0 A of 20 A, 50%, OK');
  expect(getSwitch('Heater')).toBeChecked();
  expect(getSwitch('Pump')).not.toBeChecked();
});

test('10. shrinking from 40 to 30 slots is refused with a message that names slot 35', async () => {
  await renderPanel({ slotCount: 40, breakers: [buildBreaker({ slot: 35 })] });
  await tapControl('Actions for Main house');
  await tapControl('Panel settings');

  await tapControl(/^30,/, 'radio');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Slot 35 is in use/);
  expect(getButton('Save')).toBeDisabled();
});

test('11. the steps of checks 2 to 6 make no network request', async () => {
  const rejectRequest = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  Object.assign(globalThis, { fetch: rejectRequest, XMLHttpRequest: rejectRequest, WebSocket: rejectRequest });
  await renderApp();

  await createMainHouse();
  await addAndOpenSinglePole();
  await addCustomDevice('Heater', '1200');
  await addCustomDevice('Pump', '480');
  await addCustomDevice('Lamp', '600');
  await tapControl('Back');
  await addEvChargerCircuit();
  await tapControl('Back');

  expect(screen.getByLabelText('On now: 9,480 W')).toBeOnTheScreen();
  expect(rejectRequest).not.toHaveBeenCalled();
});

test('12. a confirmed delete removes the panel from the list and lowers the counter', async () => {
  await renderApp({ panels: [buildPanel(), buildPanel({ name: 'Cabin' })] });

  await tapControl('Actions for Cabin');
  await tapControl('Delete');
  await tapControl('Delete panel');

  expect(screen.queryByText('Cabin')).not.toBeOnTheScreen();
  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
});
