import type { TFunction } from 'i18next';
import type { BleedingEstimate } from '../../types/cycle';
import type { DateRange, LocalDate } from '../../types/time';
import type { Formatter } from '../../utils/createFormatter';

export type CycleTextContext = { t: TFunction; formatter: Formatter; today: LocalDate; term: string };

/** No-break spaces keep the day with its month when a line wraps. */
const formatUnbrokenDate = (date: LocalDate, { formatter, today }: CycleTextContext): string =>
  formatter.formatNearDate(date, today).replace(/ /g, '\u00a0');

export const describeDateRange = ({ startDate, endDate }: DateRange, context: CycleTextContext): string => {
  const { t } = context;
  const start = formatUnbrokenDate(startDate, context);
  if (startDate === endDate) return start;
  return t('cycle.dateRange', { start, end: formatUnbrokenDate(endDate, context) });
};

export const describeEstimate = (estimate: BleedingEstimate, context: CycleTextContext): string => {
  const { t, today, term } = context;
  const date = formatUnbrokenDate(estimate.date, context);
  if (estimate.date < today) return t('cycle.estimate.passed', { date });
  if (!estimate.likelyRange) return t('cycle.estimate.around', { term, date });
  return t('cycle.estimate.withRange', {
    term,
    date,
    range: describeDateRange(estimate.likelyRange, context),
  });
};
