import type { SourceHistory } from '../../types/dose';
import type { Phase, PhaseInput, Schedule, ScheduleContext } from '../../types/schedule';
import type { ScheduleChange, Source, SourceDetails, SourceUpdate } from '../../types/source';
import { getLaterDate } from '../../utils/localDate';
import { listUpcomingOccurrences } from '../doses/currentOccurrences';
import { setSupply } from '../doses/supply';
import { getDayStart } from '../schedule/context';
import { getCurrentPhase, getPhaseGroup, hasEnded, isInPeriod } from '../schedule/phases';
import { assignStepIds } from './assignStepIds';
import { continueInterval, startInterval } from './continueInterval';
import { continuePack } from './continuePack';
import { keepCourseLength } from './keepCourseLength';
import {
  buildPhases,
  isEqualPhase,
  mergeEqualPhases,
  setAnchorDate,
  splitPhases,
  updatePhasesFrom,
} from './phaseList';
import { assertValidDetails, assertValidPhases } from './validateSource';

type CreateId = () => string;

/** Applies `change` to the current phase and to the pack restarts planned after it, which keep their own day 1. */
const rewriteCurrentPhase = (
  source: Source,
  change: ScheduleChange,
  context: ScheduleContext,
  createId: CreateId,
) => {
  const current = getCurrentPhase(source, context.localNow);
  const index = source.phases.indexOf(current);
  const relatives = source.phases.slice(Math.max(0, index - 1), index + 1).reverse();
  const schedule = assignStepIds(change.schedule, relatives, createId, context.today);
  const last = getPhaseGroup(source.phases, current).at(-1);
  return updatePhasesFrom(source.phases, current, (phase) => ({
    ...phase,
    dose: change.dose.trim(),
    schedule:
      phase !== current && phase.schedule.kind === 'cyclic'
        ? setAnchorDate(schedule, phase.schedule.anchorDate)
        : schedule,
    startsAt: phase === current ? (change.startsAt ?? phase.startsAt) : phase.startsAt,
    endsAt: phase === last && change.endsAt !== undefined ? change.endsAt : phase.endsAt,
  }));
};

const continueSchedule = (history: SourceHistory, edited: Schedule, context: ScheduleContext): Schedule => {
  const old = getCurrentPhase(history.source, context.localNow).schedule;
  if (edited.kind === 'cyclic') {
    const [nextChange = null] = listUpcomingOccurrences(history, 1, context);
    return continuePack({ source: history.source, nextChange }, edited, context);
  }
  if (edited.kind !== 'interval') return edited;
  return old.kind === 'interval'
    ? continueInterval(history, { old, edited }, context)
    : startInterval(history, edited, context);
};

/** The new phase starts at midnight: from now on, a dose moved to an earlier time would be in neither phase. */
const applyChange = (
  history: SourceHistory,
  change: ScheduleChange,
  context: ScheduleContext,
  createId: CreateId,
): Phase[] => {
  const { source } = history;
  const current = getCurrentPhase(source, context.localNow);
  const startsAt = getDayStart(context.today);
  if (hasEnded(current, context.localNow)) {
    const phase = {
      ...change,
      startsAt: getLaterDate(startsAt, current.endsAt ?? startsAt),
      endsAt: change.endsAt ?? null,
    };
    return buildPhases([...source.phases, phase], source.phases, createId);
  }
  const phases = splitPhases(source.phases, { startsAt, origin: 'edit', id: createId() });
  const hasPast = current.startsAt < startsAt || current.origin !== 'planned';
  const schedule = continueSchedule(history, change.schedule, context);
  const edit = source.type === 'pep' ? keepCourseLength(current, change) : change;
  const continuation = { ...edit, schedule, startsAt: hasPast ? undefined : edit.startsAt };
  return mergeEqualPhases(rewriteCurrentPhase({ ...source, phases }, continuation, context, createId));
};

const applyCorrection = (
  history: SourceHistory,
  correction: ScheduleChange,
  context: ScheduleContext,
  createId: CreateId,
) => {
  const { source } = history;
  const current = getCurrentPhase(source, context.localNow);
  // A correction of the first phase moves the start of a course together with its end.
  const isCourseContinued = source.type === 'pep' && current.origin === 'edit';
  const edit = isCourseContinued ? keepCourseLength(current, correction) : correction;
  return buildPhases(rewriteCurrentPhase(source, edit, context, createId), source.phases, createId);
};

/** A new dose or schedule for the running phase applies from today. Every other phase is corrected in place. */
const applyPhases = (
  history: SourceHistory,
  inputs: PhaseInput[],
  context: ScheduleContext,
  createId: CreateId,
): Phase[] => {
  const { source } = history;
  const phases = buildPhases(inputs, source.phases, createId);
  const edited = phases.find((phase) => isInPeriod(phase, context.localNow));
  const old = source.phases.find(({ id, startsAt }) => id === edited?.id && startsAt === edited.startsAt);
  if (!edited || !old || isEqualPhase(old, edited)) return phases;
  const { dose, schedule } = old;
  const unedited = phases.map((phase) => (phase === edited ? { ...edited, dose, schedule } : phase));
  const change = { dose: edited.dose, schedule: edited.schedule };
  return applyChange({ ...history, source: { ...source, phases: unedited } }, change, context, createId);
};

const applyDetails = (source: Source, details: Partial<SourceDetails>, context: ScheduleContext): Source => {
  assertValidDetails(details);
  const definedEntries = Object.entries(details).filter(([, value]) => value !== undefined);
  const updated: Source = { ...source, ...Object.fromEntries(definedEntries) };
  return setSupply({ ...updated, name: updated.name.trim() }, updated.supply, context.now);
};

/** Throws a SourceError when `update` or its result is invalid. */
export const applySourceUpdate = (
  history: SourceHistory,
  { details, phases, correction, change }: SourceUpdate,
  context: ScheduleContext,
  createId: CreateId,
): Source => {
  let source = details ? applyDetails(history.source, details, context) : history.source;
  if (phases) {
    assertValidPhases(phases);
    source = { ...source, phases: applyPhases({ ...history, source }, phases, context, createId) };
  }
  for (const [edit, apply] of [
    [correction, applyCorrection],
    [change, applyChange],
  ] as const) {
    if (!edit) continue;
    assertValidPhases([{ ...edit, startsAt: edit.startsAt ?? context.localNow, endsAt: null }]);
    source = { ...source, phases: apply({ ...history, source }, edit, context, createId) };
    assertValidPhases(source.phases);
  }
  return source;
};
