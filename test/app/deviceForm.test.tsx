import { fireEvent, screen } from '@testing-library/react-native';
import { buildBreaker, buildDevice } from '../support/factories';
import {
  addCustomDevice,
  getButton,
  getOption,
  getSwitch,
  listControlNames,
  openCustomDeviceForm,
  readSavedPanels,
  renderCircuit,
} from '../support/panelScreens';
import { tapControl, typeText } from '../support/renderApp';

const LAMP = buildDevice({ name: 'Lamp', watts: 600 });

async function renderLampEditor(breakerFields = {}, otherBreakers = []) {
  const services = await renderCircuit({ devices: [LAMP], ...breakerFields }, otherBreakers);
  await tapControl(/^Lamp,/);
  return services;
}

async function renderPicker(breakerFields = {}) {
  await renderCircuit(breakerFields);
  await tapControl('Add device');
}

describe('picker', () => {
  test('lists the 20 presets before the additional devices', async () => {
    await renderPicker();

    const presetNames = listControlNames('button', / W$/);

    expect(presetNames[0]).toBe('Refrigerator, 700 W');
    expect(presetNames.indexOf('Air fryer, 1,500 W')).toBe(20);
    expect(screen.getByRole('heading', { name: 'More devices' })).toBeOnTheScreen();
  });

  test('a preset is added switched on, with the watts entered before saving', async () => {
    await renderPicker();
    await tapControl('Microwave, 1,200 W');

    await typeText('Watts', '900');
    await tapControl('Save');

    expect(getButton('Microwave, 900 W · 7.5 A')).toBeOnTheScreen();
    expect(getSwitch('Microwave')).toBeChecked();
  });

  test.each([
    ['Dryer, 5,000 W', 1, 'normally a 240 V appliance'],
    ['Toaster, 1,100 W', 2, 'normally a 120 V appliance'],
  ])('"%s" on a %i-pole breaker is added with the hint "%s"', async (presetName, poles, hint) => {
    await renderPicker({ poles });

    await tapControl(presetName);
    await tapControl('Save');

    expect(getButton(new RegExp(`^${presetName}`))).toHaveTextContent(hint, { exact: false });
  });

  test('a search without a match becomes the name of a custom device', async () => {
    await renderPicker();

    await typeText('Search devices', 'Kiln');
    await tapControl(/^Custom,/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kiln');
  });

  test('Change returns from an unchanged form to the picker', async () => {
    await renderPicker();
    await tapControl('TV, 150 W');

    await tapControl('Change');

    expect(getButton(/^Custom,/)).toBeOnTheScreen();
  });

  test('Change asks before discarding typed text', async () => {
    await renderPicker();
    await tapControl('TV, 150 W');
    await typeText('Name', 'Projector');

    await tapControl('Change');
    await tapControl('Discard');

    expect(getButton(/^Custom,/)).toBeOnTheScreen();
  });
});

describe('power', () => {
  test('an untouched custom device disables Save without an error', async () => {
    await renderCircuit();

    await openCustomDeviceForm();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('" 1,500 " is 1500 W', async () => {
    await renderCircuit();

    await addCustomDevice('Heater', ' 1,500 ');

    expect(getButton('Heater, 1,500 W · 12.5 A')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter the watts.'],
    ...['0', '20001', '1.5', '1,5', '-5', '1e3'].map((text) => [text, 'Enter a whole number from 1 to 20,000.']),
  ])('watts of "%s" disable Save with an inline message', async (text, message) => {
    await renderLampEditor();

    await typeText('Watts', text);

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test.each([
    [1, 'Lamp, 1,500 W · 12.5 A'],
    [2, 'Lamp, 3,000 W · 12.5 A'],
  ])('amps are converted at the voltage of a %i-pole breaker', async (poles, rowName) => {
    await renderLampEditor({ poles });

    await tapControl('Enter amps instead');
    await typeText('Amps', '12.5');
    await tapControl('Save');

    expect(getButton(rowName)).toBeOnTheScreen();
  });
});

describe('room', () => {
  async function saveAndReadRoom(services) {
    await tapControl('Save');
    const [panel] = await readSavedPanels(services);
    return panel.breakers[0].devices[0].room;
  }

  test.each([
    ['a common room', 'Garage'],
    ['a room used on another circuit', 'Sunroom'],
  ])('%s is chosen in one tap', async (_description, room) => {
    const sunroomBreaker = buildBreaker({ slot: 2, devices: [buildDevice({ room: 'Sunroom' })] });
    const services = await renderLampEditor({}, [sunroomBreaker]);

    await tapControl(room, 'radio');

    expect(await saveAndReadRoom(services)).toBe(room);
  });

  test('"kitchen " is saved as "Kitchen"', async () => {
    const services = await renderLampEditor();

    await typeText('Room (optional)', 'kitchen ');

    expect(await saveAndReadRoom(services)).toBe('Kitchen');
  });

  test('a new device starts in the room last used on its circuit', async () => {
    await renderPicker({ devices: [buildDevice({ room: 'Office' }), buildDevice({ room: 'Bedroom' })] });

    await tapControl('TV, 150 W');

    expect(getOption('Bedroom')).toBeChecked();
  });
});

describe('delete', () => {
  test('Delete in the editor returns to the circuit without the device', async () => {
    await renderLampEditor();

    await tapControl('Delete');

    expect(screen.getByText('No devices on this circuit.')).toBeOnTheScreen();
  });

  test('Undo restores the device at its index', async () => {
    await renderLampEditor({ devices: [LAMP, buildDevice({ name: 'Radio' })] });
    await tapControl('Delete');

    await tapControl('Undo');

    expect(listControlNames('switch')).toEqual(['Breaker', 'Lamp', 'Radio']);
  });

  test('a screen reader deletes a device through an action of its row', async () => {
    await renderCircuit({ devices: [LAMP] });

    fireEvent(getButton(/^Lamp,/), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

    expect(await screen.findByText('Lamp deleted')).toBeOnTheScreen();
  });
});
