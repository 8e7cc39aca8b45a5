import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import type { Directory } from '../directory';
import { addCardPages } from './cardPages';
import { drawFooters } from './pageTemplate';
import { addRoomPages } from './roomPages';

/** Returns a US Letter PDF: the card, then the devices by room. The bytes depend only on the arguments. */
export async function renderDirectoryPdf(directory: Directory, date: Date): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(`${directory.panelName}: circuit directory`);
  document.setCreator('Loadline');
  document.setCreationDate(date);
  const fonts = {
    regular: document.embedStandardFont(StandardFonts.Helvetica),
    bold: document.embedStandardFont(StandardFonts.HelveticaBold),
  };
  const context = { document, fonts, directory };
  addCardPages(context);
  addRoomPages(context);
  drawFooters(context, date);
  return document.save();
}
