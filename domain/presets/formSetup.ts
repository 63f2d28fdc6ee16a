import { PRESETS, type Preset } from '../../constants/presets';
import type { SourceSummary } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { SourceDetails, SourceType } from '../../types/source';
import type { FormStep, Rhythm, SourceSection } from '../../types/sourceForm';
import { getPhaseGroup, getPlannedPeriod } from '../schedule/phases';

export type SourceEdit = { summary: SourceSummary; section: SourceSection };

/** What a form is about. `edit` is null while a source is being added. */
export type FormSetup = { preset: Preset; context: ScheduleContext; edit: SourceEdit | null };

/** The preset whose rhythms apply to a saved source. */
export const findPreset = ({ type, purpose, form }: SourceDetails): Preset => {
  const candidates = Object.values(PRESETS).filter(
    (preset) => preset.type === type && preset.purpose === purpose,
  );
  const preset = candidates.find((candidate) => candidate.form === form) ?? candidates[0] ?? PRESETS.other;
  return { ...preset, type, purpose, form };
};

/**
 * A schedule edit covers the current phase and the pack restarts planned after it.
 * `otherPhases` are the phases that it leaves as they are.
 */
export const getEditedPhase = ({ source, phase }: SourceSummary) => {
  const editedPhases = getPhaseGroup(source.phases, phase).filter(
    ({ startsAt }) => startsAt >= phase.startsAt,
  );
  return {
    phase: { ...phase, endsAt: getPlannedPeriod(source, phase).endsAt },
    otherPhases: source.phases.filter((other) => !editedPhases.includes(other)),
  };
};

export const isDeviceType = (type: SourceType): boolean => type === 'implant' || type === 'iud';

export const isOnDemandRhythm = (rhythm: Rhythm | null): boolean =>
  rhythm === 'asNeeded' || rhythm === 'twoOneOne';

export const isFormSelectable = (type: SourceType): boolean =>
  type === 'medication' || type === 'supplement' || type === 'other';

/** The default name of these types would not tell two sources apart. */
export const isNameRequired = (type: SourceType): boolean => isFormSelectable(type) || type === 'hrt';

/** The user can plan phases for anything but a contraceptive method or a prevention regimen. */
export const supportsPhases = ({ type, purpose }: Pick<SourceDetails, 'type' | 'purpose'>): boolean =>
  type === 'other' || (purpose !== 'contraception' && purpose !== 'prevention');

export const hasDetailsStep = (preset: Preset): boolean =>
  supportsPhases(preset) || preset.type === 'doxypep';

export const listFormSteps = ({ preset, edit }: FormSetup, rhythm: Rhythm | null): FormStep[] => {
  const scheduleSteps: FormStep[] = [];
  if (preset.rhythms.length > 1 || rhythm === 'interval') scheduleSteps.push('rhythm');
  if (!isOnDemandRhythm(rhythm)) scheduleSteps.push('start');

  if (edit === null) {
    const detailsSteps: FormStep[] = hasDetailsStep(preset) ? ['details'] : [];
    const planSteps: FormStep[] = preset.type === 'postOp' ? ['phases'] : scheduleSteps;
    return [...detailsSteps, ...planSteps, 'reminders'];
  }
  if (edit.section !== 'schedule') return [edit.section];
  return scheduleSteps.length > 0 ? scheduleSteps : ['rhythm'];
};
