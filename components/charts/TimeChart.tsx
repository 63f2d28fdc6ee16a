import { Circle, G, Line, Path, Polyline } from 'react-native-svg';
import { useFormatter } from '../../hooks/useFormatter';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { NumericRange } from '../../types/insights';
import type { DateRange, LocalDate } from '../../types/time';
import { countDaysBetween, isDateInRange } from '../../utils/localDate';
import { ChartLabel, estimateLabelWidth, useChartFontSize } from './ChartLabel';
import { ChartSurface, type ChartProps } from './ChartSurface';
import { createScale, findNearestIndex, removeOverlaps, type Extent } from './scales';
import { listTimeTicks } from './timeTicks';

/** `band` is shaded around the point, up to halfway to its neighbors. */
export type TimePoint = { date: LocalDate; value: number; band?: NumericRange | null };

type Props = ChartProps & {
  /** Oldest first. */
  points: TimePoint[];
  dateRange: DateRange;
  valueExtent: Extent;
  /** In order of priority, for when two would overlap. */
  valueTicks: { value: number; label: string }[];
  markerDates: LocalDate[];
  tone: Tone;
};

const PLOT: Extent = [124, 12];
const PLOT_INSET = SPACING.md;
/** Beyond this count, only the selected point has a dot. */
const MAX_DOT_COUNT = 16;

export const TimeChart = ({
  points,
  dateRange,
  valueExtent,
  valueTicks,
  markerDates,
  tone,
  ...chart
}: Props) => {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const fontSize = useChartFontSize();
  const [bottom, top] = PLOT;
  const labelY = bottom + SPACING.md + fontSize / 2;
  const getY = createScale(valueExtent, PLOT);
  const hasBand = points.some(({ band }) => band);

  const getPlotWidth = (width: number) =>
    width -
    estimateLabelWidth(
      valueTicks.map(({ label }) => label),
      fontSize,
    ) -
    SPACING.sm;
  const getX = (date: LocalDate, width: number) =>
    createScale(
      [0, countDaysBetween(dateRange.startDate, dateRange.endDate)],
      [PLOT_INSET, getPlotWidth(width) - PLOT_INSET],
    )(countDaysBetween(dateRange.startDate, date));
  const listPointXs = (width: number) => points.map(({ date }) => getX(date, width));

  const renderBands = (xs: number[], plotWidth: number) => {
    const getEdge = (index: number) => {
      if (index === 0) return 0;
      if (index === xs.length) return plotWidth;
      return ((xs[index - 1] ?? 0) + (xs[index] ?? 0)) / 2;
    };
    // One path, because adjacent shapes would show seams.
    const outlines = points.map(({ band }, index) => {
      if (!band) return '';
      const [left, right] = [getEdge(index), getEdge(index + 1)];
      const [lowY, highY] = [getY(band.min ?? valueExtent[0]), getY(band.max ?? valueExtent[1])];
      return `M${left} ${lowY}V${highY}H${right}V${lowY}Z`;
    });
    return <Path d={outlines.join('')} fill={colors[`${tone}Tint`]} />;
  };

  const renderAxes = (width: number, plotWidth: number) => {
    const timeTicks = listTimeTicks(dateRange, formatter);
    const labelWidth = estimateLabelWidth(
      timeTicks.map(({ label }) => label),
      fontSize,
    );
    const xTicks = timeTicks.map(({ date, label }) => ({
      label,
      position: Math.max(labelWidth / 2, getX(date, width)),
    }));
    const yTicks = valueTicks.map(({ value, label }) => ({ label, position: getY(value) }));
    return (
      <>
        {removeOverlaps(yTicks, fontSize * 1.2).map(({ label, position }) => (
          <G key={position}>
            {!hasBand && <Line x1={0} x2={plotWidth} y1={position} y2={position} stroke={colors.divider} />}
            <ChartLabel text={label} x={plotWidth + SPACING.sm} centerY={position} />
          </G>
        ))}
        {removeOverlaps(xTicks, labelWidth + SPACING.sm).map(({ label, position }) => (
          <ChartLabel key={position} text={label} x={position} centerY={labelY} anchor="middle" />
        ))}
      </>
    );
  };

  const renderMarker = (x: number) => (
    <G key={x}>
      <Line x1={x} x2={x} y1={top} y2={bottom} stroke={colors.therapy} strokeDasharray="3 4" />
      <Path d={`M${x} ${top - 11}l5 5-5 5-5-5z`} fill={colors.therapy} />
    </G>
  );

  const renderDot = ({ value }: TimePoint, index: number, x = 0) => {
    const isFilled = index === (chart.selectedIndex ?? points.length - 1);
    if (!isFilled && points.length > MAX_DOT_COUNT) return null;
    const fill = isFilled ? colors[tone] : colors.card;
    return (
      <Circle
        key={index}
        cx={x}
        cy={getY(value)}
        r={isFilled ? 5 : 4}
        fill={fill}
        stroke={colors[tone]}
        strokeWidth={2}
      />
    );
  };

  const renderChart = (width: number) => {
    const xs = listPointXs(width);
    const visibleMarkerDates = [...new Set(markerDates)].filter((date) => isDateInRange(date, dateRange));
    return (
      <>
        {hasBand && renderBands(xs, getPlotWidth(width))}
        {renderAxes(width, getPlotWidth(width))}
        {visibleMarkerDates.map((date) => renderMarker(getX(date, width)))}
        <Polyline
          points={points.map(({ value }, index) => `${xs[index]},${getY(value)}`).join(' ')}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.map((point, index) => renderDot(point, index, xs[index]))}
      </>
    );
  };

  return (
    <ChartSurface
      {...chart}
      height={labelY + fontSize * 0.7}
      getIndexAt={({ x }, width) => findNearestIndex(listPointXs(width), x)}
    >
      {renderChart}
    </ChartSurface>
  );
};
