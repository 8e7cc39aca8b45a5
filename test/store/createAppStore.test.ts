import { buildFeeder } from '@/test/support/circuitFactories';
import { buildPanel } from '@/test/support/factories';
import { createFakeServices } from '@/test/support/fakeServices';
import { launchHomeStore, launchStore } from '@/test/support/testStore';

jest.useFakeTimers();

function launchWithFiles(textsByPanelId) {
  const services = createFakeServices([buildPanel({ id: 'home', breakers: [buildFeeder('garage')] })]);
  for (const [panelId, text] of Object.entries(textsByPanelId)) services.panelStore.files.set(panelId, text);
  return launchStore(services);
}

test('a fresh install has no panels', () => {
  expect(launchStore().getPanelsById()).toEqual({});
});

test('a launch with readable files shows no notice', () => {
  expect(launchHomeStore().listMessages()).toEqual([]);
});

describe.each([
  ['a corrupt file', '{"id":"garage",'],
  ['a file of a newer version', JSON.stringify(buildPanel({ id: 'garage', schemaVersion: 2 }))],
])('%s', (_, text) => {
  test('is reported in one notice', () => {
    expect(launchWithFiles({ garage: text }).listMessages()).toEqual([
      expect.stringContaining('One panel could not be read'),
    ]);
  });

  test.each(['duplicatePanel', 'deletePanel'])('stays untouched after %s on the panel that feeds it', (actionName) => {
    const store = launchWithFiles({ garage: text });

    store.actions[actionName]('home');
    store.actions.flushChanges();

    expect(store.panelStore.files.get('garage')).toBe(text);
  });
});

test('one notice counts several unreadable files', () => {
  expect(launchWithFiles({ garage: '', shed: '' }).listMessages()).toEqual([
    expect.stringContaining('2 panels could not be read'),
  ]);
});

test('a panel directory that cannot be listed is reported in a notice', () => {
  const services = createFakeServices();
  services.panelStore.list = () => {
    throw new Error('list failed');
  };

  expect(launchStore(services).listMessages()).toEqual([expect.stringContaining('Your panels could not be read')]);
});

test('a link that the launch repairs is saved', () => {
  const services = createFakeServices([buildPanel({ id: 'home', breakers: [buildFeeder('home')] })]);

  launchStore(services);
  jest.advanceTimersByTime(500);

  expect(JSON.parse(services.panelStore.read('home')).breakers[0].subpanelId).toBeNull();
});
