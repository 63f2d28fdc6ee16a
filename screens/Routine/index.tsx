import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { groupSummaries } from '../../domain/presets/groupSummaries';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadRoutine } from '../../services/routine/loadSourceDetail';
import { SourceCard } from './components/SourceCard';

export const RoutineScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useServiceQuery(loadRoutine);
  const hasSources = Boolean(query.data?.summaries.length);
  const openForm = () => navigation.navigate('SourceForm');

  return (
    <Screen
      header={<TabHeader title={t('routine.title')} />}
      floatingButton={hasSources && <FloatingButton label={t('routine.add')} onPress={openForm} />}
    >
      <QueryView query={query}>
        {({ summaries, context }) =>
          hasSources ? (
            groupSummaries(summaries).map(({ id, summaries: groupedSummaries }) => (
              <Fragment key={id}>
                <SectionHeader
                  title={t(
                    id === 'paused' || id === 'ended' ? `routine.sections.${id}` : `routine.purposes.${id}`,
                  )}
                />
                {groupedSummaries.map((summary) => (
                  <SourceCard key={summary.source.id} summary={summary} today={context.today} />
                ))}
              </Fragment>
            ))
          ) : (
            <EmptyState icon={Pill} title={t('routine.empty.title')} message={t('routine.empty.message')}>
              <Button label={t('routine.add')} icon={Plus} onPress={openForm} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
};
