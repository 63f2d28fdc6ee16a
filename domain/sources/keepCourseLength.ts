import type { Phase } from '../../types/schedule';
import type { ScheduleChange } from '../../types/source';
import type { LocalDateTime, LocalTime } from '../../types/time';
import { getDatePart, getTimePart, joinDateTime } from '../../utils/localDate';
import { listScheduleTimes } from '../../utils/scheduleShape';

/** Moves `bound` within its date, so that as many of `times` precede it as of `oldTimes`. */
const moveBound = (bound: LocalDateTime, oldTimes: LocalTime[], times: LocalTime[]): LocalDateTime => {
  const countEarlier = (candidates: LocalTime[]) =>
    candidates.filter((time) => time < getTimePart(bound)).length;
  const earlierCount = countEarlier(oldTimes);
  const time = times[earlierCount];
  return time === undefined || countEarlier(times) === earlierCount
    ? bound
    : joinDateTime(getDatePart(bound), time);
};

/** A course starts and ends during a day, so other times would add or drop a dose on its first or last date. */
export const keepCourseLength = (phase: Phase, change: ScheduleChange): ScheduleChange => {
  const { startsAt = phase.startsAt, endsAt = phase.endsAt } = change;
  const oldTimes = listScheduleTimes(phase.schedule);
  const times = listScheduleTimes(change.schedule);
  if (endsAt === null || endsAt !== phase.endsAt || times.length !== oldTimes.length) return change;
  return {
    ...change,
    startsAt: moveBound(startsAt, oldTimes, times),
    endsAt: moveBound(endsAt, oldTimes, times),
  };
};
