import { DoseError } from '../../domain/doses/errors';
import { getDefaultDoneAt } from '../../domain/doses/getDefaultDoneAt';
import type { DoseDetails, Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { SqlExecutor } from '../../types/sql';
import type { Instant } from '../../types/time';
import type { Services } from '../createServices';
import { readOccurrence, requireOccurrence, writeWithContext } from './readOccurrences';
import { deleteOutcome, writeOutcome } from './writeOutcome';

export type CompletionDetails = Partial<DoseDetails> & { doneAt?: Instant };
export type CompletionResult = 'completed' | 'alreadyDone';

const assertNotFuture = ({ dueDate, isProjected, event }: Occurrence, { today }: ScheduleContext): void => {
  if (isProjected || (dueDate > today && !event)) {
    throw new DoseError('futureDate', `dueDate=${dueDate} is after today=${today}`);
  }
};

/** Every Done ends here: Today's button, a notification, a widget and a watch. */
export const completeOccurrence = async (
  sql: SqlExecutor,
  occurrence: Occurrence,
  details: CompletionDetails,
  context: ScheduleContext,
): Promise<CompletionResult> => {
  if (occurrence.status === 'done') return 'alreadyDone';
  assertNotFuture(occurrence, context);
  const doneAt = details.doneAt ?? getDefaultDoneAt(occurrence, context);
  await writeOutcome(
    sql,
    occurrence,
    { note: occurrence.event?.note, ...details, status: 'done', doneAt },
    context,
  );
  return 'completed';
};

/** Without `details.doneAt`, one of today's items is recorded now, and an expired dose at its due time. */
export const completeDose = (
  services: Services,
  occurrenceId: string,
  details: CompletionDetails = {},
): Promise<CompletionResult> =>
  writeWithContext(services, async (sql, context) =>
    completeOccurrence(sql, await requireOccurrence(sql, occurrenceId, context), details, context),
  );

const recordNotTaken = (
  services: Services,
  occurrenceId: string,
  status: 'skipped' | 'missed',
): Promise<void> =>
  writeWithContext(services, async (sql, context) => {
    const occurrence = await requireOccurrence(sql, occurrenceId, context);
    if (occurrence.status === status) return;
    assertNotFuture(occurrence, context);
    await writeOutcome(sql, occurrence, { status, note: occurrence.event?.note }, context);
  });

export const skipDose = (services: Services, occurrenceId: string): Promise<void> =>
  recordNotTaken(services, occurrenceId, 'skipped');

export const markDoseMissed = (services: Services, occurrenceId: string): Promise<void> =>
  recordNotTaken(services, occurrenceId, 'missed');

/** Makes a recorded dose due again. Does nothing when it is not recorded. */
export const undoDose = (services: Services, occurrenceId: string): Promise<void> =>
  writeWithContext(services, async (sql, context) => {
    const occurrence = await readOccurrence(sql, occurrenceId, context);
    if (occurrence?.event) await deleteOutcome(sql, occurrence.source, occurrence.event, context);
  });

/** An absent field of `details` keeps its value. A dose that was not taken has only a note. */
const updateOccurrence = async (
  sql: SqlExecutor,
  occurrence: Occurrence,
  details: CompletionDetails,
  context: ScheduleContext,
): Promise<void> => {
  const { id, event } = occurrence;
  if (!event) throw new DoseError('notRecorded', `occurrenceId=${id}`);
  const {
    site = event.site,
    durationMinutes = event.durationMinutes,
    note = event.note,
    doneAt = event.doneAt,
  } = details;
  if (event.status === 'done' && doneAt !== null) {
    await writeOutcome(sql, occurrence, { status: 'done', doneAt, site, durationMinutes, note }, context);
  } else if (event.status !== 'done' && doneAt === null && site === null && durationMinutes === null) {
    await writeOutcome(sql, occurrence, { status: event.status, note }, context);
  } else {
    throw new DoseError('notRecorded', `occurrenceId=${id} has status=${event.status}`);
  }
};

export const updateDose = (
  services: Services,
  occurrenceId: string,
  details: CompletionDetails,
): Promise<void> =>
  writeWithContext(services, async (sql, context) =>
    updateOccurrence(sql, await requireOccurrence(sql, occurrenceId, context), details, context),
  );
