export type SecurityRoutes = {
  LockSettings: undefined;
  Backup: undefined;
  BackupSetup: undefined;
  BackupLocation: undefined;
  Restore: undefined;
  DeleteData: undefined;
};
