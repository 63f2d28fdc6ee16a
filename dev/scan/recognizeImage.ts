import { createWorker, OEM, PSM, type WorkerOptions } from 'tesseract.js';
import type { TextLine } from '../../types/scan';

/** Stands in for the phone's recognizer. `paths` locates the engine's files, so nothing is downloaded. */
export const recognizeImage = async (image: string, paths: Partial<WorkerOptions>): Promise<TextLine[]> => {
  // Without an error handler, tesseract.js also throws a rejection's error outside the promise.
  const options = { ...paths, cacheMethod: 'none', errorHandler: () => undefined };
  const worker = await createWorker('eng', OEM.LSTM_ONLY, options);
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK, user_defined_dpi: '200' });
    const { data } = await worker.recognize(image, {}, { blocks: true, text: false });
    return (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap(({ lines }) => lines)
      .map(({ words }) =>
        words.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
          text,
          box: { x: x0, y: y0, width: x1 - x0, height: y1 - y0 },
        })),
      );
  } finally {
    await worker.terminate();
  }
};
