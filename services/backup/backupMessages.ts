import { z } from 'zod';
import { formatSlots } from '../panel/breakerLabels';
import type { PanelDefect } from '../panel/invalidPanelError';
import { breakerSchema, panelSchema } from '../panel/panelSchema';
import type { InvalidFeeder } from '../panel/subpanels';
import { MAX_BACKUP_MEGABYTES, MAX_BACKUP_PANEL_COUNT } from './backupFormat';

export const BACKUP_MESSAGES = {
  empty: 'This file is empty.',
  malformed: 'This file is cut off or damaged. Try saving or sending it again.',
  unrelated: 'This isn’t a Loadline backup. Look for a file whose name starts with “Loadline” and ends in “.json”.',
  unreadable: 'This file couldn’t be read. Check that it’s a Loadline backup and that it has finished downloading.',
  newerVersion: 'This file was made by a newer version of Loadline. Update the app, then try again.',
  tooLarge: `This file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large to be a Loadline backup.`,
  tooLargeToExport: `This backup would be over ${MAX_BACKUP_MEGABYTES} MB, too large to restore. Back up fewer panels at a time.`,
  noPanels: 'This backup has no panels in it.',
  tooManyPanels: `This file holds more than ${MAX_BACKUP_PANEL_COUNT} panels, which is too many for one backup.`,
} as const;

const FIELD_NOUNS: Record<PropertyKey, string> = {
  schemaVersion: 'version number',
  id: 'ID',
  name: 'name',
  slotCount: 'number of slots',
  mainRating: 'main breaker rating',
  createdAt: 'date',
  updatedAt: 'date',
  breakers: 'list of breakers',
  slot: 'slot number',
  slotPosition: 'slot position',
  poles: 'number of poles',
  voltage: 'voltage',
  rating: 'rating',
  label: 'label',
  protectionType: 'protection type',
  subpanelId: 'subpanel link',
  devices: 'list of devices',
  watts: 'wattage',
  room: 'room',
};

// These read one field of a panel that failed validation.
const panelNameSchema = z.object({ name: panelSchema.shape.name });
const breakerListSchema = z.object({ breakers: z.array(z.unknown()) });
const breakerSlotSchema = z.object({ slot: breakerSchema.shape.slot });

/** Returns "the breaker in slot 7" or "a device on the breaker in slot 7", or null if `path` is outside the breakers. */
function describeRecord(panelValue: unknown, path: readonly PropertyKey[]): string | null {
  const [panelField, breakerIndex, , deviceIndex] = path;
  if (panelField !== 'breakers' || typeof breakerIndex !== 'number') return null;
  const breakerValue = breakerListSchema.parse(panelValue).breakers[breakerIndex];
  const slot = breakerSlotSchema.safeParse(breakerValue).data?.slot;
  const breakerText = slot === undefined ? 'a breaker' : `the breaker in slot ${slot}`;
  return deviceIndex === undefined ? breakerText : `a device on ${breakerText}`;
}

export function describePanelDefect(panelValue: unknown, panelIndex: number, defect: PanelDefect): string {
  const name = panelNameSchema.safeParse(panelValue).data?.name;
  const panelText = name === undefined ? `Panel ${panelIndex + 1} of this file` : `“${name}”`;
  switch (defect.kind) {
    case 'newerVersion':
      return BACKUP_MESSAGES.newerVersion;
    case 'slotOverlap':
      return `${panelText} has two breakers in slot ${defect.slot}.`;
    case 'slotOutOfRange':
      return `${panelText} has a breaker in slot ${defect.slot}, but only ${defect.slotCount} slots.`;
    case 'duplicateId':
      return `${panelText} lists the same breaker or device twice.`;
    case 'invalidField': {
      const problem = `has a missing or invalid ${FIELD_NOUNS[defect.path.at(-1) ?? ''] ?? 'setting'}`;
      const recordText = describeRecord(panelValue, defect.path);
      return recordText ? `In ${panelText}, ${recordText} ${problem}.` : `${panelText} ${problem}.`;
    }
  }
}

export function describeInvalidFeeder({ panel, breaker, conflict }: InvalidFeeder): string {
  const problem =
    conflict === 'cycle'
      ? 'makes a loop of subpanels: the panel would feed itself'
      : 'feeds a subpanel that another breaker already feeds';
  return `In “${panel.name}”, the breaker in slot ${formatSlots(breaker)} ${problem}.`;
}
