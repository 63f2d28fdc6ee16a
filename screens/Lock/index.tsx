import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PinCheck } from '../../components/lock/PinCheck';
import { useLockState } from '../../hooks/useLockState';
import { useServiceAction } from '../../hooks/useServiceAction';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import type { LifecycleState } from '../../types/dependencies/core';
import { loadBiometricKind, unlockApp, unlockWithBiometrics } from '../../services/lock/unlock';
import { ForgottenPin } from './components/ForgottenPin';

const BIOMETRIC_ICONS = { face: ScanFace, fingerprint: FingerprintPattern };

/** Calls `prompt` once per visit. The prompt itself makes iOS inactive, which must not start another one. */
const useAutomaticPrompt = (prompt: () => void): void => {
  const { lifecycle } = useServices();
  const showPrompt = useEffectEvent(prompt);

  useEffect(() => {
    let isDue = true;
    const handleState = (state: LifecycleState) => {
      if (state === 'background') isDue = true;
      if (state !== 'active' || !isDue) return;
      isDue = false;
      showPrompt();
    };
    handleState(lifecycle.getState());
    return lifecycle.subscribe(handleState);
  }, [lifecycle]);
};

export const LockScreen = () => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useServiceAction();
  const isBiometricsEnabled = useLockState((state) => state.options?.isBiometricsEnabled);
  const { data: biometricKind } = useServiceQuery(loadBiometricKind);
  const [hasForgottenPin, setHasForgottenPin] = useState(false);

  const promptBiometrics = () => runAction(unlockWithBiometrics);
  useAutomaticPrompt(promptBiometrics);

  if (hasForgottenPin) return <ForgottenPin onBack={() => setHasForgottenPin(false)} />;
  return (
    <PinCheck
      title={t('lock.enterPin')}
      onCorrect={() => unlockApp(services)}
      extraKey={
        isBiometricsEnabled && biometricKind
          ? {
              label: t(`lock.biometrics.${biometricKind}`),
              icon: BIOMETRIC_ICONS[biometricKind],
              onPress: promptBiometrics,
            }
          : undefined
      }
      footer={
        <Button
          label={t('lock.forgot.link')}
          variant="plain"
          isCompact
          onPress={() => setHasForgottenPin(true)}
        />
      }
    />
  );
};
