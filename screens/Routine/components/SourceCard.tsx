import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { OnDemandButton } from '../../../components/doses/OnDemandButton';
import { ListCard } from '../../../components/ListCard';
import { describeStatus } from '../../../components/sources/describeStatus';
import { getSourceAppearance } from '../../../components/sources/sourceAppearance';
import { useFormatter } from '../../../hooks/useFormatter';
import type { SourceSummary } from '../../../types/dose';
import type { LocalDate } from '../../../types/time';
import { describePhase } from '../../../utils/describeSchedule';
import { joinParts } from '../../../utils/joinParts';
import { getSourceName } from '../../../utils/sourceName';

type Props = { summary: SourceSummary; today: LocalDate };

export const SourceCard = ({ summary, today }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { source, status, phase, phaseNumber, phaseCount, course, remainingDoseCount } = summary;
  const name = getSourceName(source, t);
  const openDetail = () => navigation.navigate('SourceDetail', { sourceId: source.id });

  const subtitle =
    describeStatus(summary, today, t, formatter) ??
    joinParts([
      describePhase(phase, source.type, t, formatter),
      source.type === 'pep' && course && t('doses.coursePosition', course),
      phaseCount > 1 && t('doses.phasePosition', { phaseNumber, phaseCount }),
    ]);

  const renderTrailing = () => {
    if (status !== 'active') return null;
    if (summary.isSupplyLow && remainingDoseCount !== null) {
      return <Badge tone="change" label={t('routine.remaining', { count: remainingDoseCount })} />;
    }
    return phase.schedule.kind === 'onDemand' && !summary.canAddDay ? (
      <OnDemandButton summary={summary} />
    ) : null;
  };

  return (
    <ListCard
      title={name}
      subtitle={subtitle}
      {...(status === 'paused' ? { icon: Pause, tone: 'change' } : getSourceAppearance(source))}
      trailing={renderTrailing()}
      onPress={openDetail}
    />
  );
};
