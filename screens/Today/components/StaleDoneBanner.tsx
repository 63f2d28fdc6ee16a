import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { dismissStaleDoneNotice } from '../../../services/doses/loadDoseOverview';
import type { StaleDoneNotice } from '../../../types/dose';
import { getSourceName } from '../../../utils/sourceName';

export const StaleDoneBanner = ({ notice: { id, source, dueDate } }: { notice: StaleDoneNotice }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { runAction } = useServiceAction();
  const message = t('today.staleDone.message', {
    name: getSourceName(source, t),
    date: formatDate(dueDate, 'longWithWeekday'),
  });

  const dismissNotice = () => runAction((services) => dismissStaleDoneNotice(services, id));
  const openDay = () => {
    dismissNotice();
    navigation.navigate('Tabs', { screen: 'Calendar', params: { date: dueDate } });
  };

  return (
    <Banner icon={CircleAlert} title={t('today.staleDone.title')} message={message}>
      <Button isCompact variant="tonal" tone="change" label={t('common.ok')} onPress={dismissNotice} />
      <Button isCompact tone="change" label={t('today.staleDone.open')} onPress={openDay} />
    </Banner>
  );
};
