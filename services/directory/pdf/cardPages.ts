import { grayscale, type PDFPage } from '@cantoo/pdf-lib';
import type { Frame } from '../../panel/gridGeometry';
import type { Side } from '../../panel/placement';
import { type CardPage, paginateCard } from './cardPagination';
import { type Box, CELL_PADDING, chooseLabelSize, drawCircuitText, drawRatingText, getCenterY } from './entryText';
import {
  addTitledPage,
  CONTENT_BOTTOM_Y,
  CONTENT_TOP_Y,
  CONTENT_WIDTH,
  type Fonts,
  MARGIN,
  type PdfContext,
} from './pageTemplate';
import { BLACK, drawTextLine } from './pdfText';

const HEADING_HEIGHT = 16;
const GRID_TOP_Y = CONTENT_TOP_Y - HEADING_HEIGHT;
const SIDE_WIDTH = CONTENT_WIDTH / 2;
const CENTER_X = MARGIN + SIDE_WIDTH;
const SLOT_WIDTH = 28;
const RATING_WIDTH = 34;
const CIRCUIT_WIDTH = SIDE_WIDTH - SLOT_WIDTH - RATING_WIDTH;

const CELL_BORDER = { borderColor: BLACK, borderWidth: 0.5 };
const SLOT_FILL = grayscale(0.92);

type Column = Pick<Box, 'x' | 'width'>;

/** The sides mirror each other around the slot numbers, as the breakers do around the bus bar. */
const COLUMNS: Record<Side, Record<'slot' | 'rating' | 'circuit', Column>> = {
  left: {
    circuit: { x: MARGIN, width: CIRCUIT_WIDTH },
    rating: { x: MARGIN + CIRCUIT_WIDTH, width: RATING_WIDTH },
    slot: { x: CENTER_X - SLOT_WIDTH, width: SLOT_WIDTH },
  },
  right: {
    slot: { x: CENTER_X, width: SLOT_WIDTH },
    rating: { x: CENTER_X + SLOT_WIDTH, width: RATING_WIDTH },
    circuit: { x: CENTER_X + SLOT_WIDTH + RATING_WIDTH, width: CIRCUIT_WIDTH },
  },
};

function getCellBox(column: Column, { top, height }: Frame): Box {
  return { ...column, y: GRID_TOP_Y - top - height, height };
}

function drawColumnHeadings(page: PDFPage, fonts: Fonts): void {
  const box = { x: MARGIN, y: GRID_TOP_Y, width: CONTENT_WIDTH, height: HEADING_HEIGHT };
  const style = { centerY: getCenterY(box), font: fonts.bold, size: 7, isInverted: true };
  page.drawRectangle({ ...box, color: BLACK });
  for (const { slot, rating, circuit } of Object.values(COLUMNS)) {
    drawTextLine(page, 'CIRCUIT', { ...circuit, ...style, x: circuit.x + CELL_PADDING });
    drawTextLine(page, 'AMPS', { ...rating, ...style, align: 'center' });
    drawTextLine(page, 'SLOT', { ...slot, ...style, align: 'center' });
  }
}

function drawGrid(page: PDFPage, fonts: Fonts, { height, slotCells, entryCells }: CardPage): void {
  for (const cell of slotCells) {
    const box = getCellBox(COLUMNS[cell.side].slot, cell);
    page.drawRectangle({ ...box, ...CELL_BORDER, color: SLOT_FILL });
    drawTextLine(page, cell.text, { ...box, centerY: getCenterY(box), font: fonts.bold, size: 10, align: 'center' });
  }
  const circuitTextStyle = { ...fonts, labelSize: chooseLabelSize(entryCells) };
  for (const cell of entryCells) {
    const circuitBox = getCellBox(COLUMNS[cell.side].circuit, cell);
    const ratingBox = getCellBox(COLUMNS[cell.side].rating, cell);
    page.drawRectangle({ ...circuitBox, ...CELL_BORDER });
    page.drawRectangle({ ...ratingBox, ...CELL_BORDER });
    drawCircuitText(page, circuitTextStyle, cell.entry, circuitBox);
    drawRatingText(page, fonts, cell.entry, ratingBox);
  }
  const outlineFrame = { top: -HEADING_HEIGHT, height: HEADING_HEIGHT + height };
  for (const x of [MARGIN, CENTER_X]) {
    page.drawRectangle({ ...getCellBox({ x, width: SIDE_WIDTH }, outlineFrame), borderColor: BLACK, borderWidth: 1.5 });
  }
}

export function addCardPages(context: PdfContext): void {
  for (const cardPage of paginateCard(context.directory, GRID_TOP_Y - CONTENT_BOTTOM_Y)) {
    const page = addTitledPage(context, 'Circuit directory');
    drawColumnHeadings(page, context.fonts);
    drawGrid(page, context.fonts, cardPage);
  }
}
