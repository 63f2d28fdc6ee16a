import { Platform } from 'react-native';
import type { BackupTarget } from '../../types/backup';
import type { BackupTargets } from '../../types/dependencies/security';
import { createBackupStore, type BackupDirectory } from './createBackupStore';
import { createICloudDirectory } from './createICloudDirectory';
import { createPickedDirectory, pickDirectoryTarget } from './createPickedDirectory';
import { createWebDavDirectory } from './createWebDavDirectory';

const createDirectory = (target: BackupTarget): BackupDirectory => {
  switch (target.kind) {
    case 'iCloud':
      return createICloudDirectory();
    case 'directory':
      return createPickedDirectory(target.uri);
    case 'webDav':
      return createWebDavDirectory(target);
  }
};

export const backupTargets: BackupTargets = {
  platformKind: Platform.OS === 'ios' ? 'iCloud' : 'directory',
  choosePlatformTarget: async () => (Platform.OS === 'ios' ? { kind: 'iCloud' } : pickDirectoryTarget()),
  openStore: (target) => createBackupStore(createDirectory(target)),
};
