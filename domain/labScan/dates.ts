import type { LocalDate } from '../../types/time';
import { createLocalDate, isLocalDate } from '../../utils/localDate';
import { LETTER, MONTH_NAMES } from './vocabulary';

export type DateOrder = 'dayFirst' | 'monthFirst';

export type DateMatch = {
  startIndex: number;
  endIndex: number;
  /** One date, or the day-first and then the month-first reading of an ambiguous one. */
  readings: LocalDate[];
  /** The order that this date proves, as 17/10/2024 does. */
  provenOrder: DateOrder | null;
};

const YEAR = '(\\d{4}|\\d{2}(?![:.]\\d))';
const MONTH_NAME = `(${LETTER}{3,10})\\.?`;
const DATE = new RegExp(
  [
    '(\\d{4})[-/.](\\d{1,2})[-/.](\\d{1,2})',
    `(\\d{1,2})([-/.]) ?(\\d{1,2})\\5 ?${YEAR}`,
    `(\\d{1,2})(?:st|nd|rd|th|\\.)?(?: de |[-/ ])?${MONTH_NAME},?(?: de |[-/ ])${YEAR}`,
    `${MONTH_NAME} (\\d{1,2})(?:st|nd|rd|th)?,? (\\d{4})`,
  ]
    .map((format) => `\\b${format}(?![\\dX])`)
    .join('|'),
  'g',
);

const parseMonthName = (name: string): number => MONTH_NAMES.findIndex((pattern) => pattern.test(name)) + 1;

const createDate = (yearText: string, month: number, day: number): LocalDate[] => {
  const shortYearBase = Number(yearText) < 50 ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? shortYearBase : 0);
  const date = createLocalDate(year, month, day);
  return year >= 1900 && year < 2100 && isLocalDate(date) ? [date] : [];
};

const readNumericDate = (first: number, separator: string, second: number, year: string) => {
  const dayFirst = createDate(year, second, first);
  const monthFirst = separator === '.' || first === second ? [] : createDate(year, first, second);
  const provenOrder: DateOrder | null = first > 12 ? 'dayFirst' : second > 12 ? 'monthFirst' : null;
  return { readings: [...dayFirst, ...monthFirst], provenOrder };
};

const readDate = (groups: string[]): Pick<DateMatch, 'readings' | 'provenOrder'> => {
  const [a = '', b = '', c = '', d] = groups;
  if (d !== undefined) return readNumericDate(Number(a), b, Number(c), d);
  if (/^\d{4}$/.test(a)) return { readings: createDate(a, Number(b), Number(c)), provenOrder: null };
  const [day, monthName] = /^\d/.test(a) ? [a, b] : [b, a];
  return { readings: createDate(c, parseMonthName(monthName), Number(day)), provenOrder: null };
};

/** Every complete calendar date in `text`. */
export const findDates = (text: string): DateMatch[] =>
  [...text.matchAll(DATE)]
    .map((match) => ({
      startIndex: match.index,
      endIndex: match.index + match[0].length,
      ...readDate(match.slice(1).filter(Boolean)),
    }))
    .filter(({ readings }) => readings.length > 0);
