import { base64 } from '@scure/base';
import type { TextRecognizer } from '../../types/dependencies/premium';
import type { FileStore } from '../../types/files';
import type { RecognizedPage } from '../../types/scan';

const recognizeDataUrl = async (dataUrl: string) => {
  const { recognizeImage } = await import('./recognizeImage');
  const directoryUrl = `${location.origin}/recognizer`;
  return recognizeImage(dataUrl, {
    workerPath: `${directoryUrl}/worker.min.js`,
    corePath: `${directoryUrl}/tesseract-core-simd-lstm.wasm.js`,
    langPath: directoryUrl,
  });
};

/** Reads PDFs with the phone's own pdf.js code, and images with tesseract.js. Both load on first use. */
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

    const { readPdfPages } = await import('../../adapters/premium/pdf/readPdfPages');
    const pages: RecognizedPage[] = [];
    await readPdfPages(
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
