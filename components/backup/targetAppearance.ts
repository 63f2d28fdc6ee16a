import type { TFunction } from 'i18next';
import Cloud from 'lucide-react-native/icons/cloud';
import Folder from 'lucide-react-native/icons/folder';
import Server from 'lucide-react-native/icons/server';
import type { BackupTarget } from '../../types/backup';
import type { IconComponent } from '../Icon';

export const TARGET_ICONS: Record<BackupTarget['kind'], IconComponent> = {
  iCloud: Cloud,
  directory: Folder,
  webDav: Server,
};

export const getTargetName = (target: BackupTarget, t: TFunction): string => {
  switch (target.kind) {
    case 'iCloud':
      return t('backup.targets.iCloud');
    case 'directory':
      return target.name;
    case 'webDav':
      return new URL(target.url).host;
  }
};
