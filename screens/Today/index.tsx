import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { BackupNotice } from '../../components/backup/BackupNotice';
import { OccurrenceSheet } from '../../components/doses/OccurrenceSheet';
import { QuickLog } from '../../components/journal/QuickLog';
import { QueryView } from '../../components/QueryView';
import { ReminderStatusBanner } from '../../components/reminders/ReminderStatusBanner';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useNow, useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { TabRoutes } from '../../navigation/routes/tabs';
import type { Services } from '../../services/createServices';
import { loadReminderStatus } from '../../services/reminders/reminderStatus';
import { loadToday } from '../../services/today/loadToday';
import type { Instant } from '../../types/time';
import { DoseSections } from './components/DoseSections';
import { StaleDoneBanner } from './components/StaleDoneBanner';
import { TimeZoneQuestionCard } from './components/TimeZoneQuestionCard';
import { TodayHero } from './components/TodayHero';

/** `_now` only triggers a reload each minute, because a dose can expire at any time of day. */
const loadTodayAt = (services: Services, _now: Instant) => loadToday(services);

export const TodayScreen = ({ navigation, route }: BottomTabScreenProps<TabRoutes, 'Today'>) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const query = useServiceQuery(loadTodayAt, useNow());
  const { data: reminderStatus } = useServiceQuery(loadReminderStatus);
  const notifiedOccurrenceId = route.params?.occurrenceId;

  return (
    <Screen
      header={<TabHeader title={t('common.today')} caption={formatDate(today, 'longWithWeekday')} />}
      hero={!query.hasFailed && <TodayHero data={query.data} />}
    >
      <QueryView query={query}>
        {({ doses, context }) => (
          <>
            {reminderStatus &&
              (reminderStatus.permission !== 'undetermined' || doses.summaries.length > 0) && (
                <ReminderStatusBanner status={reminderStatus} />
              )}
            {doses.timeZoneQuestion && <TimeZoneQuestionCard question={doses.timeZoneQuestion} />}
            {doses.staleDoneNotices.map((notice) => (
              <StaleDoneBanner key={notice.id} notice={notice} />
            ))}
            <DoseSections doses={doses} context={context} />
            <QuickLog />
            <BackupNotice />
            {notifiedOccurrenceId !== undefined && (
              <OccurrenceSheet
                occurrenceId={notifiedOccurrenceId}
                context={context}
                onClose={() => navigation.setParams({ occurrenceId: undefined })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};
