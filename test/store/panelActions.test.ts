import { buildFeeder } from '@/test/support/circuitFactories';
import { buildPanel } from '@/test/support/factories';
import { launchHomeStore, launchStore, PANEL_SETTINGS } from '@/test/support/testStore';

jest.useFakeTimers();

function buildPanels(count) {
  return Array.from({ length: count }, () => buildPanel());
}

function listNames(store) {
  return Object.values(store.getPanelsById()).map(({ name }) => name);
}

test('addPanel creates an empty panel and returns its id', () => {
  const store = launchStore();

  const panelId = store.actions.addPanel(PANEL_SETTINGS);

  expect(store.getPanelsById()[panelId]).toMatchObject({ ...PANEL_SETTINGS, breakers: [] });
});

test('addPanel allows a name that is in use', () => {
  const store = launchHomeStore();

  store.actions.addPanel({ ...PANEL_SETTINGS, name: 'Main house' });

  expect(listNames(store)).toEqual(['Main house', 'Main house']);
});

test('addSampleHome creates one panel and returns its id', () => {
  const store = launchStore();

  const panelId = store.actions.addSampleHome();

  expect(Object.values(store.getPanelsById())).toMatchObject([{ id: panelId, name: 'Sample home' }]);
});

test('updatePanel changes only the given settings', () => {
  const store = launchHomeStore();

  store.actions.updatePanel('home', { name: 'Rental' });

  expect(store.getPanelsById().home).toMatchObject({ name: 'Rental', slotCount: 24, mainRating: 200 });
});

test('duplicatePanel adds a copy beside the original', () => {
  const store = launchHomeStore();

  store.actions.duplicatePanel('home');

  expect(listNames(store)).toEqual(['Main house', 'Main house (copy)']);
});

test('deletePanel removes only the given panel', () => {
  const store = launchHomeStore([], [buildPanel({ name: 'Cabin' })]);

  store.actions.deletePanel('home');

  expect(listNames(store)).toEqual(['Cabin']);
});

describe('the panel limit', () => {
  describe.each([
    ['addPanel', [PANEL_SETTINGS]],
    ['addSampleHome', []],
    ['duplicatePanel', ['home']],
  ])('%s', (actionName, args) => {
    test.each([9, 10])('leaves 10 panels when there are %d', (panelCount) => {
      const store = launchHomeStore([], buildPanels(panelCount - 1));

      store.actions[actionName](...args);

      expect(listNames(store)).toHaveLength(10);
    });

    test('shows the limit notice at 10 panels', () => {
      const store = launchHomeStore([], buildPanels(9));

      store.actions[actionName](...args);

      expect(store.listMessages()).toEqual(['Limit of 10 panels reached — delete one first.']);
    });
  });

  test('duplicatePanel copies nothing when the subpanels do not fit', () => {
    const store = launchHomeStore([buildFeeder('garage')], [buildPanel({ id: 'garage' }), ...buildPanels(7)]);

    store.actions.duplicatePanel('home');

    expect(listNames(store)).toHaveLength(9);
  });

  test('deleting a panel allows another', () => {
    const store = launchHomeStore([], buildPanels(9));

    store.actions.deletePanel('home');
    store.actions.addPanel(PANEL_SETTINGS);

    expect(listNames(store)).toContain('Cabin');
  });
});
