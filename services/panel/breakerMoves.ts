import { insertBreaker, removeBreaker } from './breakerEdits';
import { getBreakerType } from './breakerTypes';
import type { Breaker, Panel, PanelsById } from './panelSchema';
import { findPlacementConflict, getPlacement, listAllSlots, omitBreaker, type Placement } from './placement';
import { type BreakerPath, patchBreaker, requireBreaker, requirePanel } from './records';
import { RefusedEditError } from './refusedEditError';
import { listVacancies } from './vacancies';

export interface BreakerDestination {
  placement: Placement;
  /** The breaker that is at `placement` now, and takes the moved breaker's placement. */
  swappedBreaker?: Breaker;
}

function isSameSize(first: Placement, second: Placement): boolean {
  return first.poles === second.poles && (first.slotPosition === null) === (second.slotPosition === null);
}

function isSamePlacement(first: Placement, second: Placement): boolean {
  return first.slot === second.slot && first.poles === second.poles && first.slotPosition === second.slotPosition;
}

function listFreePlacements(panel: Panel, breaker: Breaker): Placement[] {
  if (getBreakerType(breaker) === 'tandem') {
    return listVacancies(panel).map((vacancy) => ({ ...vacancy, slotPosition: vacancy.slotPosition ?? 'A' }));
  }
  const layout = omitBreaker(panel, breaker.id);
  return listAllSlots(panel.slotCount)
    .filter((slot) => slot !== breaker.slot)
    .map((slot) => ({ ...getPlacement(breaker), slot }))
    .filter((placement) => findPlacementConflict(layout, placement) === null);
}

/** Returns, in slot order, every free placement that fits `breaker` and every breaker that it can swap with. */
export function listBreakerDestinations(panel: Panel, breaker: Breaker): BreakerDestination[] {
  const freeDestinations = listFreePlacements(panel, breaker).map((placement) => ({ placement }));
  const swapDestinations = panel.breakers
    .filter((other) => other.id !== breaker.id && isSameSize(other, breaker))
    .map((other) => ({ placement: getPlacement(other), swappedBreaker: other }));
  return [...freeDestinations, ...swapDestinations].sort(
    (first, second) => first.placement.slot - second.placement.slot,
  );
}

/** Moves a breaker with its devices. A breaker that has exactly the `destination` placement swaps with it. */
export function moveBreaker(panelsById: PanelsById, path: BreakerPath, destination: Placement): PanelsById {
  const { panelId } = path;
  const breaker = requireBreaker(panelsById, path);
  if (!isSameSize(breaker, destination)) {
    throw new RefusedEditError(`Slot ${destination.slot} holds a breaker of another size.`);
  }
  const swappedBreaker = requirePanel(panelsById, panelId).breakers.find((other) =>
    isSamePlacement(other, destination),
  );
  if (!swappedBreaker) {
    return insertBreaker(removeBreaker(panelsById, path), panelId, { ...breaker, ...getPlacement(destination) });
  }
  const afterFirstMove = patchBreaker(panelsById, path, getPlacement(destination));
  return patchBreaker(afterFirstMove, { panelId, breakerId: swappedBreaker.id }, getPlacement(breaker));
}
