import type { LabResult } from '../../types/care';
import type { LabSeries } from '../../types/insights';
import { groupByKey } from '../../utils/groupByKey';
import { parseLabRange, parseLabValue } from './labNumbers';

export const MIN_LAB_POINT_COUNT = 2;

/** Unifies spellings of one unit. Other letter case stays, because G/L (giga) is not g/L. */
const normalizeUnit = (unit: string): string =>
  unit.replace(/\s/g, '').replace(/[µμ]/g, 'u').replace(/l$/, 'L');

const createSeries = (results: LabResult[]): LabSeries => {
  const readings = results.map((result) => ({
    result,
    value: parseLabValue(result),
    range: parseLabRange(result),
  }));
  const { test = '', unit = '' } = results.at(-1) ?? {};
  return {
    test,
    unit,
    points: readings.flatMap(({ value, ...reading }) => (value === null ? [] : [{ ...reading, value }])),
    unreadResults: readings.filter(({ value }) => value === null).map(({ result }) => result),
  };
};

/** One series for each test and unit, those with the most points first. `results` is oldest first. */
export const listLabSeries = (results: LabResult[]): LabSeries[] =>
  [...groupByKey(results, ({ test, unit }) => `${test.toLowerCase()}\n${normalizeUnit(unit)}`).values()]
    .map(createSeries)
    .sort((a, b) => b.points.length - a.points.length);
