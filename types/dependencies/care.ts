import type { ComponentType } from 'react';

/** In points, 72 to the inch. */
export type Paper = { width: number; height: number; margin: number };

export interface PdfPrinter {
  /** Returns the bytes of the PDF, and leaves no file behind. */
  printPdf(html: string, paper: Paper): Promise<Uint8Array>;
}

export type HtmlPreviewProps = { html: string; label: string };

export type CareDependencies = {
  pdfPrinter: PdfPrinter;
  /** Fills its parent. It runs no script and follows no link. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
};
