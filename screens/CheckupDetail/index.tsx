import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PagedList, usePagination } from '../../components/care/PagedList';
import { Hint } from '../../components/Hint';
import { ListCard } from '../../components/ListCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { getCheckupName } from '../../domain/care/describe';
import { useFormatter } from '../../hooks/useFormatter';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadCheckupDetail } from '../../services/care/checkups';
import type { CompletedCheckup } from '../../types/care';
import { NextDateCard } from './components/NextDateCard';

const PAGE_SIZE = 20;

export const CheckupDetailScreen = ({
  navigation,
  route: { params: seriesKey },
}: ScreenProps<'CheckupDetail'>) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const pagination = usePagination(PAGE_SIZE);
  const query = useServiceQuery(loadCheckupDetail, seriesKey, pagination.limit);

  const renderCheckup = ({ id, date, result }: CompletedCheckup) => (
    <ListCard
      key={id}
      title={formatDate(date)}
      subtitle={result || t('care.checkups.noResult')}
      onPress={() => navigation.navigate('CheckupForm', { checkupId: id })}
    />
  );

  return (
    <Screen
      header={<StackHeader title={getCheckupName(seriesKey, t)} />}
      footer={
        <Button
          label={t('care.checkups.record')}
          icon={Plus}
          onPress={() => navigation.navigate('CheckupForm', seriesKey)}
        />
      }
    >
      <QueryView query={query}>
        {({ latest, history }) => (
          <>
            {latest && <NextDateCard checkup={latest} />}
            <SectionHeader title={t('care.checkups.history')} />
            {history.length === 0 && <Hint text={t('care.checkups.historyEmpty')} />}
            <PagedList items={history} pagination={pagination} renderItem={renderCheckup} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};
