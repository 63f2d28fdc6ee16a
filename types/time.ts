/** YYYY-MM-DD, without a time zone. Sorts and compares as a string. */
export type LocalDate = string;
/** HH:mm, 24-hour. */
export type LocalTime = string;
/** YYYY-MM-DDTHH:mm, without a time zone. */
export type LocalDateTime = string;
/** YYYY-MM. */
export type LocalMonth = string;
/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** An IANA identifier, such as Europe/Berlin. */
export type TimeZone = string;
/** 0 is Sunday, 6 is Saturday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
/** Both ends are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };
