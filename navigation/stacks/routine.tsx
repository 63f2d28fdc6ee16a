import type { ScreenMap } from '../routes';
import type { RoutineRoutes } from '../routes/routine';

export const ROUTINE_SCREENS: ScreenMap<RoutineRoutes> = {};
