import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScanText from 'lucide-react-native/icons/scan-text';
import Watch from 'lucide-react-native/icons/watch';
import type { Tone } from '../../theme/colors';
import type { PremiumFeature } from '../../types/billing';
import type { IconComponent } from '../Icon';

export const FEATURE_APPEARANCE: Record<PremiumFeature, { icon: IconComponent; tone: Tone }> = {
  insights: { icon: ChartLine, tone: 'accent' },
  scanning: { icon: ScanText, tone: 'fertile' },
  widgets: { icon: LayoutGrid, tone: 'therapy' },
  watch: { icon: Watch, tone: 'appointment' },
};
