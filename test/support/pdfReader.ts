import { PDFDocument } from '@cantoo/pdf-lib';

/** Returns each page's size, its text items with their positions, and their strings alone. */
export async function readPdfPages(bytes) {
  const document = await PDFDocument.load(bytes);
  return document.getPages().map((page) => {
    const items = page
      .extractContents()
      .filter(({ kind }) => kind === 'text')
      .map((item) => ({ text: item.getText().trimEnd(), x: item.x, y: item.y, fontSize: item.fontSize }));
    return { ...page.getSize(), items, texts: items.map(({ text }) => text) };
  });
}
