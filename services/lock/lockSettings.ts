import { PIN_LENGTH } from '../../constants/lock';
import { hashPin, isValidPin, PIN_SALT_BYTE_LENGTH } from '../../domain/lock/pin';
import type { LockOptions, LockSettings } from '../../types/lock';
import type { Services } from '../createServices';
import { readJsonSecret, writeJsonSecret } from '../jsonSecrets';

const DEFAULT_OPTIONS: LockOptions = { isBiometricsEnabled: false, autoLockSeconds: 0 };

/** Returns null while the lock is off. */
export const readLockSettings = (services: Services): Promise<LockSettings | null> =>
  readJsonSecret(services, 'lockSettings');

/** Brings the lock state and the app switcher protection in line with `settings`. */
export const applyLockSettings = async (services: Services, settings: LockSettings | null): Promise<void> => {
  services.lockRuntime.store.setState(
    settings
      ? {
          options: {
            isBiometricsEnabled: settings.isBiometricsEnabled,
            autoLockSeconds: settings.autoLockSeconds,
          },
        }
      : { options: null, isLocked: false, isCovered: false },
  );
  services.events.emit('statusChanged');
  await services.screenProtection
    .setEnabled(settings !== null)
    .catch((error: unknown) => services.log.record('screenProtection.failed', error));
};

const saveLockSettings = async (services: Services, settings: LockSettings): Promise<void> => {
  await writeJsonSecret(services, 'lockSettings', settings);
  await applyLockSettings(services, settings);
};

/** Turns the lock on, or replaces its PIN and keeps its options. */
export const setPin = async (services: Services, pin: string): Promise<void> => {
  if (!isValidPin(pin)) throw new RangeError(`pin must consist of ${PIN_LENGTH} digits`);
  await saveLockSettings(services, {
    ...DEFAULT_OPTIONS,
    ...(await readLockSettings(services)),
    pinHash: hashPin(pin, services.getRandomBytes(PIN_SALT_BYTE_LENGTH)),
  });
};

export const updateLockOptions = async (services: Services, changes: Partial<LockOptions>): Promise<void> => {
  const settings = await readLockSettings(services);
  if (!settings) throw new Error('Cannot update lock options while the lock is off');
  await saveLockSettings(services, { ...settings, ...changes });
};

export const disableLock = async (services: Services): Promise<void> => {
  await services.secretStore.deleteSecret('pinAttempts');
  await services.secretStore.deleteSecret('lockSettings');
  await applyLockSettings(services, null);
};
