import { screen, within } from '@testing-library/react-native';
import { buildBreaker, buildDevice } from '../support/factories';
import { getButton, getSwitch, listControlNames, renderCircuit, renderPanel } from '../support/panelScreens';
import { tapControl, typeText } from '../support/renderApp';

const OUTLETS_OPTION = 'This feeds ordinary outlets';

/** Returns the names of the tiles and blank covers in slots 1 and 3. */
function listTopLeftTiles() {
  return listControlNames('button', /^Slot [13]\D/);
}

describe('tandem', () => {
  test('an existing breaker becomes the upper half and keeps its devices', async () => {
    await renderCircuit({ devices: [buildDevice({ name: 'Lamp', watts: 600 })] });
    await tapControl('Edit');
    await tapControl('Other sizes and types');

    await tapControl(/^Two thin switches in one slot/, 'radio');
    await tapControl('Save');

    await tapControl('Back');
    expect(listTopLeftTiles()).toEqual([
      'Slot 1A, Lamp, 120 V, 5.0 A of 20 A, 25%, OK',
      'Slot 1B, empty',
      'Slot 3, empty',
    ]);
  });

  test('a free half takes a circuit with its own label and rating', async () => {
    await renderPanel({ breakers: [buildBreaker({ slotPosition: 'B' })] });

    await tapControl('Slot 1A, empty');
    await typeText('Label (optional)', 'Attic');
    await tapControl(/^15 A/, 'radio');
    await tapControl('Save');

    expect(getButton('Slot 1A, Attic, 120 V, 0.0 A of 15 A, 0%, OK')).toBeOnTheScreen();
  });

  test('each half has its own handle', async () => {
    await renderPanel({ breakers: [buildBreaker({ slotPosition: 'A' }), buildBreaker({ slotPosition: 'B' })] });

    await tapControl('Slot 1B breaker', 'switch');

    expect(getSwitch('Slot 1A breaker')).toBeChecked();
    expect(getSwitch('Slot 1B breaker')).not.toBeChecked();
  });
});

describe('quad', () => {
  test('a middle pair leaves the outer halves free', async () => {
    await renderPanel();
    await tapControl('Slot 1, empty');
    await tapControl('Other sizes and types');

    await tapControl(/middle pair/, 'radio');
    await tapControl('Save');

    expect(listTopLeftTiles()).toEqual([
      'Slot 1A, empty',
      'Slot 1B/3A, No label, 240 V, 0.0 A of 20 A, 0%, OK',
      'Slot 3B, empty',
    ]);
  });

  test.each(['1A', '3B'])('the outer pair can be added from half %s', async (half) => {
    await renderPanel({ breakers: [buildBreaker({ poles: 2, slotPosition: 'B' })] });
    await tapControl(`Slot ${half}, empty`);

    await tapControl(/outer pair/, 'radio');
    await tapControl('Save');

    expect(listControlNames('switch')).toEqual(['Slot 1A/3B breaker', 'Slot 1B/3A breaker']);
  });
});

describe('"This feeds ordinary outlets"', () => {
  test('is linked from a 120 V device on a 240 V circuit, and saves two 120 V circuits', async () => {
    const microwave = buildDevice({ watts: 1200, presetKey: 'microwave' });
    await renderCircuit({ poles: 2, rating: 20, label: 'Kitchen', devices: [microwave] });

    await tapControl(OUTLETS_OPTION);
    await tapControl(OUTLETS_OPTION, 'switch');
    await tapControl('Save');

    await tapControl('Back');
    expect(listTopLeftTiles()).toEqual([
      'Slot 1, Kitchen, 120 V, 10.0 A of 20 A, 50%, OK',
      'Slot 3, Kitchen, 120 V, 0.0 A of 20 A, 0%, OK',
    ]);
  });

  test.each([
    { poles: 2, rating: 30 },
    { poles: 1, rating: 20 },
  ])('is not offered for %j', async (breakerFields) => {
    await renderCircuit(breakerFields);

    await tapControl('Edit');

    expect(screen.queryByText(OUTLETS_OPTION)).not.toBeOnTheScreen();
  });
});

test.each([
  ['GFCI', 'A GFCI breaker guards against shocks near water.'],
  ['AFCI', 'An AFCI breaker guards against fires from sparking wires.'],
  ['Dual', 'A dual-function breaker guards against both shocks and sparking wires.'],
])('protection "%s" is drawn with a test button and explained on the circuit', async (optionName, explanation) => {
  await renderPanel();
  await tapControl('Slot 2, empty');
  await tapControl('Other sizes and types');

  await tapControl(optionName, 'radio');
  await tapControl('Save');

  expect(within(getSwitch('Slot 2 breaker')).getByText('TEST')).toBeOnTheScreen();
  await tapControl(/^Slot 2,/);
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});
