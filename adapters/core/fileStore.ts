import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileStore } from '../../types/files';

const OUTPUT_DIRECTORY_NAME = 'Output';
/** This app's output, and the cache directories of the Expo modules that copy or create files. */
const TEMPORARY_DIRECTORY_NAMES = [
  OUTPUT_DIRECTORY_NAME,
  'Print',
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
];

export const fileStore: FileStore = {
  pickFile: async (mimeTypes) => {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, byteLength: new File(asset.uri).size } : null;
  },

  readBytes: ({ uri }) => new File(uri).bytes(),

  readByteRange: async (file, offset, byteLength) => {
    const availableByteLength = Math.min(byteLength, file.byteLength - offset);
    if (availableByteLength <= 0) return new Uint8Array();
    const handle = new File(file.uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(availableByteLength);
    } finally {
      handle.close();
    }
  },

  writeTemporaryFile: async (name, contents) => {
    // Each file gets its own directory, because a receiver may still be reading an earlier one of that name.
    const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, randomUUID(), name);
    file.create({ intermediates: true });
    file.write(contents);
    return { uri: file.uri, name, byteLength: file.size };
  },

  shareFile: ({ uri }, mimeType) => shareAsync(uri, { mimeType }),

  deleteFile: async ({ uri }) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  clearTemporaryFiles: async () => {
    for (const directory of TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))) {
      if (directory.exists) directory.delete();
    }
  },
};
