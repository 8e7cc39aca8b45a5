import { z } from 'zod';
import type { PickedFile } from '../files/filePicker';
import { InvalidPanelError } from '../panel/invalidPanelError';
import { validatePanel } from '../panel/panelFile';
import type { Panel } from '../panel/panelSchema';
import { findInvalidFeeders } from '../panel/subpanels';
import { BackupError } from './backupError';
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, MAX_BACKUP_BYTES, MAX_BACKUP_PANEL_COUNT } from './backupFormat';
import { BACKUP_MESSAGES, describeInvalidFeeder, describePanelDefect } from './backupMessages';

const JSON_OBJECT_START_PATTERN = /^\{\s*("|$)/;

const jsonObjectSchema = z.record(z.string(), z.unknown());
const backupSchema = z.object({ formatVersion: z.literal(BACKUP_FORMAT_VERSION), panels: z.array(z.unknown()) });

function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(`file is too large: size exceeds ${MAX_BACKUP_BYTES} bytes`, BACKUP_MESSAGES.tooLarge);
  }
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') throw new BackupError('text is empty', BACKUP_MESSAGES.empty);
  try {
    return JSON.parse(json);
  } catch {
    throw JSON_OBJECT_START_PATTERN.test(json)
      ? new BackupError('text is truncated or malformed JSON', BACKUP_MESSAGES.malformed)
      : new BackupError('text is not JSON', BACKUP_MESSAGES.unrelated);
  }
}

/** Returns the unvalidated panels of a backup or of a single panel file. */
function extractPanelValues(value: unknown): unknown[] {
  const fields = jsonObjectSchema.safeParse(value).data ?? {};
  if (fields.format !== BACKUP_FORMAT) {
    if ('breakers' in fields || 'slotCount' in fields) return [value];
    throw new BackupError('JSON value is neither a backup nor a panel', BACKUP_MESSAGES.unrelated);
  }
  if (typeof fields.formatVersion === 'number' && fields.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError(
      `formatVersion ${fields.formatVersion} is newer than ${BACKUP_FORMAT_VERSION}`,
      BACKUP_MESSAGES.newerVersion,
    );
  }
  const result = backupSchema.safeParse(value);
  if (result.success) return result.data.panels;
  const [issue] = result.error.issues;
  throw new BackupError(`${issue?.path.join('.')}: ${issue?.message}`, BACKUP_MESSAGES.malformed);
}

function assertValidPanelCount(panelCount: number): void {
  if (panelCount === 0) throw new BackupError('panels: array is empty', BACKUP_MESSAGES.noPanels);
  if (panelCount > MAX_BACKUP_PANEL_COUNT) {
    throw new BackupError(
      `panels: length ${panelCount} exceeds ${MAX_BACKUP_PANEL_COUNT}`,
      BACKUP_MESSAGES.tooManyPanels,
    );
  }
}

function validateBackupPanel(value: unknown, index: number): Panel {
  try {
    return validatePanel(value);
  } catch (error) {
    if (!(error instanceof InvalidPanelError)) throw error;
    throw new BackupError(`panels.${index}: ${error.message}`, describePanelDefect(value, index, error.defect));
  }
}

function assertUniquePanelIds(panels: readonly Panel[]): void {
  const duplicate = panels.find((panel) => panels.some((other) => other !== panel && other.id === panel.id));
  if (duplicate) {
    throw new BackupError(`panels: duplicate id "${duplicate.id}"`, `“${duplicate.name}” is in this file twice.`);
  }
}

function assertValidLinks(panels: readonly Panel[]): void {
  const [feeder] = findInvalidFeeders(panels);
  if (!feeder) return;
  const problem = feeder.conflict === 'cycle' ? 'creates a cycle' : 'refers to a panel that already has a feeder';
  throw new BackupError(
    `panels.${panels.indexOf(feeder.panel)}: subpanelId in slot ${feeder.breaker.slot} ${problem}`,
    describeInvalidFeeder(feeder),
  );
}

/** Returns the panels of a backup or of a single panel file, with their stored ids. Throws `BackupError`. */
export function parseBackup(text: string): Panel[] {
  // The length is a lower bound of the UTF-8 size.
  assertSizeWithinLimit(text.length);
  const panelValues = extractPanelValues(parseJson(text));
  assertValidPanelCount(panelValues.length);
  const panels = panelValues.map(validateBackupPanel);
  assertUniquePanelIds(panels);
  assertValidLinks(panels);
  return panels;
}

/** Refuses a file whose reported size exceeds the limit without reading it. */
export async function readBackupFile(file: PickedFile): Promise<Panel[]> {
  assertSizeWithinLimit(file.sizeBytes);
  return parseBackup(await file.readText());
}
