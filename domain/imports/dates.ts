import { MIN_IMPORT_DATE } from '../../constants/imports';
import type { DateOrder, SkipExample } from '../../types/imports';
import type { LocalDate, LocalTime } from '../../types/time';
import {
  addLocalDays,
  createLocalDate,
  createLocalTime,
  isLocalDate,
  isLocalTime,
} from '../../utils/localDate';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { ImportError } from './ImportError';

const MAX_DATE_TEXT_LENGTH = 80;
/** Day 0 of the serial numbers that a spreadsheet writes for a date cell without a date format. */
const SPREADSHEET_EPOCH = '1899-12-30';

/** English, German and Spanish. A word matches when it is the start of a name. */
const MONTH_NAMES = [
  ['january', 'januar', 'janner', 'enero'],
  ['february', 'februar', 'febrero'],
  ['march', 'marz', 'mrz', 'marzo'],
  ['april', 'abril'],
  ['may', 'mai', 'mayo'],
  ['june', 'juni', 'junio'],
  ['july', 'juli', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre'],
  ['october', 'oktober', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'dezember', 'diciembre'],
];

const TIME_PATTERN = /(?:^|[t\s])(\d{1,2}):(\d{2})(?::[\d.]+)?\s*(?:([ap])\.?m)?/i;

const findMonthNumber = (word: string): number =>
  MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;

const buildDate = (yearText = '', monthText = '', dayText = ''): LocalDate | null => {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const date = createLocalDate(year, Number(monthText), Number(dayText));
  return isLocalDate(date) && date >= MIN_IMPORT_DATE ? date : null;
};

/** Returns the date under each order. The two are equal when the text states its own order. */
const readDate = (text: string): Record<DateOrder, LocalDate | null> => {
  const toBothOrders = (date: LocalDate | null) => ({ dayFirst: date, monthFirst: date });
  if (text.length > MAX_DATE_TEXT_LENGTH) return toBothOrders(null);
  const normalizedText = normalizeSearchText(text);
  const timeIndex = normalizedText.search(TIME_PATTERN);
  const dateText = timeIndex === -1 ? normalizedText : normalizedText.slice(0, timeIndex);
  const numbers = dateText.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;

  if (/^\d{8}$/.test(dateText))
    return toBothOrders(buildDate(first.slice(0, 4), first.slice(4, 6), first.slice(6)));
  if (/^\d{5}([.,]\d+)?$/.test(dateText)) {
    const date = addLocalDays(SPREADSHEET_EPOCH, Number(first));
    return toBothOrders(date >= MIN_IMPORT_DATE ? date : null);
  }
  if (numbers.length === 2) {
    // The last word decides, because the Spanish "mar." before a date is Tuesday.
    const month = (dateText.match(/[a-z]{3,}/g) ?? []).map(findMonthNumber).filter(Boolean).at(-1) ?? 0;
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return toBothOrders(buildDate(year, String(month), day));
  }
  if (numbers.length !== 3) return toBothOrders(null);
  if (first.length === 4) return toBothOrders(buildDate(first, second, third));
  // In 26-01-05, the year could be at either end.
  if (third.length === 2 && dateText.includes('-')) return toBothOrders(null);
  return { dayFirst: buildDate(third, second, first), monthFirst: buildDate(third, first, second) };
};

/** Returns the calendar date as written, whatever time and zone follow. Null when impossible or ambiguous. */
export const parseDate = (text: string, dateOrder?: DateOrder): LocalDate | null => {
  const dates = readDate(text);
  if (dateOrder) return dates[dateOrder];
  return dates.dayFirst === dates.monthFirst ? dates.dayFirst : null;
};

export const parseTime = (text: string): LocalTime | null => {
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(text) ?? [];
  const hour = meridiem
    ? (Number(hourText) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : Number(hourText);
  const time = createLocalTime(hour, Number(minuteText));
  return isLocalTime(time) ? time : null;
};

/** The order that the dates of one file prove. Throws `dateOrderRequired` when it matters and is unproven. */
export const inferDateOrder = (cells: SkipExample[]): DateOrder | undefined => {
  const provenOrders = new Set<DateOrder>();
  let ambiguousCell: SkipExample | undefined;
  for (const cell of cells) {
    const { dayFirst, monthFirst } = readDate(cell.value);
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguousCell ??= cell;
    else provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  if (ambiguousCell && provenOrders.size !== 1)
    throw new ImportError('dateOrderRequired', { example: ambiguousCell });
  return [...provenOrders][0];
};
