import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/TextField';
import { useRetainedState } from '../../../hooks/useRetainedState';

type Props = { frame: StepFrame; wrongPassword?: string; onSubmit: (password: string) => void };

export const PasswordStep = ({ frame, wrongPassword, onSubmit }: Props) => {
  const { t } = useTranslation();
  const [password, setPassword] = useRetainedState('password', wrongPassword ?? '');
  const submitPassword = () => password !== '' && onSubmit(password);
  return (
    <StepScreen
      frame={frame}
      title={t('imports.password.title')}
      message={t('imports.password.message')}
      footer={
        <Button label={t('imports.password.open')} isDisabled={password === ''} onPress={submitPassword} />
      }
    >
      <Card>
        <TextField
          label={t('imports.password.label')}
          hint={t('imports.password.hint')}
          error={password === wrongPassword ? t('imports.password.wrong') : undefined}
          icon={KeyRound}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          returnKeyType="go"
          secureTextEntry
        />
      </Card>
    </StepScreen>
  );
};
