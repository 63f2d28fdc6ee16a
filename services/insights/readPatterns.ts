import { listDoseEventsInRange } from '../../database/doseEvents';
import { listBodySignDays, listJournalDaySummaries } from '../../database/insights';
import { findPatterns } from '../../domain/insights/findPatterns';
import {
  createCycleRhythm,
  createInjectionRhythm,
  createPackRhythm,
  hasPacks,
} from '../../domain/insights/rhythms';
import { listSignals } from '../../domain/insights/signals';
import type { CompletedCycle } from '../../types/cycle';
import type { PatternSummary, Rhythm } from '../../types/insights';
import type { Source } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';
import type { DateRange } from '../../types/time';
import { getEarlierDate } from '../../utils/localDate';

const readInjectionRhythm = async (sql: SqlExecutor, source: Source, range: DateRange): Promise<Rhythm> => {
  const events = await listDoseEventsInRange(sql, range, source.id);
  const doneDates = events.filter(({ status }) => status === 'done').map(({ date }) => date);
  return createInjectionRhythm(source, doneDates);
};

/** `cycles` is null when they are hidden. */
export const readPatterns = async (
  sql: SqlExecutor,
  range: DateRange,
  cycles: CompletedCycle[] | null,
  sources: Source[],
): Promise<PatternSummary> => {
  // Of two rhythms that fit equally, the first is named, so packs come before the cycles they cause.
  const rhythms = sources.filter(hasPacks).map((source) => createPackRhythm(source, range));
  for (const source of sources.filter(({ form }) => form === 'injection')) {
    rhythms.push(await readInjectionRhythm(sql, source, range));
  }
  if (cycles) rhythms.push(createCycleRhythm(cycles));

  const startDate = rhythms
    .map(({ repetitions }) => repetitions[0]?.[0] ?? range.endDate)
    .reduce(getEarlierDate, range.endDate);
  const journalRange = { startDate, endDate: range.endDate };
  const days = await listJournalDaySummaries(sql, journalRange);
  const signals = listSignals(days, await listBodySignDays(sql, journalRange));
  return findPatterns(rhythms, signals, new Set(days.map(({ date }) => date)));
};
