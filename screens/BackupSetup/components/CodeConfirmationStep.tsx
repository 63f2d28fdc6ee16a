import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/TextField';
import { isSyncCodeConfirmation } from '../../../domain/backup/syncCode';
import { useServiceAction } from '../../../hooks/useServiceAction';

type Props = { frame: StepFrame; syncCode: string; onConfirm: () => Promise<void> };

export const CodeConfirmationStep = ({ frame, syncCode, onConfirm }: Props) => {
  const { t } = useTranslation();
  const { runAction, isRunning } = useServiceAction();
  const [text, setText] = useState('');
  const [isMismatch, setIsMismatch] = useState(false);

  const confirmCode = () => {
    if (isSyncCodeConfirmation(text, syncCode)) runAction(onConfirm);
    else setIsMismatch(true);
  };

  return (
    <StepScreen
      frame={frame}
      title={t('backup.setup.confirmTitle')}
      message={t('backup.setup.confirmMessage')}
      footer={<Button label={t('backup.setup.finish')} isBusy={isRunning} onPress={confirmCode} />}
    >
      <Card>
        <TextField
          label={t('backup.setup.confirmLabel')}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            setIsMismatch(false);
          }}
          onSubmitEditing={confirmCode}
          error={isMismatch ? t('backup.setup.confirmMismatch') : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </StepScreen>
  );
};
