import { Button } from '../../../components/Button';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { DateTimeField } from '../../../components/DateTimeField';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useToast } from '../../../hooks/useOverlay';
import { useServiceAction } from '../../../hooks/useServiceAction';
import {
  moveCycleStart,
  removeCycleStart,
  restoreCycleStart,
  reviewCycle,
} from '../../../services/cycle/cycleHistory';
import type { Cycle } from '../../../types/cycle';
import type { LocalDate } from '../../../types/time';
import { addLocalDays } from '../../../utils/localDate';

type Props = {
  cycle: Cycle;
  /** The start of the cycle before it, when that is loaded. */
  previousStartDate: LocalDate | undefined;
  onClose: () => void;
};

/** Moves or removes a start, and excludes a cycle. Each change is saved at once and can be undone. */
export const CycleSheet = ({ cycle, previousStartDate, onClose }: Props) => {
  const { t, formatter, today } = useCycleText();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  const { startDate, lengthDays } = cycle;

  const moveStart = (date: LocalDate) =>
    runAction(async (services) => {
      await moveCycleStart(services, startDate, date);
      showToast({
        message: t('cycle.history.startSaved'),
        onUndo: () => moveCycleStart(services, date, startDate),
      });
      onClose();
    });

  const removeStart = () =>
    runAction(async (services) => {
      const removedStart = await removeCycleStart(services, startDate);
      showToast({
        message: t('cycle.history.startRemoved'),
        onUndo: () => restoreCycleStart(services, removedStart),
      });
      onClose();
    });

  return (
    <Sheet
      title={t('cycle.history.sheetTitle', { date: formatter.formatNearDate(startDate, today) })}
      onClose={onClose}
    >
      <DateTimeField
        mode="date"
        label={t('cycle.history.startDate')}
        hint={t('cycle.history.startDateHint')}
        value={startDate}
        minimumDate={previousStartDate && addLocalDays(previousStartDate, 1)}
        maximumDate={lengthDays === null ? today : addLocalDays(startDate, lengthDays - 1)}
        onChange={moveStart}
      />
      <SwitchRow
        label={t('cycle.history.exclude')}
        hint={t('cycle.history.excludeHint')}
        value={cycle.reviewStatus === 'excluded'}
        onChange={(isExcluded) =>
          runAction((services) => reviewCycle(services, startDate, isExcluded ? 'excluded' : null))
        }
      />
      <Button label={t('cycle.history.removeStart')} variant="tonal" tone="bleeding" onPress={removeStart} />
    </Sheet>
  );
};
