import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import { Hint } from '../../components/Hint';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { HistoryCard } from '../../components/sources/HistoryCard';
import { StackHeader } from '../../components/StackHeader';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { HISTORY_PAGE_SIZE, loadHistoryPage } from '../../services/routine/loadSourceDetail';
import type { DoseEvent } from '../../types/dose';

export const SourceHistoryScreen = ({ route }: ScreenProps<'SourceHistory'>) => {
  const { t } = useTranslation();
  // The last record of each newer page.
  const [cursors, setCursors] = useState<DoseEvent[]>([]);
  const query = useServiceQuery(loadHistoryPage, route.params.sourceId, {
    limit: HISTORY_PAGE_SIZE,
    before: cursors.at(-1),
  });
  const nextCursor = query.data?.hasOlder ? query.data.occurrences.at(-1)?.event : null;
  const hasPages = Boolean(nextCursor) || cursors.length > 0;

  return (
    <Screen
      key={cursors.length}
      header={<StackHeader title={t('routine.history.title')} />}
      footer={
        hasPages && (
          <FieldRow>
            <Button
              label={t('routine.history.newer')}
              variant="tonal"
              isDisabled={cursors.length === 0}
              onPress={() => setCursors(cursors.slice(0, -1))}
            />
            <Button
              label={t('routine.history.older')}
              variant="tonal"
              isDisabled={!nextCursor}
              onPress={() => nextCursor && !query.isStale && setCursors([...cursors, nextCursor])}
            />
          </FieldRow>
        )
      }
    >
      <QueryView query={query}>
        {({ occurrences, context }) =>
          occurrences.length === 0 ? (
            <Hint text={t('routine.history.empty')} />
          ) : (
            occurrences.map((occurrence) => (
              <HistoryCard key={occurrence.id} occurrence={occurrence} context={context} />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
};
