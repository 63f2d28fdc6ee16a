import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { FormDateTimeField } from '../../../components/care/FormFields';
import { Chip, ChipGroup } from '../../../components/Chip';
import { CHECKUP_INTERVAL_MONTHS, CHECKUP_REMINDER_TIME } from '../../../constants/care';
import { MONTHS_PER_YEAR } from '../../../constants/time';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CheckupInput } from '../../../types/care';
import type { LocalDate } from '../../../types/time';
import { addLocalMonths } from '../../../utils/localDate';

/** The shortcuts count from `baseDate`. */
type Props = { baseDate: LocalDate };

export const NextDateField = ({ baseDate }: Props) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { control } = useFormContext<CheckupInput>();
  const { field } = useController({ control, name: 'nextDate' });

  const describeInterval = (monthCount: number) =>
    monthCount < MONTHS_PER_YEAR
      ? t('care.checkups.months', { count: monthCount })
      : t('care.checkups.years', { count: monthCount / MONTHS_PER_YEAR });

  return (
    <Card>
      <FormDateTimeField
        control={control}
        name="nextDate"
        mode="date"
        label={t('care.checkups.nextDate')}
        hint={t('care.checkups.nextDateHint', { time: formatTime(CHECKUP_REMINDER_TIME) })}
        isOptional
      />
      <ChipGroup>
        {CHECKUP_INTERVAL_MONTHS.map((monthCount) => {
          const date = addLocalMonths(baseDate, monthCount);
          return (
            <Chip
              key={monthCount}
              label={describeInterval(monthCount)}
              isSelected={date === field.value}
              onPress={() => field.onChange(date)}
            />
          );
        })}
      </ChipGroup>
    </Card>
  );
};
