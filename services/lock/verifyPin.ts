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

export type PinStatus = { failureCount: number; remainingDelaySeconds: number };

const readPinAttempts = async (services: Services): Promise<PinAttempts> => {
  const stored = (await readJsonSecret<PinAttempts>(services, 'pinAttempts')) ?? NO_PIN_ATTEMPTS;
  const attempts = limitPinDelay(stored, services.clock.getNow());
  if (attempts.delayEndsAt !== stored.delayEndsAt) await writeJsonSecret(services, 'pinAttempts', attempts);
  return attempts;
};

export const loadPinStatus = (services: Services): Promise<PinStatus> =>
  services.lockRuntime.attemptQueue(async () => {
    const attempts = await readPinAttempts(services);
    return {
      failureCount: attempts.failureCount,
      remainingDelaySeconds: getRemainingDelaySeconds(attempts, services.clock.getNow()),
    };
  });

/** During the delay, every PIN is refused and none is counted. */
export const verifyPin = (services: Services, pin: string): Promise<boolean> =>
  services.lockRuntime.attemptQueue(async () => {
    const settings = await readLockSettings(services);
    const attempts = await readPinAttempts(services);
    const now = services.clock.getNow();
    if (!settings || getRemainingDelaySeconds(attempts, now) > 0) return false;

    // The failure is stored before the comparison, so ending the process cannot erase it.
    await writeJsonSecret(services, 'pinAttempts', addPinFailure(attempts, now));
    if (!isMatchingPin(pin, settings.pinHash)) return false;

    await services.secretStore.deleteSecret('pinAttempts');
    return true;
  });
