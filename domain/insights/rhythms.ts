import type { CompletedCycle } from '../../types/cycle';
import type { Rhythm } from '../../types/insights';
import type { Source } from '../../types/source';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalDays, countDaysBetween, getDatePart, getLaterDate, listDates } from '../../utils/localDate';
import { getPackDay } from '../schedule/pack';

const MAX_REPETITION_COUNT = 24;
/** Shorter repetitions have no room for a pattern, and longer ones are gaps in the record. */
const MIN_REPETITION_DAYS = 5;
const MAX_REPETITION_DAYS = 200;
const MIN_PACK_DAYS = 21;

type Repetition = { startDate: LocalDate; lengthDays: number };

const createRhythm = (kind: Rhythm['kind'], source: Source | null, repetitions: Repetition[]): Rhythm => ({
  kind,
  source,
  repetitions: repetitions
    .filter(({ lengthDays }) => lengthDays >= MIN_REPETITION_DAYS && lengthDays <= MAX_REPETITION_DAYS)
    .slice(-MAX_REPETITION_COUNT)
    .map(({ startDate, lengthDays }) =>
      listDates({ startDate, endDate: addLocalDays(startDate, lengthDays - 1) }),
    ),
});

export const createCycleRhythm = (cycles: CompletedCycle[]): Rhythm => createRhythm('cycle', null, cycles);

/** `doneDates` are the real dates of the injections, oldest first. */
export const createInjectionRhythm = (source: Source, doneDates: LocalDate[]): Rhythm => {
  const intervals = doneDates.flatMap((startDate, index) => {
    const nextDate = doneDates[index + 1];
    return nextDate ? [{ startDate, lengthDays: countDaysBetween(startDate, nextDate) }] : [];
  });
  return createRhythm('injection', source, intervals);
};

export const hasPacks = ({ purpose, phases }: Source): boolean =>
  purpose === 'contraception' &&
  phases.some(({ schedule }) => schedule.kind === 'cyclic' && schedule.lengthDays >= MIN_PACK_DAYS);

/** The packs that ran to their last day within `range`. */
export const createPackRhythm = (source: Source, range: DateRange): Rhythm => {
  const firstDate = getLaterDate(range.startDate, getDatePart(source.phases[0]?.startsAt ?? range.endDate));
  const packs: Repetition[] = [];
  let date = addLocalDays(range.endDate, -1);
  while (date >= firstDate && packs.length < MAX_REPETITION_COUNT) {
    const packDay = getPackDay(source, date);
    const isLastDay = packDay !== null && packDay.dayNumber === packDay.lengthDays;
    if (isLastDay) packs.unshift({ startDate: packDay.packStartDate, lengthDays: packDay.lengthDays });
    date = addLocalDays(date, isLastDay ? -packDay.lengthDays : -1);
  }
  return createRhythm('pack', source, packs);
};
