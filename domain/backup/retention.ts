import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_WEEK } from '../../constants/backup';
import type { Instant } from '../../types/time';

/**
 * Selects which of `earlierTimes` to keep beside a new backup made at `now`, oldest first.
 * For a day and for a week, it keeps the newest backup of at least that age, and the oldest younger one,
 * which replaces it later. Without the second, no backup would survive long enough to reach the age.
 */
export const selectRetainedTimes = (earlierTimes: Instant[], now: Instant): Instant[] => {
  const times = [...earlierTimes].sort((first, second) => first - second);
  const retainedTimes = [MILLISECONDS_PER_WEEK, MILLISECONDS_PER_DAY].flatMap((age) => [
    times.filter((time) => now - time >= age).pop(),
    times.find((time) => now - time < age),
  ]);
  return times.filter((time) => retainedTimes.includes(time));
};
