import type { getDocument, PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { MAX_SCAN_PAGE_COUNT } from '../../../constants/scan';
import type { ScanProgress, TextPage } from '../../../types/scan';
import { ScanError } from '../../../utils/ScanError';
import { getSum } from '../../../utils/statistics';
import { readTextLayer } from './readTextLayer';

/** `lines` is empty when the page is a scan that needs recognition. */
export type PdfPage = TextPage & ScanProgress & { renderDataUrl: () => Promise<string> };

type CanvasFactory = { create(width: number, height: number): { canvas: HTMLCanvasElement } };

/** About 200 dots per inch on A4. */
const LONG_SIDE_PIXELS = 2300;
const JPEG_QUALITY = 0.85;
/** Scanner apps add a stamp as text, so a few characters do not make a text layer. */
const MIN_TEXT_LAYER_LENGTH = 60;

const renderPage = async (pdf: PDFDocumentProxy, page: PDFPageProxy, scale: number): Promise<string> => {
  const viewport = page.getViewport({ scale });
  const { canvas } = (pdf.canvasFactory as CanvasFactory).create(viewport.width, viewport.height);
  // The print intent does not wait for animation frames, which a hidden web view never gets.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
};

const readPage = async (pdf: PDFDocumentProxy, pageNumber: number): Promise<PdfPage> => {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = LONG_SIDE_PIXELS / Math.max(width, height);
  const textPage = await readTextLayer(page, scale);
  const textLength = getSum(textPage.lines.flat().map(({ text }) => text.length));
  return {
    ...textPage,
    lines: textLength < MIN_TEXT_LAYER_LENGTH ? [] : textPage.lines,
    pageNumber,
    pageCount: pdf.numPages,
    renderDataUrl: () => renderPage(pdf, page, scale),
  };
};

/** Calls `handlePage` for one page after the other. The caller loads `pdfjs`, which needs a web view or Node. */
export const readPdfPages = async (
  pdfjs: { getDocument: typeof getDocument },
  data: Uint8Array,
  handlePage: (page: PdfPage) => Promise<void>,
): Promise<void> => {
  // Verbosity 0 keeps warnings, which can quote the document, out of the console.
  const task = pdfjs.getDocument({ data, isEvalSupported: false, useWasm: false, verbosity: 0 });
  try {
    const pdf = await task.promise;
    if (pdf.numPages > MAX_SCAN_PAGE_COUNT) throw new ScanError('tooManyPages', `pageCount=${pdf.numPages}`);
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      await handlePage(await readPage(pdf, pageNumber));
    }
  } catch (error) {
    const isPasswordError = error instanceof Error && error.name === 'PasswordException';
    throw isPasswordError ? new ScanError('passwordProtected', error.message) : error;
  } finally {
    await task.destroy();
  }
};
