import { useState } from 'react';
import { useToast } from '../../hooks/useOverlay';
import { setOneOffReminder, startOnDemandDose } from '../../services/doses/onDemand';
import type { SourceSummary } from '../../types/dose';
import { getSourceName } from '../../utils/sourceName';
import { MILLISECONDS_PER_HOUR, toInstant, toLocalDateTime } from '../../utils/timeZone';
import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { DoseTimeFields } from './DoseTimeFields';
import { useDoseConfirmation } from './useDoseConfirmation';
import { useDoseForm } from './useDoseForm';
import { useDoseText } from './useDoseText';

type Props = { summary: SourceSummary; onClose: () => void };

/** Records an on-demand dose at another time than now, or sets its one-off reminder. */
export const OnDemandSheet = ({ summary: { source, oneOffReminderAt }, onClose }: Props) => {
  const { t, deviceTimeZone, now } = useDoseText();
  const showToast = useToast();
  const confirmOutcome = useDoseConfirmation();
  const [purpose, setPurpose] = useState<'record' | 'reminder'>(
    oneOffReminderAt === null ? 'record' : 'reminder',
  );
  const { values, updateValues, isDirty, getError, submit, isSubmitting } = useDoseForm(
    `onDemand/${source.id}`,
    {
      record: toLocalDateTime(now, deviceTimeZone),
      reminder: toLocalDateTime(oneOffReminderAt ?? now + MILLISECONDS_PER_HOUR, deviceTimeZone),
    },
    onClose,
  );
  const name = getSourceName(source, t);

  const saveTime = () =>
    submit(async (services) => {
      const instant = toInstant(values[purpose], deviceTimeZone);
      if (purpose === 'record') {
        confirmOutcome(
          await startOnDemandDose(services, source.id, { doneAt: instant }),
          t('doses.toasts.recorded'),
        );
      } else {
        await setOneOffReminder(services, source.id, instant);
        showToast({ message: t('doses.onDemand.reminderSet') });
      }
    });

  return (
    <Sheet title={name} isDirty={isDirty} onClose={onClose}>
      <SegmentedControl<typeof purpose>
        label={name}
        choices={[
          { value: 'record', label: t('doses.onDemand.earlier') },
          { value: 'reminder', label: t('doses.onDemand.remind') },
        ]}
        value={purpose}
        onChange={(nextPurpose) => {
          setPurpose(nextPurpose);
          updateValues({});
        }}
      />
      <DoseTimeFields
        purpose={purpose}
        value={values[purpose]}
        error={getError('dateTime')}
        onChange={(dateTime) => updateValues({ [purpose]: dateTime })}
      />
      <Button label={t('common.save')} isBusy={isSubmitting} onPress={saveTime} />
      {purpose === 'reminder' && oneOffReminderAt !== null && (
        <Button
          variant="tonal"
          label={t('doses.onDemand.removeReminder')}
          onPress={() => submit((services) => setOneOffReminder(services, source.id, null))}
        />
      )}
    </Sheet>
  );
};
