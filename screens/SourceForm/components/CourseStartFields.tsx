import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/DateTimeField';
import { FieldError } from '../../../components/FieldError';
import { FieldRow } from '../../../components/FieldRow';
import { Text } from '../../../components/Text';
import { getCourseValues, listCourseTimes } from '../../../domain/presets/phaseValues';
import { usePhaseValues } from '../useFormValues';

/** PEP runs for 28 days from its first dose, whose time is also the first time of each day. */
export const CourseStartFields = () => {
  const { t } = useTranslation();
  const { phase, phaseErrors, updatePhase } = usePhaseValues();
  const { startDate, startTime, times } = phase;
  return (
    <>
      <FieldRow>
        <DateTimeField
          mode="date"
          label={t('routine.form.course.firstDate')}
          value={startDate}
          onChange={(date) => updatePhase(getCourseValues(date, startTime))}
        />
        <DateTimeField
          mode="time"
          label={t('routine.form.course.firstTime')}
          value={startTime}
          onChange={(time) =>
            updatePhase({ ...getCourseValues(startDate, time), times: listCourseTimes(time) })
          }
        />
      </FieldRow>
      {phase.rhythm === 'twiceDailyCourse' && (
        <DateTimeField
          mode="time"
          label={t('routine.form.course.secondTime')}
          value={times.find((time) => time !== startTime) ?? startTime}
          onChange={(time) => updatePhase({ times: [startTime, time] })}
        />
      )}
      <FieldError message={phaseErrors?.times?.message} />
      <Text variant="secondary">{t('routine.form.course.hint')}</Text>
    </>
  );
};
