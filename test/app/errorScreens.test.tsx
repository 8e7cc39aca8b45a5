import { screen } from '@testing-library/react-native';
import { buildBreaker, buildPanel } from '../support/factories';
import { getSwitch, renderPanel } from '../support/panelScreens';
import { renderApp, tapControl } from '../support/renderApp';

const HOME = buildPanel({ id: 'home', breakers: [buildBreaker({ id: 'hall' })] });

test.each([
  ['/panel/deleted', 'panel'],
  ['/panel/deleted/devices', 'panel'],
  ['/panel/deleted/circuits?status=red', 'panel'],
  ['/panel-settings?panelId=deleted', 'panel'],
  ['/rename-panel', 'panel'],
  ['/add-breaker?panelId=home&slot=1', 'empty slot'],
  ['/panel/home/circuit/deleted', 'circuit'],
  ['/edit-breaker?panelId=home&breakerId=deleted', 'circuit'],
  ['/move-breaker?panelId=home&breakerId=deleted', 'circuit'],
  ['/add-device?panelId=home&breakerId=deleted', 'circuit'],
  ['/edit-device?panelId=home&breakerId=hall&deviceId=deleted', 'device'],
  ['/move-device?panelId=home&breakerId=hall&deviceId=deleted', 'device'],
])('%s says that the %s no longer exists', async (url, recordName) => {
  await renderApp({ panels: [HOME], url });

  expect(screen.getByText(`This ${recordName} no longer exists`)).toBeOnTheScreen();
});

test('an unknown route says that there is nothing there', async () => {
  await renderApp({ url: '/unknown' });

  expect(screen.getByText('There’s nothing here')).toBeOnTheScreen();
});

test.each(['/unknown', '/panel/deleted', '/rename-panel'])('"Go to Panels" leads from %s to the list', async (url) => {
  await renderApp({ url });

  await tapControl('Go to Panels');

  expect(screen.getByText('No panels yet')).toBeOnTheScreen();
});

test('"Try again" recovers from a render error and keeps an unsaved edit', async () => {
  const { panelStore } = await renderPanel(HOME);
  panelStore.isFailing = true;
  await tapControl('Slot 1 breaker', 'switch');
  // The breaker form normalizes its label while it renders, and React logs the error that it catches.
  jest.mocked(console.error).mockImplementationOnce(() => {});
  const normalizeSpy = jest.spyOn(String.prototype, 'normalize').mockImplementation(() => {
    throw new Error('simulated render error');
  });
  await tapControl('Slot 2, empty');
  normalizeSpy.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await tapControl('Try again');

  await tapControl(/^Main house,/);
  expect(getSwitch('Slot 1 breaker')).not.toBeChecked();
});
