import { getRowNumber, listSlots, type Placement, type SlotLayout, SLOTS_PER_ROW } from './placement';

/** The vertical extent of a tile in its column. */
export interface Frame {
  top: number;
  height: number;
}

export interface TileHeights {
  fullHeight: number;
  /** The height of one circuit of a tandem or quad. */
  thinHeight: number;
  gap: number;
}

export interface GridGeometry {
  height: number;
  rowFrames: Frame[];
  /** Returns one frame, or two for the outer pair of a quad, whose positions are not adjacent. */
  getFrames(placement: Placement): [Frame, ...Frame[]];
}

/** Both columns share the row heights, so they stay aligned when only one side has a tandem. */
export function calculateGridGeometry(layout: SlotLayout, { fullHeight, thinHeight, gap }: TileHeights): GridGeometry {
  const thinBreakers = layout.breakers.filter(({ slotPosition }) => slotPosition !== null);
  const splitRowNumbers = new Set(thinBreakers.flatMap(listSlots).map(getRowNumber));
  const rowCount = layout.slotCount / SLOTS_PER_ROW;

  // A column has two positions per row. `offsets[i]` is the top of position `i`.
  const offsets: number[] = [];
  let columnEnd = 0;
  for (let rowNumber = 1; rowNumber <= rowCount; rowNumber += 1) {
    const positionHeight = splitRowNumbers.has(rowNumber) ? thinHeight + gap : (fullHeight + gap) / 2;
    offsets.push(columnEnd, columnEnd + positionHeight);
    columnEnd += 2 * positionHeight;
  }

  function getFrame(firstIndex: number, positionCount: number): Frame {
    const top = offsets[firstIndex] ?? columnEnd;
    return { top, height: (offsets[firstIndex + positionCount] ?? columnEnd) - top - gap };
  }

  return {
    height: columnEnd - gap,
    rowFrames: Array.from({ length: rowCount }, (_, rowIndex) => getFrame(rowIndex * 2, 2)),
    getFrames({ slot, poles, slotPosition }) {
      const upperIndex = (getRowNumber(slot) - 1) * 2;
      if (slotPosition === null) return [getFrame(upperIndex, poles * 2)];
      if (slotPosition === 'B') return [getFrame(upperIndex + 1, poles)];
      return poles === 1 ? [getFrame(upperIndex, 1)] : [getFrame(upperIndex, 1), getFrame(upperIndex + 3, 1)];
    },
  };
}
