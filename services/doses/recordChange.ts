import { EXTRA_STEP_PREFIX, STEP_IDS } from '../../constants/schedule';
import { readLastDoneEvent, writeDoseEvent } from '../../database/doseEvents';
import { writeSource } from '../../database/sources';
import { listUpcomingOccurrences } from '../../domain/doses/currentOccurrences';
import { DoseError } from '../../domain/doses/errors';
import { createOccurrence, getDueFields } from '../../domain/schedule/createOccurrence';
import { getCurrentPhase } from '../../domain/schedule/phases';
import { SourceError } from '../../domain/sources/errors';
import { startPause } from '../../domain/sources/pauses';
import { restartDevice, restartFromChange } from '../../domain/sources/restartSchedule';
import { assertValidDates } from '../../domain/sources/validateSource';
import type { DoseEvent, Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { SiteId } from '../../types/site';
import type { Source } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';
import type { Instant, LocalDate } from '../../types/time';
import { joinDateTime } from '../../utils/localDate';
import { formatOccurrenceId } from '../../utils/occurrenceId';
import type { Services } from '../createServices';
import { requireSource } from '../sources/requireSource';
import { readCurrentHistory } from './readHistory';
import { requireOccurrence, writeWithContext } from './readOccurrences';
import { writeOutcome } from './writeOutcome';

type ChangeDetails = { doneAt: Instant; site?: SiteId | null };

const createExtraChange = (source: Source, doneAt: Instant, context: ScheduleContext): Occurrence => {
  const dueFields = getDueFields(doneAt, context);
  const { dose } = getCurrentPhase(source, joinDateTime(dueFields.dueDate, dueFields.dueTime));
  return createOccurrence(source, { ...dueFields, stepId: `${EXTRA_STEP_PREFIX}${doneAt}`, dose }, context);
};

/** Returns the occurrence id. A dose with the same `doneAt` is a repeated submit, which records nothing. */
const recordDatedChange = (
  services: Services,
  sourceId: string,
  details: ChangeDetails,
  readChange: (sql: SqlExecutor, source: Source, context: ScheduleContext) => Promise<Occurrence>,
): Promise<string> =>
  writeWithContext(services, async (sql, context) => {
    const source = await requireSource(sql, sourceId);
    const lastDone = await readLastDoneEvent(sql, sourceId, details.doneAt);
    if (lastDone?.doneAt === details.doneAt) return lastDone.id;
    const change = await readChange(sql, source, context);
    return (await writeOutcome(sql, change, { ...details, status: 'done' }, context)).id;
  });

/** Completes the next change or injection, also before its due date. */
export const recordEarlyDose = (
  services: Services,
  sourceId: string,
  details: ChangeDetails,
): Promise<string> =>
  recordDatedChange(services, sourceId, details, async (sql, source, context) => {
    const [next] = listUpcomingOccurrences(await readCurrentHistory(sql, source, context), 1, context);
    if (next?.cadence !== 'change')
      throw new DoseError('notFound', `sourceId=${sourceId} has no next change`);
    return next;
  });

/** Records an unplanned change, such as for a patch that came off. It moves no date. */
export const recordExtraChange = (
  services: Services,
  sourceId: string,
  details: ChangeDetails,
): Promise<string> =>
  recordDatedChange(services, sourceId, details, async (_sql, source, context) =>
    createExtraChange(source, details.doneAt, context),
  );

/** Answers "Keep my change day" or "Start again". A second answer does nothing. */
export const answerAnchorQuestion = (
  services: Services,
  occurrenceId: string,
  answer: 'keep' | 'restart',
): Promise<void> =>
  writeWithContext(services, async (sql, context) => {
    const { source, event } = await requireOccurrence(sql, occurrenceId, context);
    if (event?.status !== 'done') throw new DoseError('notRecorded', `occurrenceId=${occurrenceId}`);
    if (event.isAnchorConfirmed) return;
    await writeDoseEvent(sql, { ...event, isAnchorConfirmed: true });
    if (answer === 'restart' && event.action !== 'remove') {
      await writeSource(sql, restartFromChange(source, event, context, services.createId));
    }
  });

const readDeviceChange = async (
  sql: SqlExecutor,
  sourceId: string,
  context: ScheduleContext,
): Promise<Occurrence> => {
  const { schedule } = getCurrentPhase(await requireSource(sql, sourceId), context.localNow);
  if (schedule.kind !== 'once')
    throw new DoseError('notFound', `sourceId=${sourceId} has no replacement date`);
  return requireOccurrence(
    sql,
    formatOccurrenceId({ sourceId, key: schedule.dueDate, stepId: STEP_IDS.once }),
    context,
  );
};

/** Keeps the time and the details of a Done that came before the question. */
const completeDeviceChange = (
  sql: SqlExecutor,
  change: Occurrence,
  doneAt: Instant | undefined,
  context: ScheduleContext,
): Promise<DoseEvent> =>
  writeOutcome(
    sql,
    change,
    { ...change.event, status: 'done', doneAt: doneAt ?? change.event?.doneAt ?? context.now },
    context,
  );

export const recordDeviceReplacement = (
  services: Services,
  sourceId: string,
  { doneAt, nextDueDate }: { doneAt?: Instant; nextDueDate: LocalDate },
): Promise<string> =>
  writeWithContext(services, async (sql, context) => {
    assertValidDates({ nextDueDate });
    const scheduled = await readDeviceChange(sql, sourceId, context);
    // When the date stays, its occurrence must stay open too.
    const isDateKept = scheduled.dueDate === nextDueDate;
    const change = isDateKept
      ? createExtraChange(scheduled.source, doneAt ?? context.now, context)
      : scheduled;
    const event = await completeDeviceChange(sql, change, doneAt, context);
    if (nextDueDate <= event.date) {
      throw new SourceError('dueDateNotAfterChange', `nextDueDate=${nextDueDate}, date=${event.date}`);
    }
    const source = await requireSource(sql, sourceId);
    await writeSource(sql, restartDevice(source, { event, nextDueDate }, context, services.createId));
    return event.id;
  });

/** Records the removal and stops the source. */
export const recordDeviceRemoval = (
  services: Services,
  sourceId: string,
  { doneAt }: { doneAt?: Instant } = {},
): Promise<string> =>
  writeWithContext(services, async (sql, context) => {
    const change = await readDeviceChange(sql, sourceId, context);
    const event = await completeDeviceChange(sql, { ...change, action: 'remove' }, doneAt, context);
    const source = await requireSource(sql, sourceId);
    await writeSource(
      sql,
      startPause(source, { kind: 'stop', occurrenceId: event.id }, context, services.createId),
    );
    return event.id;
  });
