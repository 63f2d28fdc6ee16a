import type { Instant } from '../../types/time';
import type { Services } from '../createServices';
import { readIsCurrent } from '../doses/readCurrentOccurrences';
import { readOccurrence, readScheduleContext } from '../doses/readOccurrences';

/** The time that the dose sheet proposes: now, or the due time of an expired dose. */
export const loadInitialDoneAt = ({ database, clock }: Services, occurrenceId: string): Promise<Instant> =>
  database.read(async (sql) => {
    const context = await readScheduleContext(sql, clock);
    const occurrence = await readOccurrence(sql, occurrenceId, context);
    if (!occurrence) return context.now;
    return (await readIsCurrent(sql, occurrence, context))
      ? context.now
      : Math.min(occurrence.dueAt, context.now);
  });
