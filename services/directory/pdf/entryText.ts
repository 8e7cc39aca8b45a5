import type { PDFPage } from '@cantoo/pdf-lib';
import type { Frame } from '../../panel/gridGeometry';
import { VOLTAGE_BY_POLES } from '../../panel/sizes';
import type { DirectoryEntry } from '../directory';
import { drawRule, type Fonts } from './pageTemplate';
import { drawTextLine, measureText, wrapText } from './pdfText';

export const CELL_PADDING = 6;
const LINE_HEIGHT_RATIO = 1.2;
/** The height that holds two lines at the larger font sizes. */
const MIN_TALL_CELL_HEIGHT = 30;
const MAX_DESCRIPTION_LINE_COUNT = 4;

/** `y` is the bottom edge. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface CircuitTextStyle extends Fonts {
  labelSize: number;
}

/** Every label on a page has the size that suits the page's shortest cell. */
export function chooseLabelSize(cells: readonly Frame[]): number {
  return cells.every(({ height }) => height >= MIN_TALL_CELL_HEIGHT) ? 12 : 10;
}

export function getCenterY(box: Box): number {
  return box.y + box.height / 2;
}

/** Draws `marks` at the right edge of `box` on at most two lines, and returns the width that they take. */
function drawMarks(page: PDFPage, fonts: Fonts, marks: readonly string[], box: Box): number {
  if (marks.length === 0) return 0;
  const lines = [marks.slice(0, 1), marks.slice(1)].map((group) => group.join(' · ').toUpperCase()).filter(Boolean);
  const lineHeight = Math.min(8.5, (box.height - 1) / lines.length);
  const style = { font: fonts.bold, size: lineHeight / LINE_HEIGHT_RATIO };
  const firstCenterY = getCenterY(box) + ((lines.length - 1) * lineHeight) / 2;
  lines.forEach((line, index) => {
    drawTextLine(page, line, { ...box, ...style, centerY: firstCenterY - index * lineHeight, align: 'right' });
  });
  return Math.max(...lines.map((line) => measureText(line, style))) + CELL_PADDING;
}

/** The label is always complete. The description gets the lines that remain. */
function drawLabelAndDescription(
  page: PDFPage,
  style: CircuitTextStyle,
  label: string,
  description: string,
  box: Box,
): void {
  const labelStyle = { font: style.bold, size: style.labelSize };
  const labelHeight = label === '' ? 0 : labelStyle.size * LINE_HEIGHT_RATIO;
  const descriptionStyle = { font: style.regular, size: labelStyle.size * (label === '' ? 0.85 : 0.7) };
  const lineHeight = descriptionStyle.size * LINE_HEIGHT_RATIO;
  const lineCount = Math.min(MAX_DESCRIPTION_LINE_COUNT, Math.floor((box.height - labelHeight - 2) / lineHeight));
  const lines = wrapText(description, descriptionStyle, box.width, lineCount);

  const topY = getCenterY(box) + (labelHeight + lines.length * lineHeight) / 2;
  if (label !== '') drawTextLine(page, label, { ...box, ...labelStyle, centerY: topY - labelHeight / 2 });
  lines.forEach((line, index) => {
    drawTextLine(page, line, { ...box, ...descriptionStyle, centerY: topY - labelHeight - (index + 0.5) * lineHeight });
  });
}

export function drawCircuitText(page: PDFPage, style: CircuitTextStyle, entry: DirectoryEntry, cellBox: Box): void {
  const paddedBox = { ...cellBox, x: cellBox.x + CELL_PADDING, width: cellBox.width - 2 * CELL_PADDING };
  const marksWidth = drawMarks(page, style, entry.marks, paddedBox);
  const box = { ...paddedBox, width: paddedBox.width - marksWidth };
  if (entry.label === null) drawRule(page, box.x, box.y + box.height / 4, box.width);
  else drawLabelAndDescription(page, style, entry.label, entry.description, box);
}

export function drawRatingText(page: PDFPage, fonts: Fonts, { rating, poles }: DirectoryEntry, box: Box): void {
  if (rating === null) return;
  const hasVoltage = poles === 2 && box.height >= MIN_TALL_CELL_HEIGHT;
  const centerY = getCenterY(box) + (hasVoltage ? 4 : 0);
  const options = { ...box, font: fonts.regular, align: 'center' } as const;
  drawTextLine(page, `${rating} A`, { ...options, centerY, size: 10 });
  if (hasVoltage) drawTextLine(page, `${VOLTAGE_BY_POLES[poles]} V`, { ...options, centerY: centerY - 10, size: 7 });
}
