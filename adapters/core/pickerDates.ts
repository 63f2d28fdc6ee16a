// A native picker reads a Date in the device's current zone. Hermes keeps the zone that it started in, so the
// local methods of Date would shift the picked value after travel.
import type { DateTimePickerProps } from '../../types/dependencies/core';
import type { TimeZone } from '../../types/time';
import { getDatePart, getTimePart, joinDateTime } from '../../utils/localDate';
import { toInstant, toLocalDateTime } from '../../utils/timeZone';

type Mode = DateTimePickerProps['mode'];

/** A date without a daylight saving transition, on which every time exists. */
const REFERENCE_DATE = '2020-01-15';
/** A time that exists on every date. */
const REFERENCE_TIME = '12:00';

export const toPickerDate = (mode: Mode, value: string, zone: TimeZone): Date => {
  const dateTime =
    mode === 'date' ? joinDateTime(value, REFERENCE_TIME) : joinDateTime(REFERENCE_DATE, value);
  return new Date(toInstant(dateTime, zone));
};

export const fromPickerDate = (mode: Mode, date: Date, zone: TimeZone): string => {
  const dateTime = toLocalDateTime(date.getTime(), zone);
  return mode === 'date' ? getDatePart(dateTime) : getTimePart(dateTime);
};
