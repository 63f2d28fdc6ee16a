import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../../components/Hint';
import { buildDisplayedSchedule } from '../../../domain/presets/buildSource';
import { getNextBreak } from '../../../domain/presets/cycleDates';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePhaseValues } from '../useFormValues';

export const BreakHint = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { setup, values, phase } = usePhaseValues();
  const schedule = buildDisplayedSchedule(values, setup);
  const isComplete = schedule?.kind === 'cyclic' && phase.activeDays > 0 && phase.breakDays > 0;
  const range = isComplete ? getNextBreak(schedule, setup.context.today) : null;
  if (range === null) return null;
  return (
    <Hint
      icon={CalendarCheck}
      text={t('routine.form.breakHint', {
        startDate: formatDate(range.startDate, 'long'),
        endDate: formatDate(range.endDate, 'long'),
      })}
    />
  );
};
