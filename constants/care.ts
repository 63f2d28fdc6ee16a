export const MAX_LABEL_LENGTH = 120;
export const MAX_QUESTION_LENGTH = 500;
export const MAX_RESULT_LENGTH = 1000;
export const MAX_DISCUSSION_LENGTH = 20_000;
export const MAX_LAB_FIELD_LENGTH = 200;
export const MAX_LAB_ROW_COUNT = 200;

export const APPOINTMENT_EVENING_TIME = '18:00';
export const APPOINTMENT_LEAD_HOURS = 2;
/** An appointment still counts as upcoming for this long after it starts, so its questions stay at hand. */
export const APPOINTMENT_GRACE_HOURS = 2;

export const CHECKUP_REMINDER_TIME = '09:00';
export const CHECKUP_DUE_SOON_DAYS = 30;
/** Shortcuts for the next date. They are the same for every type, because the app recommends no interval. */
export const CHECKUP_INTERVAL_MONTHS = [3, 6, 12, 24, 36, 60, 120] as const;
