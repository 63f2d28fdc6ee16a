export const PIN_LENGTH = 6;
export const MAX_PIN_FAILURE_COUNT = 5;
export const PIN_DELAY_MILLISECONDS = 30_000;
export const AUTO_LOCK_SECONDS_OPTIONS = [0, 60, 300, 900] as const;
/** The longest time for which a picker or share sheet that the app opened postpones the lock. */
export const AUTO_LOCK_EXEMPTION_MILLISECONDS = 180_000;
