import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import type { DateRange, LocalDate, LocalDateTime, LocalMonth, LocalTime, Weekday } from '../types/time';

const MILLISECONDS_PER_UTC_DAY = 86_400_000;

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Returns noon of `date` in the system zone, which no daylight saving transition skips. */
export const toSystemDate = (date: LocalDate): Date =>
  new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);

export const createLocalDate = (year: number, month: number, day: number): LocalDate =>
  `${String(year).padStart(4, '0')}-${padTwoDigits(month)}-${padTwoDigits(day)}`;

export const createLocalTime = (hour: number, minute: number): LocalTime =>
  `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;

export const fromSystemDate = (date: Date): LocalDate =>
  createLocalDate(date.getFullYear(), date.getMonth() + 1, date.getDate());

export const isLocalDate = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) &&
  isExists(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, Number(text.slice(8, 10)));

export const isLocalTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

// Days are counted in UTC, where all have the same length. That is several times faster than date-fns, which
// looks up the system zone, and every schedule does it hundreds of times.
const toEpochDay = (date: LocalDate): number =>
  Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))) /
  MILLISECONDS_PER_UTC_DAY;

const fromEpochDay = (epochDay: number): LocalDate => {
  const date = new Date(epochDay * MILLISECONDS_PER_UTC_DAY);
  return createLocalDate(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
};

export const addLocalDays = (date: LocalDate, dayCount: number): LocalDate =>
  fromEpochDay(toEpochDay(date) + dayCount);

/** Clamps to the end of a shorter month: 31 March plus one month is 30 April. */
export const addLocalMonths = (date: LocalDate, monthCount: number): LocalDate =>
  fromSystemDate(addMonths(toSystemDate(date), monthCount));

/** Negative when `endDate` is before `startDate`. */
export const countDaysBetween = (startDate: LocalDate, endDate: LocalDate): number =>
  toEpochDay(endDate) - toEpochDay(startDate);

export const getWeekday = (date: LocalDate): Weekday => toSystemDate(date).getDay() as Weekday;

export const listDates = ({ startDate, endDate }: DateRange): LocalDate[] => {
  const dates: LocalDate[] = [];
  const endDay = toEpochDay(endDate);
  for (let day = toEpochDay(startDate); day <= endDay; day++) dates.push(fromEpochDay(day));
  return dates;
};

export const isDateInRange = (date: LocalDate, { startDate, endDate }: DateRange): boolean =>
  date >= startDate && date <= endDate;

export const getEarlierDate = (first: LocalDate, second: LocalDate): LocalDate =>
  first < second ? first : second;

export const getLaterDate = (first: LocalDate, second: LocalDate): LocalDate =>
  first > second ? first : second;

export const getMonthPart = (date: LocalDate): LocalMonth => date.slice(0, 7);

export const getMonthRange = (month: LocalMonth): DateRange => ({
  startDate: `${month}-01`,
  endDate: fromSystemDate(lastDayOfMonth(toSystemDate(`${month}-01`))),
});

export const joinDateTime = (date: LocalDate, time: LocalTime): LocalDateTime => `${date}T${time}`;

export const getDatePart = (dateTime: LocalDateTime): LocalDate => dateTime.slice(0, 10);

export const getTimePart = (dateTime: LocalDateTime): LocalTime => dateTime.slice(11, 16);

export const getMinuteOfDay = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
