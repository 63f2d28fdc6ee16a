// The version is pinned: later ones contain a dynamic import() that the Hermes compiler rejects.
import {
  configure,
  ERR_INVALID_PASSWORD,
  ERR_UNSUPPORTED_COMPRESSION,
  ERR_UNSUPPORTED_ENCRYPTION,
  Reader,
  ZipReader,
  type Entry,
} from '@zip.js/zip.js/lib/zip-no-worker-inflate.js';
import type { ByteSource, ChunkStream } from '../../types/imports';
import { ImportError } from './ImportError';

/** `byteLength` is the unpacked size that the archive declares. Reading fails when the data differs from it. */
export type ZipEntry = { path: string; byteLength: number; readChunks: ChunkStream };

// Hermes has neither workers nor DecompressionStream. Tests and the preview take the same path as a phone.
// XML inflates about 25 times, so a small input chunk keeps each output chunk small.
configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: 16 * 1024 });

class ByteSourceReader extends Reader<ByteSource> {
  private readonly source: ByteSource;

  constructor(source: ByteSource) {
    super(source);
    this.source = source;
    this.size = source.byteLength;
  }

  override readUint8Array(offset: number, byteLength: number): Promise<Uint8Array> {
    return this.source.readRange(offset, byteLength);
  }
}

const toImportError = (cause: unknown, entry?: Entry): ImportError => {
  if (cause instanceof ImportError) return cause;
  const message = cause instanceof Error ? cause.message : '';
  if (message === ERR_UNSUPPORTED_COMPRESSION || message === ERR_UNSUPPORTED_ENCRYPTION) {
    return new ImportError('unsupportedArchive', { cause });
  }
  // ZipCrypto checks one byte of the password, so 1 in 256 wrong ones fails only on the data.
  const isPasswordWrong = message === ERR_INVALID_PASSWORD || entry?.zipCrypto;
  return new ImportError(isPasswordWrong ? 'wrongPassword' : 'damaged', { cause });
};

const createChunkStream =
  (entry: Entry, password?: string): ChunkStream =>
  async (onChunk) => {
    if (entry.directory) return;
    if (entry.encrypted && !password) throw new ImportError('passwordRequired');
    try {
      await entry.getData(new WritableStream<Uint8Array>({ write: onChunk }), {
        password,
        checkSignature: true,
        // Closing a stream that `onChunk` has failed would replace its error.
        preventClose: true,
      });
    } catch (error) {
      throw toImportError(error, entry);
    }
  };

/** Reads only the directory. Supports ZipCrypto, AES and Zip64, and leaves out the hidden files of macOS. */
export const listZipEntries = async (source: ByteSource, password?: string): Promise<ZipEntry[]> => {
  const entries = await new ZipReader(new ByteSourceReader(source)).getEntries().catch((error: unknown) => {
    throw toImportError(error);
  });
  return entries
    .filter(({ directory, filename }) => !directory && !/(^|\/)(__MACOSX\/|\.)/.test(filename))
    .map((entry) => ({
      path: entry.filename,
      byteLength: entry.uncompressedSize,
      readChunks: createChunkStream(entry, password),
    }));
};
