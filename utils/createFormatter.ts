import type { TemperatureUnit } from '../types/preferences';
import type { LocalDate, LocalMonth, LocalTime, Weekday } from '../types/time';

export type DisplayLocale = {
  languageTag: string;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
  temperatureUnit: TemperatureUnit;
};

/** The examples are for en-GB. */
const DATE_STYLES = {
  /** 12 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 12 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 12 January */
  long: { day: 'numeric', month: 'long' },
  /** Tue 12 Jan */
  shortWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday 12 January */
  longWithWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Tuesday 12 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Tuesday */
  weekday: { weekday: 'long' },
  /** Tue */
  shortWeekday: { weekday: 'short' },
  /** Jan */
  shortMonth: { month: 'short' },
  /** January 2027 */
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** The style that replaces each one for a date in another year. */
const OTHER_YEAR_STYLES = { short: 'medium', shortWithWeekday: 'medium', longWithWeekday: 'full' } as const;

export type Formatter = DisplayLocale & {
  formatDate(date: LocalDate, style?: DateStyle): string;
  /** Adds the year only when it differs from the year of `today`. */
  formatNearDate(date: LocalDate, today: LocalDate, style?: keyof typeof OTHER_YEAR_STYLES): string;
  formatMonth(month: LocalMonth): string;
  formatWeekday(weekday: Weekday, style: 'weekday' | 'shortWeekday'): string;
  formatTime(time: LocalTime): string;
  formatNumber(value: number): string;
};

export const createFormatter = (locale: DisplayLocale): Formatter => {
  // Local values are formatted as UTC, so the device's zone cannot shift them.
  const createDateFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: 'UTC' });
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const timeFormat = createDateFormat(
    locale.uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );
  const numberFormat = new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits: 2 });

  const formatDate = (date: LocalDate, style: DateStyle = 'medium'): string =>
    (dateFormats[style] ??= createDateFormat(DATE_STYLES[style])).format(new Date(`${date}T12:00:00Z`));

  return {
    ...locale,
    formatDate,
    formatNearDate: (date, today, style = 'short') =>
      formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : OTHER_YEAR_STYLES[style]),
    formatMonth: (month) => formatDate(`${month}-01`, 'monthAndYear'),
    // 2023-01-01 is a Sunday.
    formatWeekday: (weekday, style) => formatDate(`2023-01-0${weekday + 1}`, style),
    formatTime: (time) => timeFormat.format(new Date(`2023-01-01T${time}:00Z`)),
    formatNumber: (value) => numberFormat.format(value),
  };
};
