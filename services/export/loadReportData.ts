import { listHotFlashes } from '../../database/hotFlashes';
import { listJournalEntries } from '../../database/journalEntries';
import { readProfile } from '../../database/profile';
import { getUsePeriod, isOverlapping, splitRange } from '../../domain/export/periods';
import { isSectionIncluded, isSourceIncluded, redactEntry, redactSource } from '../../domain/export/redact';
import type { Occurrence, SourceSummary } from '../../types/dose';
import type { ExportOptions, ReportData, ReportSource } from '../../types/export';
import type { JournalEntry } from '../../types/journal';
import type { LocalDate } from '../../types/time';
import { groupByKey } from '../../utils/groupByKey';
import { addLocalDays, getEarlierDate } from '../../utils/localDate';
import type { Services } from '../createServices';
import { readSourceSummaries } from '../doses/loadDoseOverview';
import { readOccurrences, readScheduleContext } from '../doses/readOccurrences';
import { getLocalToday } from '../getLocalNow';
import { readCareRecords } from './readCareRecords';
import { readReportCycles } from './readReportCycles';

export type ProgressOptions = { signal?: AbortSignal; onProgress?: (fraction: number) => void };

/** Doses and entries are read in steps, which keeps the database queue and the screen responsive. */
const MONTHS_PER_STEP = 6;

export class ReportAbortedError extends Error {
  override name = 'ReportAbortedError';
}

const loadDailyRecords = async (
  services: Services,
  options: ExportOptions,
  { signal, onProgress }: ProgressOptions,
) => {
  // The reminder zone can be a day ahead of the device. Nothing is recorded after that.
  const endDate = getEarlierDate(options.endDate, addLocalDays(getLocalToday(services.clock), 1));
  const steps = splitRange({ startDate: options.startDate, endDate }, MONTHS_PER_STEP);
  const occurrences: Occurrence[][] = [];
  const entries: JournalEntry[][] = [];
  for (const [index, range] of steps.entries()) {
    await services.database.read(async (sql) => {
      occurrences.push(await readOccurrences(sql, range, await readScheduleContext(sql, services.clock)));
      entries.push(await listJournalEntries(sql, range));
    });
    if (signal?.aborted) throw new ReportAbortedError(`Aborted after stepIndex=${index}`);
    // The final step reads the remaining sections.
    onProgress?.((index + 1) / (steps.length + 1));
  }
  return { occurrences: occurrences.flat(), entries: entries.flat() };
};

const isCurrent = ({ status }: SourceSummary) => status !== 'stopped' && status !== 'finished';

/** Current sources first, then those that were in use during the period. */
const selectSources = (
  summaries: SourceSummary[],
  occurrences: Occurrence[],
  options: ExportOptions,
  today: LocalDate,
): ReportSource[] => {
  const occurrencesBySourceId = groupByKey(occurrences, ({ sourceId }) => sourceId);
  const formerSummaries = summaries.filter(
    (summary) => !isCurrent(summary) && isOverlapping(getUsePeriod(summary.source), options),
  );
  return [...summaries.filter(isCurrent), ...formerSummaries]
    .filter(({ source }) => isSourceIncluded(options, source))
    .map((summary) =>
      redactSource(summary, occurrencesBySourceId.get(summary.source.id) ?? [], options, today),
    );
};

export const loadReportData = async (
  services: Services,
  options: ExportOptions,
  progressOptions: ProgressOptions,
): Promise<ReportData> => {
  const { occurrences, entries } = await loadDailyRecords(services, options, progressOptions);
  return services.database.read(async (sql) => {
    const today = getLocalToday(services.clock);
    const { pronouns, bleedingTerm } = await readProfile(sql);
    const context = await readScheduleContext(sql, services.clock);
    return {
      range: { startDate: options.startDate, endDate: options.endDate },
      today,
      profile: { bleedingTerm, pronouns: isSectionIncluded(options, 'pronouns') ? pronouns : '' },
      sources: selectSources(await readSourceSummaries(sql, context), occurrences, options, context.today),
      cycle: await readReportCycles(sql, options, today),
      entries: entries.map((entry) => redactEntry(entry, options)),
      hotFlashes: isSectionIncluded(options, 'hotFlashes') ? await listHotFlashes(sql, options) : [],
      ...(await readCareRecords(sql, services.clock, options)),
    };
  });
};
