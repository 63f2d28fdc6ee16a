import { useTranslation } from 'react-i18next';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import type { ImportTask } from '../../../services/imports/createImportFlow';

type Props = { frame: StepFrame; task: ImportTask };

export const ProgressStep = ({ frame, task: { name, fraction, cancel } }: Props) => {
  const { t } = useTranslation();
  return (
    <StepScreen
      frame={frame}
      title={t(`imports.${name}`)}
      message={t(cancel ? `imports.${name}Message` : 'imports.readingMessage')}
      footer={cancel && <Button label={t('common.cancel')} variant="tonal" onPress={cancel} />}
    >
      <Card>
        <ProgressBar
          label={t('imports.percent', { percent: Math.round(fraction * 100) })}
          fraction={fraction}
        />
      </Card>
    </StepScreen>
  );
};
