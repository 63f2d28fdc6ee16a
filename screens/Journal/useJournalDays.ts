import { useState } from 'react';
import { useServiceAction } from '../../hooks/useServiceAction';
import { useServiceQuery, type Query } from '../../hooks/useServiceQuery';
import { JOURNAL_PAGE_DAY_COUNT, loadJournalPage } from '../../services/journal/loadJournalPage';
import type { JournalDay, JournalFilter, JournalPage } from '../../types/journal';

const NO_DAYS: JournalDay[] = [];

type JournalDays = { query: Query<JournalPage>; days: JournalDay[]; loadNextPage: () => void };

/** The pages after the first. They hold only while `firstPage` is the query's current result. */
type Extension = JournalPage & { firstPage: JournalPage };

/** Appends one page at a time. A reload reads as many days as are shown, so the scroll position stays. */
export const useJournalDays = (filter: JournalFilter): JournalDays => {
  const { runAction } = useServiceAction();
  const [extension, setExtension] = useState<Extension | null>(null);
  const [shown, setShown] = useState({ filterKey: '', dayCount: 0 });
  const filterKey = JSON.stringify(filter);
  const dayCount = shown.filterKey === filterKey ? shown.dayCount : JOURNAL_PAGE_DAY_COUNT;
  const query = useServiceQuery(
    (services, current) => loadJournalPage(services, current, { dayCount }),
    filter,
  );
  const firstPage = query.data;
  const page = extension && extension.firstPage === firstPage ? extension : firstPage;

  const loadNextPage = () => {
    const beforeDate = page?.nextCursor;
    if (!firstPage || !page || !beforeDate || query.isStale) return;
    runAction(async (services) => {
      const nextPage = await loadJournalPage(services, filter, { beforeDate });
      const days = [...page.days, ...nextPage.days];
      setExtension({ firstPage, days, nextCursor: nextPage.nextCursor });
      setShown({ filterKey, dayCount: days.length });
    });
  };

  return { query, days: page?.days ?? NO_DAYS, loadNextPage };
};
