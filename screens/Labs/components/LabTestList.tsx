import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/ListCard';
import { QueryView } from '../../../components/QueryView';
import { describeLabValue } from '../../../domain/care/describe';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadLabTests } from '../../../services/care/labs';
import { joinParts } from '../../../utils/joinParts';

export const LabTestList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNearDate } = useFormatter();
  const today = useToday();
  const query = useServiceQuery(loadLabTests);

  return (
    <QueryView query={query}>
      {(tests) =>
        tests.map(({ latest, resultCount }) => (
          <ListCard
            key={latest.id}
            title={latest.test}
            subtitle={joinParts([
              describeLabValue(latest),
              formatNearDate(latest.date, today),
              t('care.labs.resultCount', { count: resultCount }),
            ])}
            onPress={() => navigation.navigate('LabTest', { test: latest.test })}
          />
        ))
      }
    </QueryView>
  );
};
