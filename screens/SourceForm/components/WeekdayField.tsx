import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Weekday } from '../../../types/time';
import { sortWeekdays } from '../../../utils/describeSchedule';
import { usePhaseValues } from '../useFormValues';

const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];

export const WeekdayField = ({ phaseIndex }: { phaseIndex: number }) => {
  const { t } = useTranslation();
  const { firstWeekday, formatWeekday } = useFormatter();
  const { phase, phaseErrors, updatePhase } = usePhaseValues(phaseIndex);

  const toggleWeekday = (toggled: Weekday) =>
    updatePhase({ weekdays: WEEKDAYS.filter((day) => phase.weekdays.includes(day) !== (day === toggled)) });

  return (
    <>
      <Text variant="cardTitle">{t('routine.form.weekdays')}</Text>
      <ChipGroup>
        {sortWeekdays(WEEKDAYS, firstWeekday).map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'shortWeekday')}
            accessibilityLabel={formatWeekday(weekday, 'weekday')}
            isSelected={phase.weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
      <FieldError message={phaseErrors?.weekdays?.message} />
    </>
  );
};
