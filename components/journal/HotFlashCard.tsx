import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../ListCard';

type Props = { count: number; subtitle?: string; onPress: () => void };

export const HotFlashCard = ({ count, subtitle, onPress }: Props) => {
  const { t } = useTranslation();
  return (
    <ListCard
      icon={ThermometerSun}
      tone="change"
      title={t('journal.hotFlashes.count', { count })}
      subtitle={subtitle}
      subtitleLineLimit={2}
      onPress={onPress}
    />
  );
};
