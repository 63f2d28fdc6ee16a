import { EMPTY_JOURNAL_VALUES } from '../../constants/journal';
import type { JournalEntry } from '../../types/journal';

type RequiredFields = Pick<JournalEntry, 'id' | 'date' | 'time' | 'createdAt'>;

/** Values that are not given are unrecorded. */
export const createJournalEntry = (fields: RequiredFields & Partial<JournalEntry>): JournalEntry => ({
  ...EMPTY_JOURNAL_VALUES,
  importId: null,
  ...fields,
});
