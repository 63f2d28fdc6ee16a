import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useOverlay';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';
import { RestoreFlow } from './RestoreFlow';

export const RestoreScreen = ({ navigation }: ScreenProps<'Restore'>) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { isOnboarded } = useProfile();

  const finishRestore = () => {
    showToast({ message: t('backup.restore.done') });
    // During onboarding, the restored profile replaces the whole stack.
    if (isOnboarded) navigation.popTo('Tabs', { screen: 'Today' });
  };

  return (
    <RestoreFlow
      localDataState={isOnboarded ? 'filled' : 'empty'}
      onCancel={() => navigation.goBack()}
      onRestored={finishRestore}
    />
  );
};
