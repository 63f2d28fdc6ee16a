import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PageTitle } from '../../components/PageTitle';
import { LifeStageFields } from '../../components/profile/LifeStageFields';
import { WordFields } from '../../components/profile/WordFields';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { StepProgress } from '../../components/StepProgress';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useProfileDraft } from '../../hooks/useProfileDraft';
import { useServiceAction } from '../../hooks/useServiceAction';
import { updateProfile } from '../../services/profile';
import { requestNotificationPermission } from '../../services/reminders/reminderStatus';
import { FirstMethodStep } from './components/FirstMethodStep';
import { NotificationExample } from './components/NotificationExample';
import { Welcome } from './components/Welcome';

const STEPS = ['words', 'lifeStage', 'method', 'notifications'] as const;
const WELCOME_INDEX = -1;

export const OnboardingScreen = () => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const { profile, changes, changeProfile } = useProfileDraft();
  const [stepIndex, setStepIndex] = useState(WELCOME_INDEX);
  const step = STEPS[stepIndex];

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackHandler(step !== undefined, showPreviousStep);

  if (!step) return <Welcome onStart={() => setStepIndex(0)} />;

  const showNextStep = () =>
    runAction(async (services) => {
      await updateProfile(services, changes);
      setStepIndex(stepIndex + 1);
    });

  const finishOnboarding = (shouldRequestPermission: boolean) =>
    runAction(async (services) => {
      if (shouldRequestPermission) await requestNotificationPermission(services);
      await updateProfile(services, { isOnboarded: true });
    });

  const isLastStep = step === 'notifications';

  return (
    <Screen
      key={step}
      header={
        <>
          <StackHeader
            onBack={showPreviousStep}
            trailing={
              !isLastStep && (
                <Button label={t('common.skip')} variant="plain" isCompact onPress={showNextStep} />
              )
            }
          />
          <StepProgress stepNumber={stepIndex + 1} stepCount={STEPS.length} />
        </>
      }
      hero={<PageTitle title={t(`onboarding.${step}.title`)} message={t(`onboarding.${step}.message`)} />}
      footer={
        isLastStep ? (
          <>
            <Button label={t('onboarding.notifications.allow')} onPress={() => finishOnboarding(true)} />
            <Button
              label={t('onboarding.notifications.notNow')}
              variant="plain"
              onPress={() => finishOnboarding(false)}
            />
          </>
        ) : (
          <Button label={t('common.next')} onPress={showNextStep} />
        )
      }
    >
      {step === 'words' && <WordFields profile={profile} onChange={changeProfile} />}
      {step === 'lifeStage' && <LifeStageFields profile={profile} onChange={changeProfile} />}
      {step === 'method' && <FirstMethodStep />}
      {step === 'notifications' && <NotificationExample />}
    </Screen>
  );
};
