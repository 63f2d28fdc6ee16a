import { MONTHS_PER_YEAR } from '../../constants/time';
import type { DateRange, LocalDate } from '../../types/time';
import type { Formatter } from '../../utils/createFormatter';
import { addLocalMonths, countDaysBetween, getMonthPart } from '../../utils/localDate';

const MAX_DAYS_WITH_DATE_TICKS = 62;
const MAX_DAYS_WITH_MONTH_TICKS = 730;
/** Each further span of this length skips one more month between two ticks. */
const DAYS_PER_MONTH_STEP = 190;

/** Both ends of a short range, and otherwise the starts of months or years. */
export const listTimeTicks = (
  { startDate, endDate }: DateRange,
  { formatDate }: Formatter,
): { date: LocalDate; label: string }[] => {
  const dayCount = countDaysBetween(startDate, endDate);
  if (dayCount <= MAX_DAYS_WITH_DATE_TICKS) {
    return [startDate, endDate].map((date) => ({ date, label: formatDate(date, 'short') }));
  }
  const isYearly = dayCount > MAX_DAYS_WITH_MONTH_TICKS;
  const monthStep = isYearly ? MONTHS_PER_YEAR : Math.ceil(dayCount / DAYS_PER_MONTH_STEP);
  const ticks = [];
  const lastTick = isYearly ? `${endDate.slice(0, 4)}-01-01` : `${getMonthPart(endDate)}-01`;
  for (let date = lastTick; date >= startDate; date = addLocalMonths(date, -monthStep)) {
    ticks.push({ date, label: isYearly ? date.slice(0, 4) : formatDate(date, 'shortMonth') });
  }
  return ticks;
};
