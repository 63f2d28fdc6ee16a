import type { LabRow, LabTest } from '../../types/care';
import { normalizeSearchText } from '../../utils/normalizeSearchText';

const MAX_SUGGESTION_COUNT = 4;

/** The most frequent earlier tests whose name contains `query`. There are none once `query` is a known name. */
export const suggestLabTests = (tests: LabTest[], query: string, usedNames: string[]): LabRow[] => {
  if (tests.some(({ latest }) => latest.test === query)) return [];
  const normalizedQuery = normalizeSearchText(query);
  return tests
    .filter(({ latest }) => !usedNames.includes(latest.test))
    .filter(({ latest }) => normalizeSearchText(latest.test).includes(normalizedQuery))
    .sort((first, second) => second.resultCount - first.resultCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ latest }) => latest);
};
