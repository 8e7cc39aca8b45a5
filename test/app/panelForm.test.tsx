import { fireEvent, screen } from '@testing-library/react-native';
import { buildBreaker, buildDevice } from '../support/factories';
import { getButton, listControlNames, renderPanel } from '../support/panelScreens';
import { renderApp, tapControl, typeText } from '../support/renderApp';

async function renderNewPanelForm() {
  await renderApp();
  await tapControl('New panel');
}

async function renderSettings(panelFields) {
  await renderPanel(panelFields);
  await tapControl('Actions for Main house');
  await tapControl('Panel settings');
}

describe('name', () => {
  test('an untouched empty name disables Save without an error', async () => {
    await renderNewPanelForm();

    expect(getButton('Save')).toBeDisabled();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('leaving the empty field shows its error', async () => {
    await renderNewPanelForm();

    fireEvent(screen.getByLabelText('Name'), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  test.each([
    ['only spaces', '   ', 'Enter a name.'],
    ['41 characters', 'x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('a name of %s is refused', async (_description, name, message) => {
    await renderNewPanelForm();

    await typeText('Name', name);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('Cancel', () => {
  test('closes an unchanged form without asking', async () => {
    await renderNewPanelForm();

    await tapControl('Cancel');

    expect(screen).toHavePathname('/');
  });

  test('then "Keep editing" keeps the typed text', async () => {
    await renderNewPanelForm();
    await typeText('Name', 'Cabin');

    await tapControl('Cancel');
    await tapControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cabin');
  });

  test('then Discard creates no panel, also after an earlier "Keep editing"', async () => {
    await renderNewPanelForm();
    await typeText('Name', 'Cabin');
    await tapControl('Cancel');
    await tapControl('Keep editing');

    await tapControl('Cancel');
    await tapControl('Discard');

    expect(screen.getByText('No panels yet')).toBeOnTheScreen();
  });
});

describe('sizes', () => {
  test('only the common sizes are visible at first', async () => {
    await renderNewPanelForm();

    expect(listControlNames('radio', /per side$/)).toEqual(['24, 12 per side', '30, 15 per side', '40, 20 per side']);
    expect(listControlNames('radio', / A$/)).toEqual(['100 A', '150 A', '200 A', '400 A']);
  });

  test('"Other sizes" adds the other main ratings', async () => {
    await renderNewPanelForm();

    await tapControl('Other sizes');

    expect(listControlNames('radio', / A$/).slice(4)).toEqual(['60 A', '70 A', '125 A', '175 A', '225 A', '300 A']);
  });

  test.each([{ slotCount: 18 }, { mainRating: 125 }, { hasMainBreaker: false }])(
    '"Other sizes" is already open for %j',
    async (panelFields) => {
      await renderSettings(panelFields);

      expect(getButton('Other sizes')).toBeExpanded();
    },
  );

  test.each([
    ['Fewer slots', 4],
    ['More slots', 84],
  ])('"%s" is disabled at %i slots', async (buttonName, slotCount) => {
    await renderSettings({ slotCount });

    expect(getButton(buttonName)).toBeDisabled();
  });

  test('shrinking to another size is refused for the lower slot of a double-pole breaker', async () => {
    await renderSettings({ breakers: [buildBreaker({ slot: 19, poles: 2 })] });
    await tapControl('Other sizes');

    await tapControl('20', 'radio');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Slot 21 is in use/);
  });

  test('the main rating can be lowered below the present load', async () => {
    const devices = [buildDevice({ watts: 18_000 }), buildDevice({ watts: 12_000 })];
    await renderSettings({ breakers: [buildBreaker({ poles: 2, devices })] });

    await tapControl('100 A', 'radio');
    await tapControl('Save');

    expect(screen.getByLabelText(/^Main breaker, 125\.0 A, 125% of 100 A,.* Main overloaded$/)).toBeOnTheScreen();
  });
});
