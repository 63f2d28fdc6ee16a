/** A flow day continues a bleeding when another one lies at most this many days before it. */
export const MAX_FLOW_GAP_DAYS = 3;
export const MIN_CYCLE_LENGTH_DAYS = 14;
/** Less than half of MIN_CYCLE_LENGTH_DAYS, so that a review is near at most one derived start. */
export const REVIEW_TOLERANCE_DAYS = 6;

export const COUNTED_CYCLE_LIMIT = 6;
export const MIN_COUNTED_CYCLE_COUNT = 2;
export const DEFAULT_CYCLE_LENGTH_DAYS = 28;
export const DEFAULT_BLEEDING_LENGTH_DAYS = 4;

/** The bounds of a query that is open on one side. */
export const MIN_DATE = '0000-01-01';
export const MAX_DATE = '9999-12-31';
