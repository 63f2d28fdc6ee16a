import type { ScreenMap } from '../routes';
import type { SettingsRoutes } from '../routes/settings';

export const SETTINGS_SCREENS: ScreenMap<SettingsRoutes> = {};
