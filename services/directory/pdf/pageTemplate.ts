import { grayscale, PageSizes, type PDFDocument, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import type { Directory } from '../directory';
import { drawTextLine } from './pdfText';

// Lengths are in points. The origin of a PDF page is its bottom left corner.
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
export const MARGIN = 36;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_TOP_Y = PAGE_HEIGHT - MARGIN - 64;
export const CONTENT_BOTTOM_Y = MARGIN + 18;

const RULE_COLOR = grayscale(0.55);

const longDateFormat = new Intl.DateTimeFormat('en-US', { month: 'long', day: 'numeric', year: 'numeric' });

export interface Fonts {
  regular: PDFFont;
  bold: PDFFont;
}

export interface PdfContext {
  document: PDFDocument;
  fonts: Fonts;
  directory: Directory;
}

export function drawRule(page: PDFPage, x: number, y: number, width: number): void {
  page.drawLine({ start: { x, y }, end: { x: x + width, y }, thickness: 0.4, color: RULE_COLOR });
}

export function addTitledPage({ document, fonts, directory }: PdfContext, title: string): PDFPage {
  const page = document.addPage(PageSizes.Letter);
  const box = { x: MARGIN, width: CONTENT_WIDTH };
  const topY = PAGE_HEIGHT - MARGIN;
  drawTextLine(page, title.toUpperCase(), { ...box, centerY: topY - 4, font: fonts.bold, size: 9 });
  drawTextLine(page, 'Loadline', { ...box, centerY: topY - 4, font: fonts.bold, size: 12, align: 'right' });
  drawTextLine(page, directory.panelName, { ...box, centerY: topY - 27, font: fonts.bold, size: 24 });
  drawTextLine(page, directory.subtitle, { ...box, centerY: topY - 49, font: fonts.regular, size: 10 });
  return page;
}

/** Call it after the last page is added, because each footer has the page count. */
export function drawFooters({ document, fonts }: PdfContext, date: Date): void {
  const pages = document.getPages();
  const style = { x: MARGIN, width: CONTENT_WIDTH, centerY: MARGIN + 3, font: fonts.regular, size: 8 };
  const note = `Made with Loadline on ${longDateFormat.format(date)}. Labels can be wrong: test that the power is off before any work.`;
  pages.forEach((page, index) => {
    drawTextLine(page, note, style);
    drawTextLine(page, `Page ${index + 1} of ${pages.length}`, { ...style, align: 'right' });
  });
}
