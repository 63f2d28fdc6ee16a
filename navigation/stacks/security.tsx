import type { ScreenMap } from '../routes';
import type { SecurityRoutes } from '../routes/security';

export const SECURITY_SCREENS: ScreenMap<SecurityRoutes> = {};
