import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import type { Cipher } from '../../../types/dependencies/security';

const NONCE_BYTE_LENGTH = 12;

/** Real AES-256-GCM in JavaScript, with the byte layout of expo-crypto's `combined()`. */
export const createFakeCipher = (): Cipher => ({
  encrypt: async (plaintext, key, additionalData) => {
    const nonce = randomBytes(NONCE_BYTE_LENGTH);
    return concatBytes(nonce, gcm(key, nonce, additionalData).encrypt(plaintext));
  },
  decrypt: async (sealedBytes, key, additionalData) =>
    gcm(key, sealedBytes.subarray(0, NONCE_BYTE_LENGTH), additionalData).decrypt(
      sealedBytes.subarray(NONCE_BYTE_LENGTH),
    ),
});
