import { formatSlots } from '../panel/breakerLabels';
import { calculateGridGeometry, type Frame, type GridGeometry } from '../panel/gridGeometry';
import { getPositionKey, getSide, listPositions, listSlots, type Placement, type Side } from '../panel/placement';
import type { Directory, DirectoryEntry } from './directory';

export interface SlotCell extends Frame {
  side: Side;
  /** "7" or "9A". */
  text: string;
}

export interface EntryCell extends Frame {
  side: Side;
  entry: DirectoryEntry;
}

/** The cells of the two-column card. A double-pole entry spans two slot cells. */
export interface CardLayout extends Pick<GridGeometry, 'height' | 'rowFrames'> {
  slotCells: SlotCell[];
  entryCells: EntryCell[];
}

function listPolePlacements(placement: Placement): Placement[] {
  return placement.slotPosition === null
    ? listSlots(placement).map((slot) => ({ slot, poles: 1, slotPosition: null }))
    : listPositions(placement).map(({ slot, half }) => ({ slot, poles: 1, slotPosition: half }));
}

/** The outer pair of a quad has two separate cells, and each is marked with the position of the other. */
function listEntryCells(entry: DirectoryEntry, geometry: GridGeometry): EntryCell[] {
  const side = getSide(entry.slot);
  const frames = geometry.getFrames(entry);
  if (frames.length === 1) return [{ ...frames[0], side, entry }];
  const otherKeys = listPositions(entry).map(getPositionKey).reverse();
  return frames.map((frame, index) => ({
    ...frame,
    side,
    entry: { ...entry, marks: [...entry.marks, `With ${otherKeys[index]}`] },
  }));
}

export function calculateCardLayout(
  { slotCount, entries }: Directory,
  fullHeight: number,
  thinHeight: number,
): CardLayout {
  const geometry = calculateGridGeometry({ slotCount, breakers: entries }, { fullHeight, thinHeight, gap: 0 });
  return {
    height: geometry.height,
    rowFrames: geometry.rowFrames,
    slotCells: entries
      .flatMap(listPolePlacements)
      .map((pole) => ({ ...geometry.getFrames(pole)[0], side: getSide(pole.slot), text: formatSlots(pole) })),
    entryCells: entries.flatMap((entry) => listEntryCells(entry, geometry)),
  };
}
