import { G, Rect } from 'react-native-svg';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ChartLabel, estimateLabelWidth, useChartFontSize } from './ChartLabel';
import { ChartSurface, type ChartProps } from './ChartSurface';
import { createScale, findNearestIndex } from './scales';

/** `part` is drawn over the start of the bar, in the color of bleeding. */
type Row = { label: string; value: number; part: number };

const BAR_HEIGHT = 12;

export const RowBarChart = ({ rows, ...chart }: ChartProps & { rows: Row[] }) => {
  const { colors } = useTheme();
  const fontSize = useChartFontSize();
  const rowHeight = fontSize + SPACING.md;
  const getCenterY = (index: number) => (index + 0.5) * rowHeight;
  const maxValue = Math.max(...rows.map(({ value }) => value));
  const barStart =
    estimateLabelWidth(
      rows.map(({ label }) => label),
      fontSize,
    ) + SPACING.sm;
  const valueWidth = estimateLabelWidth([String(maxValue)], fontSize) + SPACING.sm;

  const renderRows = (width: number) => {
    const getBarWidth = createScale([0, maxValue], [0, width - barStart - valueWidth]);
    return rows.map(({ label, value, part }, index) => {
      const centerY = getCenterY(index);
      const bar = { x: barStart, y: centerY - BAR_HEIGHT / 2, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
      const isSelected = index === chart.selectedIndex;
      return (
        <G key={index}>
          <ChartLabel text={label} x={0} centerY={centerY} isStrong={isSelected} />
          <Rect {...bar} width={getBarWidth(value)} fill={colors.accent} opacity={isSelected ? 1 : 0.25} />
          <Rect {...bar} width={getBarWidth(part)} fill={colors.bleeding} />
          <ChartLabel
            text={String(value)}
            x={barStart + getBarWidth(value) + SPACING.sm}
            centerY={centerY}
            isStrong
          />
        </G>
      );
    });
  };

  return (
    <ChartSurface
      {...chart}
      height={rows.length * rowHeight}
      getIndexAt={({ y }) =>
        findNearestIndex(
          rows.map((_row, index) => getCenterY(index)),
          y,
        )
      }
    >
      {renderRows}
    </ChartSurface>
  );
};
