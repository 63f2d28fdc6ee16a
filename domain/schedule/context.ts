import type { ScheduleContext } from '../../types/schedule';
import type { Instant, LocalDate, LocalDateTime, TimeZone } from '../../types/time';
import { getDatePart, joinDateTime } from '../../utils/localDate';
import { toInstant, toLocalDateTime } from '../../utils/timeZone';

export const createScheduleContext = (now: Instant, timeZone: TimeZone): ScheduleContext => {
  const localNow = toLocalDateTime(now, timeZone);
  return { now, localNow, today: getDatePart(localNow), timeZone };
};

export const getDayStart = (date: LocalDate): LocalDateTime => joinDateTime(date, '00:00');

export const getDayStartInstant = (date: LocalDate, { timeZone }: ScheduleContext): Instant =>
  toInstant(getDayStart(date), timeZone);
