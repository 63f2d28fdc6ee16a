import { Circle, Path, Rect } from 'react-native-svg';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/useTheme';
import type { OvulationTest } from '../../../types/journal';

export const MARK_ROW_HEIGHT = 24;
const BAR_WIDTH = 6;

type BarProps = { x: number; /** Above 0, up to 1. */ fraction: number; color: ColorName };

export const LevelBar = ({ x, fraction, color }: BarProps) => {
  const { colors } = useTheme();
  const height = fraction * (MARK_ROW_HEIGHT - 4);
  return (
    <Rect
      x={x - BAR_WIDTH / 2}
      y={MARK_ROW_HEIGHT - 2 - height}
      width={BAR_WIDTH}
      height={height}
      rx={2}
      fill={colors[color]}
    />
  );
};

export const TestMark = ({ x, result }: { x: number; result: OvulationTest }) => {
  const { colors } = useTheme();
  const y = MARK_ROW_HEIGHT / 2;
  if (result === 'peak') return <Path d={`M${x} ${y - 6}l5 10h-10Z`} fill={colors.therapy} />;
  const fill = result === 'pos' ? colors.therapy : 'none';
  return <Circle cx={x} cy={y} r={3.25} fill={fill} stroke={colors.therapy} strokeWidth={1.5} />;
};
