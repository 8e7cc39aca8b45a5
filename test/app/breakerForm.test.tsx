import { screen } from '@testing-library/react-native';
import { buildBreaker, buildDevice } from '../support/factories';
import { getButton, getOption, listControlNames, renderCircuit } from '../support/panelScreens';
import { tapControl, typeText } from '../support/renderApp';

const LAMP = buildDevice({ name: 'Lamp', watts: 600 });

async function renderEditor(breakerFields = {}, otherBreakers = []) {
  await renderCircuit({ devices: [LAMP], ...breakerFields }, otherBreakers);
  await tapControl('Edit');
}

async function saveAndShowPanel() {
  await tapControl('Save');
  await tapControl('Back');
}

function listRatings() {
  return listControlNames('radio', /^\d+ A/).map((name) => parseInt(name, 10));
}

test('a label of 31 characters is refused', async () => {
  await renderEditor();

  await typeText('Label (optional)', 'x'.repeat(31));

  expect(screen.getByRole('alert')).toHaveTextContent('Use 30 characters or fewer.');
  expect(getButton('Save')).toBeDisabled();
});

test('Cancel asks before discarding a change', async () => {
  await renderEditor();
  await tapControl(/^15 A/, 'radio');

  await tapControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('changing to double-pole', () => {
  test('takes the slot below and recalculates the load at 240 V', async () => {
    await renderEditor();

    await tapControl(/^Double-pole/, 'radio');
    await saveAndShowPanel();

    expect(getButton('Slot 1/3, Lamp, 240 V, 2.5 A of 20 A, 13%, OK')).toBeOnTheScreen();
  });

  test('is disabled, with the reason, when the slot below is occupied', async () => {
    await renderEditor({}, [buildBreaker({ slot: 3 })]);

    expect(getOption('Double-pole, Slot 3 is in use')).toBeDisabled();
  });
});

describe('rating', () => {
  test('only the common ratings are visible at first', async () => {
    await renderEditor();

    expect(listRatings()).toEqual([15, 20, 30, 40, 50, 60]);
  });

  test('the other ratings are visible when the breaker has one of them', async () => {
    await renderEditor({ rating: 25 });

    expect(listRatings().slice(6)).toEqual([10, 25, 35, 45, 70, 80, 90, 100, 110, 125]);
  });

  test('raising it warns that the wire must be sized for it', async () => {
    await renderEditor({ rating: 20 });

    await tapControl(/^30 A/, 'radio');

    expect(screen.getByText(/^The wire must be sized for 30 A.* an electrician’s job/)).toBeOnTheScreen();
  });

  test('the warning is repeated on the circuit after saving', async () => {
    await renderEditor({ rating: 20 });
    await tapControl(/^30 A/, 'radio');

    await tapControl('Save');

    expect(screen.getByText('The wire must be sized for 30 A. That is an electrician’s job.')).toBeOnTheScreen();
  });

  test('lowering it shows no warning', async () => {
    await renderEditor({ rating: 20 });

    await tapControl(/^15 A/, 'radio');

    expect(screen.queryByText(/The wire must be sized/)).not.toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('asks first, and says that the devices are deleted too', async () => {
    await renderEditor();

    await tapControl('Delete');

    expect(screen.getByText('Slot 1 becomes empty. This also deletes its 1 device.')).toBeOnTheScreen();
  });

  test('Undo restores the breaker with its devices', async () => {
    await renderEditor();
    await tapControl('Delete');
    await tapControl('Delete breaker');
    expect(getButton('Slot 1, empty')).toBeOnTheScreen();

    await tapControl('Undo');

    expect(getButton('Slot 1, Lamp, 120 V, 5.0 A of 20 A, 25%, OK')).toBeOnTheScreen();
  });
});

describe('Move', () => {
  const hall = buildBreaker({ slot: 2, label: 'Hall' });

  test('takes the devices to a free slot', async () => {
    await renderEditor();
    await tapControl('Move');

    await tapControl('Move to 8, Empty');

    expect(screen.getByRole('heading', { name: 'Slot 8' })).toBeOnTheScreen();
    expect(getButton(/^Lamp,/)).toBeOnTheScreen();
  });

  test('swaps two breakers', async () => {
    await renderEditor({}, [hall]);
    await tapControl('Move');

    await tapControl('Swap with 2, Hall');

    await tapControl('Back');
    expect(getButton(/^Slot 1, Hall,/)).toBeOnTheScreen();
    expect(getButton(/^Slot 2, Lamp,/)).toBeOnTheScreen();
  });

  test('offers a swap only with a breaker of the same size', async () => {
    await renderEditor({}, [hall, buildBreaker({ slot: 4, poles: 2 })]);

    await tapControl('Move');

    expect(listControlNames('button', /^Swap/)).toEqual(['Swap with 2, Hall']);
  });

  test('Undo reverses a swap', async () => {
    await renderEditor({}, [hall]);
    await tapControl('Move');
    await tapControl('Swap with 2, Hall');
    await tapControl('Back');

    await tapControl('Undo');

    expect(getButton(/^Slot 1, Lamp,/)).toBeOnTheScreen();
    expect(getButton(/^Slot 2, Hall,/)).toBeOnTheScreen();
  });

  test('saves a changed form first', async () => {
    await renderEditor();
    await typeText('Label (optional)', 'Attic');

    await tapControl('Save and move');

    expect(screen.getByText('Attic, slot 1')).toBeOnTheScreen();
  });

  test('says so when no destination fits', async () => {
    const otherSlots = Array.from({ length: 21 }, (_, index) => index + 4);
    await renderEditor(
      { poles: 2 },
      otherSlots.map((slot) => buildBreaker({ slot })),
    );

    await tapControl('Move');

    expect(screen.getByText('Nowhere to move it')).toBeOnTheScreen();
  });
});
