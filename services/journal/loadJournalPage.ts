import { MAX_DATE } from '../../constants/cycle';
import { listCycleDays } from '../../database/cycleDays';
import { listHotFlashes } from '../../database/hotFlashes';
import { listLoggedDates, listMatchingDates, listMatchingEntries } from '../../database/journalSearch';
import { parseSearchTerms } from '../../domain/journal/labels';
import type { JournalFilter, JournalPage } from '../../types/journal';
import type { LocalDate } from '../../types/time';
import { groupByDate } from '../../utils/groupByDate';
import type { Services } from '../createServices';
import { listBodySignOptions, listTagOptions } from './labels';

const JOURNAL_PAGE_DAY_COUNT = 20;

type PageOptions = { beforeDate?: LocalDate; dayCount?: number };

export const isFilterActive = ({ query, tag }: JournalFilter): boolean => query.trim() !== '' || tag !== null;

/** The newest `dayCount` logged days before `beforeDate`. With an active filter, only matching entries. */
export const loadJournalPage = (
  services: Services,
  filter: JournalFilter,
  { beforeDate = MAX_DATE, dayCount = JOURNAL_PAGE_DAY_COUNT }: PageOptions = {},
): Promise<JournalPage> =>
  services.database.read(async (sql) => {
    const isFiltered = isFilterActive(filter);
    const knownLabels = isFiltered
      ? [...(await listTagOptions(sql)), ...(await listBodySignOptions(sql, services.i18n.t))]
      : [];
    const search = { terms: parseSearchTerms(filter.query, knownLabels), tag: filter.tag };
    const bounds = { beforeDate, limit: dayCount + 1 };
    const foundDates = isFiltered
      ? await listMatchingDates(sql, search, bounds)
      : await listLoggedDates(sql, bounds);
    const dates = foundDates.slice(0, dayCount);
    const [endDate, startDate] = [dates[0], dates.at(-1)];
    if (endDate === undefined || startDate === undefined) return { days: [], nextCursor: null };

    const range = { startDate, endDate };
    const entries = groupByDate((await listMatchingEntries(sql, search, range)).reverse());
    const cycleDays = groupByDate(isFiltered ? [] : await listCycleDays(sql, range));
    const hotFlashes = groupByDate(isFiltered ? [] : await listHotFlashes(sql, range));
    return {
      days: dates.map((date) => ({
        date,
        cycleDay: cycleDays.get(date)?.[0] ?? null,
        entries: entries.get(date) ?? [],
        hotFlashCount: hotFlashes.get(date)?.length ?? 0,
      })),
      nextCursor: foundDates.length > dayCount ? startDate : null,
    };
  });
