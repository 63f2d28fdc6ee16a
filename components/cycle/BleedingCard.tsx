import Droplet from 'lucide-react-native/icons/droplet';
import { isCycleShown } from '../../domain/cycle/buildCycleOverview';
import { useProfile } from '../../hooks/useProfile';
import type { CycleDay } from '../../types/cycle';
import { joinParts } from '../../utils/joinParts';
import { ListCard } from '../ListCard';
import { useCycleText } from './useCycleText';

type Props = { day: CycleDay; onPress: () => void };

export const BleedingCard = ({ day, onPress }: Props) => {
  const { t, term } = useCycleText();
  const isCycleVisible = isCycleShown(useProfile());
  const level = t(`cycle.bleedingLevels.${day.bleeding}`);
  const subtitle = joinParts([level, isCycleVisible && !day.isMenstrual && t('cycle.bleeding.notCounted')]);
  return <ListCard icon={Droplet} tone="bleeding" title={term} subtitle={subtitle} onPress={onPress} />;
};
