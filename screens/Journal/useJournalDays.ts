import { useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';
import { MAX_DATE } from '../../constants/cycle';
import { mergeJournalPage } from '../../domain/journal/mergeJournalPage';
import { useServiceQuery, type Query } from '../../hooks/useServiceQuery';
import { loadJournalPage } from '../../services/journal/loadJournalPage';
import type { JournalDay, JournalFilter, JournalPage } from '../../types/journal';

/** The window moves in steps, and starts one to two steps above the first visible day. */
const STEP_DAY_COUNT = 10;
const WINDOW_DAY_COUNT = 4 * STEP_DAY_COUNT;

type JournalDays = {
  query: Query<JournalPage>;
  days: JournalDay[];
  /** The list's `onViewableItemsChanged`. */
  moveWindow: (event: { viewableItems: ViewToken[] }) => void;
};

type LoadedDays = { filterKey: string; days: JournalDay[]; mergedPage?: JournalPage };

/**
 * Queries only a window around the visible days, so a reload costs the same at any scroll position.
 * Days outside the window stay in the list and are read again before they become visible.
 */
export const useJournalDays = (filter: JournalFilter): JournalDays => {
  const filterKey = JSON.stringify(filter);
  const [loaded, setLoaded] = useState<LoadedDays>({ filterKey, days: [] });
  const [windowStartIndex, setWindowStartIndex] = useState(0);
  const matchingDays = loaded.filterKey === filterKey ? loaded.days : [];
  const beforeDate = matchingDays[windowStartIndex - 1]?.date ?? MAX_DATE;
  const query = useServiceQuery(loadJournalPage, filter, { beforeDate, dayCount: WINDOW_DAY_COUNT });

  const page = query.data;
  if (page && !query.isStale && page !== loaded.mergedPage) {
    setLoaded({ filterKey, days: mergeJournalPage(matchingDays, page, beforeDate), mergedPage: page });
  }

  const moveWindow = useCallback<JournalDays['moveWindow']>(({ viewableItems }) => {
    const firstIndex = viewableItems[0]?.index;
    if (typeof firstIndex !== 'number') return;
    setWindowStartIndex(Math.max(0, Math.floor(firstIndex / STEP_DAY_COUNT) - 1) * STEP_DAY_COUNT);
  }, []);

  return { query, days: loaded.days, moveWindow };
};
