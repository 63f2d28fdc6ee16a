import type { Period } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalDays, addLocalMonths, getDatePart, getEarlierDate } from '../../utils/localDate';
import { getLastDate } from '../presets/phaseValues';

/** The last date that `period` touches, or null when it has no end. */
export const findLastDate = ({ endsAt }: Period): LocalDate | null => endsAt && getLastDate(endsAt);

export const isOverlapping = (period: Period, { startDate, endDate }: DateRange): boolean =>
  getDatePart(period.startsAt) <= endDate && (findLastDate(period) ?? startDate) >= startDate;

/** From the first phase to the final stop, or else to the end of the last phase. */
export const getUsePeriod = ({ phases, pauses, trackedFromDate }: Source): Period => ({
  startsAt: phases[0]?.startsAt ?? trackedFromDate,
  endsAt:
    pauses.find(({ kind, endsAt }) => kind === 'stop' && !endsAt)?.startsAt ?? phases.at(-1)?.endsAt ?? null,
});

/** Consecutive ranges of at most `monthCount` months that cover `range`. */
export const splitRange = (range: DateRange, monthCount: number): DateRange[] => {
  const parts: DateRange[] = [];
  for (let startDate = range.startDate; startDate <= range.endDate;) {
    const nextStartDate = addLocalMonths(startDate, monthCount);
    parts.push({ startDate, endDate: getEarlierDate(addLocalDays(nextStartDate, -1), range.endDate) });
    startDate = nextStartDate;
  }
  return parts;
};
