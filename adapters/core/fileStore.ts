import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileStore } from '../../types/files';

const OUTPUT_DIRECTORY_NAME = 'Output';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
/** This app's output, and the cache directories of the Expo modules that copy or create files. */
const TEMPORARY_DIRECTORY_NAMES = [
  OUTPUT_DIRECTORY_NAME,
  'Print',
  'ImagePicker',
  'ImageManipulator',
  PICKER_DIRECTORY_NAME,
];

const moveToPickerDirectory = (file: File): void => {
  const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  file.moveSync(directory);
};

export const fileStore: FileStore = {
  pickFile: async (mimeTypes) => {
    // iOS hands over a copy in tmp/. The library would copy it again and leave it there.
    const isSystemCopy = Platform.OS === 'ios';
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: !isSystemCopy });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    if (isSystemCopy) moveToPickerDirectory(file);
    return { uri: file.uri, name: asset.name, byteLength: file.size };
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
