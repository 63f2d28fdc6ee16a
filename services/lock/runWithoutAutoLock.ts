import { AUTO_LOCK_EXEMPTION_MILLISECONDS } from '../../constants/lock';
import type { Services } from '../createServices';

/**
 * Postpones the lock while `openSystemUi` runs, for at most AUTO_LOCK_EXEMPTION_MILLISECONDS.
 * On Android, a picker, a share sheet or a permission dialog sends the app to the background.
 */
export const runWithoutAutoLock = async <Result>(
  { clock, lockRuntime }: Services,
  openSystemUi: () => Promise<Result>,
): Promise<Result> => {
  lockRuntime.exemptUntil = clock.getNow() + AUTO_LOCK_EXEMPTION_MILLISECONDS;
  try {
    return await openSystemUi();
  } finally {
    lockRuntime.exemptUntil = 0;
  }
};
