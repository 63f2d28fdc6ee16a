import type { TFunction } from 'i18next';
import type { BleedingEstimate } from '../../types/cycle';
import type { DateRange, LocalDate } from '../../types/time';
import type { Formatter } from '../../utils/createFormatter';

export type CycleTextContext = { t: TFunction; formatter: Formatter; today: LocalDate; term: string };

export const describeDateRange = ({ startDate, endDate }: DateRange, context: CycleTextContext): string => {
  const { t, formatter, today } = context;
  const start = formatter.formatNearDate(startDate, today);
  if (startDate === endDate) return start;
  return t('cycle.dateRange', { start, end: formatter.formatNearDate(endDate, today) });
};

export const describeEstimate = (estimate: BleedingEstimate, context: CycleTextContext): string => {
  const { t, formatter, today, term } = context;
  const date = formatter.formatNearDate(estimate.date, today);
  if (estimate.date < today) return t('cycle.estimate.passed', { date });
  if (!estimate.likelyRange) return t('cycle.estimate.around', { term, date });
  return t('cycle.estimate.withRange', {
    term,
    date,
    range: describeDateRange(estimate.likelyRange, context),
  });
};
