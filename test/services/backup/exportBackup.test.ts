import { randomUUID } from 'node:crypto';
import { createBackupFile, serializeBackup } from '@/services/backup/exportBackup';
import { listAllSlots } from '@/services/panel/placement';
import { buildBreaker, buildDevice, buildPanel } from '../../support/factories';

/** Ten panels of 40 breakers, with the longest names in four-byte characters. */
function buildLargePanels(deviceCount) {
  const devices = Array.from({ length: deviceCount }, () =>
    buildDevice({ id: randomUUID(), name: '🔌'.repeat(40), room: '🏠'.repeat(30), presetKey: 'garageDoorOpener' }),
  );
  const breakers = listAllSlots(40).map((slot) => buildBreaker({ slot, devices }));
  return Array.from({ length: 10 }, () => buildPanel({ slotCount: 40, breakers }));
}

test('a backup has a format name, a version and the export time', () => {
  const panel = buildPanel();

  expect(JSON.parse(serializeBackup([panel], new Date('2027-01-08T12:00:00Z')))).toEqual({
    format: 'loadline-backup',
    formatVersion: 1,
    exportedAt: '2027-01-08T12:00:00.000Z',
    panels: [panel],
  });
});

test('10 panels of 40 breakers with 50 devices each stay below 10 MB', () => {
  expect(createBackupFile('all', buildLargePanels(50), new Date()).bytes.length).toBeLessThan(10_000_000);
});

test('refuses to create a backup that is too large to restore', () => {
  expect(() => createBackupFile('all', buildLargePanels(60), new Date())).toThrow('exceeds 10000000 bytes');
});
