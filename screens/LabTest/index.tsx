import { useTranslation } from 'react-i18next';
import { PagedList, usePagination } from '../../components/care/PagedList';
import { Hint } from '../../components/Hint';
import { ListCard } from '../../components/ListCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { describeLabValue } from '../../domain/care/describe';
import { useFormatter } from '../../hooks/useFormatter';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadLabTestResults } from '../../services/care/labs';
import type { LabResult } from '../../types/care';
import { joinParts } from '../../utils/joinParts';

const PAGE_SIZE = 20;

export const LabTestScreen = ({ navigation, route }: ScreenProps<'LabTest'>) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const pagination = usePagination(PAGE_SIZE);
  const query = useServiceQuery(loadLabTestResults, route.params.test, pagination.limit);

  const renderResult = (result: LabResult) => (
    <ListCard
      key={result.id}
      title={describeLabValue(result)}
      subtitle={joinParts([
        formatDate(result.date),
        result.range && t('care.labs.rangeValue', { range: result.range }),
      ])}
      onPress={() => navigation.navigate('LabForm', { reportId: result.reportId })}
    />
  );

  return (
    <Screen header={<StackHeader title={route.params.test} />}>
      <QueryView query={query}>
        {(results) =>
          results.length > 0 ? (
            <PagedList items={results} pagination={pagination} renderItem={renderResult} />
          ) : (
            <Hint text={t('care.labs.testEmpty')} />
          )
        }
      </QueryView>
    </Screen>
  );
};
