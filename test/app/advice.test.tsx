import { screen } from '@testing-library/react-native';
import { buildBreaker, buildDevice } from '../support/factories';
import { getButton, listControlNames, renderCircuit } from '../support/panelScreens';
import { renderApp, tapControl } from '../support/renderApp';

const MICROWAVE = buildDevice({ name: 'Microwave', watts: 1200, presetKey: 'microwave' });
const TOASTER = buildDevice({ name: 'Toaster', watts: 1100, presetKey: 'toaster', room: 'Kitchen' });

const OTHER_BREAKERS = [
  buildBreaker({ slot: 2, label: 'Hall', rating: 15 }),
  buildBreaker({ slot: 3, label: 'Island', devices: [buildDevice({ watts: 700, room: 'Kitchen' })] }),
  buildBreaker({ slot: 4, label: 'Camper', rating: 30 }),
  buildBreaker({ slot: 5, label: 'Dryer', poles: 2 }),
];

function listDestinations() {
  return listControlNames('button', /, Slot \d/);
}

describe('sentence', () => {
  test('follows the switches from red to green', async () => {
    await renderCircuit({ devices: [MICROWAVE, TOASTER] });
    expect(screen.getByText(/^Switch off the Toaster to bring this circuit down to 50%/)).toBeOnTheScreen();

    await tapControl('Toaster', 'switch');

    expect(screen.getByText('This circuit can take 479 W more and stay green.')).toBeOnTheScreen();
  });

  test('offers no move for a built-in appliance', async () => {
    const disposal = buildDevice({ name: 'Disposal', watts: 600, presetKey: 'garbageDisposal' });

    await renderCircuit({ rating: 15, devices: [MICROWAVE, disposal] });

    expect(screen.getByText('Switch off the Disposal to bring this circuit down to 67%.')).toBeOnTheScreen();
    expect(screen.queryByText('Move it')).not.toBeOnTheScreen();
  });

  test('following it clears the red kitchen circuit of the sample home', async () => {
    await renderApp();
    await tapControl('Try a sample home');
    await tapControl('1 circuit could trip');

    await tapControl('Move it');
    await tapControl(listDestinations()[0]);

    await tapControl('Back');
    expect(getButton('0 circuits could trip')).toBeOnTheScreen();
  });
});

describe('moving a device', () => {
  test('the editor lists circuits of the same voltage, same room first, with the resulting load', async () => {
    await renderCircuit({ devices: [TOASTER] }, OTHER_BREAKERS);
    await tapControl(/^Toaster,/);

    await tapControl('Move');

    expect(listDestinations()).toEqual([
      'Island, Slot 3 · Left side, row 2, 75%, Near limit',
      'Camper, Slot 4 · Right side, row 2, 31%, OK',
      'Hall, Slot 2 · Right side, row 1, 61%, OK',
    ]);
  });

  test('the advice lists only 15 and 20 A circuits', async () => {
    await renderCircuit({ devices: [MICROWAVE, TOASTER] }, OTHER_BREAKERS);

    await tapControl('Move it');

    expect(listDestinations()).toEqual([expect.stringMatching(/^Island,/), expect.stringMatching(/^Hall,/)]);
  });

  test('Undo returns the device to its circuit', async () => {
    await renderCircuit({ devices: [TOASTER, MICROWAVE] }, OTHER_BREAKERS);
    await tapControl('Move it');
    await tapControl(/^Hall,/);
    expect(listControlNames('switch')).toEqual(['Breaker', 'Microwave']);

    await tapControl('Undo');

    expect(listControlNames('switch')).toEqual(['Breaker', 'Toaster', 'Microwave']);
  });

  test('the screen says so when there is no destination', async () => {
    await renderCircuit({ devices: [MICROWAVE, TOASTER] });

    await tapControl('Move it');

    expect(screen.getByText('Nowhere to move it')).toBeOnTheScreen();
  });
});
