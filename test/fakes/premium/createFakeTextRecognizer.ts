import type { TextRecognizer } from '../../../types/dependencies/premium';
import type { FileStore } from '../../../types/files';
import type { TextPage } from '../../../types/scan';
import { createTextPage } from './createTextPage';

const DEFAULT_REPORT = `
  Collected: 2027-01-04

  Test             Result    Unit      Reference range
  Estradiol        164       pg/mL     100 - 200
  Testosterone     0.42      ng/mL     0.1 - 0.5
`;

/** Returns fixed text, and writes a page image for each page as the phone's recognizer does. */
export const createFakeTextRecognizer = (fileStore: FileStore) => {
  let outcome: TextPage[] | Error = [createTextPage(DEFAULT_REPORT)];
  const recognizer: TextRecognizer = {
    Host: () => null,
    recognize: async (_document, { onProgress }) => {
      const pages = outcome;
      if (pages instanceof Error) throw pages;
      return Promise.all(
        pages.map(async (page, index) => {
          onProgress({ pageNumber: index + 1, pageCount: pages.length });
          const { uri } = await fileStore.writeTemporaryFile(`page-${index}.jpg`, '');
          return { ...page, imageUri: uri };
        }),
      );
    },
  };
  return {
    ...recognizer,
    setText: (...pageTexts: string[]) => void (outcome = pageTexts.map((text) => createTextPage(text))),
    setFailure: (error: Error) => void (outcome = error),
  };
};
