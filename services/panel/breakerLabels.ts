import type { Breaker } from './panelSchema';
import { getPositionKey, getRowNumber, getSide, listPositions, listSlots, type Placement } from './placement';

const MAX_LISTED_DEVICE_COUNT = 3;

export const PROTECTION_LABELS: Record<Breaker['protectionType'], string> = {
  none: '',
  gfci: 'GFCI',
  afci: 'AFCI',
  dual: 'GFCI + AFCI',
};

export const PROTECTION_DESCRIPTIONS: Record<Breaker['protectionType'], string> = {
  none: 'If the breaker has a small test button, choose the type printed beside it.',
  gfci: 'A GFCI breaker guards against shocks near water.',
  afci: 'An AFCI breaker guards against fires from sparking wires.',
  dual: 'A dual-function breaker guards against both shocks and sparking wires.',
};

/** Returns "7", "3/5", "9A" or "29B/31A". */
export function formatSlots(placement: Placement): string {
  const parts = placement.slotPosition === null ? listSlots(placement) : listPositions(placement).map(getPositionKey);
  return parts.join('/');
}

/** Returns where to find the breaker, such as "Left side, row 4" or "Right side, rows 2–3". */
export function formatLocation(placement: Placement): string {
  const side = getSide(placement.slot) === 'left' ? 'Left side' : 'Right side';
  const rowNumbers = listSlots(placement).map(getRowNumber);
  return `${side}, ${rowNumbers.length === 1 ? 'row' : 'rows'} ${rowNumbers.join('–')}`;
}

/** Returns the breaker's label or, without one, the names of its devices. */
export function getCircuitName(breaker: Breaker): string {
  if (breaker.label !== '') return breaker.label;
  if (breaker.subpanelId !== null) return 'Subpanel';
  if (breaker.devices.length === 0) return breaker.isSpare ? 'Spare' : 'No label';
  const names = breaker.devices.slice(0, MAX_LISTED_DEVICE_COUNT).map((device) => device.name);
  const unlistedCount = breaker.devices.length - names.length;
  return unlistedCount === 0 ? names.join(', ') : `${names.join(', ')} +${unlistedCount}`;
}
