import Droplet from 'lucide-react-native/icons/droplet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { RowBarChart } from '../../../components/charts/RowBarChart';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { useBleedingTerm } from '../../../hooks/useProfile';
import type { CompletedCycle } from '../../../types/cycle';
import type { CycleSummary, DaySpread } from '../../../types/insights';
import { ChartCard } from './ChartCard';

const MAX_BAR_COUNT = 14;

export const CycleLengthCard = ({ summary }: { summary: CycleSummary }) => {
  const { t } = useTranslation();
  const { formatDate, formatNearDate } = useFormatter();
  const today = useToday();
  const term = useBleedingTerm();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const title = t('insights.cycles.title');

  if (summary.status === 'insufficient') {
    const subtitle = t('insights.cycles.missing', { count: summary.missingCount });
    return <ListCard icon={Droplet} tone="bleeding" title={title} subtitle={subtitle} />;
  }

  const formatDays = (count: number) => t('common.dayCount', { count });
  const formatSpread = (spread: DaySpread) =>
    spread.minDays === spread.maxDays ? formatDays(spread.minDays) : t('insights.dayRange', spread);
  const describeLength = ({ lengthDays, startDate }: CompletedCycle) =>
    t('insights.cycles.selected', { days: formatDays(lengthDays), date: formatNearDate(startDate, today) });
  const describeBleeding = ({ bleedingLengthDays }: CompletedCycle) =>
    t('insights.cycles.selectedBleeding', { term, days: formatDays(bleedingLengthDays) });

  const { usualLength, usualBleeding, meanLengthDays } = summary;
  const cycles = summary.cycles.slice(-MAX_BAR_COUNT);
  const selected = selectedIndex === null ? undefined : cycles[selectedIndex];
  const sentences: string[] = [
    t('insights.cycles.summary', { days: formatDays(meanLengthDays), count: summary.cycles.length }),
  ];
  if (cycles.length < summary.cycles.length)
    sentences.push(t('insights.cycles.latest', { count: cycles.length }));

  return (
    <ChartCard
      title={title}
      headline={
        selected ? describeLength(selected) : t('insights.cycles.usual', { days: formatSpread(usualLength) })
      }
    >
      <RowBarChart
        description={[
          title,
          ...cycles.map((cycle) => `${describeLength(cycle)}, ${describeBleeding(cycle)}`),
        ].join('. ')}
        rows={cycles.map(({ startDate, lengthDays, bleedingLengthDays }) => ({
          label: formatDate(startDate, 'short'),
          value: lengthDays,
          part: bleedingLengthDays,
        }))}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {usualBleeding && (
        <ChartLegend
          color="bleeding"
          text={
            selected
              ? describeBleeding(selected)
              : t('insights.cycles.bleeding', { term, days: formatSpread(usualBleeding) })
          }
        />
      )}
      <Text variant="secondary">{sentences.join(' ')}</Text>
    </ChartCard>
  );
};
