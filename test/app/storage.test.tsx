import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildBreaker, buildPanel } from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { getButton, getSwitch, readSavedPanels, renderPanel } from '../support/panelScreens';
import { advanceTime, renderApp, tapControl } from '../support/renderApp';
import { changeAppState } from '../support/systemEvents';

const SAVE_FAILURE_NOTICE = "Couldn't save — storage full?";

test.each(['background', 'inactive'])('an edit is saved at once when the app state becomes %s', async (status) => {
  const { panelStore } = await renderPanel({ id: 'home', breakers: [buildBreaker()] });
  await tapControl('Slot 1 breaker', 'switch');

  await changeAppState(status);

  expect(JSON.parse(panelStore.read('home')).breakers).toMatchObject([{ switchOn: false }]);
});

describe('after a failed save', () => {
  let services;

  beforeEach(async () => {
    services = await renderPanel({ breakers: [buildBreaker(), buildBreaker({ slot: 2 })] });
    services.panelStore.isFailing = true;
    await tapControl('Slot 1 breaker', 'switch');
    await advanceTime(500);
  });

  test('a notice is shown and announced, and the edit stays on screen', async () => {
    expect(screen.getByText(SAVE_FAILURE_NOTICE)).toBeOnTheScreen();
    await advanceTime(600);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(SAVE_FAILURE_NOTICE);
    expect(getSwitch('Slot 1 breaker')).not.toBeChecked();
  });

  test('the notice is also visible in a modal', async () => {
    await tapControl('Slot 3, empty');

    expect(screen.getByText(SAVE_FAILURE_NOTICE)).toBeOnTheScreen();
  });

  test('the next change saves both edits and removes the notice', async () => {
    services.panelStore.isFailing = false;

    await tapControl('Slot 2 breaker', 'switch');

    expect(await readSavedPanels(services)).toMatchObject([{ breakers: [{ switchOn: false }, { switchOn: false }] }]);
    expect(screen.queryByText(SAVE_FAILURE_NOTICE)).not.toBeOnTheScreen();
  });

  test('the notice stays when Retry fails too', async () => {
    await tapControl('Retry');

    expect(screen.getByText(SAVE_FAILURE_NOTICE)).toBeOnTheScreen();
  });
});

test('an unreadable file is skipped with a notice, and the other panels are listed', async () => {
  const services = createFakeServices([buildPanel()]);
  services.panelStore.files.set('corrupt', '{"name": "Cab');

  await renderApp({ services });

  expect(screen.getByText(/^One panel could not be read/)).toBeOnTheScreen();
  expect(getButton(/^Main house,/)).toBeOnTheScreen();
});
