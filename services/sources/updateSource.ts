import { correctEventDoses, readLastDoneEvent } from '../../database/doseEvents';
import { writeSource } from '../../database/sources';
import { createDoseEvent } from '../../domain/doses/createDoseEvent';
import { listUpcomingOccurrences } from '../../domain/doses/currentOccurrences';
import { toRecordedOccurrence } from '../../domain/schedule/createOccurrence';
import { applySourceUpdate } from '../../domain/sources/applySourceUpdate';
import { listUnlessRefused } from '../../domain/sources/errors';
import { assertValidDates } from '../../domain/sources/validateSource';
import type { DoseEvent, Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Source, SourceUpdate } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';
import type { Instant, LocalDate } from '../../types/time';
import { joinDateTime } from '../../utils/localDate';
import { toInstant } from '../../utils/timeZone';
import type { Services } from '../createServices';
import { readCurrentHistory } from '../doses/readHistory';
import { readWithContext, writeWithContext } from '../doses/readOccurrences';
import { updateOccurrence } from '../doses/recordDose';
import { requireSource } from './requireSource';

/** A mistyped dose was also copied into the events of its phase. */
const correctRecordedDoses = async (sql: SqlExecutor, old: Source, corrected: Source): Promise<void> => {
  for (const phase of corrected.phases) {
    const oldDose = old.phases.find(({ id }) => id === phase.id)?.dose ?? phase.dose;
    if (oldDose !== phase.dose)
      await correctEventDoses(sql, old.id, { period: phase, oldDose, newDose: phase.dose });
  }
};

/** The time to which a corrected `lastDoneDate` moves `event`, or null when it stays. */
const getCorrectedDoneAt = (
  event: DoseEvent,
  lastDoneDate: LocalDate | undefined,
  context: ScheduleContext,
): Instant | null => {
  if (lastDoneDate === undefined || event.cadence !== 'change' || event.date === lastDoneDate) return null;
  assertValidDates({ lastDoneDate });
  const doneAt = toInstant(joinDateTime(lastDoneDate, event.dueTime), context.timeZone);
  return lastDoneDate === context.today ? Math.min(doneAt, context.now) : doneAt;
};

export const updateSource = (services: Services, sourceId: string, update: SourceUpdate): Promise<void> =>
  writeWithContext(services, async (sql, context) => {
    const old = await requireSource(sql, sourceId);
    const source = applySourceUpdate(
      await readCurrentHistory(sql, old, context),
      update,
      context,
      services.createId,
    );
    await writeSource(sql, source);
    if (update.correction || update.phases) await correctRecordedDoses(sql, old, source);

    const lastDone = await readLastDoneEvent(sql, sourceId);
    const doneAt = lastDone && getCorrectedDoneAt(lastDone, update.correction?.lastDoneDate, context);
    if (lastDone && doneAt !== null)
      await updateOccurrence(sql, toRecordedOccurrence(source, lastDone), { doneAt }, context);
  });

/** The next `count` occurrences as they would be after `update`. Empty when `update` is invalid. */
export const previewSourceUpdate = (
  services: Services,
  sourceId: string,
  update: SourceUpdate,
  count: number,
): Promise<Occurrence[]> =>
  readWithContext(services, async (sql, context) => {
    const history = await readCurrentHistory(sql, await requireSource(sql, sourceId), context);
    const [source] = listUnlessRefused(() => [
      applySourceUpdate(history, update, context, services.createId),
    ]);
    if (!source) return [];
    const updated = await readCurrentHistory(sql, source, context);
    return listUnlessRefused(() => {
      const event = updated.latestIntervalEvent;
      const doneAt = event && getCorrectedDoneAt(event, update.correction?.lastDoneDate, context);
      const latestIntervalEvent =
        event && doneAt !== null ? createDoseEvent(event, { status: 'done', doneAt }, context) : event;
      return listUpcomingOccurrences({ ...updated, latestIntervalEvent }, count, context);
    });
  });
