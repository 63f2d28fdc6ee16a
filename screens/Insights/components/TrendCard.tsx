import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Smile from 'lucide-react-native/icons/smile';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { TimeChart } from '../../../components/charts/TimeChart';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import type { DoseChange, Trend, TrendPoint } from '../../../types/insights';
import { joinParts } from '../../../utils/joinParts';
import { addLocalDays, countDaysBetween, isDateInRange } from '../../../utils/localDate';
import { describeDoseChange } from '../describeDoseChange';
import { ChartCard } from './ChartCard';

type Props = { trend: Trend; doseChanges: DoseChange[] };

const APPEARANCE = {
  mood: { icon: Smile, tone: 'accent' },
  pain: { icon: Zap, tone: 'change' },
  hotFlashes: { icon: ThermometerSun, tone: 'change' },
} as const;

const listValueTicks = ({ kind, points }: Trend): [low: number, middle: number, high: number] => {
  if (kind === 'mood') return [1, 3, 5];
  if (kind === 'pain') return [0, 5, 10];
  const middle = Math.max(1, Math.ceil(Math.max(...points.map(({ value }) => value)) / 2));
  return [0, middle, 2 * middle];
};

const getMiddleDate = ({ startDate, endDate }: TrendPoint) =>
  addLocalDays(startDate, Math.floor(countDaysBetween(startDate, endDate) / 2));

export const TrendCard = ({ trend, doseChanges }: Props) => {
  const { t } = useTranslation();
  const { formatNumber, formatNearDate } = useFormatter();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { kind, points, mean, dayCount, missingCount } = trend;
  const title = t(`insights.trends.${kind}.title`);

  if (missingCount > 0) {
    const subtitle = t(`insights.trends.${kind}.missing`, { count: missingCount });
    return <ListCard {...APPEARANCE[kind]} title={title} subtitle={subtitle} />;
  }

  const formatValue = (value: number) => formatNumber(Math.round(value * 10) / 10);
  const describeValue = ({ value }: TrendPoint) =>
    t(`insights.trends.${kind}.value`, { value: formatValue(value) });
  const describeDates = ({ startDate, endDate }: TrendPoint) =>
    t('insights.dateRange', {
      startDate: formatNearDate(startDate, today),
      endDate: formatNearDate(endDate, today),
    });

  const selected = selectedIndex === null ? undefined : points[selectedIndex];
  const dateRange = { startDate: points[0]?.startDate ?? today, endDate: today };
  const markedChanges = doseChanges.filter(({ date }) => isDateInRange(date, selected ?? dateRange));
  const legends = selected
    ? markedChanges.map((change) => describeDoseChange(change, t))
    : [t('insights.doseChanges.legend')];
  const ticks = listValueTicks(trend);

  return (
    <ChartCard
      title={title}
      headline={
        selected ? describeValue(selected) : t(`insights.trends.${kind}.mean`, { value: formatValue(mean) })
      }
    >
      <TimeChart
        description={[
          title,
          ...points.map((point) => `${describeDates(point)}: ${describeValue(point)}`),
        ].join('. ')}
        points={points.map((point) => ({ date: getMiddleDate(point), value: point.value }))}
        dateRange={dateRange}
        valueExtent={[ticks[0], ticks[2]]}
        valueTicks={ticks.map((value) => ({ value, label: formatNumber(value) }))}
        markerDates={doseChanges.map(({ date }) => date)}
        tone={APPEARANCE[kind].tone}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Text variant="secondary">
        {selected
          ? joinParts([
              describeDates(selected),
              t('insights.trends.loggedDays', { count: selected.dayCount }),
            ])
          : t(`insights.trends.${kind}.basis`, { count: dayCount })}
      </Text>
      {markedChanges.length > 0 &&
        legends.map((text, index) => <ChartLegend key={index} text={text} color="therapy" isDiamond />)}
    </ChartCard>
  );
};
