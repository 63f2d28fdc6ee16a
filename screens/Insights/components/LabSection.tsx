import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import type { DoseChange, LabSeries } from '../../../types/insights';
import { LabCard } from './LabCard';

type Props = { allSeries: LabSeries[]; doseChanges: DoseChange[] };

const PAGE_SIZE = 5;

const isRepeated = ({ points, unreadResults }: LabSeries): boolean =>
  points.length + unreadResults.length > 1;

export const LabSection = ({ allSeries, doseChanges }: Props) => {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const repeatedSeries = allSeries.filter(isRepeated);
  const singleNames = allSeries
    .filter((series) => !isRepeated(series))
    .map(({ test, unit }) => (unit ? `${test} (${unit})` : test));

  return (
    <>
      <SectionHeader title={t('insights.labs.title')} />
      {repeatedSeries.slice(0, visibleCount).map((series) => (
        <LabCard key={`${series.test}\n${series.unit}`} series={series} doseChanges={doseChanges} />
      ))}
      {repeatedSeries.length > visibleCount && (
        <Button
          label={t('insights.labs.showMore')}
          variant="tonal"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {singleNames.length > 0 && (
        <ListCard
          icon={FlaskConical}
          tone="fertile"
          title={t('insights.labs.single', { count: singleNames.length })}
          subtitle={singleNames.join(', ')}
          subtitleLineLimit={3}
        />
      )}
      {allSeries.length === 0 && (
        <ListCard
          icon={FlaskConical}
          tone="fertile"
          title={t('insights.labs.trendsTitle')}
          subtitle={t('insights.labs.empty')}
        />
      )}
    </>
  );
};
