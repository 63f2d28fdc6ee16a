import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { ListCard } from '../../../components/ListCard';
import { FeatureIllustration } from '../../../components/premium/FeatureIllustration';
import { Text } from '../../../components/Text';
import { MAX_SCAN_MEGABYTES, MAX_SCAN_PAGE_COUNT } from '../../../constants/scan';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServiceAction } from '../../../hooks/useServiceAction';
import type { ScanFailureReason, ScanSource } from '../../../types/scan';

type Props = {
  failureReason: ScanFailureReason | null;
  onScan: (source: ScanSource) => void;
  onEnterManually: () => void;
};

const SOURCES = [
  { source: 'pdf', icon: FileText },
  { source: 'camera', icon: Camera },
  { source: 'photo', icon: ImageIcon },
] as const;

const LIMITS = { megabytes: MAX_SCAN_MEGABYTES, pageCount: MAX_SCAN_PAGE_COUNT };

export const ScanSources = ({ failureReason, onScan, onEnterManually }: Props) => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const failureTitle = failureReason ? t(`scan.failures.${failureReason}.title`) : undefined;
  useAnnouncement(failureTitle);

  const cameraActions = (
    <>
      <Button
        label={t('scan.openSettings')}
        variant="plain"
        tone="change"
        isCompact
        onPress={() => runAction(({ photoPicker }) => photoPicker.openSettings())}
      />
      <Button label={t('scan.sources.pdf.title')} tone="change" isCompact onPress={() => onScan('pdf')} />
    </>
  );

  return (
    <>
      {failureReason ? (
        <Banner
          icon={CircleAlert}
          title={failureTitle}
          message={t(`scan.failures.${failureReason}.message`, LIMITS)}
        >
          {failureReason === 'cameraDenied' ? (
            cameraActions
          ) : (
            <Button label={t('scan.enterManually')} tone="change" isCompact onPress={onEnterManually} />
          )}
        </Banner>
      ) : (
        <Card>
          <FeatureIllustration feature="scanning" />
          <Text variant="secondary" align="center">
            {t('scan.message')}
          </Text>
        </Card>
      )}
      {SOURCES.map(({ source, icon }) => (
        <ListCard
          key={source}
          icon={icon}
          tone="fertile"
          title={t(`scan.sources.${source}.title`)}
          subtitle={t(`scan.sources.${source}.subtitle`)}
          onPress={() => onScan(source)}
        />
      ))}
      <Hint text={t('scan.limits', LIMITS)} />
    </>
  );
};
