import { useTranslation } from 'react-i18next';
import { useServiceAction } from '../../hooks/useServiceAction';
import { startOnDemandDose } from '../../services/doses/onDemand';
import type { SourceSummary } from '../../types/dose';
import { getSourceName } from '../../utils/sourceName';
import { Button } from '../Button';
import { useDoseConfirmation } from './useDoseConfirmation';

/** Records an on-demand dose now. For 2-1-1, that starts the reminders of the course. */
export const OnDemandButton = ({ summary: { source, phase } }: { summary: SourceSummary }) => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const confirmOutcome = useDoseConfirmation();
  const startsCourse = phase.schedule.kind === 'onDemand' && phase.schedule.additionalDoseCount > 0;
  const label = t(startsCourse ? 'doses.onDemand.start' : 'doses.onDemand.take');

  const startDose = () =>
    runAction(async (services) =>
      confirmOutcome(await startOnDemandDose(services, source.id), t('doses.toasts.done')),
    );

  return (
    <Button
      isCompact
      variant="tonal"
      label={label}
      accessibilityLabel={`${label}, ${getSourceName(source, t)}`}
      onPress={startDose}
    />
  );
};
