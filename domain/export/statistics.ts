import type { Cycle } from '../../types/cycle';
import type { Occurrence } from '../../types/dose';
import type { JournalEntry } from '../../types/journal';
import type { LocalDate } from '../../types/time';
import { groupByKey } from '../../utils/groupByKey';
import { isCountedCycle } from '../cycle/deriveCycles';

export type DatedValue = { date: LocalDate; value: number };

export const listLevels = (entries: JournalEntry[], field: 'mood' | 'pain' | 'libido'): DatedValue[] =>
  entries.flatMap(({ date, [field]: value }) => (value === null ? [] : [{ date, value }]));

export const getValues = (levels: DatedValue[]): number[] => levels.map(({ value }) => value);

/** `Math.max(...values)` overflows the stack on a long list. */
export const getMaximum = (values: number[]): number =>
  values.reduce((maximum, value) => Math.max(maximum, value), -Infinity);

export const countDates = (items: { date: LocalDate }[]): number =>
  new Set(items.map(({ date }) => date)).size;

export const listCycleLengths = (cycles: Cycle[]): number[] =>
  cycles.filter(isCountedCycle).map(({ lengthDays }) => lengthDays);

export const countByStatus = (occurrences: Occurrence[], status: Occurrence['status']): number =>
  occurrences.filter((occurrence) => occurrence.status === status).length;

/** The number of days with each body sign, most frequent first. */
export const countBodySignDays = (entries: JournalEntry[]): { name: string; dayCount: number }[] => {
  const signs = entries.flatMap(({ date, bodySigns }) => bodySigns.map((name) => ({ name, date })));
  return [...groupByKey(signs, ({ name }) => name)]
    .map(([name, records]) => ({ name, dayCount: countDates(records) }))
    .sort((first, second) => second.dayCount - first.dayCount);
};
