import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { BLEEDING_LEVELS, MUCUS_TYPES } from '../../../constants/journal';
import type { FertilityChartDay } from '../../../domain/cycle/buildFertilityChart';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import type { FertilityChart } from '../../../services/cycle/loadFertilityChart';
import type { ColorName } from '../../../theme/colors';
import { FONT_FAMILY, SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { TemperatureUnit } from '../../../types/preferences';
import { isDateInRange } from '../../../utils/localDate';
import { LevelBar, MARK_ROW_HEIGHT, TestMark } from './DayMarks';
import { AXIS_WIDTH, PLOT_HEIGHT, TemperaturePlot } from './TemperaturePlot';

const MIN_COLUMN_WIDTH = 8;
/** Room for the label of the last day. */
const END_PADDING = 4;
const DAY_AXIS_HEIGHT = 18;
const DAY_LABEL_INTERVAL = 7;

type Props = { chart: FertilityChart; unit: TemperatureUnit };

/** Temperature, bleeding, mucus and tests over one shared axis of cycle days. A long cycle scrolls sideways. */
export const FertilityChartCard = ({ chart: { days, fertileWindow }, unit }: Props) => {
  const { t, term } = useCycleText();
  const { colors } = useTheme();
  const { width: availableWidth, onLayout } = useMeasuredWidth(326);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, (availableWidth - AXIS_WIDTH - END_PADDING) / days.length);
  const width = AXIS_WIDTH + columnWidth * days.length + END_PADDING;
  const getX = (dayIndex: number) => AXIS_WIDTH + (dayIndex + 0.5) * columnWidth;

  const isFertile = ({ date }: FertilityChartDay) =>
    fertileWindow !== null && isDateInRange(date, fertileWindow);
  const renderWindow = (height: number) => (
    <Rect
      x={AXIS_WIDTH + days.findIndex(isFertile) * columnWidth}
      width={days.filter(isFertile).length * columnWidth}
      height={height}
      rx={4}
      fill={colors.fertileTint}
    />
  );

  const renderRow = (label: string, renderMark: (day: FertilityChartDay, x: number) => ReactNode) => (
    <View style={styles.row}>
      <Text variant="caption" style={{ maxWidth: availableWidth }}>
        {label}
      </Text>
      <Svg width={width} height={MARK_ROW_HEIGHT}>
        <Rect x={AXIS_WIDTH} width={width - AXIS_WIDTH} height={MARK_ROW_HEIGHT} rx={4} fill={colors.panel} />
        {renderWindow(MARK_ROW_HEIGHT)}
        {days.map((day, index) => (
          <Fragment key={day.date}>{renderMark(day, getX(index))}</Fragment>
        ))}
      </Svg>
    </View>
  );

  const renderBar = <Level,>(scale: readonly Level[], level: Level | null, x: number, color: ColorName) =>
    level && <LevelBar x={x} fraction={(scale.indexOf(level) + 1) / scale.length} color={color} />;

  return (
    <Card title={t('cycle.chart.temperature', { unit: t(`journal.temperatureUnits.${unit}`) })}>
      <ScrollView horizontal onLayout={onLayout}>
        <View accessible role="img" aria-label={t('cycle.chart.description')}>
          <Svg width={width} height={PLOT_HEIGHT + DAY_AXIS_HEIGHT}>
            {renderWindow(PLOT_HEIGHT)}
            <TemperaturePlot days={days} unit={unit} width={width} getX={getX} />
            {days.map(
              ({ dayNumber }, index) =>
                dayNumber % DAY_LABEL_INTERVAL === 1 && (
                  <SvgText
                    key={dayNumber}
                    x={getX(index)}
                    y={PLOT_HEIGHT + 14}
                    textAnchor="middle"
                    fontSize={12}
                    fontFamily={FONT_FAMILY.regular}
                    fill={colors.secondaryText}
                  >
                    {dayNumber}
                  </SvgText>
                ),
            )}
          </Svg>
          {renderRow(term, (day, x) => renderBar(BLEEDING_LEVELS, day.bleeding, x, 'bleeding'))}
          {renderRow(t('cycle.chart.mucusRow'), (day, x) => renderBar(MUCUS_TYPES, day.mucus, x, 'fertile'))}
          {renderRow(
            t('cycle.chart.testRow'),
            (day, x) => day.ovulationTest && <TestMark x={x} result={day.ovulationTest} />,
          )}
        </View>
      </ScrollView>
      <Text variant="caption">
        {t(fertileWindow ? 'cycle.chart.axisAndWindowHint' : 'cycle.chart.axisHint')}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({ row: { gap: 2, paddingTop: SPACING.sm } });
