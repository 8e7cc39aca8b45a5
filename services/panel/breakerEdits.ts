import { type Breaker, breakerSchema, type PanelsById } from './panelSchema';
import { findPlacementConflict, listPositions, listSlots, omitBreaker, type Placement } from './placement';
import { type BreakerPath, patchBreaker, patchPanel, requireBreaker, requirePanel } from './records';
import { RefusedEditError } from './refusedEditError';
import { VOLTAGE_BY_POLES } from './sizes';
import { findLinkConflict, type LinkConflict } from './subpanels';

type BreakerFields = Pick<Breaker, 'id' | 'slot' | 'poles' | 'rating'> & Partial<Breaker>;

const LINK_CONFLICT_MESSAGES: Record<LinkConflict, string> = {
  cycle: 'A panel can’t feed itself, or a panel that supplies it.',
  secondFeeder: 'Another breaker already feeds that panel.',
};

/** Applies the defaults, and derives `voltage` from `poles`. */
export function createBreaker(fields: BreakerFields): Breaker {
  return breakerSchema.parse({ label: '', devices: [], ...fields, voltage: VOLTAGE_BY_POLES[fields.poles] });
}

/** Every breaker enters a panel through this function, which enforces the slot and subpanel rules. */
export function insertBreaker(panelsById: PanelsById, panelId: string, breaker: Breaker): PanelsById {
  const panel = requirePanel(panelsById, panelId);
  const placementConflict = findPlacementConflict(panel, breaker);
  if (placementConflict) throw new RefusedEditError(`${placementConflict}.`);
  const linkConflict = breaker.subpanelId === null ? null : findLinkConflict(panelsById, panelId, breaker.subpanelId);
  if (linkConflict) throw new RefusedEditError(LINK_CONFLICT_MESSAGES[linkConflict]);
  return patchPanel(panelsById, panelId, { breakers: [...panel.breakers, breaker] });
}

export function removeBreaker(panelsById: PanelsById, { panelId, breakerId }: BreakerPath): PanelsById {
  return patchPanel(panelsById, panelId, omitBreaker(requirePanel(panelsById, panelId), breakerId));
}

export function markBreakerSpare(panelsById: PanelsById, path: BreakerPath): PanelsById {
  const { devices, subpanelId } = requireBreaker(panelsById, path);
  if (devices.length > 0 || subpanelId !== null)
    throw new RefusedEditError('A breaker that feeds something can’t be a spare.');
  return patchBreaker(panelsById, path, { isSpare: true });
}

/** Returns whether nothing is known about what `breaker` feeds. */
export function isUnmappedBreaker(breaker: Breaker): boolean {
  return breaker.devices.length === 0 && breaker.subpanelId === null && !breaker.isSpare;
}

/** Ordinary outlets are wired to 15 A and 20 A circuits. */
export function isOutletRating(rating: number): boolean {
  return rating === 15 || rating === 20;
}

export function isOutletCircuit(breaker: Breaker): boolean {
  return breaker.poles === 1 && isOutletRating(breaker.rating);
}

/** Returns one single-pole placement for each pole of `placement`, from top to bottom. */
export function splitPlacement(placement: Placement): Placement[] {
  if (placement.slotPosition === null) {
    return listSlots(placement).map((slot) => ({ slot, poles: 1, slotPosition: null }));
  }
  return listPositions(placement).map(({ slot, half }) => ({ slot, poles: 1, slotPosition: half }));
}
