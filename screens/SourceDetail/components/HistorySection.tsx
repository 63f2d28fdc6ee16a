import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../../components/Hint';
import { QueryView } from '../../../components/QueryView';
import { SectionHeader } from '../../../components/SectionHeader';
import { HistoryCard } from '../../../components/sources/HistoryCard';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadHistoryPage } from '../../../services/routine/loadSourceDetail';
import { loadDoseCounts } from '../../../services/sources/loadSources';
import { joinParts } from '../../../utils/joinParts';

const RECENT_RECORD_COUNT = 3;
const OUTCOMES = ['done', 'skipped', 'missed'] as const;

export const HistorySection = ({ sourceId }: { sourceId: string }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useServiceQuery(loadHistoryPage, sourceId, { limit: RECENT_RECORD_COUNT });
  const counts = useServiceQuery(loadDoseCounts, sourceId).data;
  const seeAllAction = {
    label: t('routine.history.seeAll'),
    onPress: () => navigation.navigate('SourceHistory', { sourceId }),
  };

  return (
    <>
      <SectionHeader
        title={t('routine.history.title')}
        action={query.data?.hasOlder ? seeAllAction : undefined}
      />
      <QueryView query={query}>
        {({ occurrences, context }) =>
          occurrences.map((occurrence) => (
            <HistoryCard key={occurrence.id} occurrence={occurrence} context={context} />
          ))
        }
      </QueryView>
      {counts && (
        <Hint
          icon={History}
          text={
            joinParts(
              OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) =>
                t(`routine.history.counts.${outcome}`, { count: counts[outcome] }),
              ),
            ) || t('routine.history.empty')
          }
        />
      )}
    </>
  );
};
