import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentType } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { PageTitle } from '../../../components/PageTitle';
import { Screen } from '../../../components/Screen';
import { createStepSchema } from '../../../domain/presets/formSchema';
import { listFormSteps, type FormSetup } from '../../../domain/presets/formSetup';
import { createFormValues } from '../../../domain/presets/formValues';
import { useDiscardConfirmation, useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToast } from '../../../hooks/useOverlay';
import { useRetainedForm } from '../../../hooks/useRetainedForm';
import { useRetainedState } from '../../../hooks/useRetainedState';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { saveSourceForm } from '../../../services/routine/sourceForm';
import type { FormStep, SourceFormValues } from '../../../types/sourceForm';
import { getStepQuestion } from '../formText';
import { FormSetupContext } from '../useFormValues';
import { useMethodSwitch } from '../useMethodSwitch';
import { DetailsStep } from './DetailsStep';
import { FormHeader } from './FormHeader';
import { PhasesStep } from './PhasesStep';
import { RemindersStep } from './RemindersStep';
import { RhythmStep } from './RhythmStep';
import { StartStep } from './StartStep';

const STEP_COMPONENTS: Record<FormStep, ComponentType> = {
  details: DetailsStep,
  rhythm: RhythmStep,
  start: StartStep,
  phases: PhasesStep,
  reminders: RemindersStep,
};

type Props = {
  title: string;
  setup: FormSetup;
  /** Returns to the choice of the preset, which counts as the first step. */
  onLeaveFirstStep?: () => void;
};

export const FormSteps = ({ title, setup: currentSetup, onLeaveFirstStep }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const confirmDiscard = useDiscardConfirmation();
  const offerMethodSwitch = useMethodSwitch();
  const { runAction, isRunning } = useServiceAction();
  // The saved source is read once, so that a reload cannot change what the typed values are compared with.
  const [{ edit, initialValues }] = useState(() => ({
    edit: currentSetup.edit,
    initialValues: createFormValues(currentSetup),
  }));
  const setup = { ...currentSetup, edit, initialValues };
  const [stepIndex, setStepIndex] = useRetainedState('stepIndex', 0);

  const getStep = (values: SourceFormValues): FormStep =>
    listFormSteps(setup, values.phases[0].rhythm)[stepIndex] ?? 'reminders';

  const form = useForm<SourceFormValues>({
    defaultValues: initialValues,
    resolver: (values, context, options) =>
      yupResolver(createStepSchema(getStep(values), { values, setup, t }), {}, { raw: true })(
        values,
        context,
        options,
      ),
  });
  useRetainedForm('source', form);
  const { isDirty, errors } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);

  const rhythm = useWatch({ control: form.control, name: 'phases.0.rhythm' });
  const steps = listFormSteps(setup, rhythm);
  const step = getStep(form.getValues());
  const isLastStep = stepIndex === steps.length - 1;
  const StepComponent = STEP_COMPONENTS[step];

  const saveValues = (values: SourceFormValues) =>
    runAction(async (services) => {
      const sourceId = await saveSourceForm(services, values, setup);
      releaseGuard();
      navigation.goBack();
      showToast({ message: t('common.saved') });
      if (edit === null) await offerMethodSwitch(services, sourceId);
    });

  const submitStep = form.handleSubmit((values) =>
    isLastStep ? saveValues(values) : setStepIndex(stepIndex + 1),
  );

  const showPreviousStep = async () => {
    form.clearErrors();
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else if (!isDirty || (await confirmDiscard())) onLeaveFirstStep?.();
  };

  const presetStepCount = onLeaveFirstStep ? 1 : 0;
  return (
    <FormSetupContext value={setup}>
      <FormProvider {...form}>
        <Screen
          key={step}
          header={
            <FormHeader
              title={title}
              stepNumber={presetStepCount + stepIndex + 1}
              stepCount={presetStepCount + steps.length}
              onBack={presetStepCount + stepIndex > 0 ? showPreviousStep : undefined}
            />
          }
          hero={<PageTitle title={getStepQuestion(step, setup, t)} />}
          footer={
            <>
              <FieldError
                message={Object.keys(errors).length > 0 ? t('routine.form.errors.summary') : undefined}
              />
              <Button
                label={t(isLastStep ? 'common.save' : 'common.next')}
                isBusy={isRunning}
                onPress={submitStep}
              />
            </>
          }
        >
          <StepComponent />
        </Screen>
      </FormProvider>
    </FormSetupContext>
  );
};
