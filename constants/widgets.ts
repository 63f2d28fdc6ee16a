/** No button is shown during a confirmation, so the second tap of a double tap cannot reach the next item. */
export const CONFIRMATION_DURATION_MILLISECONDS = 3000;
export const PICKER_DURATION_MILLISECONDS = 20_000;

export const SNAPSHOT_DAY_COUNT = 28;
