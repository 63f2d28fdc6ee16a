import type { ScreenMap } from '../routes';
import type { CareRoutes } from '../routes/care';

export const CARE_SCREENS: ScreenMap<CareRoutes> = {};
