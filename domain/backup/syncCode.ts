import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

export const SYNC_SECRET_BYTE_LENGTH = 16;
const SYNC_CODE_CHARACTER_COUNT = 32;
const SYNC_CODE_GROUP_LENGTH = 4;
const CHECKSUM_BYTE_LENGTH = 4;

export type SyncCodeProblem = 'length' | 'typo';

/** Removes separators, ignores case, and reads O as 0 and I or L as 1, as Crockford's Base32 does. */
export const normalizeSyncCode = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export const listSyncCodeGroups = (syncCode: string): string[] =>
  normalizeSyncCode(syncCode).match(new RegExp(`.{1,${SYNC_CODE_GROUP_LENGTH}}`, 'g')) ?? [];

/** Returns the secret and its checksum as eight groups of four characters. */
export const encodeSyncCode = (secret: Uint8Array): string => {
  const checksum = sha256(secret).subarray(0, CHECKSUM_BYTE_LENGTH);
  return listSyncCodeGroups(base32crockford.encode(concatBytes(secret, checksum))).join('-');
};

/** `syncCode` must have no `SyncCodeProblem`. */
export const decodeSyncCode = (syncCode: string): Uint8Array =>
  base32crockford.decode(normalizeSyncCode(syncCode)).subarray(0, SYNC_SECRET_BYTE_LENGTH);

export const findSyncCodeProblem = (text: string): SyncCodeProblem | null => {
  const characters = normalizeSyncCode(text);
  if (characters.length !== SYNC_CODE_CHARACTER_COUNT) return 'length';
  // U is the only letter that the alphabet neither contains nor maps.
  if (characters.includes('U')) return 'typo';
  return normalizeSyncCode(encodeSyncCode(decodeSyncCode(characters))) === characters ? null : 'typo';
};

/** Accepts the last group of `syncCode`, or all of it. */
export const isSyncCodeConfirmation = (text: string, syncCode: string): boolean => {
  const characters = normalizeSyncCode(text);
  return characters.length >= SYNC_CODE_GROUP_LENGTH && normalizeSyncCode(syncCode).endsWith(characters);
};
