import type { Preset } from '../../constants/presets';
import { DEFAULT_INJECTION_SITE_IDS, DEFAULT_PATCH_SITE_IDS } from '../../constants/sites';
import type { SourceSummary } from '../../types/dose';
import type { SiteId } from '../../types/site';
import type { DoseForm, Supply } from '../../types/source';
import type { PhaseValues, Rhythm, SourceFormValues } from '../../types/sourceForm';
import type { LocalDate } from '../../types/time';
import { getDefaultReminderSettings } from '../sources/createSource';
import { getCycleStartDate } from './cycleDates';
import { getEditedPhase, isDeviceType, type FormSetup, type SourceEdit } from './formSetup';
import { createPhaseValues, isPackRhythm, readPhaseValues } from './phaseValues';

const CLINIC_NOTICE_DAYS = 14;
const DEFAULT_REFILL_DOSE_COUNT = 7;

export const getDefaultSiteIds = (form: DoseForm): SiteId[] => {
  if (form === 'injection') return DEFAULT_INJECTION_SITE_IDS;
  return form === 'patch' ? DEFAULT_PATCH_SITE_IDS : [];
};

const readSupplyValues = (supply: Supply | null) => ({
  hasSupply: supply !== null,
  remainingUnits: supply ? String(supply.remainingUnits) : '',
  unitsPerDose: String(supply?.unitsPerDose ?? 1),
  hasRefillReminder: supply?.refillAtDoseCount !== null,
  refillAtDoseCount: supply?.refillAtDoseCount ?? DEFAULT_REFILL_DOSE_COUNT,
});

const createNewValues = ({ preset, context }: FormSetup): SourceFormValues => ({
  name: '',
  form: preset.form,
  surgeryDate: null,
  phases: [createPhaseValues(preset, context.localNow)],
  typedDayNumber: null,
  isStartDone: false,
  isLatestChangeDone: null,
  lastDoneDate: null,
  isCorrection: false,
  reminders: {
    ...getDefaultReminderSettings(preset.type),
    ...(preset.isClinicInjection && { noticeDays: [CLINIC_NOTICE_DAYS] }),
  },
  enabledSiteIds: preset.isClinicInjection ? [] : getDefaultSiteIds(preset.form),
  ...readSupplyValues(null),
});

/** Whether the current phase has a past that an edit can either keep or correct. */
export const hasEditablePast = ({ source, status }: SourceSummary): boolean =>
  status !== 'upcoming' && !isDeviceType(source.type);

/** The anchor moves to the start of the current cycle, so that today keeps its day number when a length changes. */
const readCurrentPhaseValues = (summary: SourceSummary, preset: Preset, today: LocalDate) => {
  const { phase, otherPhases } = getEditedPhase(summary);
  const values = readPhaseValues(phase, otherPhases, preset);
  if (phase.schedule.kind !== 'cyclic' || values.startDate > today) return values;
  const cycleStartDate = getCycleStartDate(phase.schedule, today);
  return { ...values, anchorDate: cycleStartDate === values.startDate ? null : cycleStartDate };
};

const readEditedPhases = (
  { summary, section }: SourceEdit,
  { preset, context }: FormSetup,
): SourceFormValues['phases'] => {
  const { phases } = summary.source;
  const [first, ...others] = phases.map((phase) => readPhaseValues(phase, phases, preset));
  if (section === 'phases' && first) return [first, ...others];
  return [readCurrentPhaseValues(summary, preset, context.today)];
};

export const createFormValues = (setup: FormSetup): SourceFormValues => {
  const values = createNewValues(setup);
  if (setup.edit === null) return values;
  const { summary } = setup.edit;
  const { name, form, surgeryDate, reminders, enabledSiteIds, supply } = summary.source;
  return {
    ...values,
    name,
    form,
    surgeryDate,
    reminders,
    enabledSiteIds,
    ...readSupplyValues(supply),
    phases: readEditedPhases(setup.edit, setup),
    lastDoneDate: summary.lastDone?.cadence === 'change' ? summary.lastDone.date : null,
    isCorrection: !hasEditablePast(summary),
  };
};

/** The anchor that a phase gets when the user selects `rhythm`. An anchor of another rhythm would be meaningless. */
export const getAnchorDateForRhythm = (
  rhythm: Rhythm,
  initialPhase: PhaseValues | undefined,
  { edit, context }: FormSetup,
): LocalDate | null => {
  if (initialPhase && (initialPhase.rhythm === rhythm || isPackRhythm(rhythm)))
    return initialPhase.anchorDate;
  const isRunning = edit?.section === 'schedule' && hasEditablePast(edit.summary);
  return isRunning && rhythm !== 'once' ? context.today : null;
};
