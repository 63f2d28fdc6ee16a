// Luxon converts between zones because it needs only Intl.DateTimeFormat.formatToParts, which Hermes has.
// @date-fns/tz would need polyfills with the whole zone database.
import { DateTime } from 'luxon';
import type { Instant, LocalDate, LocalDateTime, TimeZone } from '../types/time';
import { createLocalDate, createLocalTime, getDatePart, joinDateTime } from './localDate';

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 3_600_000;

export const toLocalDateTime = (instant: Instant, zone: TimeZone): LocalDateTime => {
  const { year, month, day, hour, minute, isValid } = DateTime.fromMillis(instant, { zone });
  if (!isValid) throw new RangeError(`Cannot convert instant=${instant} in zone=${zone}`);
  return joinDateTime(createLocalDate(year, month, day), createLocalTime(hour, minute));
};

export const toLocalDate = (instant: Instant, zone: TimeZone): LocalDate =>
  getDatePart(toLocalDateTime(instant, zone));

const convertToInstant = (dateTime: LocalDateTime, zone: TimeZone): Instant => {
  const zonedDateTime = DateTime.fromISO(dateTime, { zone });
  if (!zonedDateTime.isValid) throw new RangeError(`Cannot convert dateTime=${dateTime} in zone=${zone}`);
  return Math.min(...zonedDateTime.getPossibleOffsets().map((candidate) => candidate.toMillis()));
};

// Each reminder sync converts the same few hundred times, and each conversion makes several Intl calls.
const instantCache = new Map<string, Instant>();
const MAX_CACHE_SIZE = 5000;

/**
 * A time that a transition skips moves forward by the gap (02:30 becomes 03:30).
 * A time that occurs twice resolves to its first occurrence, whatever the current date.
 */
export const toInstant = (dateTime: LocalDateTime, zone: TimeZone): Instant => {
  if (instantCache.size >= MAX_CACHE_SIZE) instantCache.clear();
  const cacheKey = `${zone} ${dateTime}`;
  const instant = instantCache.get(cacheKey) ?? convertToInstant(dateTime, zone);
  instantCache.set(cacheKey, instant);
  return instant;
};
