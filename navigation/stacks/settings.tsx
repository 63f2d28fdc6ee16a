import { AboutScreen } from '../../screens/About';
import { AppearanceSettingsScreen } from '../../screens/AppearanceSettings';
import { DiagnosticsScreen } from '../../screens/Diagnostics';
import { LicensesScreen } from '../../screens/Licenses';
import { ProfileSettingsScreen } from '../../screens/ProfileSettings';
import { SettingsScreen } from '../../screens/Settings';
import type { ScreenMap } from '../routes';
import type { SettingsRoutes } from '../routes/settings';

export const SETTINGS_SCREENS: ScreenMap<SettingsRoutes> = {
  Settings: SettingsScreen,
  ProfileSettings: ProfileSettingsScreen,
  AppearanceSettings: AppearanceSettingsScreen,
  About: AboutScreen,
  Licenses: LicensesScreen,
  Diagnostics: DiagnosticsScreen,
};
