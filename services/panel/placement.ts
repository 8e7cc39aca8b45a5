import { formatList } from '../text/formatting';
import type { Breaker, Panel } from './panelSchema';

/** Slots alternate between the sides, so the slot below slot `s` is `s + SLOTS_PER_ROW`. */
export const SLOTS_PER_ROW = 2;

export type Side = 'left' | 'right';
type SlotHalf = NonNullable<Breaker['slotPosition']>;

/** The fields that decide which positions a breaker occupies. */
export type Placement = Pick<Breaker, 'slot' | 'poles' | 'slotPosition'>;

/** The part of a panel that the slot rules depend on. */
export interface SlotLayout<Occupant extends Placement = Placement> {
  slotCount: number;
  breakers: readonly Occupant[];
}

/** The upper (A) or lower (B) half of a slot. */
interface Position {
  slot: number;
  half: SlotHalf;
}

export function getSide(slot: number): Side {
  return slot % SLOTS_PER_ROW === 1 ? 'left' : 'right';
}

/** Returns the 1-based row of `slot`. */
export function getRowNumber(slot: number): number {
  return Math.ceil(slot / SLOTS_PER_ROW);
}

export function getLeg(slot: number): 1 | 2 {
  return getRowNumber(slot) % 2 === 1 ? 1 : 2;
}

export function getPlacement({ slot, poles, slotPosition }: Placement): Placement {
  return { slot, poles, slotPosition };
}

/** Orders by slot, and within a slot from top to bottom. */
export function comparePlacements(first: Placement, second: Placement): number {
  return first.slot - second.slot || Number(first.slotPosition === 'B') - Number(second.slotPosition === 'B');
}

export function listAllSlots(slotCount: number): number[] {
  return Array.from({ length: slotCount }, (_, index) => index + 1);
}

export function listSlots({ slot, poles }: Placement): number[] {
  return poles === 1 ? [slot] : [slot, slot + SLOTS_PER_ROW];
}

/** Returns the positions that `placement` occupies, from top to bottom. */
export function listPositions(placement: Placement): Position[] {
  const { slot, poles, slotPosition } = placement;
  if (slotPosition === null) {
    return listSlots(placement).flatMap((fullSlot) => [
      { slot: fullSlot, half: 'A' },
      { slot: fullSlot, half: 'B' },
    ]);
  }
  const topPosition = { slot, half: slotPosition };
  if (poles === 1) return [topPosition];
  // The pairs of a quad are symmetric: the inner pair is B then A, the outer pair A then B.
  return [topPosition, { slot: slot + SLOTS_PER_ROW, half: slotPosition === 'A' ? 'B' : 'A' }];
}

export function getPositionKey({ slot, half }: Position): string {
  return `${slot}${half}`;
}

export function collectOccupiedKeys(placements: readonly Placement[]): Set<string> {
  return new Set(placements.flatMap(listPositions).map(getPositionKey));
}

/** Returns "Slot 5 is" or "Slots 5 and 7 are", in ascending order and without repeats. */
export function formatSlotSubject(slots: readonly number[]): string {
  const uniqueSlots = [...new Set(slots)].sort((first, second) => first - second);
  return uniqueSlots.length === 1 ? `Slot ${uniqueSlots[0]} is` : `Slots ${formatList(uniqueSlots)} are`;
}

/** Returns the user-facing reason why `placement` does not fit in `layout`, or null if it fits. */
export function findPlacementConflict(layout: SlotLayout, placement: Placement): string | null {
  if (placement.slot < 1 || placement.slot > layout.slotCount) return `This panel has no slot ${placement.slot}`;
  const positions = listPositions(placement);
  if (positions.some(({ slot }) => slot > layout.slotCount)) return `Slot ${placement.slot} is the last on this side`;
  const occupiedKeys = collectOccupiedKeys(layout.breakers);
  const conflicts = positions.filter((position) => occupiedKeys.has(getPositionKey(position)));
  return conflicts.length === 0 ? null : `${formatSlotSubject(conflicts.map(({ slot }) => slot))} in use`;
}

export function omitBreaker(panel: Panel, breakerId: string): Panel {
  return { ...panel, breakers: panel.breakers.filter((breaker) => breaker.id !== breakerId) };
}
