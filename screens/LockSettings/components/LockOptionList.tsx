import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { Hint } from '../../../components/Hint';
import { ListCard } from '../../../components/ListCard';
import { PageTitle } from '../../../components/PageTitle';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { AUTO_LOCK_SECONDS_OPTIONS } from '../../../constants/lock';
import { useToast } from '../../../hooks/useOverlay';
import { usePinConfirmation } from '../../../hooks/usePinConfirmation';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { disableLock, updateLockOptions } from '../../../services/lock/lockSettings';
import { loadBiometricKind, requestBiometrics } from '../../../services/lock/unlock';
import type { LockOptions } from '../../../types/lock';

type Props = { options: LockOptions; onChangePin: () => void };

export const LockOptionList = ({ options, onChangePin }: Props) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirmPin = usePinConfirmation();
  const { runAction } = useServiceAction();
  const { data: biometricKind } = useServiceQuery(loadBiometricKind);

  const setBiometrics = (isBiometricsEnabled: boolean) =>
    runAction(async (services) => {
      if (isBiometricsEnabled && !(await confirmPin())) return;
      if (isBiometricsEnabled && !(await requestBiometrics(services))) {
        return showToast({ message: t('lock.settings.biometricsFailed'), isError: true });
      }
      await updateLockOptions(services, { isBiometricsEnabled });
    });

  const changePin = () =>
    runAction(async () => {
      if (await confirmPin()) onChangePin();
    });

  const confirmAndDisableLock = () =>
    runAction(async (services) => {
      if (!(await confirmPin())) return;
      await disableLock(services);
      showToast({ message: t('lock.settings.turnedOff') });
    });

  return (
    <Screen
      header={<StackHeader title={t('lock.settings.title')} />}
      hero={<PageTitle title={t('lock.settings.onTitle')} message={t('lock.settings.onMessage')} />}
    >
      {biometricKind && (
        <Card>
          <SwitchRow
            label={t(`lock.biometrics.${biometricKind}`)}
            hint={t('lock.settings.biometricsHint')}
            value={options.isBiometricsEnabled}
            onChange={setBiometrics}
          />
        </Card>
      )}
      <Card>
        <ChoiceChips
          label={t('lock.settings.autoLock')}
          choices={AUTO_LOCK_SECONDS_OPTIONS.map((seconds) => ({
            value: seconds,
            label:
              seconds === 0 ? t('lock.settings.atOnce') : t('lock.settings.minutes', { count: seconds / 60 }),
          }))}
          value={options.autoLockSeconds}
          onChange={(autoLockSeconds) =>
            runAction((services) => updateLockOptions(services, { autoLockSeconds }))
          }
        />
      </Card>
      <ListCard icon={KeyRound} title={t('lock.settings.changePin')} onPress={changePin} />
      <ListCard
        icon={LockKeyholeOpen}
        tone="bleeding"
        title={t('lock.settings.turnOff')}
        onPress={confirmAndDisableLock}
      />
      {biometricKind === null && <Hint text={t('lock.settings.biometricsUnavailable')} />}
      <Hint text={t('lock.settings.forgottenWarning')} />
    </Screen>
  );
};
