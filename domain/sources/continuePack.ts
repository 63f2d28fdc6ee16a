import type { SourceSummary } from '../../types/dose';
import type { CyclicSchedule, PackDay, ScheduleContext } from '../../types/schedule';
import type { LocalDate } from '../../types/time';
import { addLocalDays } from '../../utils/localDate';
import { isPackType } from '../../utils/scheduleShape';
import { getDayNumber, getPackDay } from '../schedule/pack';
import { getCurrentPhase } from '../schedule/phases';

const setDayNumber = (schedule: CyclicSchedule, date: LocalDate, dayNumber: number): CyclicSchedule => ({
  ...schedule,
  anchorDate: addLocalDays(date, 1 - dayNumber),
});

/** The break keeps its first day and never gets longer than the break of `edited`. It ends today at the earliest. */
const continueBreak = (
  edited: CyclicSchedule,
  { dayNumber, elapsedDayCount }: { dayNumber: number; elapsedDayCount: number },
  today: LocalDate,
): CyclicSchedule => {
  const { lengthDays, breakStartDay = Infinity } = edited;
  const breakDayNumber = Math.max(dayNumber, breakStartDay + elapsedDayCount);
  return setDayNumber(edited, today, breakDayNumber > lengthDays ? 1 : breakDayNumber);
};

/** The number of days since the last step before `date`. */
const countDaysSinceStep = (schedule: CyclicSchedule, date: LocalDate): number => {
  const { steps, lengthDays } = schedule;
  const dayNumber = getDayNumber(schedule, date);
  return Math.min(
    ...steps.map(
      ({ firstDayNumber }) => (dayNumber - firstDayNumber + lengthDays) % lengthDays || lengthDays,
    ),
  );
};

/** A change that `edited` moves into the past would lie in the old phase and be lost, so it is due today. */
const continueWear = (
  { old, edited }: { old: CyclicSchedule; edited: CyclicSchedule },
  { dayNumber }: PackDay,
  today: LocalDate,
): CyclicSchedule => {
  const dayCount = countDaysSinceStep(edited, today);
  const isChangeLost = dayCount < Math.min(countDaysSinceStep(old, today), dayNumber);
  return isChangeLost ? { ...edited, anchorDate: addLocalDays(edited.anchorDate, dayCount) } : edited;
};

/**
 * Returns `edited` as the continuation of the current pill, ring or patch cycle. Counting other lengths from the
 * same day 1 could lengthen a running break or skip a change. A day 1 that the user chose is kept.
 */
export const continuePack = (
  { source, nextChange }: Pick<SourceSummary, 'source' | 'nextChange'>,
  edited: CyclicSchedule,
  { today, localNow }: ScheduleContext,
): CyclicSchedule => {
  const old = getCurrentPhase(source, localNow).schedule;
  const pack = getPackDay(source, today);
  if (!isPackType(source.type) || old.kind !== 'cyclic' || pack?.packStartDate !== edited.anchorDate)
    return edited;
  if (edited.lengthDays === old.lengthDays && edited.breakStartDay === old.breakStartDay) return edited;

  const { dayNumber, isBreak } = pack;
  const elapsedDayCount = dayNumber - (old.breakStartDay ?? Infinity);
  const hasBreakBegun = elapsedDayCount > 0 || (isBreak && nextChange?.action === 'apply');
  if (source.type === 'pill') {
    const isPillDue = dayNumber < (edited.breakStartDay ?? Infinity);
    return hasBreakBegun && !isPillDue
      ? continueBreak(edited, { dayNumber, elapsedDayCount }, today)
      : edited;
  }
  return hasBreakBegun
    ? continueBreak(edited, { dayNumber, elapsedDayCount }, today)
    : continueWear({ old, edited }, pack, today);
};
