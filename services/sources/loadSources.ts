import { countDoseEvents, listDoseEventPage } from '../../database/doseEvents';
import { readSource } from '../../database/sources';
import { toRecordedOccurrence } from '../../domain/schedule/createOccurrence';
import type { DoseEvent, DoseOutcome, Occurrence, SourceSummary } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Services } from '../createServices';
import { readSourceSummaries, readSourceSummary } from '../doses/loadDoseOverview';
import { readCurrentHistory } from '../doses/readHistory';
import { readWithContext } from '../doses/readOccurrences';

export const loadScheduleContext = (services: Services): Promise<ScheduleContext> =>
  readWithContext(services, async (_sql, context) => context);

export const loadSourceSummaries = (services: Services): Promise<SourceSummary[]> =>
  readWithContext(services, readSourceSummaries);

export const loadSourceSummary = (services: Services, sourceId: string): Promise<SourceSummary | null> =>
  readWithContext(services, async (sql, context) => {
    const source = await readSource(sql, sourceId);
    return source && readSourceSummary(sql, await readCurrentHistory(sql, source, context), context);
  });

/** The recorded doses, newest first. `page.before` is the last event of the previous page. */
export const loadDoseHistory = (
  { database }: Services,
  sourceId: string,
  page: { limit: number; before?: DoseEvent },
): Promise<Occurrence[]> =>
  database.read(async (sql) => {
    const source = await readSource(sql, sourceId);
    if (!source) return [];
    return (await listDoseEventPage(sql, sourceId, page)).map((event) => toRecordedOccurrence(source, event));
  });

export const loadDoseCounts = (
  { database }: Services,
  sourceId: string,
): Promise<Record<DoseOutcome, number>> => database.read((sql) => countDoseEvents(sql, sourceId));
