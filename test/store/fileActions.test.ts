import { parseBackup } from '@/services/backup/parseBackup';
import { calculateCircuitLoad } from '@/services/load/circuitLoad';
import { buildFeeder } from '../support/circuitFactories';
import { buildPanel } from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { launchStore } from '../support/testStore';

const GARAGE = buildPanel({ name: 'Garage' });
const HOUSE = buildPanel({ breakers: [buildFeeder(GARAGE.id)] });

jest.useFakeTimers({ now: new Date(2027, 0, 8) });

function createStoreWithPanels(panels) {
  const services = createFakeServices(panels);
  return { ...services, ...launchStore(services) };
}

test('the backup of a panel holds its subpanels and no other panel', async () => {
  const { actions, fileSharer } = createStoreWithPanels([HOUSE, GARAGE, buildPanel()]);

  await actions.sharePanelBackup(HOUSE.id);

  expect(parseBackup(new TextDecoder().decode(fileSharer.sharedFiles[0].bytes))).toEqual([HOUSE, GARAGE]);
});

test('the backup of a panel is a JSON file named after the panel', async () => {
  const { actions, fileSharer } = createStoreWithPanels([GARAGE]);

  await actions.sharePanelBackup(GARAGE.id);

  expect(fileSharer.sharedFiles).toMatchObject([
    { name: 'Loadline-Garage-backup-2027-01-08.json', mimeType: 'application/json' },
  ]);
});

test('a failure to share shows a notice', async () => {
  const { actions, fileSharer, listMessages } = createStoreWithPanels([GARAGE]);
  fileSharer.isFailing = true;

  await actions.shareFullBackup();

  expect(listMessages()).toEqual(['Couldn’t share the file — storage full?']);
});

test('a canceled picker is not an error', async () => {
  await expect(createStoreWithPanels([]).actions.pickBackup()).resolves.toEqual({ status: 'canceled' });
});

test('a failure to read the picked file gives a message', async () => {
  const { actions, filePicker } = createStoreWithPanels([]);
  filePicker.pickedFile = { sizeBytes: 1, readText: () => Promise.reject(new Error('read failed')) };

  await expect(actions.pickBackup()).resolves.toEqual({
    status: 'invalid',
    message: expect.stringContaining('couldn’t be read'),
  });
});

test('a restore leaves the saved panels with the same ids unchanged', () => {
  const { actions, getPanelsById } = createStoreWithPanels([GARAGE]);

  actions.restorePanels([{ ...GARAGE, name: 'Old garage' }]);

  expect(Object.values(getPanelsById())).toMatchObject([GARAGE, { name: 'Old garage' }]);
});

test('a restored feeder links to the restored subpanel, not to the saved one', () => {
  const { actions, getPanelsById } = createStoreWithPanels([GARAGE]);

  actions.restorePanels([HOUSE, GARAGE]);

  const [, restoredHouse, restoredGarage] = Object.values(getPanelsById());
  expect(restoredHouse.breakers[0].subpanelId).toBe(restoredGarage.id);
});

test('a feeder that is restored without its subpanel has an unknown load', () => {
  const { actions, getPanelsById } = createStoreWithPanels([GARAGE]);

  actions.restorePanels([HOUSE]);

  const [, restoredHouse] = Object.values(getPanelsById());
  expect(calculateCircuitLoad(restoredHouse.breakers[0], getPanelsById()).status).toBe('unknown');
});

test('a restore that exceeds the panel limit adds no panel', () => {
  const { actions, getPanelsById } = createStoreWithPanels(Array.from({ length: 9 }, () => buildPanel()));

  actions.restorePanels([HOUSE, GARAGE]);

  expect(Object.keys(getPanelsById())).toHaveLength(9);
});
