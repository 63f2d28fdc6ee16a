import { readFile, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { readPdfPages } from '../../adapters/premium/pdf/readPdfPages';
import { MAX_SCAN_BYTE_LENGTH } from '../../constants/scan';
import { parseLabReport } from '../../domain/labScan/parseLabReport';
import type { TextPage } from '../../types/scan';
import { ScanError } from '../../utils/ScanError';
import { recognizeImage } from './recognizeImage';

const TESSERACT_PATHS = {
  langPath: dirname(require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz')),
};

const readPages = async (path: string): Promise<TextPage[]> => {
  if (/\.(?:png|jpe?g)$/i.test(path)) {
    return [{ width: 0, height: 0, lines: await recognizeImage(path, TESSERACT_PATHS) }];
  }
  const pages: TextPage[] = [];
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  await readPdfPages(pdfjs, new Uint8Array(await readFile(path)), async (page) => {
    const isScan = page.lines.length === 0;
    const lines = isScan ? await recognizeImage(await page.renderDataUrl(), TESSERACT_PATHS) : page.lines;
    pages.push({ ...page, lines });
  });
  return pages;
};

/** Runs the app's parser on a PDF, PNG or JPEG file. */
export const parseLabFile = async (path: string) => {
  const { size } = await stat(path);
  if (size > MAX_SCAN_BYTE_LENGTH) throw new ScanError('tooLarge', `byteLength=${size}`);
  const { date, rows } = parseLabReport(await readPages(path));
  return { date, rows: rows.map(({ test, value, unit, range }) => ({ test, value, unit, range })) };
};
