import { concatBytes } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';
import type { BackupContents } from '../../types/backup';
import type { Cipher } from '../../types/dependencies/security';
import { BackupError } from './BackupError';
import { compressBytes, decompressBytes, type ChunkListener } from './compression';
import { parseBackupContents } from './contents';
import {
  assertFileByteLength,
  createHeader,
  deriveKey,
  HEADER_BYTE_LENGTH,
  isHeaderOfSyncCode,
  readHeader,
} from './header';

type FormatOptions = { syncCode: string; cipher: Cipher; onChunk?: ChunkListener };

/** `salt` must be SALT_BYTE_LENGTH new random bytes. Rejects instead of producing a file too large to restore. */
export const encryptBackup = async (
  contents: BackupContents,
  { syncCode, cipher, onChunk, salt }: FormatOptions & { salt: Uint8Array },
): Promise<Uint8Array> => {
  const header = createHeader(syncCode, salt);
  const compressedBytes = await compressBytes(strToU8(JSON.stringify(contents)), onChunk);
  const bytes = concatBytes(
    header,
    await cipher.encrypt(compressedBytes, deriveKey(syncCode, header), header),
  );
  assertFileByteLength(bytes.length);
  return bytes;
};

/** Rejects only with a BackupError. */
export const decryptBackup = async (
  bytes: Uint8Array,
  { syncCode, cipher, onChunk }: FormatOptions,
): Promise<BackupContents> => {
  const header = readHeader(bytes);
  const details = `byteLength=${bytes.length}`;
  if (!isHeaderOfSyncCode(header, syncCode)) throw new BackupError('wrongCode', details);
  try {
    const key = deriveKey(syncCode, header);
    const compressedBytes = await cipher.decrypt(bytes.slice(HEADER_BYTE_LENGTH), key, header);
    return parseBackupContents(strFromU8(await decompressBytes(compressedBytes, onChunk)));
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('damaged', details, error);
  }
};
