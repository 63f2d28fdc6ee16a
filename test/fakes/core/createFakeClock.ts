import type { Instant, LocalDateTime, TimeZone } from '../../../types/time';
import { toInstant } from '../../../utils/timeZone';

/** A clock that moves only when told to. */
export const createFakeClock = (initialTime: LocalDateTime, initialTimeZone: TimeZone) => {
  let timeZone = initialTimeZone;
  let now = toInstant(initialTime, timeZone);
  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    setNow: (instant: Instant) => void (now = instant),
    setLocalTime: (dateTime: LocalDateTime) => void (now = toInstant(dateTime, timeZone)),
    setTimeZone: (zone: TimeZone) => void (timeZone = zone),
  };
};
