import type { Services } from '../createServices';
import { runWithoutAutoLock } from '../lock/runWithoutAutoLock';
import type { Report } from './createReport';

/** The receiving app may read the file after the share sheet closes, so the next start of the app deletes it. */
export const shareReport = async (services: Services, { html, paper, fileName }: Report): Promise<void> => {
  const { fileStore, pdfPrinter } = services;
  const file = await fileStore.writeTemporaryFile(fileName, await pdfPrinter.printPdf(html, paper));
  try {
    await runWithoutAutoLock(services, () => fileStore.shareFile(file, 'application/pdf'));
  } catch (error) {
    await fileStore.deleteFile(file);
    throw error;
  }
};
