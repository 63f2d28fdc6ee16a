import { InsightsScreen } from '../../screens/Insights';
import { LabScanScreen } from '../../screens/LabScan';
import { PremiumScreen } from '../../screens/Premium';
import type { ScreenMap } from '../routes';
import type { PremiumRoutes } from '../routes/premium';

export const PREMIUM_SCREENS: ScreenMap<PremiumRoutes> = {
  Premium: PremiumScreen,
  Insights: InsightsScreen,
  LabScan: LabScanScreen,
};
