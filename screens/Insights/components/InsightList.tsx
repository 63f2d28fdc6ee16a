import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../../components/Hint';
import { QueryView } from '../../../components/QueryView';
import { SectionHeader } from '../../../components/SectionHeader';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadInsights } from '../../../services/insights/loadInsights';
import type { InsightSpan } from '../../../types/insights';
import { CycleLengthCard } from './CycleLengthCard';
import { DoseChangesCard } from './DoseChangesCard';
import { LabSection } from './LabSection';
import { PatternSection } from './PatternSection';
import { TrendCard } from './TrendCard';

export const InsightList = ({ span }: { span: InsightSpan }) => {
  const { t } = useTranslation();
  return (
    <QueryView query={useServiceQuery(loadInsights, span)}>
      {({ range, cycles, patterns, trends, doseChanges, labs }) => (
        // A selected value belongs to its range, so the cards start anew with another one.
        <Fragment key={range.startDate}>
          {cycles && <CycleLengthCard summary={cycles} />}
          <PatternSection summary={patterns} />
          <SectionHeader title={t('insights.trends.title')} />
          {trends.map((trend) => (
            <TrendCard key={trend.kind} trend={trend} doseChanges={doseChanges} />
          ))}
          {doseChanges.length > 0 && <DoseChangesCard doseChanges={doseChanges} />}
          <LabSection allSeries={labs} doseChanges={doseChanges} />
          <Hint text={t('insights.footnote')} />
        </Fragment>
      )}
    </QueryView>
  );
};
