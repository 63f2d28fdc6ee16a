import type { TFunction } from 'i18next';
import { isDeviceType, type FormSetup } from '../../domain/presets/formSetup';
import type { SourceType } from '../../types/source';
import type { FormStep, Rhythm } from '../../types/sourceForm';

export const getStepQuestion = (
  step: FormStep,
  { preset: { type }, edit }: FormSetup,
  t: TFunction,
): string => {
  if (step === 'rhythm' && type === 'pill') return t('routine.form.questions.pillRhythm');
  if (step === 'rhythm' && (type === 'ring' || type === 'patch'))
    return t('routine.form.questions.wornRhythm');
  if (step === 'start' && isDeviceType(type)) return t('routine.form.questions.device');
  if (step === 'start' && edit) return t('routine.form.questions.editStart');
  return t(`routine.form.questions.${step}`);
};

export const getRhythmHint = (rhythm: Rhythm, type: SourceType, t: TFunction): string => {
  if ((type === 'ring' || type === 'patch') && (rhythm === 'break' || rhythm === 'continuous')) {
    return t(`routine.rhythmHints.${type}.${rhythm}`);
  }
  return t(`routine.rhythms.${rhythm}.hint`);
};
