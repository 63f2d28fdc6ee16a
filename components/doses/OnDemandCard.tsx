import { useState } from 'react';
import { useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import { addOnDemandDay } from '../../services/doses/onDemand';
import type { SourceSummary } from '../../types/dose';
import { formatInstant, type DoseTextContext } from '../../utils/describeOccurrence';
import { getSourceName } from '../../utils/sourceName';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { getSourceAppearance } from '../sources/sourceAppearance';
import { OnDemandButton } from './OnDemandButton';
import { OnDemandSheet } from './OnDemandSheet';
import { useDoseText } from './useDoseText';

const describeOnDemand = (
  { lastDone, nextOccurrence, oneOffReminderAt }: SourceSummary,
  context: DoseTextContext,
): string => {
  const { t } = context;
  const nextAt = oneOffReminderAt ?? nextOccurrence?.dueAt;
  const lines = [
    lastDone?.doneAt && t('doses.onDemand.last', { dateTime: formatInstant(lastDone.doneAt, context) }),
    nextAt && t('doses.onDemand.next', { dateTime: formatInstant(nextAt, context) }),
  ];
  return lines.filter(Boolean).join('\n') || t('doses.onDemand.never');
};

/** 2-1-1 PrEP, Doxy-PEP or an as-needed medication. */
export const OnDemandCard = ({ summary }: { summary: SourceSummary }) => {
  const textContext = useDoseText();
  const { t } = textContext;
  const { runAction } = useServiceAction();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { source, canAddDay } = summary;
  const name = getSourceName(source, t);
  const addDayLabel = t('doses.onDemand.addDay');

  const addDay = () =>
    runAction(async (services) => {
      await addOnDemandDay(services, source.id);
      showToast({ message: t('doses.onDemand.dayAdded') });
    });

  return (
    <>
      <ListCard
        {...getSourceAppearance(source)}
        title={name}
        subtitle={describeOnDemand(summary, textContext)}
        trailing={!canAddDay && <OnDemandButton summary={summary} />}
        onPress={() => setIsSheetOpen(true)}
      >
        {canAddDay && (
          <Button
            isCompact
            variant="tonal"
            label={addDayLabel}
            accessibilityLabel={`${addDayLabel}, ${name}`}
            onPress={addDay}
          />
        )}
      </ListCard>
      {isSheetOpen && <OnDemandSheet summary={summary} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};
