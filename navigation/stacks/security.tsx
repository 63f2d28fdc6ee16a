import { BackupScreen } from '../../screens/Backup';
import { BackupSetupScreen } from '../../screens/BackupSetup';
import { BackupLocationScreen } from '../../screens/BackupSetup/BackupLocationScreen';
import { DeleteDataScreen } from '../../screens/DeleteData';
import { LockSettingsScreen } from '../../screens/LockSettings';
import { RestoreScreen } from '../../screens/Restore';
import type { ScreenMap } from '../routes';
import type { SecurityRoutes } from '../routes/security';

export const SECURITY_SCREENS: ScreenMap<SecurityRoutes> = {
  LockSettings: LockSettingsScreen,
  Backup: BackupScreen,
  BackupSetup: BackupSetupScreen,
  BackupLocation: BackupLocationScreen,
  Restore: RestoreScreen,
  DeleteData: DeleteDataScreen,
};
