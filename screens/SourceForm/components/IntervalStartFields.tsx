import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/DateTimeField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import type { LocalDate } from '../../../types/time';
import { getEarlierDate } from '../../../utils/localDate';
import { usePhaseValues } from '../useFormValues';

/** `nextDueDate` is the first date of the preview, which follows the last recorded dose until another is picked. */
export const IntervalStartFields = ({ nextDueDate }: { nextDueDate: LocalDate | undefined }) => {
  const { t } = useTranslation();
  const { setup, values, phase, phaseErrors, updatePhase, updateValues } = usePhaseValues();
  const { today } = setup.context;

  // A series that began with the recorded dose moves with it.
  const correctLastDate = (lastDoneDate: LocalDate) => {
    if (values.lastDoneDate === (phase.anchorDate ?? phase.startDate))
      updatePhase({ anchorDate: lastDoneDate });
    updateValues({ lastDoneDate });
  };

  if (setup.edit !== null) {
    return (
      <>
        {values.isCorrection && values.lastDoneDate !== null && (
          <DateTimeField
            mode="date"
            label={t('routine.form.intervalStart.lastDate')}
            value={values.lastDoneDate}
            maximumDate={today}
            onChange={correctLastDate}
          />
        )}
        <DateTimeField
          mode="date"
          label={t('routine.form.intervalStart.nextDate')}
          value={nextDueDate ?? phase.anchorDate ?? phase.startDate}
          minimumDate={values.isCorrection ? undefined : today}
          onChange={(anchorDate) => updatePhase({ anchorDate })}
          error={phaseErrors?.startDate?.message}
        />
      </>
    );
  }

  const selectKnownDate = (knownDate: 'next' | 'last') => {
    if (knownDate === 'last') updatePhase({ startDate: getEarlierDate(phase.startDate, today) });
    updateValues({ isStartDone: knownDate === 'last' });
  };

  return (
    <>
      <Text variant="label">{t('routine.form.intervalStart.question')}</Text>
      <SegmentedControl
        label={t('routine.form.intervalStart.question')}
        choices={[
          { value: 'next', label: t('routine.form.intervalStart.next') },
          { value: 'last', label: t('routine.form.intervalStart.last') },
        ]}
        value={values.isStartDone ? 'last' : 'next'}
        onChange={selectKnownDate}
      />
      <DateTimeField
        mode="date"
        label={t(`routine.form.intervalStart.${values.isStartDone ? 'lastDate' : 'nextDate'}`)}
        value={phase.startDate}
        maximumDate={values.isStartDone ? today : undefined}
        onChange={(startDate) => updatePhase({ startDate })}
      />
    </>
  );
};
