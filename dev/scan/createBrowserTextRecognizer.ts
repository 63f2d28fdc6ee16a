import { base64 } from '@scure/base';
import { readPdfPages } from '../../adapters/premium/pdf/readPdfPages';
import type { TextRecognizer } from '../../types/dependencies/premium';
import type { FileStore } from '../../types/files';
import type { RecognizedPage } from '../../types/scan';
import { recognizeImage } from './recognizeImage';

const DIRECTORY_URL = `${location.origin}/recognizer`;

const TESSERACT_PATHS = {
  workerPath: `${DIRECTORY_URL}/worker.min.js`,
  corePath: `${DIRECTORY_URL}/tesseract-core-simd-lstm.wasm.js`,
  langPath: DIRECTORY_URL,
};

const recognizeDataUrl = (dataUrl: string) => recognizeImage(dataUrl, TESSERACT_PATHS);

/** The browser loads pdf.js itself, because bundling it would slow down every start of the preview. */
const loadPdfJs = async () => {
  const pdfjs: typeof import('pdfjs-dist') = await import(
    /* webpackIgnore: true */ `${DIRECTORY_URL}/pdf.min.mjs`
  );
  pdfjs.GlobalWorkerOptions.workerSrc = `${DIRECTORY_URL}/pdf.worker.min.mjs`;
  return pdfjs;
};

/** Reads PDFs with the phone's own pdf.js code, and images with tesseract.js. */
export const createBrowserTextRecognizer = (fileStore: FileStore): TextRecognizer => ({
  Host: () => null,
  recognize: async (document, { signal, onProgress }) => {
    const bytes = await fileStore.readBytes(document.file);
    if (document.format === 'photo') {
      // Browsers and tesseract.js both detect the real image format from the bytes.
      const imageUri = `data:image/jpeg;base64,${base64.encode(bytes)}`;
      return [
        { width: document.width, height: document.height, imageUri, lines: await recognizeDataUrl(imageUri) },
      ];
    }

    const pages: RecognizedPage[] = [];
    await readPdfPages(
      await loadPdfJs(),
      bytes.slice(),
      async ({ width, height, lines, pageNumber, pageCount, renderDataUrl }) => {
        signal.throwIfAborted();
        onProgress({ pageNumber, pageCount });
        const imageUri = await renderDataUrl();
        pages.push({
          width,
          height,
          imageUri,
          lines: lines.length > 0 ? lines : await recognizeDataUrl(imageUri),
        });
      },
    );
    return pages;
  },
});
