import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PremiumGate } from '../../components/premium/PremiumGate';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { ScanProgressCard } from './components/ScanProgressCard';
import { ScanReview } from './components/ScanReview';
import { ScanSources } from './components/ScanSources';
import { useLabScan } from './useLabScan';

export const LabScanScreen = ({ navigation }: ScreenProps<'LabScan'>) => {
  const { t } = useTranslation();
  const { Host: RecognizerHost } = useServices().textRecognizer;
  const { result, progress, startScan, cancelScan } = useLabScan();
  const enterManually = () => navigation.replace('LabForm');

  // The review is outside the gate, so that a lapse cannot take away corrections in progress.
  if (result?.status === 'recognized') return <ScanReview scan={result} />;

  return (
    <Screen header={<StackHeader title={t('scan.title')} />}>
      <PremiumGate
        feature="scanning"
        freeAlternative={<Button label={t('scan.enterManually')} variant="plain" onPress={enterManually} />}
      >
        {progress ? (
          <ScanProgressCard progress={progress} onCancel={cancelScan} />
        ) : (
          <ScanSources
            failureReason={result?.status === 'failed' ? result.reason : null}
            onScan={startScan}
            onEnterManually={enterManually}
          />
        )}
      </PremiumGate>
      <RecognizerHost />
    </Screen>
  );
};
