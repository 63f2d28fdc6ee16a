import type { BiometricKind } from '../../types/lock';
import type { Services } from '../createServices';

/** An unlock that completes after the app has left the foreground is discarded. */
export const unlockApp = ({ lifecycle, lockRuntime }: Services): void => {
  if (lifecycle.getState() !== 'background') lockRuntime.store.setState({ isLocked: false });
};

/** Returns null when biometrics are unavailable for any reason, because the PIN must still work. */
export const loadBiometricKind = (services: Services): Promise<BiometricKind | null> =>
  services.biometricAuthenticator.getKind().catch((error: unknown) => {
    services.log.record('biometrics.failed', error);
    return null;
  });

export const requestBiometrics = (services: Services): Promise<boolean> =>
  services.biometricAuthenticator
    .authenticate({ prompt: services.i18n.t('lock.biometricPrompt'), cancel: services.i18n.t('lock.usePin') })
    .catch((error: unknown) => {
      services.log.record('biometrics.failed', error);
      return false;
    });

export const unlockWithBiometrics = async (services: Services): Promise<void> => {
  if (!services.lockRuntime.store.getState().options?.isBiometricsEnabled) return;
  if (!(await requestBiometrics(services))) return;
  await services.secretStore.deleteSecret('pinAttempts');
  unlockApp(services);
};
