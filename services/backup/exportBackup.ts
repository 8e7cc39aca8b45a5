import { createFileName } from '../files/fileName';
import type { SharedFile } from '../files/fileSharer';
import { validatePanel } from '../panel/panelFile';
import type { Panel } from '../panel/panelSchema';
import { BackupError } from './backupError';
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, MAX_BACKUP_BYTES } from './backupFormat';
import { BACKUP_MESSAGES } from './backupMessages';

export function serializeBackup(panels: readonly Panel[], exportedAt: Date): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    panels: panels.map(validatePanel),
  });
}

/** `title` becomes part of the file name. Throws instead of returning a file that `readBackupFile` would refuse. */
export function createBackupFile(title: string, panels: readonly Panel[], now: Date): SharedFile {
  const bytes = new TextEncoder().encode(serializeBackup(panels, now));
  if (bytes.length > MAX_BACKUP_BYTES) {
    throw new BackupError(`size ${bytes.length} exceeds ${MAX_BACKUP_BYTES} bytes`, BACKUP_MESSAGES.tooLargeToExport);
  }
  return { name: createFileName(`${title} backup`, now, 'json'), mimeType: 'application/json', bytes };
}
