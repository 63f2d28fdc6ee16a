import type { ScreenMap } from '../routes';
import type { CycleRoutes } from '../routes/cycle';

export const CYCLE_SCREENS: ScreenMap<CycleRoutes> = {};
