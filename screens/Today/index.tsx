import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { OccurrenceSheet } from '../../components/doses/OccurrenceSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useNow, useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { TabRoutes } from '../../navigation/routes/tabs';
import type { Services } from '../../services/createServices';
import { loadToday } from '../../services/today/loadToday';
import type { Instant } from '../../types/time';
import { TodayHero } from './components/TodayHero';
import { TodayPanel } from './components/TodayPanel';

/** `_now` only triggers a reload each minute, because a dose can expire at any time of day. */
const loadTodayAt = (services: Services, _now: Instant) => loadToday(services);

export const TodayScreen = ({ navigation, route }: BottomTabScreenProps<TabRoutes, 'Today'>) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const query = useServiceQuery(loadTodayAt, useNow());
  const notifiedOccurrenceId = route.params?.occurrenceId;

  return (
    <Screen
      header={<TabHeader title={t('common.today')} caption={formatDate(today, 'longWithWeekday')} />}
      hero={!query.hasFailed && <TodayHero data={query.data} />}
    >
      <QueryView query={query}>
        {(data) => (
          <>
            <TodayPanel data={data} />
            {notifiedOccurrenceId !== undefined && (
              <OccurrenceSheet
                occurrenceId={notifiedOccurrenceId}
                context={data.context}
                onClose={() => navigation.setParams({ occurrenceId: undefined })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};
