import { useState } from 'react';
import { recordDeviceRemoval, recordDeviceReplacement } from '../../services/doses/recordChange';
import type { Source } from '../../types/source';
import type { Instant, LocalDate, LocalDateTime } from '../../types/time';
import { getDatePart } from '../../utils/localDate';
import { getSourceName } from '../../utils/sourceName';
import { toInstant, toLocalDateTime } from '../../utils/timeZone';
import { Button } from '../Button';
import { DateTimeField } from '../DateTimeField';
import { Hint } from '../Hint';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { DoseTimeFields } from './DoseTimeFields';
import { LifetimeChips } from './LifetimeChips';
import { useDoseConfirmation } from './useDoseConfirmation';
import { useDoseForm } from './useDoseForm';
import { useDoseText } from './useDoseText';

export type DeviceOutcome = 'replaced' | 'removed';

type Props = {
  source: Source;
  initialOutcome?: DeviceOutcome;
  initialDoneAt?: Instant | null;
  onClose: () => void;
};

/** Records that an implant or IUD was replaced, with its next date, or removed. */
export const DeviceChangeSheet = ({ source, initialOutcome = 'replaced', initialDoneAt, onClose }: Props) => {
  const { t, deviceTimeZone, now } = useDoseText();
  const confirmOutcome = useDoseConfirmation();
  const [outcome, setOutcome] = useState(initialOutcome);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const { values, updateValues, isDirty, getError, submit, isSubmitting } = useDoseForm<{
    dateTime: LocalDateTime;
    nextDueDate: LocalDate | null;
  }>(
    `deviceChange/${source.id}`,
    { dateTime: toLocalDateTime(initialDoneAt ?? now, deviceTimeZone), nextDueDate: null },
    onClose,
  );
  const { dateTime, nextDueDate } = values;

  const saveChange = () => {
    setHasTriedToSave(true);
    const doneAt = toInstant(dateTime, deviceTimeZone);
    const message = t('doses.toasts.recorded');
    if (outcome === 'removed') {
      submit(async (services) =>
        confirmOutcome(await recordDeviceRemoval(services, source.id, { doneAt }), message),
      );
    } else if (nextDueDate) {
      submit(async (services) =>
        confirmOutcome(await recordDeviceReplacement(services, source.id, { doneAt, nextDueDate }), message),
      );
    }
  };

  return (
    <Sheet title={getSourceName(source, t)} isDirty={isDirty} onClose={onClose}>
      <SegmentedControl<DeviceOutcome>
        label={t('doses.device.outcome')}
        choices={[
          { value: 'replaced', label: t('doses.device.replaced') },
          { value: 'removed', label: t('doses.device.removed') },
        ]}
        value={outcome}
        onChange={setOutcome}
      />
      <DoseTimeFields
        value={dateTime}
        error={getError('dateTime')}
        onChange={(value) => updateValues({ dateTime: value })}
      />
      {outcome === 'removed' ? (
        <Hint text={t('doses.device.removedHint')} />
      ) : (
        <>
          <DateTimeField
            mode="date"
            label={t('doses.device.nextDate')}
            hint={t('doses.device.nextDateHint')}
            value={nextDueDate}
            error={hasTriedToSave && !nextDueDate ? t('doses.errors.nextDateRequired') : getError('nextDate')}
            onChange={(date) => updateValues({ nextDueDate: date })}
          />
          <LifetimeChips
            fromDate={getDatePart(dateTime)}
            value={nextDueDate}
            onChange={(date) => updateValues({ nextDueDate: date })}
          />
        </>
      )}
      <Button label={t('common.save')} isBusy={isSubmitting} onPress={saveChange} />
    </Sheet>
  );
};
