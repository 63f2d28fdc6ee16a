import { strFromU8 } from 'fflate';
import { createElement } from 'react';
import { createCareFakes } from '../../test/fakes/care';
import type { HtmlPreviewProps } from '../../types/dependencies/care';
import type { StoredFile } from '../../types/files';
import type { CoreStandIns } from './core';

const HtmlPreview = ({ html, label }: HtmlPreviewProps) =>
  createElement('iframe', { srcDoc: html, title: label, sandbox: '', style: { flex: 1, border: 0 } });

const openPrintDialog = (html: string) => {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
};

/** A page cannot write a PDF, so the fake printer keeps the HTML and sharing opens the browser's print dialog. */
export const createCareStandIns = (core: CoreStandIns) => ({
  ...createCareFakes(core),
  HtmlPreview,
  fileStore: {
    ...core.fileStore,
    shareFile: async (file: StoredFile, mimeType: string) =>
      mimeType === 'application/pdf'
        ? openPrintDialog(strFromU8(await core.fileStore.readBytes(file)))
        : core.fileStore.shareFile(file, mimeType),
  },
});
