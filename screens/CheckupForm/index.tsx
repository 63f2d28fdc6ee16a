import { useTranslation } from 'react-i18next';
import { RecordScreen } from '../../components/care/RecordScreen';
import { useToday } from '../../hooks/useClock';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadCheckup } from '../../services/care/checkups';
import { CheckupEditor } from './components/CheckupEditor';

const StoredCheckupEditor = ({ checkupId }: { checkupId: string }) => {
  const { t } = useTranslation();
  const query = useServiceQuery(loadCheckup, checkupId);
  return (
    <RecordScreen title={t('care.checkups.edit')} query={query}>
      {({ type, name, date, result, nextDate }) => (
        <CheckupEditor checkupId={checkupId} defaultValues={{ type, name, date, result, nextDate }} />
      )}
    </RecordScreen>
  );
};

export const CheckupFormScreen = ({ route }: ScreenProps<'CheckupForm'>) => {
  const today = useToday();
  const { checkupId, type, name = '' } = route.params ?? {};
  if (checkupId) return <StoredCheckupEditor checkupId={checkupId} />;
  return <CheckupEditor defaultValues={{ type, name, date: today, result: '', nextDate: null }} />;
};
