import { act, fireEvent, screen } from '@testing-library/react-native';
import { serializeBackup } from '@/services/backup/exportBackup';
import { parseBackup } from '@/services/backup/parseBackup';
import { buildFeeder } from '../support/circuitFactories';
import { buildPanel } from '../support/factories';
import { createPickedFile } from '../support/fakeServices';
import { advanceTime, renderApp, tapControl } from '../support/renderApp';

const GARAGE = buildPanel({ name: 'Garage' });
const HOUSE = buildPanel({ breakers: [buildFeeder(GARAGE.id)] });
const CABIN = buildPanel({ name: 'Cabin' });
const BACKUP_TEXT = serializeBackup([HOUSE, GARAGE, CABIN], new Date());

function listSharedPanelNames({ fileSharer }) {
  return parseBackup(Buffer.from(fileSharer.sharedFiles[0].bytes).toString()).map(({ name }) => name);
}

async function pickBackupText(text, savedPanelCount = 0) {
  const panels = Array.from({ length: savedPanelCount }, () => buildPanel({ name: 'Unit' }));
  const services = await renderApp({ panels });
  services.filePicker.pickedFile = createPickedFile(text);
  if (savedPanelCount > 0) await tapControl('Backup and restore');
  await tapControl(/^Restore from a backup/);
  await tapControl('Choose a file');
  return services;
}

test('"Back up all panels" shares every panel', async () => {
  const services = await renderApp({ panels: [HOUSE, GARAGE, CABIN] });

  await tapControl('Backup and restore');
  await tapControl(/^Back up all panels/);

  expect(listSharedPanelNames(services)).toEqual(['Main house', 'Garage', 'Cabin']);
});

test('"Back up" shares one panel with its subpanel', async () => {
  const services = await renderApp({ panels: [HOUSE, GARAGE, CABIN] });

  await tapControl('Actions for Main house');
  await tapControl('Back up');

  expect(listSharedPanelNames(services)).toEqual(['Main house', 'Garage']);
});

test('a backup restores from the empty list', async () => {
  await pickBackupText(BACKUP_TEXT);

  await tapControl('Restore 3 panels');

  expect(screen.getByText('3 / 10')).toBeOnTheScreen();
  expect(screen.getByText('Restored 3 panels.')).toBeOnTheScreen();
});

test('a double tap restores once', async () => {
  await pickBackupText(BACKUP_TEXT);
  const button = screen.getByRole('button', { name: 'Restore 3 panels' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);

  expect(screen.getByText('3 / 10')).toBeOnTheScreen();
});

test('Cancel after choosing a file restores nothing', async () => {
  await pickBackupText(BACKUP_TEXT);

  await tapControl('Cancel');

  expect(screen.getByText('No panels yet')).toBeOnTheScreen();
});

test('deselecting a subpanel warns about its feeder', async () => {
  await pickBackupText(BACKUP_TEXT);

  await tapControl('Garage', 'switch');

  expect(screen.getByText('Without its subpanel, the breaker in slot 1/3 will show “Load unknown”.')).toBeOnTheScreen();
});

test('near the panel limit, the user chooses which panels to restore', async () => {
  await pickBackupText(BACKUP_TEXT, 9);

  await tapControl('Cabin', 'switch');
  await tapControl('Garage', 'switch');
  await tapControl('Restore 1 panel');

  expect(screen.getByText('10 / 10')).toBeOnTheScreen();
  expect(screen.getByText('Garage')).toBeOnTheScreen();
});

test('a selection over the panel limit disables the restore and says why', async () => {
  await pickBackupText(BACKUP_TEXT, 9);

  await tapControl('Garage', 'switch');

  expect(screen.getByRole('button', { name: 'Restore 2 panels' })).toBeDisabled();
  expect(screen.getByText('Over the limit: switch off 1 panel.')).toBeOnTheScreen();
});

test('at the panel limit, the screen says to delete a panel', async () => {
  await pickBackupText(BACKUP_TEXT, 10);

  expect(screen.getByText('Limit of 10 panels reached — delete one first.')).toBeOnTheScreen();
});

test('an invalid file shows its cause', async () => {
  await pickBackupText('');

  expect(screen.getByText('This file is empty. Nothing was changed.')).toBeOnTheScreen();
});

test('after an invalid file, the user can choose another', async () => {
  const { filePicker } = await pickBackupText('');
  filePicker.pickedFile = createPickedFile(BACKUP_TEXT);

  await tapControl('Choose another file');

  expect(screen.getByText('In this file · 3 panels')).toBeOnTheScreen();
});

test('canceling the picker leaves the screen as it was', async () => {
  await renderApp({ url: '/restore' });

  await tapControl('Choose a file');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});
