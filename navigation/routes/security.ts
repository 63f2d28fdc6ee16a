export type SecurityRoutes = {
  LockSettings: undefined;
  Backup: undefined;
  Restore: undefined;
  DeleteData: undefined;
};
