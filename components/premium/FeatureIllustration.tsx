import { View } from 'react-native';
import Svg, { Circle, G, Path, Polyline, Rect } from 'react-native-svg';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { PremiumFeature } from '../../types/billing';
import { FEATURE_APPEARANCE } from './featureAppearance';

type DrawingProps = { color: string; muted: string; surface: string };

const TREND_POINTS = [
  [46, 96],
  [83, 74],
  [120, 82],
  [157, 56],
  [194, 46],
];

const InsightsDrawing = ({ color, muted, surface }: DrawingProps) => (
  <>
    <Rect x={24} y={18} width={192} height={104} rx={14} fill={surface} />
    <Rect x={36} y={38} width={168} height={48} rx={6} fill={muted} />
    <Polyline points={TREND_POINTS.join(' ')} fill="none" stroke={color} strokeWidth={3} />
    {TREND_POINTS.map(([x, y]) => (
      <Circle key={x} cx={x} cy={y} r={5} fill={surface} stroke={color} strokeWidth={3} />
    ))}
  </>
);

const ScanningDrawing = ({ color, muted, surface }: DrawingProps) => (
  <>
    <Rect x={72} y={20} width={96} height={100} rx={10} fill={surface} />
    {[38, 58, 78, 98].map((y, index) => (
      <G key={y} fill={index === 1 ? color : muted}>
        <Rect x={84} y={y} width={index % 2 === 0 ? 42 : 32} height={6} rx={3} />
        <Rect x={138} y={y} width={18} height={6} rx={3} />
      </G>
    ))}
    <Path
      d="M60 34V22a10 10 0 0 1 10-10h12M158 12h12a10 10 0 0 1 10 10v12M180 106v12a10 10 0 0 1-10 10h-12M82 128H70a10 10 0 0 1-10-10v-12"
      fill="none"
      stroke={color}
      strokeWidth={3}
      strokeLinecap="round"
    />
  </>
);

const WidgetDrawing = ({ color, muted, surface }: DrawingProps) => (
  <>
    <Rect x={68} y={18} width={104} height={104} rx={26} fill={surface} />
    <Circle cx={120} cy={70} r={32} fill="none" stroke={muted} strokeWidth={9} />
    <Path d="M120 38a32 32 0 1 1-32 32" fill="none" stroke={color} strokeWidth={9} strokeLinecap="round" />
    <Path d="m108 71 8 8 16-17" fill="none" stroke={color} strokeWidth={4} strokeLinecap="round" />
  </>
);

const DRAWINGS = {
  insights: InsightsDrawing,
  scanning: ScanningDrawing,
  widgets: WidgetDrawing,
  watch: WidgetDrawing,
};

export const FeatureIllustration = ({ feature }: { feature: PremiumFeature }) => {
  const { colors } = useTheme();
  const { tone } = FEATURE_APPEARANCE[feature];
  const tint = colors[`${tone}Tint`];
  const Drawing = DRAWINGS[feature];
  return (
    <View aria-hidden style={{ borderRadius: RADIUS.tile, backgroundColor: tint }}>
      <Svg width="100%" height={156} viewBox="0 0 240 140">
        <Drawing color={colors[tone]} muted={tint} surface={colors.card} />
      </Svg>
    </View>
  );
};
