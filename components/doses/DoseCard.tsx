import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { getStepPosition } from '../../domain/schedule/pack';
import { usesSite } from '../../domain/sites/siteKind';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServiceAction } from '../../hooks/useServiceAction';
import { completeDose } from '../../services/doses/recordDose';
import type { Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import { describeOccurrence, describeStepPosition } from '../../utils/describeOccurrence';
import { getSourceName } from '../../utils/sourceName';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { AddSiteRow } from '../sites/AddSiteRow';
import { getSourceAppearance } from '../sources/sourceAppearance';
import { Text } from '../Text';
import { DoseSheet } from './DoseSheet';
import { needsLateHint, isRecordable } from './doseState';
import { DoseStatusIcon } from './DoseStatusIcon';
import { useDoseConfirmation } from './useDoseConfirmation';
import { useDoseText } from './useDoseText';

/** In a narrower card, the Done button omits its icon so that a long name does not break mid-word. */
const MIN_WIDTH_FOR_ICON = 320;

type Props = {
  occurrence: Occurrence;
  context: ScheduleContext;
  /** Replaces the position in the pack, such as "Day 9 of 28". */
  position?: string | null;
};

export const DoseCard = ({ occurrence, context, position }: Props) => {
  const textContext = useDoseText();
  const { t } = textContext;
  const { runAction } = useServiceAction();
  const confirmOutcome = useDoseConfirmation();
  const [isSheetOpen, setIsSheetOpen] = useRetainedState(`doseSheet/${occurrence.id}`, false);
  const [wasDonePressed, setWasDonePressed] = useState(false);
  const { width, onLayout } = useMeasuredWidth(MIN_WIDTH_FOR_ICON);

  const { id, source, event } = occurrence;
  const name = getSourceName(source, t);
  const shownPosition = position ?? describeStepPosition(occurrence, getStepPosition(occurrence), t);
  const openSheet = () => setIsSheetOpen(true);

  const markDone = () =>
    runAction(async (services) => {
      setWasDonePressed(true);
      if ((await completeDose(services, id)) === 'completed') confirmOutcome(id, t('doses.toasts.done'));
    });

  const renderTrailing = () => {
    if (event) return <DoseStatusIcon outcome={event.status} replacesButton={wasDonePressed} />;
    if (!isRecordable(occurrence, context)) return null;
    const accessibilityLabel = t('doses.doneFor', { name });
    return (
      <Button
        isCompact
        icon={width < MIN_WIDTH_FOR_ICON ? undefined : Check}
        label={t('doses.done')}
        accessibilityLabel={accessibilityLabel}
        onPress={markDone}
      />
    );
  };

  const renderFooter = () => {
    if (needsLateHint(occurrence, context)) return <Text variant="secondary">{t('doses.lateHint')}</Text>;
    if (event?.status !== 'done' || event.site || !usesSite(source, occurrence)) return null;
    return <AddSiteRow source={source} event={event} onChooseOther={openSheet} />;
  };

  return (
    <>
      <View onLayout={onLayout}>
        <ListCard
          {...getSourceAppearance(source)}
          title={name}
          subtitle={describeOccurrence(occurrence, context.today, shownPosition, textContext)}
          trailing={renderTrailing()}
          onPress={openSheet}
        >
          {renderFooter()}
        </ListCard>
      </View>
      {isSheetOpen && (
        <DoseSheet occurrence={occurrence} context={context} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};
