import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PremiumGate } from '../../components/premium/PremiumGate';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { usePremium } from '../../hooks/usePremium';
import { INSIGHT_SPANS, type InsightSpan } from '../../types/insights';
import { InsightList } from './components/InsightList';

export const InsightsScreen = () => {
  const { t } = useTranslation();
  const { data: premium } = usePremium();
  const [span, setSpan] = useState<InsightSpan>('sixMonths');

  const spanControl = (
    <SegmentedControl
      label={t('insights.span')}
      choices={INSIGHT_SPANS.map((value) => ({ value, label: t(`insights.spans.${value}`) }))}
      value={span}
      onChange={setSpan}
    />
  );

  return (
    <Screen header={<StackHeader title={t('insights.title')} />} hero={premium?.isActive && spanControl}>
      <PremiumGate feature="insights">
        <InsightList span={span} />
      </PremiumGate>
    </Screen>
  );
};
