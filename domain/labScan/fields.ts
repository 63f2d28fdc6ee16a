import { FLAG, LETTER, QUALITATIVE_RESULT, RANGE_LABEL, SIMPLE_UNIT, UNIT_DENOMINATOR } from './vocabulary';

const NUMBER = "[-+−]?(?:\\d+(?:[.,'’]\\d+)*|[.,]\\d+)";
const COMPARATOR = '(?:[<>] ?or ?=|[<>]/?=?|[≤≥])';
const LIMIT_WORD = '(?:up ?to|less than|greater than|below|above|bis|ab|unter|über|hasta)';
const INTERVAL = `${NUMBER} ?%? ?(?:[-–—−‐~]{1,2}|to|bis|a|\\.{2,3}|…) ?${NUMBER}`;
const RANGE = `(?:${INTERVAL}|(?:${COMPARATOR}|${LIMIT_WORD}) ?${NUMBER}(?::\\d+)?)`;

const POWER_OF_TEN = '(?:[x×*] ?)?10(?:[\\^*eE]\\d{1,2}|[⁰¹²³⁴-⁹]+|\\d{1,2}(?=/))';
// Any symbols can stand before a known denominator, because fonts and recognizers often garble µ.
const NUMERATOR = `(?:${POWER_OF_TEN} ?)?(?:[^\\s\\d/()[\\]:]{1,11}(?: (?:FEU|eq|cells))?)?`;
const BODY_SURFACE = '(?: ?/ ?1[.,]73(?: ?m\\^?[2²]?)?)?';
const UNIT = `(?:${NUMERATOR} ?/ ?${UNIT_DENOMINATOR}${BODY_SURFACE}|${POWER_OF_TEN}|${SIMPLE_UNIT})`;

const BRACKETED_FLAG = `(?:[([]?${FLAG}[)\\]]?|\\(?(?:\\+{1,3}|-{1,3})\\)?)`;
const LEADING_FLAGS = new RegExp(`^(?:${BRACKETED_FLAG}(?: |$)|[*!↑↓▲▼]+|: ?)+`);
const TRAILING_FLAG = new RegExp(` [([]?${FLAG}[)\\]]?$`);
const LEADING_UNIT = new RegExp(`^[([]?(${UNIT})[)\\]]?(?: |$)`, 'i');
const BOUNDED_RANGE = new RegExp(`^(${RANGE}) ?(${UNIT})?$`, 'i');
const LEADING_INTERVAL = new RegExp(`^${INTERVAL}`, 'i');
const LABELLED_RANGE = new RegExp(`^${LETTER}+(?: ${LETTER}+)?: ?${RANGE}`, 'i');
const ANY_RANGE = new RegExp(RANGE, 'i');
const LEADING_QUALITATIVE = new RegExp(`^${QUALITATIVE_RESULT}(?= |$)`, 'i');
// Grades (2+), titers (1:160) and digits grouped by spaces are values too.
const LEADING_NUMBER = new RegExp(
  `^(?:[1-4]\\+(?= |$)|\\d{1,3}(?: \\d{3})+$|(?:${COMPARATOR} ?)?${NUMBER}(?::\\d+)?)`,
);

export type ValueMatch = { value: string; isNumeric: boolean; remainder: string };

/** `unparsed` is the text that is neither a flag, a unit nor a numeric range. */
export type Details = { unit: string; range: string; unparsed: string };

export const removeLeadingFlags = (text: string): string => text.replace(LEADING_FLAGS, '');

export const containsRange = (text: string): boolean => ANY_RANGE.test(text);

/** A range for one group of people, such as "Female: 2.3 - 6.1". */
export const isLabelledRange = (text: string): boolean => LABELLED_RANGE.test(text);

export const isQualitative = (text: string): boolean => LEADING_QUALITATIVE.exec(text)?.[0] === text;

export const hasComparator = (value: string): boolean => /^[<>≤≥]/.test(value);

/** Reads the result that `text` starts with. An interval, a date or an ordinal is no result. */
export const matchValue = (text: string): ValueMatch | null => {
  const content = removeLeadingFlags(text);
  if (LEADING_INTERVAL.test(content)) return null;
  const number = LEADING_NUMBER.exec(content)?.[0];
  const value = number ?? LEADING_QUALITATIVE.exec(content)?.[0];
  if (value === undefined || /^\d+\.\d+\.\d{2}(?:\d\d)?$/.test(value)) return null;

  const remainder = content.slice(value.length);
  const isSeparated =
    /^(?: |$)/.test(remainder) || LEADING_FLAGS.test(remainder) || LEADING_UNIT.test(remainder);
  return isSeparated ? { value, isNumeric: number !== undefined, remainder: remainder.trim() } : null;
};

const removeBrackets = (text: string): string => text.replace(/^[([] ?([^()[\]]*?) ?[)\]]( \S+)?$/, '$1$2');

/** Splits the text beside a result into unit and range, in either order, and drops flags. */
export const parseDetails = (text: string): Details => {
  const content = removeLeadingFlags(text.replace(RANGE_LABEL, ''));
  const unitMatch = LEADING_UNIT.exec(content);
  const afterUnit = removeLeadingFlags(content.slice(unitMatch?.[0].length ?? 0).replace(RANGE_LABEL, ''));
  const rangeText = removeBrackets(afterUnit.replace(TRAILING_FLAG, '')).replace(RANGE_LABEL, '');
  const rangeMatch = BOUNDED_RANGE.exec(rangeText);
  return {
    unit: unitMatch?.[1] ?? rangeMatch?.[2] ?? '',
    range: rangeMatch?.[1] ?? '',
    unparsed: rangeMatch ? '' : rangeText,
  };
};
