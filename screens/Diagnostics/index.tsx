import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Hint } from '../../components/Hint';
import { ListCard } from '../../components/ListCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useServiceAction } from '../../hooks/useServiceAction';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import type { LogEntry } from '../../services/createLog';
import { joinParts } from '../../utils/joinParts';
import { getDatePart, getTimePart } from '../../utils/localDate';
import { toLocalDateTime } from '../../utils/timeZone';

const LogEntryCard = ({ entry }: { entry: LogEntry }) => {
  const { formatDate, formatTime } = useFormatter();
  const dateTime = toLocalDateTime(entry.at, useServices().clock.getTimeZone());
  const details = [formatDate(getDatePart(dateTime)), formatTime(getTimePart(dateTime)), entry.errorName];
  return <ListCard title={entry.eventName} subtitle={joinParts(details)} />;
};

export const DiagnosticsScreen = () => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const query = useServiceQuery(({ log }) => log.listEntries());
  const clearLog = () => runAction(({ log }) => log.clear().then(query.reload));

  return (
    <Screen
      header={<StackHeader title={t('settings.about.diagnostics')} />}
      footer={
        query.data?.length ? (
          <Button label={t('settings.diagnostics.clear')} variant="tonal" onPress={clearLog} />
        ) : null
      }
    >
      <Hint text={t('settings.diagnostics.hint')} />
      <QueryView query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon={CircleCheckBig}
              title={t('settings.diagnostics.emptyTitle')}
              message={t('settings.diagnostics.emptyMessage')}
            />
          ) : (
            entries.map((entry, index) => <LogEntryCard key={index} entry={entry} />).reverse()
          )
        }
      </QueryView>
    </Screen>
  );
};
