import { useTranslation } from 'react-i18next';
import { OnDemandCard } from '../../components/doses/OnDemandCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { HibernationNotice } from '../../components/sources/HibernationNotice';
import { MissingSource } from '../../components/sources/MissingSource';
import { StackHeader } from '../../components/StackHeader';
import { isDeviceType } from '../../domain/presets/formSetup';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadSourceDetail, type SourceDetail } from '../../services/routine/loadSourceDetail';
import { getSourceName } from '../../utils/sourceName';
import { EndActions } from './components/EndActions';
import { FactsCard } from './components/FactsCard';
import { HistorySection } from './components/HistorySection';
import { PauseBanner } from './components/PauseBanner';
import { PepFollowUp } from './components/PepFollowUp';
import { PhaseTimeline } from './components/PhaseTimeline';
import { RecordActions } from './components/RecordActions';
import { SettingsSection } from './components/SettingsSection';
import { SourceHero } from './components/SourceHero';

const DetailContent = ({ summary, context, opensStopSheet }: SourceDetail & { opensStopSheet: boolean }) => {
  const { source, status, phase, nextChange } = summary;
  const { today } = context;
  const isRunningOnDemand = status === 'active' && phase.schedule.kind === 'onDemand';
  return (
    <>
      <PauseBanner summary={summary} today={today} />
      {isRunningOnDemand && <OnDemandCard summary={summary} />}
      <FactsCard summary={summary} context={context} />
      <RecordActions summary={summary} today={today} />
      {source.type === 'pep' && <PepFollowUp summary={summary} />}
      {isDeviceType(source.type) && nextChange && (
        <HibernationNotice dueDate={nextChange.dueDate} noticeDays={source.reminders.noticeDays} />
      )}
      <PhaseTimeline source={source} context={context} />
      <SettingsSection summary={summary} />
      <HistorySection sourceId={source.id} />
      <EndActions summary={summary} today={today} opensStopSheet={opensStopSheet} />
    </>
  );
};

export const SourceDetailScreen = ({ route }: ScreenProps<'SourceDetail'>) => {
  const { t } = useTranslation();
  const { sourceId, opensStopSheet = false } = route.params;
  const query = useServiceQuery(loadSourceDetail, sourceId);
  const { data } = query;
  return (
    <Screen
      header={<StackHeader title={data ? getSourceName(data.summary.source, t) : undefined} />}
      hero={data && <SourceHero summary={data.summary} today={data.context.today} />}
    >
      <QueryView query={query}>
        {(detail) =>
          detail ? <DetailContent {...detail} opensStopSheet={opensStopSheet} /> : <MissingSource />
        }
      </QueryView>
    </Screen>
  );
};
