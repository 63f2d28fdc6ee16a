import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Extent } from '../../../components/charts/scales';
import { TimeChart } from '../../../components/charts/TimeChart';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { MIN_LAB_POINT_COUNT } from '../../../domain/insights/labSeries';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import type { LabResult } from '../../../types/care';
import type { DoseChange, LabPoint, LabSeries } from '../../../types/insights';
import { joinParts } from '../../../utils/joinParts';
import { ChartCard } from './ChartCard';

type Props = { series: LabSeries; doseChanges: DoseChange[] };

/** The share of the extent that stays free above and below. */
const EXTENT_PADDING = 0.12;

const listLimits = ({ range }: LabPoint): number[] =>
  [range?.max, range?.min].filter((limit) => typeof limit === 'number');

const getValueExtent = (points: LabPoint[]): Extent => {
  const values = points.flatMap((point) => [point.value, ...listLimits(point)]);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = (max - min || Math.abs(max) || 1) * EXTENT_PADDING;
  return [min - padding, max + padding];
};

export const LabCard = ({ series: { test, unit, points, unreadResults }, doseChanges }: Props) => {
  const { t } = useTranslation();
  const { formatNearDate, languageTag } = useFormatter();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const title = joinParts([test, unit]);
  const describeResult = ({ value, date }: LabResult) =>
    t('insights.labs.value', { value, date: formatNearDate(date, today) });
  const describeRange = ({ range }: LabResult) => range && t('insights.labs.printedRange', { range });
  const unreadText = unreadResults.length > 0 && (
    <Text variant="secondary">
      {t('insights.labs.unread', { results: unreadResults.map(describeResult).join('; ') })}
    </Text>
  );

  const [first, latest] = [points[0], points.at(-1)];
  if (!first || !latest || points.length < MIN_LAB_POINT_COUNT) {
    const subtitle = t('insights.labs.missing', { count: MIN_LAB_POINT_COUNT - points.length });
    return (
      <ListCard icon={FlaskConical} tone="fertile" title={title} subtitle={subtitle}>
        {unreadText}
      </ListCard>
    );
  }

  const selected = selectedIndex === null ? undefined : points[selectedIndex];
  const values = points.map(({ value }) => value);
  const tickValues = [
    ...listLimits(latest),
    ...(latest.range ? [] : [Math.max(...values), Math.min(...values)]),
  ];
  // The shared formatter rounds to two decimals, which would misstate a limit such as 0.005.
  const formatTick = (value: number) =>
    value.toLocaleString(languageTag, { maximumFractionDigits: 6, useGrouping: false });
  const caption =
    !selected && points.some(({ range }) => range)
      ? t('insights.labs.band')
      : describeRange((selected ?? latest).result);

  return (
    <ChartCard title={title} headline={describeResult((selected ?? latest).result)}>
      <TimeChart
        description={[
          title,
          ...points.map(({ result }) => joinParts([describeResult(result), describeRange(result)])),
        ].join('. ')}
        points={points.map(({ result, value, range }) => ({ date: result.date, value, band: range }))}
        dateRange={{ startDate: first.result.date, endDate: latest.result.date }}
        valueExtent={getValueExtent(points)}
        valueTicks={tickValues.map((value) => ({ value, label: formatTick(value) }))}
        markerDates={doseChanges.map(({ date }) => date)}
        tone="fertile"
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {caption ? <Text variant="secondary">{caption}</Text> : null}
      {unreadText}
    </ChartCard>
  );
};
