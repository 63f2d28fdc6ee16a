import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { useBackupAction } from '../../../components/backup/useBackupAction';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { TextField } from '../../../components/TextField';
import { findSyncCodeProblem, normalizeSyncCode } from '../../../domain/backup/syncCode';
import { useRetainedState } from '../../../hooks/useRetainedState';

type Props = {
  frame: StepFrame;
  /** The code of this phone's own backup, when it has one. It is never shown. */
  storedCode: string | undefined;
  onOpen: (syncCode: string, onProgress: (fraction: number) => void) => Promise<void>;
};

export const CodeEntryStep = ({ frame, storedCode, onOpen }: Props) => {
  const { t } = useTranslation();
  const { runBackupAction, isRunning, errorMessage } = useBackupAction();
  const [text, setText] = useRetainedState('typedCode', '');
  const [problemMessage, setProblemMessage] = useState<string>();
  const [fraction, setFraction] = useState(0);

  const submitCode = (syncCode: string) => {
    const problem = findSyncCodeProblem(syncCode);
    const characterCount = normalizeSyncCode(syncCode).length;
    setProblemMessage(problem ? t(`backup.code.problems.${problem}`, { characterCount }) : undefined);
    if (problem) return;
    Keyboard.dismiss();
    setFraction(0);
    runBackupAction(() => onOpen(syncCode, setFraction));
  };

  return (
    <StepScreen
      frame={frame}
      title={t('backup.restore.codeTitle')}
      message={t('backup.restore.codeMessage')}
      footer={<Button label={t('backup.restore.open')} isBusy={isRunning} onPress={() => submitCode(text)} />}
    >
      <Card>
        <TextField
          label={t('backup.code.label')}
          value={text}
          onChangeText={setText}
          hint={t('backup.restore.codeHint')}
          error={problemMessage ?? errorMessage}
          autoCapitalize="characters"
          autoCorrect={false}
          spellCheck={false}
          multiline
        />
        {isRunning && <ProgressBar label={t('backup.restore.opening')} fraction={fraction} />}
      </Card>
      {storedCode !== undefined && (
        <Button
          label={t('backup.restore.useStoredCode')}
          variant="tonal"
          onPress={() => submitCode(storedCode)}
        />
      )}
    </StepScreen>
  );
};
