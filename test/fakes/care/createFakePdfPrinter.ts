import { strToU8 } from 'fflate';
import type { Paper } from '../../../types/dependencies/care';

/** Returns the HTML's own bytes in place of a PDF. */
export const createFakePdfPrinter = () => {
  const jobs: { html: string; paper: Paper }[] = [];
  let failure: Error | null = null;
  return {
    printPdf: async (html: string, paper: Paper) => {
      if (failure) throw failure;
      jobs.push({ html, paper });
      return strToU8(html);
    },
    jobs,
    setFailure: (error: Error | null) => void (failure = error),
  };
};
