import type { Instant } from './time';

export type BiometricKind = 'face' | 'fingerprint';

export type LockOptions = {
  isBiometricsEnabled: boolean;
  /** Time in the background after which the app locks. Zero locks at once. */
  autoLockSeconds: number;
};

export type PinHash = { saltHex: string; hashHex: string };

export type LockSettings = LockOptions & { pinHash: PinHash };

export type PinAttempts = { failureCount: number; delayEndsAt: Instant | null };
