import type { Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Instant } from '../../types/time';
import { addLocalDays } from '../../utils/localDate';
import { findNextOccurrences } from '../schedule/findOccurrences';
import { createEmptyHistory, listTimeline } from '../schedule/listOccurrences';
import { addExpiry, isExpired } from './currentOccurrences';

/** The time that Done records unless the user gives one: now, or the due time of a dose that has expired. */
export const getDefaultDoneAt = (occurrence: Occurrence, context: ScheduleContext): Instant => {
  const { source, dueDate, dueAt } = occurrence;
  const history = createEmptyHistory(source);
  const timeline = [
    occurrence,
    ...listTimeline(history, { startDate: dueDate, endDate: dueDate }, context),
    ...findNextOccurrences(history, { startDate: addLocalDays(dueDate, 1), count: 1 }, context),
  ];
  const [current] = addExpiry(timeline, context);
  return current && isExpired(current, context.now) ? Math.min(dueAt, context.now) : context.now;
};
