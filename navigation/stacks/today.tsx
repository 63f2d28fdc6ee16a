import type { ScreenMap } from '../routes';
import type { TodayRoutes } from '../routes/today';

export const TODAY_SCREENS: ScreenMap<TodayRoutes> = {};
