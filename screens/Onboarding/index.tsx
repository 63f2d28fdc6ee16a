import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useServiceAction } from '../../hooks/useServiceAction';
import { updateProfile } from '../../services/profile';

export const OnboardingScreen = () => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const finish = () => runAction((services) => updateProfile(services, { isOnboarded: true }));
  return <Screen footer={<Button label={t('common.next')} onPress={finish} />} />;
};
