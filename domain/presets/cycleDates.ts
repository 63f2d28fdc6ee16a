import type { CyclicSchedule, DoseAction } from '../../types/schedule';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalDays, getLaterDate } from '../../utils/localDate';
import { getDayNumber } from '../schedule/pack';

export const getCycleStartDate = (schedule: CyclicSchedule, date: LocalDate): LocalDate =>
  addLocalDays(date, 1 - getDayNumber(schedule, date));

/** The break that is running on `today` or follows it. */
export const getNextBreak = (schedule: CyclicSchedule, today: LocalDate): DateRange | null => {
  if (schedule.breakStartDay === undefined) return null;
  const packStartDate = getCycleStartDate(schedule, getLaterDate(today, schedule.anchorDate));
  return {
    startDate: addLocalDays(packStartDate, schedule.breakStartDay - 1),
    endDate: addLocalDays(packStartDate, schedule.lengthDays - 1),
  };
};

type PackChange = { date: LocalDate; action: DoseAction };

/** The ring or patch changes of the last two cycles that lie between the anchor date and `today`, latest first. */
const listRecentChanges = (schedule: CyclicSchedule, today: LocalDate): PackChange[] => {
  const cycleStartDate = getCycleStartDate(schedule, today);
  return [addLocalDays(cycleStartDate, -schedule.lengthDays), cycleStartDate]
    .flatMap((startDate) =>
      schedule.steps.map(({ firstDayNumber, action }) => ({
        date: addLocalDays(startDate, firstDayNumber - 1),
        action,
      })),
    )
    .filter(({ date }) => date >= schedule.anchorDate && date <= today)
    .reverse();
};

/** The change that fell due between the entered start and today. Only the user knows whether it is overdue. */
export const findUnconfirmedChange = (schedule: CyclicSchedule, today: LocalDate): PackChange | null => {
  const [latest] = listRecentChanges(schedule, today);
  return latest && latest.date > schedule.anchorDate && latest.date < today ? latest : null;
};

/** The change to record as done at setup. A change that is due today is left for the user to complete. */
export const getLastDoneChangeDate = (
  schedule: CyclicSchedule,
  today: LocalDate,
  isLatestChangeDone: boolean | null,
): LocalDate | undefined => {
  const [latest, previous] = listRecentChanges(schedule, today);
  const isLatestDue =
    latest?.date === today || (findUnconfirmedChange(schedule, today) && !isLatestChangeDone);
  return (isLatestDue ? previous : latest)?.date;
};
