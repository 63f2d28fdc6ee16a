import { Directory, File } from 'expo-file-system';
import { BACKUP_MIME_TYPE } from '../../constants/backup';
import { BackupError } from '../../domain/backup/BackupError';
import { assertFileByteLength } from '../../domain/backup/header';
import type { BackupTarget } from '../../types/backup';
import type { BackupDirectory } from './createBackupStore';

/** Android keeps the permission for the picked directory across restarts. Returns null on cancel. */
export const pickDirectoryTarget = async (): Promise<BackupTarget | null> => {
  try {
    const { uri, name } = await Directory.pickDirectoryAsync();
    // A top-level directory is named after its volume, as in "primary:Backups".
    return { kind: 'directory', uri, name: name.replace(/^[^:]*:/, '') };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
};

/**
 * `File.name` is derived from the URI, which is an opaque id for cloud providers. Only `info()` reports
 * display names, in the order of `list()`. The second listing proves that the order did not change between them.
 */
const listFilesByName = (directory: Directory): Map<string, File> => {
  const entries = directory.list();
  const names = directory.info().files ?? [];
  const joinUris = (items: (Directory | File)[]) => items.map(({ uri }) => uri).join('\n');
  if (names.length !== entries.length || joinUris(entries) !== joinUris(directory.list())) {
    throw new BackupError('unreachable', `listing changed, entryCount=${entries.length}`);
  }
  return new Map(
    names.flatMap((name, index) => {
      const entry = entries[index];
      return entry instanceof File ? [[name, entry]] : [];
    }),
  );
};

export const createPickedDirectory = (uri: string): BackupDirectory => {
  const openDirectory = (): Directory => {
    const directory = new Directory(uri);
    // `exists` is also false when the permission was revoked.
    if (!directory.exists) throw new BackupError('directoryMissing', 'exists=false');
    return directory;
  };

  return {
    listNames: async () => [...listFilesByName(openDirectory()).keys()],
    readFile: async (name) => {
      const file = listFilesByName(openDirectory()).get(name);
      if (!file) throw new BackupError('fileMissing', `name=${name}`);
      assertFileByteLength(file.size);
      return file.bytes();
    },
    writeFile: async (name, bytes) => {
      const file = openDirectory().createFile(name, BACKUP_MIME_TYPE);
      try {
        file.write(bytes);
      } catch (error) {
        file.delete();
        const reason = String(error).includes('ENOSPC') ? 'storageFull' : 'refused';
        throw new BackupError(reason, `byteLength=${bytes.length}`, error);
      }
    },
    deleteFile: async (name) => listFilesByName(openDirectory()).get(name)?.delete(),
  };
};
