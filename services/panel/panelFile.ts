import { z } from 'zod';
import { type Panel, panelSchema, SCHEMA_VERSION } from './panelSchema';
import { getPositionKey, listPositions } from './placement';

const newerVersionSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

function assertValidPlacements(panel: Panel): void {
  const occupiedKeys = new Set<string>();
  for (const position of panel.breakers.flatMap(listPositions)) {
    const key = getPositionKey(position);
    if (position.slot > panel.slotCount) throw new Error(`slot ${position.slot} exceeds slotCount ${panel.slotCount}`);
    if (occupiedKeys.has(key)) throw new Error(`two breakers overlap in slot ${position.slot}`);
    occupiedKeys.add(key);
  }
}

function assertUniqueIds(records: readonly { id: string }[], fieldPath: string): void {
  const ids = new Set<string>();
  for (const { id } of records) {
    if (ids.has(id)) throw new Error(`${fieldPath}: duplicate id "${id}"`);
    ids.add(id);
  }
}

/** Returns `value` as a panel with its defaults applied. Throws an error that names the invalid field or slot. */
export function validatePanel(value: unknown): Panel {
  const result = panelSchema.safeParse(value);
  if (!result.success) {
    const newerVersion = newerVersionSchema.safeParse(value).data?.schemaVersion;
    if (newerVersion) throw new Error(`schemaVersion ${newerVersion} is newer than ${SCHEMA_VERSION}`);
    const [issue] = result.error.issues;
    throw new Error(`${issue?.path.join('.') || 'panel'}: ${issue?.message}`);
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
