import { MAX_DURATION_MINUTES, STEP_IDS } from '../../constants/schedule';
import { writeCourseStart } from '../../database/doseCourses';
import { deleteDoseEvent, readIntervalEvent, writeDoseEvent } from '../../database/doseEvents';
import { writeReversal } from '../../database/doseReversals';
import { writeSource, writeSupply } from '../../database/sources';
import { deleteStaleDoneNotice } from '../../database/staleDoneNotices';
import { createDoseEvent, isFirstOfCourse, type Outcome } from '../../domain/doses/createDoseEvent';
import { DoseError } from '../../domain/doses/errors';
import { addSupplyUnits, getConsumedUnits } from '../../domain/doses/supply';
import { getRollingStepId } from '../../domain/schedule/rollingOccurrences';
import { isIntegerInRange } from '../../domain/schedule/validatePhases';
import { hasEffectOnSchedule, revertEffectOnSchedule } from '../../domain/sources/restartSchedule';
import type { DoseEvent, Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';

/** The next dose derives from the latest event by date, so a sequence of such doses must stay in order. */
export const assertInSequence = async (
  sql: SqlExecutor,
  { sourceId, stepId, intervalIndex, date }: DoseEvent,
): Promise<void> => {
  if (intervalIndex === null || stepId === STEP_IDS.interval) return;
  const readNeighbor = (offset: number) =>
    readIntervalEvent(sql, sourceId, getRollingStepId(intervalIndex + offset));
  const previous = (await readNeighbor(-1)) ?? (await readIntervalEvent(sql, sourceId, STEP_IDS.interval));
  const next = await readNeighbor(1);
  const isBeforePrevious =
    previous !== null && previous.intervalIndex === intervalIndex - 1 && date < previous.date;
  if (isBeforePrevious || (next && date > next.date)) {
    throw new DoseError(
      'beforePreviousDose',
      `date=${date} is not between ${previous?.date} and ${next?.date}`,
    );
  }
};

const assertValidOutcome = (outcome: Outcome, context: ScheduleContext): void => {
  if (outcome.status === 'done' && !(outcome.doneAt <= context.now)) {
    throw new DoseError('futureTime', `doneAt=${outcome.doneAt} is after now=${context.now}`);
  }
  const { durationMinutes = null } = outcome;
  if (durationMinutes !== null && !isIntegerInRange(durationMinutes, 1, MAX_DURATION_MINUTES)) {
    throw new DoseError(
      'invalidDuration',
      `durationMinutes=${durationMinutes} is outside 1 to ${MAX_DURATION_MINUTES}`,
    );
  }
};

const revertEffect = async (sql: SqlExecutor, source: Source, event: DoseEvent): Promise<void> => {
  if (hasEffectOnSchedule(source, event)) await writeSource(sql, revertEffectOnSchedule(source, event));
};

/** A corrected date invalidates "Start again", which then is asked again. A replaced device stays replaced. */
const keepsEffect = (previous: DoseEvent, event: DoseEvent): boolean =>
  previous.status === event.status && (previous.date === event.date || event.stepId === STEP_IDS.once);

/** Records `outcome`, or replaces the recorded one, and keeps the supply and the on-demand course in step. */
export const writeOutcome = async (
  sql: SqlExecutor,
  occurrence: Occurrence,
  outcome: Outcome,
  context: ScheduleContext,
): Promise<DoseEvent> => {
  assertValidOutcome(outcome, context);
  const { source, event: previous } = occurrence;
  let event = createDoseEvent(occurrence, outcome, context);
  await assertInSequence(sql, event);

  if (previous?.status === event.status) {
    const { updatedAt, supplyUnits } = previous;
    const isAnchorConfirmed =
      previous.date === event.date ? previous.isAnchorConfirmed : event.isAnchorConfirmed;
    event = { ...event, updatedAt, supplyUnits, isAnchorConfirmed };
  } else if (event.status === 'done') {
    event = { ...event, supplyUnits: getConsumedUnits(source, event) };
  }
  if (previous && !keepsEffect(previous, event)) await revertEffect(sql, source, previous);

  const returnedUnits = (previous?.supplyUnits ?? 0) - event.supplyUnits;
  if (returnedUnits !== 0) await writeSupply(sql, addSupplyUnits(source, returnedUnits, context.now));
  if (isFirstOfCourse(event)) await writeCourseStart(sql, event.courseId, event.doneAt);
  await writeDoseEvent(sql, event);
  await deleteStaleDoneNotice(sql, event.id);
  return event;
};

/** Deletes `event` and reverts everything that followed from it. */
export const deleteOutcome = async (
  sql: SqlExecutor,
  source: Source,
  event: DoseEvent,
  context: ScheduleContext,
): Promise<void> => {
  await revertEffect(sql, source, event);
  if (event.supplyUnits > 0) await writeSupply(sql, addSupplyUnits(source, event.supplyUnits, context.now));
  if (isFirstOfCourse(event)) await writeCourseStart(sql, event.courseId, null);
  await deleteDoseEvent(sql, event.id);
  await writeReversal(sql, event, context.now);
};
