// Luxon reads the offsets because it needs only Intl.DateTimeFormat.formatToParts, which Hermes has.
// @date-fns/tz would need polyfills with the whole zone database.
import { Info } from 'luxon';
import type { Instant, LocalDate, LocalDateTime, TimeZone } from '../types/time';
import { getDatePart } from './localDate';

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 3_600_000;

/** Two transitions of one zone are further apart than twice this. */
const TRANSITION_MARGIN = 24 * MILLISECONDS_PER_HOUR;
const CACHE_INTERVAL = 2 * TRANSITION_MARGIN;

// An Intl call costs more than all else in a conversion, so the offset at the start of each interval is kept.
const offsetCache = new Map<string, number>();
const MAX_CACHE_SIZE = 5000;

export const clearOffsetCache = (): void => offsetCache.clear();

/** Milliseconds ahead of UTC. NaN for an invalid zone. */
const readOffset = (instant: Instant, zone: TimeZone): number =>
  Math.round(Info.normalizeZone(zone).offset(instant) * MILLISECONDS_PER_MINUTE);

const getIntervalOffset = (intervalIndex: number, zone: TimeZone): number => {
  const cacheKey = `${zone} ${intervalIndex}`;
  let offset = offsetCache.get(cacheKey);
  if (offset === undefined) {
    if (offsetCache.size >= MAX_CACHE_SIZE) clearOffsetCache();
    offset = readOffset(intervalIndex * CACHE_INTERVAL, zone);
    offsetCache.set(cacheKey, offset);
  }
  return offset;
};

const getOffset = (instant: Instant, zone: TimeZone): number => {
  const intervalIndex = Math.floor(instant / CACHE_INTERVAL);
  const startOffset = getIntervalOffset(intervalIndex, zone);
  const hasTransition = startOffset !== getIntervalOffset(intervalIndex + 1, zone);
  return hasTransition ? readOffset(instant, zone) : startOffset;
};

/** A wall time is a local date and time, counted in milliseconds as if it were UTC. */
const formatWallTime = (wallTime: number): LocalDateTime => new Date(wallTime).toISOString().slice(0, 16);

export const toLocalDateTime = (instant: Instant, zone: TimeZone): LocalDateTime => {
  const wallTime = instant + getOffset(instant, zone);
  if (Number.isNaN(wallTime)) throw new RangeError(`Cannot convert instant=${instant} in zone=${zone}`);
  return formatWallTime(wallTime);
};

export const toLocalDate = (instant: Instant, zone: TimeZone): LocalDate =>
  getDatePart(toLocalDateTime(instant, zone));

/**
 * A time that a transition skips moves forward by the gap (02:30 becomes 03:30).
 * A time that occurs twice resolves to its first occurrence, whatever the current date.
 */
export const toInstant = (dateTime: LocalDateTime, zone: TimeZone): Instant => {
  const wallTime = Date.parse(`${dateTime}Z`);
  const earlierOffset = getOffset(wallTime - TRANSITION_MARGIN, zone);
  // Date.parse accepts 30 February, and returns a day in March.
  if (Number.isNaN(earlierOffset) || new Date(wallTime).getUTCDate() !== Number(dateTime.slice(8, 10))) {
    throw new RangeError(`Cannot convert dateTime=${dateTime} in zone=${zone}`);
  }

  // Only a time after the transition needs the later offset. A skipped time matches neither offset.
  const laterOffset = getOffset(wallTime - earlierOffset, zone);
  const isAfterTransition =
    laterOffset !== earlierOffset && getOffset(wallTime - laterOffset, zone) === laterOffset;
  return wallTime - (isAfterTransition ? laterOffset : earlierOffset);
};
