import { yupResolver } from '@hookform/resolvers/yup';
import type { TFunction } from 'i18next';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object, string } from 'yup';
import { findWebDavUrlProblem } from '../../domain/backup/webDavUrl';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { useRetainedForm } from '../../hooks/useRetainedForm';
import { createWebDavTarget } from '../../services/backup/backupSettings';
import type { WebDavTarget } from '../../types/backup';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import { ErrorBanner } from '../ErrorBanner';
import { StepScreen, type StepFrame } from '../StepScreen';
import { useBackupAction } from './useBackupAction';

type Values = Omit<WebDavTarget, 'kind'>;

type Props = {
  frame: StepFrame;
  /** Its address and user name are filled in. A stored password is never shown. */
  initialTarget?: WebDavTarget;
  onConnect: (target: WebDavTarget) => Promise<void>;
};

const createSchema = (t: TFunction) =>
  object({
    url: string()
      .defined()
      .test((url, { createError }) => {
        const problem = findWebDavUrlProblem(url);
        return !problem || createError({ message: t(`backup.webDav.problems.${problem}`) });
      }),
    username: string().trim().required(t('backup.webDav.problems.username')),
    password: string().required(t('backup.webDav.problems.password')),
  });

export const WebDavStep = ({ frame, initialTarget, onConnect }: Props) => {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { runBackupAction, isRunning, errorMessage } = useBackupAction();
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const form = useForm<Values>({
    resolver: yupResolver(createSchema(t)),
    defaultValues: { url: initialTarget?.url ?? '', username: initialTarget?.username ?? '', password: '' },
  });
  useRetainedForm('webDav', form);
  const { isDirty } = form.formState;

  const connectServer = form.handleSubmit((values) => {
    Keyboard.dismiss();
    runBackupAction(() => onConnect(createWebDavTarget(values)));
  });

  const goBack = async () => {
    if (!isDirty || (await confirmDiscard())) frame.onBack();
  };

  const renderField = (name: keyof Values, props: Partial<ComponentProps<typeof TextField>>) => (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          label={t(`backup.webDav.${name}`)}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          autoCapitalize="none"
          autoCorrect={false}
          {...props}
        />
      )}
    />
  );

  return (
    <StepScreen
      frame={{ ...frame, onBack: goBack }}
      title={t('backup.targets.webDav')}
      message={t('backup.webDav.message')}
      footer={<Button label={t('backup.webDav.connect')} isBusy={isRunning} onPress={connectServer} />}
    >
      <ErrorBanner message={errorMessage} />
      <Card>
        {renderField('url', { keyboardType: 'url', hint: t('backup.webDav.urlHint') })}
        {renderField('username', { autoComplete: 'username' })}
        {renderField('password', {
          autoComplete: 'current-password',
          secureTextEntry: !isPasswordShown,
          hint: t('backup.webDav.passwordHint'),
          onSubmitEditing: () => connectServer(),
          trailing: (
            <IconButton
              label={t(isPasswordShown ? 'backup.webDav.hidePassword' : 'backup.webDav.showPassword')}
              icon={isPasswordShown ? EyeOff : Eye}
              color="secondaryText"
              onPress={() => setIsPasswordShown(!isPasswordShown)}
            />
          ),
        })}
      </Card>
    </StepScreen>
  );
};
