import { useTranslation } from 'react-i18next';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { createSyncCode, saveBackupSettings } from '../../services/backup/backupSettings';
import { requestBackup } from '../../services/backup/runBackup';
import { CodeConfirmationStep } from './components/CodeConfirmationStep';
import { CodeStep } from './components/CodeStep';
import { LocationStep, type BackupLocation } from './components/LocationStep';

const STEP_COUNT = 3;

export const BackupSetupScreen = ({ navigation }: ScreenProps<'BackupSetup'>) => {
  const { t } = useTranslation();
  const services = useServices();
  // Saving the code in another app can lock this one. The same code must be there afterwards.
  const [syncCode] = useRetainedState('syncCode', () => createSyncCode(services));
  const [stepNumber, setStepNumber] = useRetainedState('stepNumber', 1);
  const [location, setLocation] = useRetainedState<BackupLocation | null>('location', null);

  const frame = {
    headerTitle: t('backup.setup.title'),
    progress: { stepNumber, stepCount: STEP_COUNT },
    onBack: () => (stepNumber === 1 ? navigation.goBack() : setStepNumber(stepNumber - 1)),
  };

  if (stepNumber === 1 || !location) {
    const chooseLocation = async (chosenLocation: BackupLocation) => {
      setLocation(chosenLocation);
      setStepNumber(2);
    };
    return <LocationStep frame={frame} previousTarget={location?.target} onChoose={chooseLocation} />;
  }

  if (stepNumber === 2) {
    return (
      <CodeStep
        frame={frame}
        syncCode={syncCode}
        existingBackupAt={location.existingBackupAt}
        onNext={() => setStepNumber(3)}
      />
    );
  }

  const enableBackup = async () => {
    await saveBackupSettings(services, { syncCode, target: location.target });
    requestBackup(services);
    navigation.goBack();
  };
  return <CodeConfirmationStep frame={frame} syncCode={syncCode} onConfirm={enableBackup} />;
};
