import {
  collectOccupiedKeys,
  getPositionKey,
  getSide,
  listAllSlots,
  type Placement,
  type SlotLayout,
} from './placement';

/** Returns a single-pole placement for each empty slot and each free half of a slot, in slot order. */
export function listVacancies(layout: SlotLayout): Placement[] {
  const occupiedKeys = collectOccupiedKeys(layout.breakers);
  return listAllSlots(layout.slotCount).flatMap((slot): Placement[] => {
    const freeHalves = (['A', 'B'] as const).filter((half) => !occupiedKeys.has(getPositionKey({ slot, half })));
    if (freeHalves.length === 2) return [{ slot, poles: 1, slotPosition: null }];
    return freeHalves.map((slotPosition) => ({ slot, poles: 1, slotPosition }));
  });
}

/** Searches down the side of `startSlot`, then down the other side, then above `startSlot`. */
export function findNextVacancy(layout: SlotLayout, startSlot: number): Placement | undefined {
  const vacancies = listVacancies(layout);
  const startSide = getSide(startSlot);
  return (
    vacancies.find(({ slot }) => getSide(slot) === startSide && slot >= startSlot) ??
    vacancies.find(({ slot }) => getSide(slot) !== startSide) ??
    vacancies[0]
  );
}
