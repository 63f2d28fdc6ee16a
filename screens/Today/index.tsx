import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export const TodayScreen = () => {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.Today')} />} />;
};
