import type { LabRow } from '../../types/care';
import type { NumericRange } from '../../types/insights';

const NUMBER = '[-+−]?[\\d.,]*\\d';
const INTERVAL = new RegExp(`^(${NUMBER}) ?(?:[-–—]|to|bis|a) ?(${NUMBER})$`, 'i');
const UPPER_LIMIT = new RegExp(`^(?:[<≤](?: ?or)? ?=?|up ?to|bis|hasta) ?(${NUMBER})$`, 'i');
const LOWER_LIMIT = new RegExp(`^(?:[>≥](?: ?or)? ?=?|ab) ?(${NUMBER})$`, 'i');

/** 5,100 is 5100 in one country and 5.1 in another. */
const AMBIGUOUS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL = /^\d*([.,])\d+$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

const parseMagnitude = (text: string, decimalSeparators: string[]): number | null => {
  if (/^\d+$/.test(text)) return Number(text);
  const ambiguousSeparator = AMBIGUOUS.exec(text)?.[1];
  if (ambiguousSeparator && !decimalSeparators.includes(ambiguousSeparator)) return null;
  if (DECIMAL.test(text)) return Number(text.replace(',', '.'));
  const [, integerPart, , fraction = '0'] = GROUPED.exec(text) ?? [];
  return integerPart === undefined ? null : Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
};

const parseNumber = (text: string, decimalSeparators: string[]): number | null => {
  const magnitude = parseMagnitude(text.replace(/^[-+−]/, ''), decimalSeparators);
  return magnitude !== null && /^[-−]/.test(text) ? -magnitude : magnitude;
};

/** The separators that another number of the row proves to be decimal, as 0.45 does for 4.500. */
const listDecimalSeparators = ({ value, range }: LabRow): string[] =>
  (`${value} ${range}`.match(/[\d.,]*\d/g) ?? [])
    .filter((number) => !AMBIGUOUS.test(number))
    .flatMap((number) => DECIMAL.exec(number)?.[1] ?? []);

/** Null for a limit (<0,05), a word, or a number with two possible readings. */
export const parseLabValue = (row: LabRow): number | null =>
  parseNumber(row.value, listDecimalSeparators(row));

/** Null unless the printed range is one interval or one limit, without another unit. */
export const parseLabRange = (row: LabRow): NumericRange | null => {
  const text = row.range
    .replace(row.unit, '')
    .replace(/[()[\]]/g, '')
    .trim();
  const parseLimit = (limit?: string) =>
    limit === undefined ? null : parseNumber(limit, listDecimalSeparators(row));
  const interval = INTERVAL.exec(text);
  const min = parseLimit(interval?.[1] ?? LOWER_LIMIT.exec(text)?.[1]);
  const max = parseLimit(interval?.[2] ?? UPPER_LIMIT.exec(text)?.[1]);
  const isComplete = interval ? min !== null && max !== null && min <= max : min !== null || max !== null;
  return isComplete ? { min, max } : null;
};
