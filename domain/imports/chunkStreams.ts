import { MAX_IMPORT_BYTE_LENGTH } from '../../constants/imports';
import type { ByteSource, ChunkStream, ParseOptions } from '../../types/imports';
import { ImportError } from './ImportError';

export type SizedStream = { byteLength: number; readChunks: ChunkStream };

const CHUNK_BYTE_LENGTH = 256 * 1024;
const PROGRESS_INTERVAL_BYTE_LENGTH = 512 * 1024;

export const streamByteSource = (source: ByteSource): SizedStream => ({
  byteLength: source.byteLength,
  readChunks: async (onChunk) => {
    for (let offset = 0; offset < source.byteLength; offset += CHUNK_BYTE_LENGTH) {
      await onChunk(await source.readRange(offset, CHUNK_BYTE_LENGTH));
    }
  },
});

export const reportProgress =
  ({ byteLength, readChunks }: SizedStream, { onProgress }: ParseOptions): ChunkStream =>
  (onChunk) => {
    let readByteLength = 0;
    let reportedByteLength = 0;
    return readChunks(async (chunk) => {
      await onChunk(chunk);
      readByteLength += chunk.length;
      if (readByteLength - reportedByteLength < PROGRESS_INTERVAL_BYTE_LENGTH) return;
      reportedByteLength = readByteLength;
      await onProgress?.(Math.min(1, readByteLength / byteLength));
    });
  };

/** Reads a whole stream as UTF-8, without its byte-order mark. */
export const readText = async (stream: SizedStream, options: ParseOptions): Promise<string> => {
  if (stream.byteLength > MAX_IMPORT_BYTE_LENGTH) throw new ImportError('tooLarge');
  const bytes = new Uint8Array(stream.byteLength);
  let offset = 0;
  const readChunks = reportProgress(stream, options);
  await readChunks((chunk) => {
    if (offset + chunk.length > bytes.length) throw new ImportError('damaged');
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError('notUtf8', { cause });
  }
};
