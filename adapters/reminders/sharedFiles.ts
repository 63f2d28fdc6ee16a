import { Directory, File } from 'expo-file-system';
import { rondelNative } from '../../modules/rondel-native';

export const getSharedDirectory = (...names: string[]): Directory => {
  const directory = new Directory(rondelNative.sharedDirectoryUri, ...names);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
};

/** Writes under another name first, so that a reader never sees a part of `value`. */
export const writeJsonFile = (directory: Directory, fileName: string, value: unknown): void => {
  const temporaryFile = new File(directory, `${fileName}.tmp`);
  temporaryFile.write(JSON.stringify(value));
  temporaryFile.moveSync(new File(directory, fileName), { overwrite: true });
};

export const deleteFile = (directory: Directory, fileName: string): void => {
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
};
