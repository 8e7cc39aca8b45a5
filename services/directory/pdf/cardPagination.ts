import type { Frame } from '../../panel/gridGeometry';
import { calculateCardLayout, type CardLayout } from '../cardLayout';
import type { Directory } from '../directory';

/** 24 rows hold 48 slots. */
const MAX_ROWS_PER_PAGE = 24;
const MAX_ROW_HEIGHT = 48;
/** The height of one circuit of a tandem or quad, relative to a full row. */
const THIN_HEIGHT_RATIO = 0.75;

export type CardPage = Omit<CardLayout, 'rowFrames'>;

/** Divides the rows evenly among the fewest pages, and returns each page's extent in `layout`. */
function listPageFrames({ rowFrames, height }: CardLayout): Frame[] {
  const pageCount = Math.ceil(rowFrames.length / MAX_ROWS_PER_PAGE);
  const rowsPerPage = Math.ceil(rowFrames.length / pageCount);
  const pageTops = rowFrames.filter((_, rowIndex) => rowIndex % rowsPerPage === 0).map(({ top }) => top);
  return pageTops.map((top, pageIndex) => ({ top, height: (pageTops[pageIndex + 1] ?? height) - top }));
}

/** Returns the parts of `cells` within `pageFrame`, relative to it. A cell that crosses a page break is on both pages. */
function clipCells<Cell extends Frame>(cells: readonly Cell[], pageFrame: Frame): Cell[] {
  return cells.flatMap((cell) => {
    const top = Math.max(cell.top - pageFrame.top, 0);
    const bottom = Math.min(cell.top + cell.height - pageFrame.top, pageFrame.height);
    return bottom > top ? [{ ...cell, top, height: bottom - top }] : [];
  });
}

/** Returns the pages of the card, with the tallest rows at which each page fits in `maxHeight`. */
export function paginateCard(directory: Directory, maxHeight: number): CardPage[] {
  const unitPageFrames = listPageFrames(calculateCardLayout(directory, 1, THIN_HEIGHT_RATIO));
  const maxUnitHeight = Math.max(...unitPageFrames.map(({ height }) => height));
  // An integer keeps every offset exact in floating point, so clipping leaves no remainder of a cell on the next page.
  const rowHeight = Math.min(MAX_ROW_HEIGHT, Math.floor(maxHeight / maxUnitHeight));
  const layout = calculateCardLayout(directory, rowHeight, rowHeight * THIN_HEIGHT_RATIO);
  return listPageFrames(layout).map((pageFrame) => ({
    height: pageFrame.height,
    slotCells: clipCells(layout.slotCells, pageFrame),
    entryCells: clipCells(layout.entryCells, pageFrame),
  }));
}
