import type { BleedingLevel, CycleDay } from '../../types/cycle';
import type { JournalEntry, Mucus, OvulationTest } from '../../types/journal';
import type { TemperatureUnit } from '../../types/preferences';
import type { DateRange, LocalDate } from '../../types/time';
import { groupByDate } from '../../utils/groupByDate';
import { listDates } from '../../utils/localDate';
import { MUCUS_TYPES, OVULATION_TESTS } from '../../constants/journal';
import { convertTemperature } from '../journal/temperature';

export type FertilityChartDay = {
  date: LocalDate;
  dayNumber: number;
  bleeding: BleedingLevel | null;
  /** The day's earliest reading, in the chart's unit. */
  temperature: number | null;
  /** The last of MUCUS_TYPES and of OVULATION_TESTS that the day has. */
  mucus: Mucus | null;
  ovulationTest: OvulationTest | null;
};

export type TemperatureAxis = { min: number; max: number; ticks: number[] };

/** In tenths of a degree, so that the ticks are exact. */
const AXIS_DEFAULTS: Record<TemperatureUnit, { min: number; max: number; step: number }> = {
  celsius: { min: 362, max: 370, step: 2 },
  fahrenheit: { min: 970, max: 985, step: 5 },
};
const MAX_AXIS_INTERVAL_COUNT = 6;

const findHighest = <Value>(scale: readonly Value[], values: (Value | null)[]): Value | null =>
  scale.filter((value) => values.includes(value)).at(-1) ?? null;

/** `range` starts on cycle day 1. `entries` are oldest first. */
export const buildFertilityChartDays = (
  range: DateRange,
  records: { entries: JournalEntry[]; cycleDays: CycleDay[] },
  unit: TemperatureUnit,
): FertilityChartDay[] => {
  const entriesByDate = groupByDate(records.entries);
  const cycleDaysByDate = groupByDate(records.cycleDays);
  return listDates(range).map((date, index) => {
    const entries = entriesByDate.get(date) ?? [];
    const basalTemp = entries.find((entry) => entry.basalTemp)?.basalTemp;
    return {
      date,
      dayNumber: index + 1,
      bleeding: cycleDaysByDate.get(date)?.[0]?.bleeding ?? null,
      temperature: basalTemp ? convertTemperature(basalTemp, unit) : null,
      mucus: findHighest(
        MUCUS_TYPES,
        entries.map((entry) => entry.mucus),
      ),
      ovulationTest: findHighest(
        OVULATION_TESTS,
        entries.map((entry) => entry.ovulationTest),
      ),
    };
  });
};

/** Covers the usual basal range and every reading. */
export const buildTemperatureAxis = (days: FertilityChartDay[], unit: TemperatureUnit): TemperatureAxis => {
  const defaults = AXIS_DEFAULTS[unit];
  const tenths = days.flatMap(({ temperature }) => (temperature === null ? [] : [temperature * 10]));
  const lowest = Math.min(defaults.min, ...tenths);
  const highest = Math.max(defaults.max, ...tenths);
  const step = defaults.step * Math.ceil((highest - lowest) / defaults.step / MAX_AXIS_INTERVAL_COUNT);
  const min = Math.floor(lowest / step) * step;
  const max = Math.ceil(highest / step) * step;
  const ticks = Array.from({ length: (max - min) / step + 1 }, (_, index) => (min + index * step) / 10);
  return { min: min / 10, max: max / 10, ticks };
};
