import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_WEEK } from '../../constants/time';
import type { Instant } from '../../types/time';

/**
 * Returns the newest of the ascending `times` that has reached `age` (else the oldest), and its successor:
 * the last one made within `age` after it. Without a successor, no other backup would survive to reach the age.
 */
const selectTimesForAge = (times: Instant[], now: Instant, age: number): (Instant | undefined)[] => {
  const currentTime = times.filter((time) => now - time >= age).pop() ?? Math.min(...times);
  const laterTimes = times.filter((time) => time > currentTime);
  return [currentTime, laterTimes.filter((time) => time - currentTime <= age).pop() ?? laterTimes[0]];
};

/** Selects which of `earlierTimes` to keep beside a new backup made at `now`: one a day old and one a week old. */
export const selectRetainedTimes = (earlierTimes: Instant[], now: Instant): Instant[] => {
  const times = [...earlierTimes, now].sort((first, second) => first - second);
  const retainedTimes = [MILLISECONDS_PER_DAY, MILLISECONDS_PER_WEEK].flatMap((age) =>
    selectTimesForAge(times, now, age),
  );
  return earlierTimes.filter((time) => retainedTimes.includes(time));
};
