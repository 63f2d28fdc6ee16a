import type { ScreenMap } from '../routes';
import type { WidgetRoutes } from '../routes/widgets';

export const WIDGETS_SCREENS: ScreenMap<WidgetRoutes> = {};
