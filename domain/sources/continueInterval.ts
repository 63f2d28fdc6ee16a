import type { SourceHistory } from '../../types/dose';
import type { IntervalSchedule, ScheduleContext } from '../../types/schedule';
import { addLocalDays, getLaterDate } from '../../utils/localDate';
import { listUpcomingOccurrences } from '../doses/currentOccurrences';
import { findPreviousOccurrence } from '../schedule/findOccurrences';
import { addInterval } from '../schedule/intervals';

const hasSameRhythm = (first: IntervalSchedule, second: IntervalSchedule): boolean =>
  first.unit === second.unit &&
  first.anchor === second.anchor &&
  first.intervals.join() === second.intervals.join();

/** The last dose that is recorded or, in a fixed series, was due before today. */
const findPreviousDose = (history: SourceHistory, old: IntervalSchedule, context: ScheduleContext) => {
  const event = history.latestIntervalEvent;
  if (old.anchor === 'completionDate')
    return event && { date: event.date, intervalIndex: event.intervalIndex };
  const scheduled = findPreviousOccurrence(
    { ...history, events: [] },
    addLocalDays(context.today, -1),
    context,
  );
  const previous = event && (!scheduled || event.dueDate >= scheduled.dueDate) ? event : scheduled;
  return previous && { date: previous.dueDate, intervalIndex: previous.intervalIndex };
};

/**
 * Returns `edited` as the continuation of `old`: it keeps the position in `intervals`, and a new interval counts
 * from the previous dose unless the user chose another date.
 */
export const continueInterval = (
  history: SourceHistory,
  { old, edited }: { old: IntervalSchedule; edited: IntervalSchedule },
  context: ScheduleContext,
): IntervalSchedule => {
  const isDateUnchanged = edited.firstDueDate === old.firstDueDate;
  const [next] = listUpcomingOccurrences(history, 1, context);
  const isNextDate = next?.dueDate === edited.firstDueDate;
  if (hasSameRhythm(old, edited) && (isDateUnchanged || isNextDate)) return { ...old, time: edited.time };

  const previous = findPreviousDose(history, old, context);
  if (!previous) return { ...edited, firstIntervalIndex: old.firstIntervalIndex };
  const previousIndex = previous.intervalIndex ?? 0;
  if (!isDateUnchanged) {
    // A later date is that of the open dose, also of an overdue one. An earlier date is that of the previous dose.
    const nextIndex = next?.intervalIndex ?? previousIndex + 1;
    return { ...edited, firstIntervalIndex: edited.firstDueDate > previous.date ? nextIndex : previousIndex };
  }
  if (
    edited.anchor === 'completionDate' &&
    previous.intervalIndex === history.latestIntervalEvent?.intervalIndex
  ) {
    return edited;
  }
  // A date before today would lie in the old phase, and the dose would be lost.
  const firstDueDate = getLaterDate(addInterval(edited, previous.date, previousIndex), context.today);
  return { ...edited, firstDueDate, firstIntervalIndex: previousIndex + 1 };
};

/** When `edited` replaces another kind of schedule, a dose that was done today counts as its first one. */
export const startInterval = (
  { events }: SourceHistory,
  edited: IntervalSchedule,
  { today }: ScheduleContext,
): IntervalSchedule => {
  const isDoneToday = events.some(
    ({ date, status, action }) => date === today && status === 'done' && action !== 'remove',
  );
  return isDoneToday && edited.firstDueDate === today
    ? { ...edited, firstDueDate: addInterval(edited, today, 0), firstIntervalIndex: 1 }
    : edited;
};
