import {
  addPinFailure,
  getRemainingDelaySeconds,
  isMatchingPin,
  limitPinDelay,
  NO_PIN_ATTEMPTS,
} from '../../domain/lock/pin';
import type { PinAttempts } from '../../types/lock';
import type { Services } from '../createServices';
import { readJsonSecret, writeJsonSecret } from '../jsonSecrets';
import { readLockSettings } from './lockSettings';

export type PinResult = { isCorrect: boolean; attempts: PinAttempts };

const readPinAttempts = async (services: Services): Promise<PinAttempts> => {
  const stored = (await readJsonSecret<PinAttempts>(services, 'pinAttempts')) ?? NO_PIN_ATTEMPTS;
  const attempts = limitPinDelay(stored, services.clock.getNow());
  if (attempts.delayEndsAt !== stored.delayEndsAt) await writeJsonSecret(services, 'pinAttempts', attempts);
  return attempts;
};

export const loadPinAttempts = (services: Services): Promise<PinAttempts> =>
  services.lockRuntime.attemptQueue(() => readPinAttempts(services));

/** During the delay, every PIN is refused and none is counted. */
export const verifyPin = (services: Services, pin: string): Promise<PinResult> =>
  services.lockRuntime.attemptQueue(async () => {
    const settings = await readLockSettings(services);
    const previousAttempts = await readPinAttempts(services);
    const now = services.clock.getNow();
    if (!settings || getRemainingDelaySeconds(previousAttempts, now) > 0) {
      return { isCorrect: false, attempts: previousAttempts };
    }

    // The failure is stored before the comparison, so ending the process cannot erase it.
    const attempts = addPinFailure(previousAttempts, now);
    await writeJsonSecret(services, 'pinAttempts', attempts);
    if (!isMatchingPin(pin, settings.pinHash)) return { isCorrect: false, attempts };

    await services.secretStore.deleteSecret('pinAttempts');
    return { isCorrect: true, attempts: NO_PIN_ATTEMPTS };
  });
