import type { ScreenMap } from '../routes';
import type { PremiumRoutes } from '../routes/premium';

export const PREMIUM_SCREENS: ScreenMap<PremiumRoutes> = {};
