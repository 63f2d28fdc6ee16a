import type { PDFPageProxy } from 'pdfjs-dist';

import type { TextLine, TextPage } from '../../../types/scan';

/** The share of the font size that lies above the baseline. */
const ASCENT = 0.8;
const MAX_SLOPE = 0.1;

/** The horizontal text runs of `page`, in pixels at `scale`. Slanted text is a watermark or stamp. */
export const readTextLayer = async (page: PDFPageProxy, scale: number): Promise<TextPage> => {
  const viewport = page.getViewport({ scale });
  const { items } = await page.getTextContent({ disableNormalization: true });
  const lines = items.flatMap((item): TextLine[] => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [a, b, , , originX, originY] = item.transform;
    const [x, y] = viewport.convertToViewportPoint(originX, originY);
    const [nextX, nextY] = viewport.convertToViewportPoint(originX + a, originY + b);
    if (Math.abs(nextY - y) >= MAX_SLOPE * (nextX - x)) return [];
    const height = item.height * scale;
    const box = { x, y: y - ASCENT * height, width: item.width * scale, height };
    // Only ligatures are normalized: full normalization would turn 10⁹ into 109.
    return [[{ text: item.str.replace(/[\ufb00-\ufb06\u00a0]/g, (glyph) => glyph.normalize('NFKC')), box }]];
  });
  return { width: viewport.width, height: viewport.height, lines };
};
