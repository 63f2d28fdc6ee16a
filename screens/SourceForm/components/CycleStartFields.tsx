import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { DateTimeField } from '../../../components/DateTimeField';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { findUnconfirmedChange } from '../../../domain/presets/cycleDates';
import { getDayNumber } from '../../../domain/schedule/pack';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CyclicSchedule } from '../../../types/schedule';
import type { LocalDate } from '../../../types/time';
import { addLocalDays, countDaysBetween } from '../../../utils/localDate';
import { isPackType } from '../../../utils/scheduleShape';
import { usePhaseValues } from '../useFormValues';

const toChangeStatus = (isDone: boolean | null) => {
  if (isDone === null) return null;
  return isDone ? 'done' : 'due';
};

/** Day 1 of a pack or a cycle, entered as a date or as "today is day N". */
export const CycleStartFields = ({ schedule }: { schedule: CyclicSchedule }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { setup, values, errors, phase, phaseErrors, updatePhase, updateValues } = usePhaseValues();
  const { type } = setup.preset;
  const { today } = setup.context;
  const { anchorDate, lengthDays } = schedule;
  const movesPhaseStart = phase.anchorDate === null;
  const allowsFutureDate = setup.edit === null || (values.isCorrection && movesPhaseStart);
  const isNewWornPack = setup.edit === null && (type === 'ring' || type === 'patch');
  const unconfirmedChange = isNewWornPack ? findUnconfirmedChange(schedule, today) : null;

  const changeDate = (date: LocalDate) => {
    updatePhase(movesPhaseStart ? { startDate: date } : { anchorDate: date });
    // The first ring or patch was recorded on the start date, so a corrected start moves that record.
    const lastDoneDate = values.lastDoneDate === anchorDate && date <= today ? date : values.lastDoneDate;
    updateValues({ typedDayNumber: null, isLatestChangeDone: null, lastDoneDate });
  };

  const changeDayNumber = (dayNumber: number) => {
    if (dayNumber >= 1 && dayNumber <= lengthDays) changeDate(addLocalDays(today, 1 - dayNumber));
    else updateValues({ typedDayNumber: dayNumber });
  };

  return (
    <>
      <DateTimeField
        mode="date"
        label={t(`routine.form.cycleStart.${isPackType(type) ? type : 'sequence'}`)}
        value={anchorDate}
        maximumDate={allowsFutureDate ? undefined : today}
        onChange={changeDate}
        error={phaseErrors?.startDate?.message}
      />
      {anchorDate > today ? (
        <Text variant="secondary">
          {t('routine.status.startsIn', { count: countDaysBetween(today, anchorDate) })}
        </Text>
      ) : (
        <Stepper
          label={t('routine.form.dayNumber')}
          value={values.typedDayNumber ?? getDayNumber(schedule, today)}
          minimum={1}
          maximum={lengthDays}
          onChange={changeDayNumber}
          error={errors.typedDayNumber?.message}
        />
      )}
      {unconfirmedChange && (
        <ChoiceChips
          label={t(
            `routine.form.latestChange.${unconfirmedChange.action === 'remove' ? 'removal' : 'change'}`,
            {
              date: formatDate(unconfirmedChange.date, 'longWithWeekday'),
            },
          )}
          choices={[
            { value: 'done', label: t('routine.form.latestChange.done') },
            { value: 'due', label: t('routine.form.latestChange.due') },
          ]}
          value={toChangeStatus(values.isLatestChangeDone)}
          onChange={(answer) => updateValues({ isLatestChangeDone: answer === 'done' })}
          error={errors.isLatestChangeDone?.message}
        />
      )}
    </>
  );
};
