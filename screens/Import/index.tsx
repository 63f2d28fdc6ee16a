import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../../hooks/useOverlay';
import { usePinConfirmation } from '../../hooks/usePinConfirmation';
import { useProfile } from '../../hooks/useProfile';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { createImportFlow } from '../../services/imports/createImportFlow';
import type { BackupContents } from '../../types/backup';
import { DateOrderStep } from './components/DateOrderStep';
import { DoneStep } from './components/DoneStep';
import { InstructionStep } from './components/InstructionStep';
import { PasswordStep } from './components/PasswordStep';
import { PreviewStep } from './components/PreviewStep';
import { ProgressStep } from './components/ProgressStep';
import { ReplaceStep } from './components/ReplaceStep';
import { SourceStep } from './components/SourceStep';
import type { SourceOption } from './sourceAppearance';

export const ImportScreen = ({ navigation }: ScreenProps<'Import'>) => {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const confirmPin = usePinConfirmation();
  const { isOnboarded } = useProfile();
  const [flow] = useRetainedState('flow', () => createImportFlow(services));
  // It only selects the instructions. The file's contents decide how it is read.
  const [source, setSource] = useRetainedState<SourceOption | null>('source', null);
  const { step, task, error } = useStore(flow.store);

  useEffect(() => navigation.addListener('beforeRemove', () => void flow.reset()), [navigation, flow]);

  const createFrame = (onBack: () => void) => ({ headerTitle: t('imports.title'), onBack });
  const frame = createFrame(() => void flow.reset());
  const sourceListFrame = createFrame(() => {
    setSource(null);
    void flow.reset();
  });

  const replaceAllData = async (contents: BackupContents) => {
    if (!(await confirmPin()) || !(await flow.replaceAllData(contents))) return;
    showToast({ message: t('imports.replace.done') });
    // During onboarding, the imported profile replaces the whole stack.
    if (isOnboarded) navigation.popTo('Tabs', { screen: 'Today' });
  };

  if (task) return <ProgressStep frame={frame} task={task} />;

  switch (step.name) {
    case 'choose':
      return source ? (
        <InstructionStep
          frame={sourceListFrame}
          source={source}
          error={error}
          onChooseFile={flow.chooseFile}
        />
      ) : (
        <SourceStep frame={createFrame(() => navigation.goBack())} onSelect={setSource} />
      );
    case 'password':
      return (
        <PasswordStep
          frame={frame}
          wrongPassword={step.wrongPassword}
          onSubmit={(password) => flow.answerQuestion({ password })}
        />
      );
    case 'dateOrder':
      return (
        <DateOrderStep
          frame={frame}
          example={step.example}
          onSelect={(dateOrder) => flow.answerQuestion({ dateOrder })}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          frame={frame}
          history={step.history}
          error={error}
          onConfirm={() => flow.saveHistory(step.history)}
        />
      );
    case 'replace':
      return (
        <ReplaceStep
          frame={frame}
          contents={step.contents}
          error={error}
          onConfirm={() => replaceAllData(step.contents)}
        />
      );
    case 'done':
      return <DoneStep frame={sourceListFrame} history={step.history} />;
  }
};
