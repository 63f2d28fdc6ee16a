import type { JournalDay, JournalPage } from '../../types/journal';
import type { LocalDate } from '../../types/time';

/** Replaces the dates that `page` covers in `days` (newest first). The page was read before `beforeDate`. */
export const mergeJournalPage = (
  days: JournalDay[],
  { days: pageDays, nextCursor }: JournalPage,
  beforeDate: LocalDate,
): JournalDay[] => [
  ...days.filter(({ date }) => date >= beforeDate),
  ...pageDays,
  ...days.filter(({ date }) => nextCursor !== null && date < nextCursor),
];
