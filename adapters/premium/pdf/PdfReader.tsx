'use dom';

import { base64 } from '@scure/base';
import type { DOMProps } from 'expo/dom';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Registers the worker's code on this thread, so that no script has to be fetched.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useEffectEvent } from 'react';
import type { ScanFailureReason, ScanProgress, TextPage } from '../../../types/scan';
import { getScanFailureReason } from '../../../utils/ScanError';
import { readPdfPages } from './readPdfPages';

export type RenderedPdfPage = TextPage & ScanProgress & { dataUrl: string };

/** Calls cross the web view's bridge, so their arguments and results are JSON. */
export type PdfReaderActions = {
  readBase64: () => Promise<string>;
  onPage: (page: RenderedPdfPage) => Promise<void>;
  onEnd: (failureReason: ScanFailureReason | null) => Promise<void>;
};

/** Reads one PDF with pdf.js. Expo bundles this file for a web view, apart from the app's bytecode. */
const PdfReader = ({ readBase64, onPage, onEnd }: PdfReaderActions & { dom?: DOMProps }) => {
  const readPdf = useEffectEvent(async () => {
    try {
      await readPdfPages(
        { getDocument },
        base64.decode(await readBase64()),
        async ({ renderDataUrl, ...page }) => onPage({ ...page, dataUrl: await renderDataUrl() }),
      );
      await onEnd(null);
    } catch (error) {
      await onEnd(getScanFailureReason(error));
    }
  });

  useEffect(() => void readPdf(), []);

  return null;
};

export default PdfReader;
