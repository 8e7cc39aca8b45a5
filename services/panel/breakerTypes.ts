import { findPlacementConflict, type Placement, type SlotLayout, SLOTS_PER_ROW } from './placement';

/** The hardware that the user chooses by picture. It determines `poles` and `slotPosition`. */
export type BreakerType = 'single' | 'double' | 'tandem' | 'quadInner' | 'quadOuter';

export function getBreakerType({ poles, slotPosition }: Placement): BreakerType {
  if (slotPosition === null) return poles === 1 ? 'single' : 'double';
  if (poles === 1) return 'tandem';
  return slotPosition === 'B' ? 'quadInner' : 'quadOuter';
}

/** A quad pair starts in the slot of `origin`, unless it fits only with `origin` as its lower position. */
function resolveQuadPlacement(layout: SlotLayout, origin: Placement, slotPosition: 'A' | 'B'): Placement {
  const downward: Placement = { slot: origin.slot, poles: 2, slotPosition };
  const upward: Placement = { ...downward, slot: origin.slot - SLOTS_PER_ROW };
  const canEndAtOrigin = origin.slotPosition !== null && origin.slotPosition !== slotPosition;
  const candidates = canEndAtOrigin ? [downward, upward] : [downward];
  return candidates.find((candidate) => findPlacementConflict(layout, candidate) === null) ?? downward;
}

/** Returns the placement of a breaker of `type` at `origin`. The result can conflict with `layout`. */
export function resolvePlacement(layout: SlotLayout, origin: Placement, type: BreakerType): Placement {
  switch (type) {
    case 'single':
      return { slot: origin.slot, poles: 1, slotPosition: null };
    case 'double':
      return { slot: origin.slot, poles: 2, slotPosition: null };
    case 'tandem':
      return { slot: origin.slot, poles: 1, slotPosition: origin.slotPosition ?? 'A' };
    case 'quadInner':
      return resolveQuadPlacement(layout, origin, 'B');
    case 'quadOuter':
      return resolveQuadPlacement(layout, origin, 'A');
  }
}
