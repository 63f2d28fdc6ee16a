import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/useTheme';
import type { MarkerKind } from '../../../types/calendar';

const SHAPES: Record<MarkerKind, { path: string; color: ColorName }> = {
  use: { path: 'M5 1.5a3.5 3.5 0 1 0 0 7a3.5 3.5 0 1 0 0-7Z', color: 'accent' },
  therapy: { path: 'M5 1L9 5L5 9L1 5Z', color: 'therapy' },
  change: { path: 'M5 1.5L9 8.5H1Z', color: 'change' },
  appointment: { path: 'M1.7 1.7H8.3V8.3H1.7Z', color: 'appointment' },
  entry: { path: 'M1 4.3H9V5.7H1Z', color: 'secondaryText' },
};

type Props = { kind: MarkerKind; isFilled?: boolean; size?: number };

export const MarkerShape = ({ kind, isFilled = true, size = 8 }: Props) => {
  const { path, color } = SHAPES[kind];
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 10 10">
      <Path
        d={path}
        fill={isFilled ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={1.3}
        strokeLinejoin="round"
      />
    </Svg>
  );
};
