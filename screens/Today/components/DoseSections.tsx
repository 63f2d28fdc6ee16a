import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import type { DoseOverview } from '../../../types/dose';
import type { ScheduleContext } from '../../../types/schedule';
import { AnchorQuestionCard } from './AnchorQuestionCard';
import { ChangeCard } from './ChangeCard';
import { DeviceQuestionCard } from './DeviceQuestionCard';
import { LowSupplyCard } from './LowSupplyCard';
import { OnDemandSection } from './OnDemandSection';
import { PhaseChangeBanner } from './PhaseChangeBanner';
import { UnrecordedCards } from './UnrecordedCards';
import { UpNextSection } from './UpNextSection';

type Props = { doses: DoseOverview; context: ScheduleContext };

const FirstMethodCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState title={t('today.firstMethod.title')} message={t('today.firstMethod.message')}>
      <Button
        icon={Plus}
        label={t('today.firstMethod.action')}
        onPress={() => navigation.navigate('SourceForm')}
      />
    </EmptyState>
  );
};

/** Whatever Done can add or remove comes after Up next, so that no card moves under a double tap. */
export const DoseSections = ({ doses, context }: Props) => {
  const { t } = useTranslation();
  const { summaries, upNext, today } = doses;
  if (summaries.length === 0) return <FirstMethodCard />;

  const changeCards = summaries.flatMap((summary) =>
    summary.nextChange && summary.status !== 'upcoming' ? (
      <ChangeCard
        key={summary.source.id}
        summary={summary}
        nextChange={summary.nextChange}
        upNext={upNext}
        context={context}
      />
    ) : (
      []
    ),
  );

  return (
    <>
      {doses.phaseChanges.map((change) => (
        <PhaseChangeBanner key={change.phase.id} change={change} today={today} />
      ))}
      <UpNextSection doses={doses} context={context} />
      {doses.anchorQuestions.map((occurrence) => (
        <AnchorQuestionCard key={occurrence.id} occurrence={occurrence} today={today} />
      ))}
      {doses.deviceQuestions.map((occurrence) => (
        <DeviceQuestionCard key={occurrence.id} occurrence={occurrence} />
      ))}
      <UnrecordedCards occurrences={doses.unrecorded} today={today} />
      {summaries
        .filter(({ status, isSupplyLow }) => status === 'active' && isSupplyLow)
        .map((summary) => (
          <LowSupplyCard key={summary.source.id} summary={summary} />
        ))}
      <OnDemandSection doses={doses} context={context} />
      {changeCards.length > 0 && <SectionHeader title={t('today.changes.title')} />}
      {changeCards}
    </>
  );
};
