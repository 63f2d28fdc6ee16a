import { WidgetSettingsScreen } from '../../screens/WidgetSettings';
import type { ScreenMap } from '../routes';
import type { WidgetRoutes } from '../routes/widgets';

export const WIDGETS_SCREENS: ScreenMap<WidgetRoutes> = { WidgetSettings: WidgetSettingsScreen };
