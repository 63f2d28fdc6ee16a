import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/ListCard';
import { QueryView } from '../../../components/QueryView';
import { getSourceAppearance } from '../../../components/sources/sourceAppearance';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadSourceSummaries } from '../../../services/sources/loadSources';
import { getSourceName } from '../../../utils/sourceName';

export const FirstMethodStep = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useServiceQuery(loadSourceSummaries);

  return (
    <QueryView query={query}>
      {(summaries) => (
        <>
          {summaries.map(({ source }) => (
            <ListCard
              key={source.id}
              {...getSourceAppearance(source)}
              title={getSourceName(source, t)}
              trailing={<Badge label={t('onboarding.method.added')} />}
            />
          ))}
          <ListCard
            icon={Plus}
            title={t(summaries.length === 0 ? 'onboarding.method.add' : 'onboarding.method.addAnother')}
            subtitle={t('onboarding.method.addHint')}
            onPress={() => navigation.navigate('SourceForm')}
          />
          <ListCard
            icon={Download}
            tone="appointment"
            title={t('onboarding.method.import')}
            subtitle={t('onboarding.method.importHint')}
            onPress={() => navigation.navigate('Import')}
          />
        </>
      )}
    </QueryView>
  );
};
