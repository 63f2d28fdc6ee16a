import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../components/Hint';
import { PremiumGate } from '../../components/premium/PremiumGate';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadWidgetOverview } from '../../services/widgets/loadWidgetOverview';
import { WidgetOptions } from './components/WidgetOptions';

export const WidgetSettingsScreen = () => {
  const { t } = useTranslation();
  const query = useServiceQuery(loadWidgetOverview);
  return (
    <Screen header={<StackHeader title={t('widgets.settings.title')} />}>
      <PremiumGate feature="widgets">
        <QueryView query={query}>{(overview) => <WidgetOptions {...overview} />}</QueryView>
      </PremiumGate>
      <Hint icon={Watch} text={t('widgets.settings.freeWatch')} />
    </Screen>
  );
};
