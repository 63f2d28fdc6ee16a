import { Rect } from 'react-native-svg';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ChartLabel, useChartFontSize } from './ChartLabel';
import { ChartSurface, type ChartProps } from './ChartSurface';

type Props = ChartProps & {
  /** `fraction` is from 0 to 1. */
  columns: { fraction: number; isEmphasized: boolean }[];
  tone: Tone;
  startLabel: string;
  endLabel: string;
};

const PLOT_HEIGHT = 48;
const MIN_COLUMN_HEIGHT = 3;
const FILL_SHARE = 0.72;

export const ColumnChart = ({ columns, tone, startLabel, endLabel, ...chart }: Props) => {
  const { colors } = useTheme();
  const fontSize = useChartFontSize();
  const labelY = PLOT_HEIGHT + SPACING.sm + fontSize / 2;

  const renderColumns = (width: number) => {
    const pitch = width / columns.length;
    return (
      <>
        {columns.map(({ fraction, isEmphasized }, index) => {
          const height = Math.max(MIN_COLUMN_HEIGHT, fraction * PLOT_HEIGHT);
          const color = isEmphasized ? colors[tone] : colors.controlOutline;
          const isSelected = index === chart.selectedIndex;
          return (
            <Rect
              key={index}
              x={(index + (1 - FILL_SHARE) / 2) * pitch}
              y={PLOT_HEIGHT - height}
              width={pitch * FILL_SHARE}
              height={height}
              rx={Math.min(SPACING.xs, height / 2, pitch / 3)}
              fill={isSelected ? colors.text : color}
              opacity={fraction === 0 && !isSelected ? 0.3 : 1}
            />
          );
        })}
        <ChartLabel text={startLabel} x={0} centerY={labelY} />
        <ChartLabel text={endLabel} x={width} centerY={labelY} anchor="end" />
      </>
    );
  };

  return (
    <ChartSurface
      {...chart}
      height={labelY + fontSize * 0.7}
      getIndexAt={({ x }, width) =>
        Math.max(0, Math.min(columns.length - 1, Math.floor((x / width) * columns.length)))
      }
    >
      {renderColumns}
    </ChartSurface>
  );
};
