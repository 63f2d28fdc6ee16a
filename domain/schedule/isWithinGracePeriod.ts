import { GRACE_HOURS } from '../../constants/schedule';
import type { Instant } from '../../types/time';
import { MILLISECONDS_PER_HOUR } from '../../utils/timeZone';

export const isWithinGracePeriod = (dueAt: Instant, doneAt: Instant): boolean =>
  Math.abs(doneAt - dueAt) <= GRACE_HOURS * MILLISECONDS_PER_HOUR;
