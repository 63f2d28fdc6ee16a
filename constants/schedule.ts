export const MAX_CYCLE_LENGTH_DAYS = 366;
export const MAX_INTERVAL = { day: 3660, month: 120 } as const;
export const MAX_ADDITIONAL_DOSE_COUNT = 30;
export const MAX_NOTICE_DAYS = 90;
export const MAX_REPEAT_MINUTES = 360;
export const MAX_DURATION_MINUTES = 1440;

/** A dose stays today's item at least this long after its time. */
export const GRACE_HOURS = 6;

/** The step ids of occurrences that no cyclic step produces. They are opaque, because notifications carry them. */
export const STEP_IDS = { interval: 'i', once: 'o', removal: 'x', setup: 's', firstOnDemand: '0' } as const;
export const EXTRA_STEP_PREFIX = 'z';
