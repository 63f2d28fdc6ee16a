import { useTranslation } from 'react-i18next';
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

/** Whatever Done can add or remove comes after Up next, so that no card moves under a double tap. */
export const DoseSections = ({ doses, context }: Props) => {
  const { t } = useTranslation();
  const { summaries, upNext, today } = doses;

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
      <UnrecordedCards occurrences={doses.unrecorded} context={context} />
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
