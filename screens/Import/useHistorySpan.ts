import { useTranslation } from 'react-i18next';
import { getHistoryRange } from '../../domain/imports/subtractRecorded';
import { useFormatter } from '../../hooks/useFormatter';
import type { ImportedHistory } from '../../types/imports';

/** Such as "Clue, 5 Jan 2026 to 30 Mar 2026". Null for a history without records. */
export const useHistorySpan = (history: ImportedHistory): string | null => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const range = getHistoryRange(history);
  if (!range) return null;
  const source = t(`imports.sources.${history.source}.name`);
  const startDate = formatDate(range.startDate);
  return range.startDate === range.endDate
    ? t('imports.preview.singleDate', { source, date: startDate })
    : t('imports.preview.span', { source, startDate, endDate: formatDate(range.endDate) });
};
