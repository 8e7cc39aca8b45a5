import { serializeBackup } from '@/services/backup/exportBackup';
import { parseBackup, readBackupFile } from '@/services/backup/parseBackup';
import { buildBreaker, buildDevice, buildPanel } from '../../support/factories';

const PANEL = buildPanel({ breakers: [buildBreaker({ devices: [buildDevice()] })] });
const BACKUP_TEXT = serializeBackup([PANEL], new Date());

function buildBackupText(overrides) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...overrides });
}

function buildFeedingPanel(id, subpanelId) {
  return buildPanel({ id, name: id, breakers: [buildBreaker({ slot: 2, poles: 2, subpanelId })] });
}

function expectRefusal(text, userMessage) {
  expect(() => parseBackup(text)).toThrow(expect.objectContaining({ userMessage }));
}

test.each([
  ['as exported', BACKUP_TEXT],
  ['with a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['with tabs and CRLF line ends', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t').replaceAll('\n', '\r\n')],
  ['with an unknown field', buildBackupText({ note: 'text' })],
  ['that is a single panel file', JSON.stringify(PANEL)],
])('reads a backup %s', (_, text) => {
  expect(parseBackup(text)).toEqual([PANEL]);
});

test('keeps a link to a subpanel that is not in the file', () => {
  const [panel] = parseBackup(JSON.stringify(buildFeedingPanel('House', 'Garage')));

  expect(panel.breakers[0].subpanelId).toBe('Garage');
});

test.each([
  ['an empty file', ' \r\n', 'is empty'],
  ['a truncated file', BACKUP_TEXT.slice(0, -40), 'cut off'],
  ['a PDF', '%PDF-1.7', 'isn’t a Loadline backup'],
  ['an RTF document', '{\\rtf1 text}', 'isn’t a Loadline backup'],
  ['unrelated JSON', '{"name":"recipe","schemaVersion":2}', 'isn’t a Loadline backup'],
  ['JSON null', 'null', 'isn’t a Loadline backup'],
  ['a newer formatVersion', buildBackupText({ formatVersion: 2, panels: {} }), 'newer version'],
  ['a newer schemaVersion', JSON.stringify({ ...PANEL, schemaVersion: 2 }), 'newer version'],
  ['a backup without a panels array', buildBackupText({ panels: undefined }), 'damaged'],
  ['a backup of 0 panels', buildBackupText({ panels: [] }), 'no panels'],
  ['a backup of 51 panels', buildBackupText({ panels: Array(51).fill(PANEL) }), 'more than 50 panels'],
])('names the cause for %s', (_, text, expectedCause) => {
  expectRefusal(text, expect.stringContaining(expectedCause));
});

test.each([
  ['“Main house” has two breakers in slot 3.', { breakers: [buildBreaker({ poles: 2 }), buildBreaker({ slot: 3 })] }],
  ['“Main house” has a breaker in slot 25, but only 24 slots.', { breakers: [buildBreaker({ slot: 23, poles: 2 })] }],
  [
    '“Main house” lists the same breaker or device twice.',
    { breakers: [1, 2].map((slot) => buildBreaker({ id: 'a', slot })) },
  ],
  ['“Main house” has a missing or invalid number of slots.', { slotCount: 25 }],
  ['“Main house” has a missing or invalid list of breakers.', { breakers: null }],
  ['Panel 2 of this file has a missing or invalid name.', { name: ' ' }],
  ['In “Main house”, a breaker has a missing or invalid slot number.', { breakers: [buildBreaker({ slot: 0 })] }],
  [
    'In “Main house”, the breaker in slot 7 has a missing or invalid rating.',
    { breakers: [buildBreaker({ slot: 7, rating: 17 })] },
  ],
  [
    'In “Main house”, a device on the breaker in slot 7 has a missing or invalid wattage.',
    { breakers: [buildBreaker({ slot: 7, devices: [buildDevice({ watts: -1 })] })] },
  ],
])('describes an invalid panel: %s', (expectedMessage, overrides) => {
  expectRefusal(buildBackupText({ panels: [PANEL, buildPanel(overrides)] }), expectedMessage);
});

test('the error message names the invalid field', () => {
  const text = buildBackupText({ panels: [PANEL, buildPanel({ breakers: [buildBreaker({ rating: 17 })] })] });

  expect(() => parseBackup(text)).toThrow('panels.1: breakers.0.rating');
});

test('refuses two panels with the same id', () => {
  expectRefusal(buildBackupText({ panels: [PANEL, PANEL] }), '“Main house” is in this file twice.');
});

test('refuses a subpanel cycle', () => {
  expectRefusal(
    buildBackupText({ panels: [buildFeedingPanel('House', 'Garage'), buildFeedingPanel('Garage', 'House')] }),
    'In “Garage”, the breaker in slot 2/4 makes a loop of subpanels: the panel would feed itself.',
  );
});

test('refuses a subpanel with two feeders', () => {
  expectRefusal(
    buildBackupText({ panels: [buildFeedingPanel('House', PANEL.id), buildFeedingPanel('Barn', PANEL.id), PANEL] }),
    'In “Barn”, the breaker in slot 2/4 feeds a subpanel that another breaker already feeds.',
  );
});

test('does not read a file whose reported size is over 10 MB', async () => {
  const readText = jest.fn();

  await expect(readBackupFile({ sizeBytes: 10_000_001, readText })).rejects.toThrow('too large');
  expect(readText).not.toHaveBeenCalled();
});

test('refuses a text over 10 MB whose reported size is 0', async () => {
  const file = { sizeBytes: 0, readText: async () => BACKUP_TEXT.padEnd(10_000_001) };

  await expect(readBackupFile(file)).rejects.toThrow('too large');
});

test('reads a file of exactly 10 MB', async () => {
  const file = { sizeBytes: 10_000_000, readText: async () => BACKUP_TEXT.padEnd(10_000_000) };

  await expect(readBackupFile(file)).resolves.toEqual([PANEL]);
});
