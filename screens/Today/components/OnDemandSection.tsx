import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { DoseCard } from '../../../components/doses/DoseCard';
import { OnDemandCard } from '../../../components/doses/OnDemandCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { isFirstOfCourse } from '../../../domain/doses/createDoseEvent';
import type { DoseOverview } from '../../../types/dose';
import type { ScheduleContext } from '../../../types/schedule';

type Props = { doses: DoseOverview; context: ScheduleContext };

/** A dose started here is listed below its button. In Up next, it would move another card under a double tap. */
export const OnDemandSection = ({ doses: { summaries, upNext }, context }: Props) => {
  const { t } = useTranslation();
  const onDemandSummaries = summaries.filter(
    ({ status, phase }) => status === 'active' && phase.schedule.kind === 'onDemand',
  );
  if (onDemandSummaries.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('today.whenNeeded')} />
      {onDemandSummaries.map((summary) => (
        <Fragment key={summary.source.id}>
          <OnDemandCard summary={summary} />
          {upNext
            .filter((occurrence) => occurrence.sourceId === summary.source.id && isFirstOfCourse(occurrence))
            .map((occurrence) => (
              <DoseCard key={occurrence.id} occurrence={occurrence} context={context} />
            ))}
        </Fragment>
      ))}
    </>
  );
};
