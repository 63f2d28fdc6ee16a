import { useState } from 'react';
import { Button } from '../../../components/Button';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { DateTimeField } from '../../../components/DateTimeField';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../hooks/useOverlay';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { forceCycleStart } from '../../../services/cycle/cycleHistory';

export const AddStartSheet = ({ onClose }: { onClose: () => void }) => {
  const { t, today } = useCycleText();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  const [date, setDate] = useState(today);

  const saveStart = () =>
    runAction(async (services) => {
      await forceCycleStart(services, date);
      showToast({ message: t('cycle.history.startSaved') });
      onClose();
    });

  return (
    <Sheet title={t('cycle.history.addStart')} onClose={onClose}>
      <DateTimeField
        mode="date"
        label={t('cycle.history.startDate')}
        hint={t('cycle.history.addStartHint')}
        value={date}
        maximumDate={today}
        onChange={setDate}
      />
      <Button label={t('common.save')} onPress={saveStart} />
    </Sheet>
  );
};
