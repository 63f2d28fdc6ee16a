import History from 'lucide-react-native/icons/rotate-ccw-clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { SyncCodeView } from '../../../components/backup/SyncCodeView';
import { useInstantFormat } from '../../../hooks/useInstantFormat';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import type { Instant } from '../../../types/time';

type Props = { frame: StepFrame; syncCode: string; existingBackupAt: Instant | null; onNext: () => void };

export const CodeStep = ({ frame, syncCode, existingBackupAt, onNext }: Props) => {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();
  return (
    <StepScreen
      frame={frame}
      title={t('backup.setup.codeTitle')}
      message={t('backup.setup.codeMessage')}
      footer={<Button label={t('backup.setup.saved')} onPress={onNext} />}
    >
      <Card>
        <SyncCodeView syncCode={syncCode} />
      </Card>
      <Hint icon={PenLine} text={t('backup.setup.codeAdvice')} />
      {existingBackupAt !== null && (
        <Hint icon={History} text={t('backup.setup.existing', { date: formatInstant(existingBackupAt) })} />
      )}
    </StepScreen>
  );
};
