import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Cipher } from '../../types/dependencies/security';

const NONCE_BYTE_LENGTH = 12;
const TAG_BYTE_LENGTH = 16;

export const cipher: Cipher = {
  encrypt: async (plaintext, key, additionalData) => {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      nonce: { length: NONCE_BYTE_LENGTH },
      tagLength: TAG_BYTE_LENGTH,
      additionalData,
    });
    return sealedData.combined();
  },
  decrypt: async (sealedBytes, key, additionalData) => {
    const sealedData = AESSealedData.fromCombined(sealedBytes, {
      ivLength: NONCE_BYTE_LENGTH,
      tagLength: TAG_BYTE_LENGTH,
    });
    const plaintext = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), {
      additionalData,
    });
    // Android returns its whole output buffer, whose size is only an upper bound.
    return plaintext.subarray(0, sealedBytes.length - NONCE_BYTE_LENGTH - TAG_BYTE_LENGTH);
  },
};
