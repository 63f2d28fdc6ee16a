import { useNavigation } from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/ListCard';
import type { SourceSummary } from '../../../types/dose';
import { getSourceName } from '../../../utils/sourceName';

export const LowSupplyCard = ({ summary: { source, remainingDoseCount } }: { summary: SourceSummary }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard
      icon={PackageOpen}
      tone="change"
      title={t('today.lowSupply.title', { name: getSourceName(source, t) })}
      subtitle={t('today.lowSupply.remaining', { count: remainingDoseCount ?? 0 })}
      onPress={() => navigation.navigate('SourceDetail', { sourceId: source.id })}
    />
  );
};
