import { disconnectStaleFeeders, loadPanels } from '@/services/storage/loadPanels';
import { buildFeeder } from '@/test/support/circuitFactories';
import { buildPanel } from '@/test/support/factories';
import { createFakePanelStore } from '@/test/support/fakeServices';

const LATER_TIMESTAMP = '2026-06-01T12:00:00.000Z';

function loadLinks(panels) {
  const panelsById = disconnectStaleFeeders(loadPanels(createFakePanelStore(panels)).panelsById);
  return Object.fromEntries(Object.values(panelsById).map(({ id, breakers }) => [id, breakers[0].subpanelId]));
}

test('loads every stored panel', () => {
  const home = buildPanel({ id: 'home' });
  const cabin = buildPanel({ id: 'cabin' });

  expect(loadPanels(createFakePanelStore([home, cabin]))).toEqual({
    panelsById: { home, cabin },
    unreadablePanelCount: 0,
  });
});

test.each([
  ['is empty', ''],
  ['is truncated', '{"id":"other","name":'],
  ['has an invalid field', JSON.stringify(buildPanel({ id: 'other', slotCount: 3 }))],
  ['has a newer schemaVersion', JSON.stringify(buildPanel({ id: 'other', schemaVersion: 2 }))],
  ['holds the id of another file', JSON.stringify(buildPanel({ id: 'home', name: 'Other' }))],
])('skips and counts a file that %s', (_, text) => {
  const home = buildPanel({ id: 'home' });
  const panelStore = createFakePanelStore([home]);
  panelStore.files.set('other', text);

  expect(loadPanels(panelStore)).toEqual({ panelsById: { home }, unreadablePanelCount: 1 });
});

test('counts a file whose read throws', () => {
  const panelStore = createFakePanelStore([buildPanel()]);
  jest.spyOn(panelStore, 'read').mockImplementation(() => {
    throw new Error('read failed');
  });

  expect(loadPanels(panelStore).unreadablePanelCount).toBe(1);
});

test('keeps the link to a subpanel that cannot be read', () => {
  expect(loadLinks([buildPanel({ id: 'home', breakers: [buildFeeder('unreadable')] })])).toEqual({
    home: 'unreadable',
  });
});

test('keeps the most recently edited of two feeders of one subpanel', () => {
  const links = loadLinks([
    buildPanel({ id: 'older', breakers: [buildFeeder('garage')] }),
    buildPanel({ id: 'newer', breakers: [buildFeeder('garage')], updatedAt: LATER_TIMESTAMP }),
  ]);

  expect(links).toEqual({ older: null, newer: 'garage' });
});

test('breaks a cycle at its least recently edited link', () => {
  const links = loadLinks([
    buildPanel({ id: 'older', breakers: [buildFeeder('newer')] }),
    buildPanel({ id: 'newer', breakers: [buildFeeder('older')], updatedAt: LATER_TIMESTAMP }),
  ]);

  expect(links).toEqual({ older: null, newer: 'older' });
});

test('disconnects a panel that feeds itself', () => {
  expect(loadLinks([buildPanel({ id: 'home', breakers: [buildFeeder('home')] })])).toEqual({ home: null });
});
