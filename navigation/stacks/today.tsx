import { InjectionSitesScreen } from '../../screens/InjectionSites';
import { ReminderSettingsScreen } from '../../screens/ReminderSettings';
import type { ScreenMap } from '../routes';
import type { TodayRoutes } from '../routes/today';

export const TODAY_SCREENS: ScreenMap<TodayRoutes> = {
  InjectionSites: InjectionSitesScreen,
  ReminderSettings: ReminderSettingsScreen,
};
