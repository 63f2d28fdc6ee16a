import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { WEEKDAYS } from '../../../constants/time';
import { listWeekdays } from '../../../domain/calendar/monthGrid';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Weekday } from '../../../types/time';
import { usePhaseValues } from '../useFormValues';

export const WeekdayField = ({ phaseIndex }: { phaseIndex: number }) => {
  const { t } = useTranslation();
  const { firstWeekday, formatWeekday } = useFormatter();
  const { phase, phaseErrors, updatePhase } = usePhaseValues(phaseIndex);

  const toggleWeekday = (weekday: Weekday) =>
    updatePhase({
      weekdays: phase.weekdays.includes(weekday)
        ? phase.weekdays.filter((other) => other !== weekday)
        : WEEKDAYS.filter((other) => other === weekday || phase.weekdays.includes(other)),
    });

  return (
    <>
      <Text variant="cardTitle">{t('routine.form.weekdays')}</Text>
      <ChipGroup>
        {listWeekdays(firstWeekday).map((weekday) => (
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
