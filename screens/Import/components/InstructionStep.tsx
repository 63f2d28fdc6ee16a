import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { Button } from '../../../components/Button';
import { Hint } from '../../../components/Hint';
import { StepList } from '../../../components/StepList';
import type { SourceOption } from '../sourceAppearance';
import { ImportErrorBanner } from './ImportErrorBanner';

type Props = { frame: StepFrame; source: SourceOption; error: unknown; onChooseFile: () => void };

export const InstructionStep = ({ frame, source, error, onChooseFile }: Props) => {
  const { t } = useTranslation();
  return (
    <StepScreen
      frame={frame}
      title={t(`imports.sources.${source}.name`)}
      message={t(`imports.sources.${source}.hint`)}
      footer={<Button label={t('imports.chooseFile')} icon={FileUp} onPress={onChooseFile} />}
    >
      <ImportErrorBanner error={error} />
      <StepList
        title={t('imports.instructions')}
        steps={[t(`imports.sources.${source}.firstStep`), t(`imports.sources.${source}.secondStep`)]}
      />
      {source !== 'rondel' && <Hint text={t('imports.ownEntriesHint')} />}
    </StepScreen>
  );
};
