import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FeatureIllustration } from '../../../components/premium/FeatureIllustration';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { ScanProgress } from '../../../types/scan';

type Props = { progress: ScanProgress; onCancel: () => void };

export const ScanProgressCard = ({ progress: { pageNumber, pageCount }, onCancel }: Props) => {
  const { t } = useTranslation();
  useAnnouncement(t('scan.reading'));
  return (
    <Card>
      <FeatureIllustration feature="scanning" />
      <ProgressBar
        label={pageCount > 1 ? t('scan.readingPage', { pageNumber, pageCount }) : t('scan.reading')}
        fraction={pageNumber / (pageCount + 1)}
      />
      <Button label={t('common.cancel')} variant="tonal" onPress={onCancel} />
    </Card>
  );
};
