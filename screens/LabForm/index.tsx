import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/care/FormScreen';
import { BLANK_LAB_ROW, LabReportFields } from '../../components/care/LabReportFields';
import { RecordScreen } from '../../components/care/RecordScreen';
import { Hint } from '../../components/Hint';
import { labReportSchema } from '../../domain/care/schemas';
import { useToday } from '../../hooks/useClock';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { deleteLabReport, loadLabReport, saveLabResults } from '../../services/care/labs';
import type { LabReport, LabReportInput } from '../../types/care';

const toInput = ({ date, drawTime, results }: LabReport): LabReportInput => ({
  date,
  drawTime,
  rows: results.map(({ test, value, unit, range }) => ({ test, value, unit, range })),
});

type EditorProps = { reportId?: string; defaultValues: LabReportInput };

const LabReportEditor = ({ reportId, defaultValues }: EditorProps) => {
  const { t } = useTranslation();
  const form = useForm<LabReportInput>({ resolver: yupResolver(labReportSchema), defaultValues });
  return (
    <FormScreen
      title={t(reportId ? 'care.labs.edit' : 'care.labs.addTitle')}
      form={form}
      saveValues={(services, values) => saveLabResults(services, values, { reportId })}
      deletion={
        reportId
          ? { area: 'labs', deleteRecord: (services) => deleteLabReport(services, reportId) }
          : undefined
      }
    >
      <Hint text={t('care.labs.asPrinted')} />
      <LabReportFields />
    </FormScreen>
  );
};

const StoredLabReportEditor = ({ reportId }: { reportId: string }) => {
  const { t } = useTranslation();
  const query = useServiceQuery(loadLabReport, reportId);
  return (
    <RecordScreen title={t('care.labs.edit')} query={query}>
      {(report) => <LabReportEditor reportId={reportId} defaultValues={toInput(report)} />}
    </RecordScreen>
  );
};

export const LabFormScreen = ({ route }: ScreenProps<'LabForm'>) => {
  const today = useToday();
  const reportId = route.params?.reportId;
  if (reportId) return <StoredLabReportEditor reportId={reportId} />;
  return <LabReportEditor defaultValues={{ date: today, drawTime: null, rows: [BLANK_LAB_ROW] }} />;
};
