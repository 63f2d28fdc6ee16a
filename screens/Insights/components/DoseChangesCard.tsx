import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import type { DoseChange } from '../../../types/insights';
import { joinParts } from '../../../utils/joinParts';
import { describeDoseChange } from '../describeDoseChange';

/** Names the markers of the charts, newest first. */
export const DoseChangesCard = ({ doseChanges }: { doseChanges: DoseChange[] }) => {
  const { t } = useTranslation();
  const { formatNearDate } = useFormatter();
  const today = useToday();
  return (
    <Card title={t('insights.doseChanges.title')}>
      {[...doseChanges].reverse().map((change, index) => (
        <ChartLegend
          key={index}
          text={joinParts([formatNearDate(change.date, today), describeDoseChange(change, t)])}
          color="therapy"
          isDiamond
        />
      ))}
    </Card>
  );
};
