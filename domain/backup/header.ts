import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { MAX_BACKUP_FILE_BYTE_LENGTH } from '../../constants/backup';
import { BackupError } from './BackupError';
import { decodeSyncCode } from './syncCode';

// The layout is specified in docs/formats/backup.md.
const FORMAT_VERSION = 1;
export const SALT_BYTE_LENGTH = 32;
const MAGIC = utf8ToBytes('RONDEL');
const KEY_BYTE_LENGTH = 32;
const KEY_CHECK_BYTE_LENGTH = 16;
export const VERSION_OFFSET = MAGIC.length;
const SALT_OFFSET = VERSION_OFFSET + 1;
const KEY_CHECK_OFFSET = SALT_OFFSET + SALT_BYTE_LENGTH;
export const HEADER_BYTE_LENGTH = KEY_CHECK_OFFSET + KEY_CHECK_BYTE_LENGTH;

const deriveBytes = (syncCode: string, salt: Uint8Array, purpose: string, byteLength: number): Uint8Array =>
  hkdf(sha256, decodeSyncCode(syncCode), salt, utf8ToBytes(`rondel backup v1 ${purpose}`), byteLength);

export const createHeader = (syncCode: string, salt: Uint8Array): Uint8Array =>
  concatBytes(
    MAGIC,
    Uint8Array.of(FORMAT_VERSION),
    salt,
    deriveBytes(syncCode, salt, 'check', KEY_CHECK_BYTE_LENGTH),
  );

const getSalt = (header: Uint8Array): Uint8Array => header.subarray(SALT_OFFSET, KEY_CHECK_OFFSET);

export const deriveKey = (syncCode: string, header: Uint8Array): Uint8Array =>
  deriveBytes(syncCode, getSalt(header), 'key', KEY_BYTE_LENGTH);

export const isHeaderOfSyncCode = (header: Uint8Array, syncCode: string): boolean =>
  bytesToHex(createHeader(syncCode, getSalt(header))) === bytesToHex(header);

export const assertFileByteLength = (byteLength: number): void => {
  if (byteLength > MAX_BACKUP_FILE_BYTE_LENGTH) throw new BackupError('tooLarge', `byteLength=${byteLength}`);
};

/** Returns the header of a file, after every check that needs no sync code. */
export const readHeader = (bytes: Uint8Array): Uint8Array => {
  const details = `byteLength=${bytes.length}`;
  assertFileByteLength(bytes.length);
  if (!MAGIC.every((byte, index) => bytes[index] === byte)) throw new BackupError('notBackup', details);
  const formatVersion = bytes[VERSION_OFFSET] ?? 0;
  if (formatVersion > FORMAT_VERSION) throw new BackupError('newerVersion', `formatVersion=${formatVersion}`);
  if (formatVersion < 1 || bytes.length <= HEADER_BYTE_LENGTH) throw new BackupError('damaged', details);
  return bytes.slice(0, HEADER_BYTE_LENGTH);
};
