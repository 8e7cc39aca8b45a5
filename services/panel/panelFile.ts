import { z } from 'zod';
import { InvalidPanelError } from './invalidPanelError';
import { type Panel, panelSchema, SCHEMA_VERSION } from './panelSchema';
import { getPositionKey, listPositions } from './placement';

const newerVersionSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

function assertValidPlacements({ breakers, slotCount }: Panel): void {
  const occupiedKeys = new Set<string>();
  for (const position of breakers.flatMap(listPositions)) {
    const { slot } = position;
    const key = getPositionKey(position);
    if (slot > slotCount) {
      throw new InvalidPanelError(`slot ${slot} exceeds slotCount ${slotCount}`, {
        kind: 'slotOutOfRange',
        slot,
        slotCount,
      });
    }
    if (occupiedKeys.has(key)) {
      throw new InvalidPanelError(`two breakers overlap in slot ${slot}`, { kind: 'slotOverlap', slot });
    }
    occupiedKeys.add(key);
  }
}

function assertUniqueIds(records: readonly { id: string }[], fieldPath: string): void {
  const ids = new Set<string>();
  for (const { id } of records) {
    if (ids.has(id)) throw new InvalidPanelError(`${fieldPath}: duplicate id "${id}"`, { kind: 'duplicateId' });
    ids.add(id);
  }
}

/** Returns `value` as a panel with its defaults applied. Throws `InvalidPanelError`. */
export function validatePanel(value: unknown): Panel {
  const result = panelSchema.safeParse(value);
  if (!result.success) {
    const newerVersion = newerVersionSchema.safeParse(value).data?.schemaVersion;
    if (newerVersion) {
      throw new InvalidPanelError(`schemaVersion ${newerVersion} is newer than ${SCHEMA_VERSION}`, {
        kind: 'newerVersion',
      });
    }
    const [issue] = result.error.issues;
    const path = issue?.path ?? [];
    throw new InvalidPanelError(`${path.join('.') || 'panel'}: ${issue?.message}`, { kind: 'invalidField', path });
  }
  const panel = result.data;
  assertValidPlacements(panel);
  assertUniqueIds(panel.breakers, 'breakers');
  panel.breakers.forEach((breaker, index) => assertUniqueIds(breaker.devices, `breakers.${index}.devices`));
  return panel;
}

export function parsePanel(text: string): Panel {
  // `trim` also removes a byte order mark.
  return validatePanel(JSON.parse(text.trim()));
}

/** Validates first, so that a readable file is never replaced with an unreadable one. */
export function serializePanel(panel: Panel): string {
  return JSON.stringify(validatePanel(panel));
}
