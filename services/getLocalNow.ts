import type { Clock } from '../types/dependencies/core';
import type { LocalDate, LocalDateTime } from '../types/time';
import { getDatePart } from '../utils/localDate';
import { toLocalDateTime } from '../utils/timeZone';

/** The current date and time in the device's zone. */
export const getLocalNow = (clock: Clock): LocalDateTime =>
  toLocalDateTime(clock.getNow(), clock.getTimeZone());

export const getLocalToday = (clock: Clock): LocalDate => getDatePart(getLocalNow(clock));
