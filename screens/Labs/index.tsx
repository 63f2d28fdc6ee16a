import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PagedList, usePagination } from '../../components/care/PagedList';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadLabReports } from '../../services/care/labs';
import type { LabReportDetail } from '../../types/care';
import { LabReportCard } from './components/LabReportCard';
import { LabTestList } from './components/LabTestList';

const PAGE_SIZE = 4;
const GROUPINGS = ['byDate', 'byTest'] as const;

const renderReport = (report: LabReportDetail) => <LabReportCard key={report.id} report={report} />;

export const LabsScreen = ({ navigation }: ScreenProps<'Labs'>) => {
  const { t } = useTranslation();
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('byDate');
  const pagination = usePagination(PAGE_SIZE);
  const query = useServiceQuery(loadLabReports, pagination.limit);
  const hasReports = Boolean(query.data?.length);
  const addResults = () => navigation.navigate('LabForm');
  const scanReport = () => navigation.navigate('LabScan');

  const renderList = (reports: LabReportDetail[]) => {
    if (reports.length === 0) {
      return (
        <EmptyState
          icon={FlaskConical}
          tone="fertile"
          title={t('care.labs.emptyTitle')}
          message={t('care.labs.emptyMessage')}
        >
          <Button label={t('care.labs.add')} icon={Plus} onPress={addResults} />
          <Button label={t('care.labs.scanReport')} icon={ScanLine} variant="tonal" onPress={scanReport} />
        </EmptyState>
      );
    }
    if (grouping === 'byTest') return <LabTestList />;
    return <PagedList items={reports} pagination={pagination} renderItem={renderReport} />;
  };

  const scanButton = (
    <Button
      label={t('care.labs.scan')}
      accessibilityLabel={t('care.labs.scanReport')}
      icon={ScanLine}
      variant="plain"
      isCompact
      onPress={scanReport}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('care.labs.title')} trailing={hasReports && scanButton} />}
      hero={
        hasReports && (
          <SegmentedControl
            label={t('care.labs.grouping')}
            choices={GROUPINGS.map((value) => ({ value, label: t(`care.labs.${value}`) }))}
            value={grouping}
            onChange={setGrouping}
          />
        )
      }
      floatingButton={hasReports && <FloatingButton label={t('care.labs.add')} onPress={addResults} />}
    >
      <QueryView query={query}>{renderList}</QueryView>
    </Screen>
  );
};
