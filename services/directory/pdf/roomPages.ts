import type { PDFPage } from '@cantoo/pdf-lib';
import {
  addTitledPage,
  CONTENT_BOTTOM_Y,
  CONTENT_TOP_Y,
  CONTENT_WIDTH,
  drawRule,
  type Fonts,
  MARGIN,
  type PdfContext,
} from './pageTemplate';
import { BLACK, drawTextLine } from './pdfText';
import { LINE_HEIGHT, type RoomRow, splitIntoColumns } from './roomColumns';

const COLUMNS_PER_PAGE = 2;
const COLUMN_GAP = 28;
const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / COLUMNS_PER_PAGE;
const SLOTS_WIDTH = 48;

function drawRow(page: PDFPage, { regular, bold }: Fonts, row: RoomRow, x: number): void {
  const centerY = CONTENT_TOP_Y - row.top - LINE_HEIGHT / 2;
  const bottomY = CONTENT_TOP_Y - row.top - row.height;
  const nameBox = { x, centerY, width: COLUMN_WIDTH - SLOTS_WIDTH };
  const slotsBox = { x, centerY, width: COLUMN_WIDTH, align: 'right' } as const;
  if ('heading' in row) {
    drawTextLine(page, row.heading, { ...nameBox, font: bold, size: 12 });
    drawTextLine(page, 'SLOT', { ...slotsBox, font: bold, size: 7 });
    page.drawRectangle({ x, y: bottomY, width: COLUMN_WIDTH, height: 1, color: BLACK });
    return;
  }
  const { name, slots, subpanelName } = row.device;
  drawTextLine(page, name, { ...nameBox, font: regular, size: 10 });
  drawTextLine(page, slots, { ...slotsBox, font: bold, size: 10 });
  if (subpanelName !== null) {
    drawTextLine(page, `in subpanel ${subpanelName}`, { ...slotsBox, centerY: centerY - 10, font: regular, size: 7.5 });
  }
  drawRule(page, x, bottomY, COLUMN_WIDTH);
}

export function addRoomPages(context: PdfContext): void {
  const columns = splitIntoColumns(context.directory.rooms, CONTENT_TOP_Y - CONTENT_BOTTOM_Y);
  for (let firstIndex = 0; firstIndex < columns.length; firstIndex += COLUMNS_PER_PAGE) {
    const page = addTitledPage(context, 'Devices by room');
    columns.slice(firstIndex, firstIndex + COLUMNS_PER_PAGE).forEach((rows, columnIndex) => {
      for (const row of rows) drawRow(page, context.fonts, row, MARGIN + columnIndex * (COLUMN_WIDTH + COLUMN_GAP));
    });
  }
}
