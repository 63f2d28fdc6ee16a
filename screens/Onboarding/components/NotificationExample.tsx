import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../../components/AppIcon';
import { Hint } from '../../../components/Hint';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';

export const NotificationExample = () => {
  const { t } = useTranslation();
  return (
    <>
      <ListCard
        leading={<AppIcon size={44} />}
        title={t('common.appName')}
        subtitle={t('onboarding.notifications.exampleText')}
        trailing={<Text variant="secondary">{t('onboarding.notifications.exampleTime')}</Text>}
      />
      <Hint icon={Watch} text={t('onboarding.notifications.exampleHint')} />
    </>
  );
};
