import type { LifecycleState } from '../../types/dependencies/core';
import type { Instant } from '../../types/time';
import type { Services } from '../createServices';
import { applyLockSettings, readLockSettings } from './lockSettings';

type BackgroundPeriod = { startedAt: Instant; locksAt: Instant };

/** A time before `startedAt` means that the clock was set back, which must not postpone the lock. */
const isLockDue = ({ startedAt, locksAt }: BackgroundPeriod, now: Instant): boolean =>
  now >= locksAt || now < startedAt;

const createLifecycleListener = ({ clock, lockRuntime }: Services) => {
  let backgroundPeriod: BackgroundPeriod | null = null;

  return (lifecycleState: LifecycleState): void => {
    const { options, isLocked, answerPinRequest } = lockRuntime.store.getState();
    if (!options) return;
    const now = clock.getNow();

    if (lifecycleState === 'background') {
      answerPinRequest?.(false);
      backgroundPeriod ??= {
        startedAt: now,
        locksAt: Math.max(now + options.autoLockSeconds * 1000, lockRuntime.exemptUntil),
      };
    }
    // One update, so that no frame is drawn between removing the cover and locking.
    lockRuntime.store.setState({
      isLocked: isLocked || (backgroundPeriod !== null && isLockDue(backgroundPeriod, now)),
      isCovered: lifecycleState !== 'active',
    });
    if (lifecycleState === 'active') backgroundPeriod = null;
  };
};

/** Locks the app when a PIN is set, and from then on follows the app's lifecycle. */
export const startLock = async (services: Services): Promise<void> => {
  await applyLockSettings(services, await readLockSettings(services));
  services.lifecycle.subscribe(createLifecycleListener(services));
};
