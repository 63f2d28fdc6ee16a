import type { DoseEvent, DoseSlot, Occurrence } from '../../types/dose';
import type { DoseAction, ScheduleContext } from '../../types/schedule';
import type { DoseForm, Source } from '../../types/source';
import type { Instant } from '../../types/time';
import { getDatePart, getTimePart, joinDateTime } from '../../utils/localDate';
import { formatOccurrenceId } from '../../utils/occurrenceId';
import { toInstant, toLocalDateTime } from '../../utils/timeZone';

type OccurrenceFields = Pick<DoseSlot, 'stepId' | 'dueDate' | 'dueTime' | 'dose'> &
  Partial<Pick<Occurrence, 'action' | 'cadence' | 'dueAt' | 'intervalIndex' | 'courseId' | 'isProjected'>>;

const ACTIONS_BY_FORM: Partial<Record<DoseForm, DoseAction>> = {
  patch: 'replace',
  ring: 'replace',
  implant: 'replace',
  iud: 'replace',
  session: 'session',
};

/** Creates an unrecorded occurrence. By default it is a change, with the usual action of the source's form. */
export const createOccurrence = (
  source: Source,
  fields: OccurrenceFields,
  context: ScheduleContext,
): Occurrence => {
  const { stepId, dueDate, dueTime, courseId = null } = fields;
  return {
    id: formatOccurrenceId({ sourceId: source.id, key: courseId ?? dueDate, stepId }),
    sourceId: source.id,
    source,
    stepId,
    dueDate,
    dueTime,
    dueAt: fields.dueAt ?? toInstant(joinDateTime(dueDate, dueTime), context.timeZone),
    date: dueDate,
    action: fields.action ?? ACTIONS_BY_FORM[source.form] ?? 'dose',
    cadence: fields.cadence ?? 'change',
    dose: fields.dose,
    intervalIndex: fields.intervalIndex ?? null,
    courseId,
    status: 'due',
    event: null,
    isProjected: fields.isProjected ?? false,
  };
};

export const getDueFields = (
  dueAt: Instant,
  context: ScheduleContext,
): Pick<DoseSlot, 'dueAt' | 'dueDate' | 'dueTime'> => {
  const dateTime = toLocalDateTime(dueAt, context.timeZone);
  return { dueAt, dueDate: getDatePart(dateTime), dueTime: getTimePart(dateTime) };
};

export const toSlot = (slot: DoseSlot): DoseSlot => ({
  id: slot.id,
  sourceId: slot.sourceId,
  stepId: slot.stepId,
  dueDate: slot.dueDate,
  dueTime: slot.dueTime,
  dueAt: slot.dueAt,
  date: slot.date,
  action: slot.action,
  cadence: slot.cadence,
  dose: slot.dose,
  intervalIndex: slot.intervalIndex,
  courseId: slot.courseId,
});

export const toRecordedOccurrence = (source: Source, event: DoseEvent): Occurrence =>
  // A spread would copy the slot again, for every dose of a month or a report.
  Object.assign(toSlot(event), { source, status: event.status, event, isProjected: false });
