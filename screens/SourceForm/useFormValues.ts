import { createContext } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { getSourceKind } from '../../domain/presets/buildSource';
import type { FormSetup } from '../../domain/presets/formSetup';
import { getAnchorDateForRhythm } from '../../domain/presets/formValues';
import { applyPhaseChanges } from '../../domain/presets/phaseValues';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { PhaseValues, Rhythm, SourceFormValues } from '../../types/sourceForm';

export const FormSetupContext = createContext<(FormSetup & { initialValues: SourceFormValues }) | null>(null);

export const useFormValues = () => {
  const setup = useRequiredContext(FormSetupContext, 'FormSteps');
  const { control, getValues, setValue, trigger } = useFormContext<SourceFormValues>();
  const values = useWatch({ control, compute: (current: SourceFormValues) => current });
  const { errors } = useFormState({ control });

  /** One field can resolve the error of another, so a step with errors is validated again as a whole. */
  const updateValues = (changes: Partial<SourceFormValues>) => {
    for (const name of Object.keys(changes) as (keyof SourceFormValues)[]) {
      setValue(name, { ...getValues(), ...changes }[name], { shouldDirty: true });
    }
    if (Object.keys(errors).length > 0) void trigger();
  };

  return { setup, values, errors, kind: getSourceKind(values, setup), updateValues };
};

export const usePhaseValues = (phaseIndex = 0) => {
  const form = useFormValues();
  const { phases } = form.values;
  const phase = phases[phaseIndex] ?? phases[0];

  const updatePhase = (changes: Partial<PhaseValues>) => {
    const updatedPhases: SourceFormValues['phases'] = [...phases];
    updatedPhases[phaseIndex] = applyPhaseChanges(phase, changes);
    form.updateValues({ phases: updatedPhases });
  };

  const selectRhythm = (rhythm: Rhythm) => {
    if (rhythm === phase.rhythm) return;
    const initialPhase = form.setup.initialValues.phases.find(({ phaseId }) => phaseId === phase.phaseId);
    updatePhase({ rhythm, anchorDate: getAnchorDateForRhythm(rhythm, initialPhase, form.setup) });
    form.updateValues({ typedDayNumber: null, isLatestChangeDone: null, isStartDone: false });
  };

  return { ...form, phase, phaseErrors: form.errors.phases?.[phaseIndex], updatePhase, selectRhythm };
};
