import type { SourceSummary } from '../../types/dose';
import type { PhaseInput, Schedule } from '../../types/schedule';
import type { Regimen, SourceInput, SourceUpdate, Supply } from '../../types/source';
import type { Rhythm, SourceFormValues } from '../../types/sourceForm';
import type { LocalDate } from '../../types/time';
import { getDatePart, getEarlierDate, getLaterDate } from '../../utils/localDate';
import { parseDecimal } from '../../utils/parseDecimal';
import { getDayStart } from '../schedule/context';
import { continuePack } from '../sources/continuePack';
import { buildSchedule, type SourceKind } from './buildSchedule';
import { getLastDoneChangeDate } from './cycleDates';
import { getEditedPhase, isDeviceType, type FormSetup, type SourceEdit } from './formSetup';
import { buildPhase, buildPhases, isPackRhythm } from './phaseValues';

export const getSourceKind = (values: SourceFormValues, { preset }: FormSetup): SourceKind => ({
  type: preset.type,
  form: values.form,
});

/** The schedule of the form's first phase, with the day 1 that a change of the pack will give it. */
export const buildDisplayedSchedule = (values: SourceFormValues, setup: FormSetup): Schedule | null => {
  const schedule = buildSchedule(values.phases[0], getSourceKind(values, setup));
  const { edit, context } = setup;
  return schedule?.kind === 'cyclic' && edit !== null && !values.isCorrection
    ? continuePack(edit.summary, schedule, context)
    : schedule;
};

const getRegimen = (rhythm: Rhythm | null): Regimen => (isPackRhythm(rhythm) ? rhythm : 'n/a');

const buildSupply = (values: SourceFormValues): Supply | null => {
  const remainingUnits = parseDecimal(values.remainingUnits);
  const unitsPerDose = parseDecimal(values.unitsPerDose);
  if (!values.hasSupply || remainingUnits === null || unitsPerDose === null) return null;
  return {
    remainingUnits,
    unitsPerDose,
    refillAtDoseCount: values.hasRefillReminder ? values.refillAtDoseCount : null,
  };
};

const buildIdentity = ({ name, form, surgeryDate }: SourceFormValues) => ({
  name: name.trim(),
  form,
  surgeryDate,
});

const buildReminderDetails = ({ reminders, enabledSiteIds }: SourceFormValues) => ({
  reminders: { ...reminders, label: reminders.label.trim() },
  enabledSiteIds,
});

const getLastDoneDate = (values: SourceFormValues, setup: FormSetup, { schedule }: PhaseInput) => {
  const { type } = setup.preset;
  if (schedule.kind === 'interval') return values.isStartDone ? schedule.firstDueDate : undefined;
  if (isDeviceType(type)) return values.lastDoneDate ?? undefined;
  if (schedule.kind !== 'cyclic' || (type !== 'ring' && type !== 'patch')) return undefined;
  return getLastDoneChangeDate(schedule, setup.context.today, values.isLatestChangeDone);
};

/** A source that waits for one due date is in use from today, or from an earlier date that the user entered. */
const startNoLaterThan = (phase: PhaseInput, date: LocalDate): PhaseInput => {
  const { schedule } = phase;
  if (schedule.kind !== 'interval' && schedule.kind !== 'once') return phase;
  const dueDate = schedule.kind === 'once' ? schedule.dueDate : schedule.firstDueDate;
  const startDate = [date, dueDate].reduce(getEarlierDate, getDatePart(phase.startsAt));
  return { ...phase, startsAt: getDayStart(startDate) };
};

/** Returns null until the schedule is complete. */
export const buildSourceInput = (values: SourceFormValues, setup: FormSetup): SourceInput | null => {
  const { type, purpose } = setup.preset;
  const [firstPhase, ...laterPhases] = buildPhases(values.phases, getSourceKind(values, setup)) ?? [];
  if (!firstPhase) return null;
  const lastDoneDate = getLastDoneDate(values, setup, firstPhase);
  const phases =
    type === 'postOp'
      ? [firstPhase, ...laterPhases]
      : [startNoLaterThan(firstPhase, lastDoneDate ?? setup.context.today)];
  return {
    type,
    purpose,
    regimen: getRegimen(values.phases[0].rhythm),
    ...buildIdentity(values),
    ...buildReminderDetails(values),
    supply: buildSupply(values),
    phases,
    lastDoneDate,
  };
};

/** The edited phase as it will be saved. A change starts today at the earliest, whatever the date of its day 1. */
export const buildEditedPhase = (
  values: SourceFormValues,
  setup: FormSetup,
  summary: SourceSummary,
): PhaseInput | null => {
  const [phaseValues] = values.phases;
  const { phase: saved, otherPhases } = getEditedPhase(summary);
  const laterStarts = otherPhases
    .map(({ startsAt }) => startsAt)
    .filter((startsAt) => startsAt > saved.startsAt);
  const phase = buildPhase(phaseValues, getSourceKind(values, setup), laterStarts);
  if (phase === null) return null;
  if (!values.isCorrection) {
    return { ...phase, startsAt: getLaterDate(saved.startsAt, getDayStart(setup.context.today)) };
  }
  const isFirstPhase = otherPhases.length === laterStarts.length;
  return isFirstPhase ? startNoLaterThan(phase, phaseValues.startDate) : phase;
};

const buildScheduleUpdate = (
  values: SourceFormValues,
  setup: FormSetup,
  summary: SourceSummary,
): SourceUpdate | null => {
  const phase = buildEditedPhase(values, setup, summary);
  if (phase === null) return null;
  const { dose, schedule, startsAt, endsAt } = phase;
  const details = { regimen: getRegimen(values.phases[0].rhythm) };
  if (!values.isCorrection) return { details, change: { dose, schedule, endsAt } };

  const lastDoneDate = values.lastDoneDate === summary.lastDone?.date ? null : values.lastDoneDate;
  return {
    details,
    correction: { dose, schedule, startsAt, endsAt, lastDoneDate: lastDoneDate ?? undefined },
  };
};

/** Holds only the edited section. Returns null until the schedule is complete. */
export const buildSourceUpdate = (
  values: SourceFormValues,
  setup: FormSetup,
  { summary, section }: SourceEdit,
): SourceUpdate | null => {
  switch (section) {
    case 'schedule':
      return buildScheduleUpdate(values, setup, summary);
    case 'phases': {
      const phases = buildPhases(values.phases, getSourceKind(values, setup));
      return phases && { phases };
    }
    case 'details':
      return { details: buildIdentity(values) };
    case 'reminders': {
      // An unchanged count is left out, because a Done may have lowered it while the form was open.
      const supply = buildSupply(values);
      const { supply: storedSupply } = summary.source;
      const isSupplyUnchanged =
        supply?.remainingUnits === storedSupply?.remainingUnits &&
        supply?.unitsPerDose === storedSupply?.unitsPerDose &&
        supply?.refillAtDoseCount === storedSupply?.refillAtDoseCount;
      return { details: { ...buildReminderDetails(values), ...(!isSupplyUnchanged && { supply }) } };
    }
  }
};
