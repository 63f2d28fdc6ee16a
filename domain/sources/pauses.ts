import type { Pause, ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { LocalDate, LocalDateTime } from '../../types/time';
import { getDatePart, getLaterDate } from '../../utils/localDate';
import { getDayStart } from '../schedule/context';
import { findOpenPause, hasEnded } from '../schedule/phases';
import { SourceError } from './errors';
import { dropPlannedRestarts, hasPack, startPackOn } from './restartSchedule';
import { assertValidDates } from './validateSource';

export type ResumeOptions = { restartDate?: LocalDate; startsNewPack?: boolean };
export type PauseOptions = ResumeOptions & { startDate?: LocalDate; removalDate?: LocalDate };
type PauseRequest = PauseOptions & { kind: Pause['kind']; occurrenceId?: string };

const listPastPauses = (source: Source, context: ScheduleContext): Pause[] =>
  source.pauses.filter((pause) => hasEnded(pause, context.localNow));

const getPauseStart = (
  source: Source,
  startDate: LocalDate | undefined,
  context: ScheduleContext,
): LocalDateTime => {
  const running = findOpenPause(source, context.localNow);
  if (running && running.startsAt <= context.localNow) return running.startsAt;
  const startsAt =
    startDate === undefined || startDate === context.today ? context.localNow : getDayStart(startDate);
  return getLaterDate(startsAt, listPastPauses(source, context).at(-1)?.endsAt ?? startsAt);
};

/** Replaces the current or planned pause with `pause`, and starts the pack that follows it. */
const replaceOpenPause = (
  source: Source,
  pause: Pause,
  context: ScheduleContext,
  createId: () => string,
): Source => {
  const isEmpty = hasEnded(pause, pause.startsAt);
  const pauses = [...listPastPauses(source, context), ...(isEmpty ? [] : [pause])];
  const paused = dropPlannedRestarts({ ...source, pauses }, context);
  if (!pause.endsAt || !pause.startsNewPack) return paused;
  return startPackOn(paused, getDatePart(pause.endsAt), createId);
};

/** Starts a pause, a flexible break or a stop. One that is already running keeps its start. */
export const startPause = (
  source: Source,
  request: PauseRequest,
  context: ScheduleContext,
  createId: () => string,
): Source => {
  const { kind, startDate, restartDate } = request;
  const running = findOpenPause(source, context.localNow);
  const removalDate = request.removalDate ?? running?.removalDate ?? null;
  assertValidDates({ startDate, restartDate, removalDate });
  const startsAt = getPauseStart(source, startDate, context);
  const endsAt = restartDate === undefined ? null : getDayStart(restartDate);
  if (endsAt !== null && endsAt <= startsAt) {
    throw new SourceError('restartBeforeStart', `restartDate=${restartDate}, startsAt=${startsAt}`);
  }
  if (restartDate !== undefined && removalDate !== null && removalDate > restartDate) {
    throw new SourceError('removalAfterRestart', `removalDate=${removalDate}, restartDate=${restartDate}`);
  }
  const startsNewPack =
    hasPack(source, context) && (request.startsNewPack ?? source.purpose === 'contraception');
  const pause = {
    id: createId(),
    kind,
    startsAt,
    endsAt,
    startsNewPack,
    removalDate,
    occurrenceId: request.occurrenceId ?? null,
  };
  return replaceOpenPause(source, pause, context, createId);
};

/** Ends the current or planned pause on `restartDate`. A pause that has covered no day leaves the pack as it was. */
export const endPause = (
  source: Source,
  options: ResumeOptions,
  context: ScheduleContext,
  createId: () => string,
): Source => {
  const pause = findOpenPause(source, context.localNow);
  if (!pause) throw new SourceError('notPaused', `sourceId=${source.id}`);
  const { restartDate = context.today } = options;
  assertValidDates({ restartDate });
  if (restartDate < context.today && restartDate < getDatePart(pause.startsAt)) {
    throw new SourceError('restartBeforeStart', `restartDate=${restartDate}, startsAt=${pause.startsAt}`);
  }
  const endsAt = getDayStart(restartDate);
  const removalDate =
    pause.removalDate !== null && pause.removalDate <= restartDate ? pause.removalDate : null;
  const wasInterrupted = endsAt > pause.startsAt || removalDate !== null;
  const startsNewPack =
    hasPack(source, context) && (options.startsNewPack ?? (pause.startsNewPack && wasInterrupted));
  const kind = pause.kind === 'stop' && endsAt > context.localNow ? 'pause' : pause.kind;
  return replaceOpenPause(
    source,
    { ...pause, kind, endsAt, removalDate, startsNewPack, occurrenceId: null },
    context,
    createId,
  );
};
