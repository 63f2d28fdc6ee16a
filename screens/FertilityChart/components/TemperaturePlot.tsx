import { Fragment } from 'react';
import { Circle, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { createScale } from '../../../components/charts/scales';
import { buildTemperatureAxis, type FertilityChartDay } from '../../../domain/cycle/buildFertilityChart';
import { useFormatter } from '../../../hooks/useFormatter';
import { FONT_FAMILY } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { TemperatureUnit } from '../../../types/preferences';

export const AXIS_WIDTH = 34;
export const PLOT_HEIGHT = 170;
const PLOT_PADDING = 8;

type Props = {
  days: FertilityChartDay[];
  unit: TemperatureUnit;
  width: number;
  getX: (dayIndex: number) => number;
};

export const TemperaturePlot = ({ days, unit, width, getX }: Props) => {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const { min, max, ticks } = buildTemperatureAxis(days, unit);
  const getY = createScale([min, max], [PLOT_HEIGHT - PLOT_PADDING, PLOT_PADDING]);
  const points = days.flatMap(({ temperature }, index) =>
    temperature === null ? [] : [{ x: getX(index), y: getY(temperature) }],
  );

  return (
    <>
      {ticks.map((tick) => (
        <Fragment key={tick}>
          <Line x1={AXIS_WIDTH} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
          <SvgText
            y={getY(tick) + 4}
            fontSize={12}
            fontFamily={FONT_FAMILY.regular}
            fill={colors.secondaryText}
          >
            {formatNumber(tick)}
          </SvgText>
        </Fragment>
      ))}
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.fertile}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {points.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={3} fill={colors.card} stroke={colors.fertile} strokeWidth={2} />
      ))}
    </>
  );
};
