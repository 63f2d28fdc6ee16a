import type { TFunction } from 'i18next';
import {
  array,
  boolean,
  lazy,
  number,
  object,
  string,
  ValidationError,
  type AnyObjectSchema,
  type ObjectShape,
} from 'yup';
import { CYCLE_LIMITS, INTERVAL_LIMITS, PACK_LIMITS, REFILL_LIMITS } from '../../constants/presets';
import type { PhaseInput } from '../../types/schedule';
import type { FormStep, PhaseValues, SourceFormValues } from '../../types/sourceForm';
import { parseDecimal } from '../../utils/parseDecimal';
import { validatePhases } from '../schedule/validatePhases';
import { buildSchedule, listUsedTimes } from './buildSchedule';
import { buildEditedPhase, getSourceKind } from './buildSource';
import { findUnconfirmedChange } from './cycleDates';
import { getEditedPhase, isNameRequired, type FormSetup } from './formSetup';
import { buildPhase, getPhaseStart } from './phaseValues';

type Limits = { minimum: number; maximum: number };
type SchemaInput = { values: SourceFormValues; setup: FormSetup; t: TFunction };

const createRangeSchema = (limits: Limits, t: TFunction) => {
  const message = t('common.outOfRange', limits);
  return number().nullable().min(limits.minimum, message).max(limits.maximum, message);
};

const getRhythmFields = (phase: PhaseValues, { t }: SchemaInput): ObjectShape => {
  const inRange = (limits: Limits) => createRangeSchema(limits, t);
  switch (phase.rhythm) {
    case null:
      return { rhythm: string().required(t('routine.form.errors.rhythm')) };
    case 'break':
      return { activeDays: inRange(PACK_LIMITS.activeDays), breakDays: inRange(PACK_LIMITS.breakDays) };
    case 'extended':
      return { extendedDays: inRange(PACK_LIMITS.extendedDays) };
    case 'continuous':
      return { continuousDays: inRange(PACK_LIMITS.continuousDays) };
    case 'weekdays':
      return { weekdays: array().min(1, t('routine.form.errors.weekdays')) };
    case 'interval':
      return {
        intervalCount: inRange(INTERVAL_LIMITS[phase.intervalUnit]),
        firstIntervalCount: inRange(INTERVAL_LIMITS[phase.intervalUnit]),
        intervalAnchor: string().required(t('routine.form.errors.intervalAnchor')),
      };
    case 'sequence':
      return {
        cycleDays: inRange(CYCLE_LIMITS),
        firstDayNumber: inRange({ minimum: 1, maximum: phase.cycleDays }),
        lastDayNumber: inRange({ minimum: phase.firstDayNumber, maximum: phase.cycleDays }),
      };
    default:
      return {};
  }
};

const getTimingFields = (phase: PhaseValues, { values, setup, t }: SchemaInput) => ({
  times: array().test('distinct', t('routine.form.errors.duplicateTime'), () => {
    const times = listUsedTimes(phase, getSourceKind(values, setup));
    return new Set(times).size === times.length;
  }),
  anchorDate:
    phase.rhythm === 'once' ? string().required(t('routine.form.errors.date')) : string().nullable(),
});

/** The phases of the form in their listed order, followed by the saved phases that the form leaves as they are. */
const listResultingPhases = ({ values, setup }: SchemaInput): (PhaseInput | null)[] => {
  const { edit } = setup;
  if (edit?.section === 'schedule') {
    return [buildEditedPhase(values, setup, edit.summary), ...getEditedPhase(edit.summary).otherPhases];
  }
  const allStarts = values.phases.map(getPhaseStart);
  return values.phases.map((phase) => buildPhase(phase, getSourceKind(values, setup), allStarts));
};

const listPeriodErrors = (input: SchemaInput): ValidationError[] => {
  const { values, t } = input;
  const phases = listResultingPhases(input);
  if (!phases.every((phase) => phase !== null)) return [];
  const createError = (phaseIndex: number, field: keyof PhaseValues, message: string) =>
    new ValidationError(message, undefined, `phases.${phaseIndex}.${field}`);

  return validatePhases(phases).flatMap(({ phaseIndex, code }) => {
    if (code === 'endBeforeStart')
      return createError(phaseIndex, 'lastDate', t('routine.form.errors.endBeforeStart'));
    if (code !== 'overlap') return [];
    return phaseIndex < values.phases.length
      ? createError(phaseIndex, 'startDate', t('routine.form.errors.startOverlaps'))
      : createError(0, 'lastDate', t('routine.form.errors.endOverlaps'));
  });
};

const createPhasesSchema = (input: SchemaInput) =>
  object().test('periods', () => {
    const errors = listPeriodErrors(input);
    return errors.length === 0 || new ValidationError(errors);
  });

const createStartSchema = (input: SchemaInput) => {
  const { values, setup, t } = input;
  const { type } = setup.preset;
  const schedule = buildSchedule(values.phases[0], getSourceKind(values, setup));
  const cycle = schedule?.kind === 'cyclic' ? schedule : null;
  const isWornPack = setup.edit === null && (type === 'ring' || type === 'patch');
  const needsAnswer =
    isWornPack && cycle !== null && findUnconfirmedChange(cycle, setup.context.today) !== null;
  return createPhasesSchema(input).shape({
    phases: array(lazy((phase: PhaseValues) => object(getTimingFields(phase, input)))),
    typedDayNumber:
      cycle && cycle.lengthDays > 1
        ? createRangeSchema({ minimum: 1, maximum: cycle.lengthDays }, t)
        : number().nullable(),
    isLatestChangeDone: needsAnswer
      ? boolean().required(t('routine.form.errors.answer'))
      : boolean().nullable(),
    lastDoneDate: string()
      .nullable()
      .test(
        'beforeDueDate',
        t('routine.form.errors.insertionAfterDueDate'),
        (date) => !date || schedule?.kind !== 'once' || date < schedule.dueDate,
      ),
  });
};

const createSupplySchema = ({ values, t }: SchemaInput) => {
  if (!values.hasSupply) return object();
  // "1,000" is a thousand in some locales and one in others.
  const unitsSchema = string().test(
    'unambiguous',
    t('routine.form.errors.separator'),
    (text = '') => !/[1-9]\d*[.,]\d{3}/.test(text),
  );
  return object({
    remainingUnits: unitsSchema.test(
      'number',
      t('routine.form.errors.units'),
      (text = '') => parseDecimal(text) !== null,
    ),
    unitsPerDose: unitsSchema.test(
      'positive',
      t('routine.form.errors.unitsPerDose'),
      (text = '') => !!parseDecimal(text),
    ),
    refillAtDoseCount: values.hasRefillReminder ? createRangeSchema(REFILL_LIMITS, t) : number(),
  });
};

/** The rules of the fields on one step. They depend on the other values, such as the chosen rhythm. */
export const createStepSchema = (step: FormStep, input: SchemaInput): AnyObjectSchema => {
  const { setup, t } = input;
  switch (step) {
    case 'details':
      return object({
        name: isNameRequired(setup.preset.type)
          ? string().trim().required(t('routine.form.errors.name'))
          : string(),
      });
    case 'rhythm':
      return object({ phases: array(lazy((phase: PhaseValues) => object(getRhythmFields(phase, input)))) });
    case 'start':
      return createStartSchema(input);
    case 'phases':
      return createPhasesSchema(input).shape({
        phases: array(
          lazy((phase: PhaseValues) =>
            object({ ...getRhythmFields(phase, input), ...getTimingFields(phase, input) }),
          ),
        ),
      });
    case 'reminders':
      return createSupplySchema(input);
  }
};
