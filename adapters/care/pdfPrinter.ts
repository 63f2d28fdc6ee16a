import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../../types/dependencies/care';

/** Android would otherwise scale the page's text by the system font size. */
const TEXT_ZOOM_PERCENT = 100;

export const pdfPrinter: PdfPrinter = {
  printPdf: async (html, { width, height, margin }) => {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS only. Android takes the margins from the document's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      textZoom: TEXT_ZOOM_PERCENT,
    });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
