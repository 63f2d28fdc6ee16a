import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { usePinConfirmation } from '../../../hooks/usePinConfirmation';
import { useServiceAction } from '../../../hooks/useServiceAction';
import type { Report } from '../../../services/export/createReport';
import { shareReport } from '../../../services/export/shareReport';

type Props = { report: Report };

export const ShareButton = ({ report }: Props) => {
  const { t } = useTranslation();
  const confirmPin = usePinConfirmation();
  const { runAction, isRunning } = useServiceAction();
  const [hasFailed, setHasFailed] = useState(false);

  const shareDocument = () =>
    runAction(async (services) => {
      setHasFailed(false);
      if (!(await confirmPin())) return;
      try {
        await shareReport(services, report);
      } catch (error) {
        services.log.record('shareReport.failed', error);
        setHasFailed(true);
      }
    });

  return (
    <>
      {hasFailed ? (
        <FieldError message={t('care.export.shareFailed')} />
      ) : (
        <Text variant="caption" align="center" maxScale={1.5}>
          {t('care.export.shareHint')}
        </Text>
      )}
      <Button label={t('care.export.share')} icon={Share} isBusy={isRunning} onPress={shareDocument} />
    </>
  );
};
