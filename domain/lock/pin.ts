import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { MAX_PIN_FAILURE_COUNT, PIN_DELAY_MILLISECONDS, PIN_LENGTH } from '../../constants/lock';
import type { PinAttempts, PinHash } from '../../types/lock';
import type { Instant } from '../../types/time';

export const PIN_SALT_BYTE_LENGTH = 16;
export const NO_PIN_ATTEMPTS: PinAttempts = { failureCount: 0, delayEndsAt: null };

export const isValidPin = (pin: string): boolean => pin.length === PIN_LENGTH && /^\d+$/.test(pin);

/** The hash is not stretched: it is stored beside the database key, so whoever can read it needs no PIN. */
export const hashPin = (pin: string, salt: Uint8Array): PinHash => ({
  saltHex: bytesToHex(salt),
  hashHex: bytesToHex(hmac(sha256, salt, utf8ToBytes(pin))),
});

export const isMatchingPin = (pin: string, { saltHex, hashHex }: PinHash): boolean =>
  hashPin(pin, hexToBytes(saltHex)).hashHex === hashHex;

/** The fifth failure in a row starts the delay, and so does each further one. */
export const addPinFailure = (attempts: PinAttempts, now: Instant): PinAttempts => {
  const failureCount = attempts.failureCount + 1;
  return {
    failureCount,
    delayEndsAt: failureCount >= MAX_PIN_FAILURE_COUNT ? now + PIN_DELAY_MILLISECONDS : null,
  };
};

/** Ends the delay at most PIN_DELAY_MILLISECONDS after `now`, in case the clock was set back. */
export const limitPinDelay = (attempts: PinAttempts, now: Instant): PinAttempts =>
  attempts.delayEndsAt === null
    ? attempts
    : { ...attempts, delayEndsAt: Math.min(attempts.delayEndsAt, now + PIN_DELAY_MILLISECONDS) };

export const getRemainingDelaySeconds = ({ delayEndsAt }: PinAttempts, now: Instant): number =>
  delayEndsAt === null ? 0 : Math.max(0, Math.ceil((delayEndsAt - now) / 1000));
