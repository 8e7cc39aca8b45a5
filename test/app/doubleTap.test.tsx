import { screen } from '@testing-library/react-native';
import { buildBreaker, buildDevice } from '../support/factories';
import { getButton, listControlNames, readSavedPanels, renderCircuit, renderPanel } from '../support/panelScreens';
import { doubleTapControl, renderApp, tapControl, typeText } from '../support/renderApp';

describe('a double tap creates one record', () => {
  test('on Save of a new panel', async () => {
    const services = await renderApp();
    await tapControl('New panel');
    await typeText('Name', 'Cabin');

    await doubleTapControl('Save');

    expect(await readSavedPanels(services)).toMatchObject([{ name: 'Cabin' }]);
  });

  test('on "Try a sample home"', async () => {
    const services = await renderApp();

    await doubleTapControl('Try a sample home');

    expect(await readSavedPanels(services)).toHaveLength(1);
  });

  test.each(['Save', 'Save and add next'])('on "%s" of a new breaker', async (buttonName) => {
    const services = await renderPanel();
    await tapControl('Slot 1, empty');
    await typeText('Label (optional)', 'Attic');

    await doubleTapControl(buttonName);

    expect(await readSavedPanels(services)).toMatchObject([{ breakers: [{ slot: 1, label: 'Attic' }] }]);
    expect(screen.queryByText(/^Slot 1 is in use/)).not.toBeOnTheScreen();
  });

  test('on Save of a new device', async () => {
    await renderCircuit();
    await tapControl('Add device');
    await tapControl('TV, 150 W');

    await doubleTapControl('Save');

    expect(listControlNames('switch')).toEqual(['Breaker', 'TV']);
  });
});

describe('a double tap navigates once', () => {
  test('on a breaker', async () => {
    await renderPanel({ id: 'home', breakers: [buildBreaker()] });

    await doubleTapControl(/^Slot 1,/);

    await tapControl('Back');
    expect(screen).toHavePathname('/panel/home');
  });

  test('on Cancel', async () => {
    await renderCircuit();
    await tapControl('Edit');

    await doubleTapControl('Cancel');

    expect(getButton('Add device')).toBeOnTheScreen();
  });

  test('on the confirmation of a breaker deletion', async () => {
    await renderCircuit();
    await tapControl('Edit');
    await tapControl('Delete');

    await doubleTapControl('Delete breaker');

    expect(getButton('Slot 1, empty')).toBeOnTheScreen();
  });

  test('on Duplicate', async () => {
    const services = await renderPanel();
    await tapControl('Actions for Main house');

    await doubleTapControl('Duplicate');

    expect(await readSavedPanels(services)).toHaveLength(2);
  });

  test('on the destination of a breaker', async () => {
    await renderCircuit({}, [buildBreaker({ slot: 2 })]);
    await tapControl('Edit');
    await tapControl('Move');

    await doubleTapControl(/^Swap with 2,/);

    expect(screen.getByRole('heading', { name: 'Slot 2' })).toBeOnTheScreen();
  });

  test('on the destination of a device', async () => {
    await renderCircuit({ devices: [buildDevice({ name: 'Lamp' })] }, [buildBreaker({ slot: 2, label: 'Hall' })]);
    await tapControl(/^Lamp,/);
    await tapControl('Move');

    await doubleTapControl(/^Hall,/);

    expect(screen.getByText('No devices on this circuit.')).toBeOnTheScreen();
  });
});
