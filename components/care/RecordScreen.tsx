import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Query } from '../../hooks/useServiceQuery';
import { EmptyState } from '../EmptyState';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';

type Props<Data> = {
  title: string;
  /** Null data means that the record has been deleted. */
  query: Query<Data | null>;
  children: (data: Data) => ReactNode;
};

/** Stands in for a screen until its record has loaded. A failed reload keeps the screen, and so its input. */
export const RecordScreen = <Data,>({ title, query, children }: Props<Data>) => {
  const { t } = useTranslation();
  if (query.data && !query.isStale) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryView query={query}>
        {() =>
          !query.isStale && <EmptyState title={t('care.missingTitle')} message={t('care.missingMessage')} />
        }
      </QueryView>
    </Screen>
  );
};
