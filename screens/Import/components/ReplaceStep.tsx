import FileBraces from 'lucide-react-native/icons/file-braces';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { describeDatasetCounts } from '../../../components/backup/describeDatasetCounts';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { useInstantFormat } from '../../../hooks/useInstantFormat';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Hint } from '../../../components/Hint';
import { FactList } from '../../../components/FactList';
import type { BackupContents } from '../../../types/backup';
import { ImportErrorBanner } from './ImportErrorBanner';

type Props = { frame: StepFrame; contents: BackupContents; error: unknown; onConfirm: () => void };

/** It also warns during onboarding, where a method or another import may already exist. */
export const ReplaceStep = ({ frame, contents, error, onConfirm }: Props) => {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();
  const title = t('imports.replace.madeAt', { date: formatInstant(contents.createdAt) });
  return (
    <StepScreen
      frame={frame}
      title={t('imports.replace.title')}
      message={t('imports.replace.message')}
      footer={<Button label={t('imports.replace.confirm')} tone="bleeding" onPress={onConfirm} />}
    >
      <ImportErrorBanner error={error} />
      <FactList
        tone="appointment"
        facts={[{ icon: FileBraces, title, message: describeDatasetCounts(contents.dataset, t) }]}
      />
      <Banner icon={TriangleAlert} message={t('imports.replace.warning')} />
      <Hint text={t('imports.replace.doseAdvice')} />
    </StepScreen>
  );
};
