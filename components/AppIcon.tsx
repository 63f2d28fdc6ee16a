import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../theme/colors';

export const AppIcon = ({ size }: { size: number }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={BRAND_COLORS.background} />
      <Circle cx={48} cy={50} r={22} fill="none" stroke={BRAND_COLORS.ring} strokeWidth={10} />
      <Circle cx={64} cy={34} r={14} fill={BRAND_COLORS.background} />
      <Circle cx={64} cy={34} r={9.5} fill={BRAND_COLORS.dot} />
    </Svg>
  </View>
);
