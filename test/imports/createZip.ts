import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipWriter,
  type ZipWriterConstructorOptions,
} from '@zip.js/zip.js';
import { strToU8 } from 'fflate';

/** Unlike fflate, zip.js can encrypt: with AES by default, or with `zipCrypto`. */
export const createZip = async (
  textByPath: Record<string, string>,
  options: ZipWriterConstructorOptions = {},
) => {
  const writer = new ZipWriter(new Uint8ArrayWriter(), options);
  for (const [path, text] of Object.entries(textByPath))
    await writer.add(path, new Uint8ArrayReader(strToU8(text)), { useWebWorkers: false });
  return writer.close();
};
