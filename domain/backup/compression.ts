import { concatBytes } from '@noble/hashes/utils.js';
import { Gunzip, Gzip } from 'fflate';
import { MAX_BACKUP_JSON_BYTE_LENGTH } from '../../constants/backup';
import { BackupError } from './BackupError';

/** Awaited between chunks with the finished fraction, so that the caller can let the UI draw. */
export type ChunkListener = (fraction: number) => Promise<void>;

/** Compressing one chunk takes about one frame. */
const CHUNK_BYTE_LENGTH = 16 * 1024;

const pushChunks = async (stream: Gzip | Gunzip, bytes: Uint8Array, onChunk?: ChunkListener) => {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_LENGTH) {
    if (offset > 0) await onChunk?.(offset / bytes.length);
    const endOffset = offset + CHUNK_BYTE_LENGTH;
    stream.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
};

const assertJsonByteLength = (byteLength: number): void => {
  if (byteLength > MAX_BACKUP_JSON_BYTE_LENGTH)
    throw new BackupError('tooLarge', `jsonByteLength=${byteLength}`);
};

export const compressBytes = async (bytes: Uint8Array, onChunk?: ChunkListener): Promise<Uint8Array> => {
  assertJsonByteLength(bytes.length);
  const chunks: Uint8Array[] = [];
  await pushChunks(new Gzip({ level: 3, mtime: 0 }, (chunk) => chunks.push(chunk)), bytes, onChunk);
  return concatBytes(...chunks);
};

/** Stops as soon as the output exceeds MAX_BACKUP_JSON_BYTE_LENGTH. */
export const decompressBytes = async (bytes: Uint8Array, onChunk?: ChunkListener): Promise<Uint8Array> => {
  const chunks: Uint8Array[] = [];
  let byteLength = 0;
  const stream = new Gunzip((chunk) => {
    byteLength += chunk.length;
    assertJsonByteLength(byteLength);
    chunks.push(chunk);
  });
  await pushChunks(stream, bytes, onChunk);
  return concatBytes(...chunks);
};
