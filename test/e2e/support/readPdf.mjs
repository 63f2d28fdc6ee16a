// Prints the pages of the PDF on standard input as JSON. It is a process of its own, because pdf.js is an ES module.
import { buffer } from 'node:stream/consumers';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const pdf = await getDocument({ data: new Uint8Array(await buffer(process.stdin)), verbosity: 0 }).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  // pdf.js inserts blank items between table cells, with widths that nothing on the page has.
  const printedItems = items.filter(({ str }) => str.trim() !== '');
  pages.push({
    text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''),
    rightEdge: Math.max(...printedItems.map(({ transform, width }) => transform[4] + width)),
  });
}
process.stdout.write(JSON.stringify(pages));
