import {
  correctEventDoses,
  deleteDoseEvent,
  insertDoseEvents,
  listDoseEventPage,
  readLastDoneEvent,
} from '../../database/doseEvents';
import { writeSource } from '../../database/sources';
import { createPastEvent } from '../../domain/doses/createDoseEvent';
import { listUpcomingOccurrences } from '../../domain/doses/currentOccurrences';
import { applySetup, assertValidLastDoneDate } from '../../domain/sources/applySetup';
import { applySourceUpdate } from '../../domain/sources/applySourceUpdate';
import { getEmptyListIfRefused } from '../../domain/sources/errors';
import { hasEffectOnSchedule } from '../../domain/sources/restartSchedule';
import type { DoseEvent, Occurrence, SourceHistory } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Source, SourceUpdate } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';
import type { LocalDate } from '../../types/time';
import { joinDateTime } from '../../utils/localDate';
import { toInstant } from '../../utils/timeZone';
import type { Services } from '../createServices';
import { readCurrentHistory } from '../doses/readHistory';
import { readWithContext, writeWithContext } from '../doses/readOccurrences';
import { assertInSequence } from '../doses/writeOutcome';
import { snoozeMovedDoses } from '../reminders/snoozeMovedDoses';
import { requireSource } from './requireSource';

/** A mistyped dose was also copied into the events of its phase. */
const correctRecordedDoses = async (sql: SqlExecutor, old: Source, corrected: Source): Promise<void> => {
  for (const phase of corrected.phases) {
    const oldDose = old.phases.find(({ id }) => id === phase.id)?.dose ?? phase.dose;
    if (oldDose !== phase.dose)
      await correctEventDoses(sql, old.id, { period: phase, oldDose, newDose: phase.dose });
  }
};

/** The last completed change before and after a correction of its date, and the source that follows from it. */
type LastDoneCorrection = { source: Source; oldEvent: DoseEvent | null; event: DoseEvent | null };

/** While it is the only record, the change belongs to the setup, and takes its place in the corrected schedule. */
const readLastDoneCorrection = async (
  sql: SqlExecutor,
  source: Source,
  lastDoneDate: LocalDate | undefined,
  context: ScheduleContext,
): Promise<LastDoneCorrection> => {
  const unchanged = { source, oldEvent: null, event: null };
  if (lastDoneDate === undefined) return unchanged;
  assertValidLastDoneDate(lastDoneDate, context);
  const oldEvent = await readLastDoneEvent(sql, source.id);
  if (oldEvent && oldEvent.cadence !== 'change') return unchanged;

  const newest = await listDoseEventPage(sql, source.id, { limit: 2 });
  const isSetup = newest.every((event) => event.id === oldEvent?.id && !hasEffectOnSchedule(source, event));
  const setup = isSetup ? applySetup(source, lastDoneDate, context) : null;
  const slot = setup?.events[0] ?? oldEvent;
  if (!slot) return unchanged;
  const keptDoneAt = oldEvent?.date === lastDoneDate ? oldEvent.doneAt : null;
  const doneAt = keptDoneAt ?? toInstant(joinDateTime(lastDoneDate, slot.dueTime), context.timeZone);
  const { site = null, durationMinutes = null, note = '', supplyUnits = 0 } = oldEvent ?? {};
  const event = { ...createPastEvent(slot, doneAt, context), site, durationMinutes, note, supplyUnits };
  return { source: setup?.source ?? source, oldEvent, event };
};

const readUpdate = async (
  sql: SqlExecutor,
  services: Services,
  old: Source,
  update: SourceUpdate,
  context: ScheduleContext,
) => {
  const source = applySourceUpdate(
    await readCurrentHistory(sql, old, context),
    update,
    context,
    services.createId,
  );
  return readLastDoneCorrection(sql, source, update.correction?.lastDoneDate, context);
};

export const updateSource = (services: Services, sourceId: string, update: SourceUpdate): Promise<void> =>
  writeWithContext(services, async (sql, context) => {
    const old = await requireSource(sql, sourceId);
    const { source, oldEvent, event } = await readUpdate(sql, services, old, update, context);
    await snoozeMovedDoses(sql, { clock: services.clock, sourceId }, () => writeSource(sql, source));
    if (oldEvent) await deleteDoseEvent(sql, oldEvent.id);
    if (event) {
      await assertInSequence(sql, event);
      await insertDoseEvents(sql, [event]);
    }
    if (update.correction || update.phases) await correctRecordedDoses(sql, old, source);
  });

const replaceEvent = (history: SourceHistory, { oldEvent, event }: LastDoneCorrection): SourceHistory => {
  if (!event) return history;
  const events = [...history.events.filter(({ id }) => id !== oldEvent?.id), event];
  const latest = history.latestIntervalEvent;
  if (latest && latest.id !== oldEvent?.id) return { ...history, events };
  return { ...history, events, latestIntervalEvent: event.intervalIndex === null ? null : event };
};

/** The next `count` occurrences as they would be after `update`. Empty when `update` is invalid. */
export const previewSourceUpdate = (
  services: Services,
  sourceId: string,
  update: SourceUpdate,
  count: number,
): Promise<Occurrence[]> =>
  readWithContext(services, async (sql, context) => {
    const result = await readUpdate(sql, services, await requireSource(sql, sourceId), update, context);
    const history = await readCurrentHistory(sql, result.source, context);
    return listUpcomingOccurrences(replaceEvent(history, result), count, context);
  }).catch(getEmptyListIfRefused);
