export type SettingsRoutes = {
  Settings: undefined;
  ProfileSettings: undefined;
  AppearanceSettings: undefined;
  About: undefined;
  Licenses: undefined;
  Diagnostics: undefined;
};
