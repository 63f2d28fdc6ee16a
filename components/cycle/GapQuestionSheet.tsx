import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { reviewCycle } from '../../services/cycle/cycleHistory';
import { loadCycleOverview } from '../../services/cycle/readCycleOverview';
import type { CycleReviewStatus } from '../../types/cycle';
import { addLocalDays } from '../../utils/localDate';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useCycleText } from './useCycleText';

/** Asks about a cycle that probably holds an unlogged bleeding. It closes when no question is left. */
export const GapQuestionSheet = ({ onClose }: { onClose: () => void }) => {
  const { t, term, formatter, today } = useCycleText();
  const navigation = useNavigation();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  const { data: overview, hasFailed } = useServiceQuery(loadCycleOverview);
  const gap = overview?.suspectedGap;
  const isFinished = gap === null || hasFailed;

  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (isFinished) closeSheet();
  }, [isFinished]);

  if (!gap) return null;

  const answerQuestion = (status: CycleReviewStatus) =>
    runAction(async (services) => {
      await reviewCycle(services, gap.startDate, status);
      showToast({
        message: t(`cycle.gap.${status}`),
        onUndo: () => reviewCycle(services, gap.startDate, null),
      });
    });

  const addMissingDays = () => {
    onClose();
    navigation.navigate('BleedingEditor', {
      date: addLocalDays(gap.startDate, Math.round(gap.lengthDays / 2)),
    });
  };

  return (
    <Sheet title={t('cycle.gap.title', { term })} onClose={onClose}>
      <Text color="secondaryText">
        {t('cycle.gap.message', {
          date: formatter.formatNearDate(gap.startDate, today),
          lengthDays: gap.lengthDays,
        })}
      </Text>
      <Button label={t('cycle.gap.add')} onPress={addMissingDays} />
      <Button label={t('cycle.gap.keep')} variant="tonal" onPress={() => answerQuestion('kept')} />
      <Button label={t('cycle.gap.exclude')} variant="tonal" onPress={() => answerQuestion('excluded')} />
    </Sheet>
  );
};
