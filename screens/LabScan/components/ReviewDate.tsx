import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { FormDateTimeField } from '../../../components/care/FormFields';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import type { LabReportInput } from '../../../types/care';
import type { LocalDate } from '../../../types/time';

/** `dates` are the readings of the printed date. With two, the user has to choose. */
export const ReviewDate = ({ dates }: { dates: LocalDate[] }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useFormatter();
  const { control } = useFormContext<LabReportInput>();
  const { field } = useController({ control, name: 'date' });

  return (
    <Card>
      {dates.length > 1 && (
        <ChoiceChips
          label={t('scan.review.dateAmbiguous')}
          choices={dates.map((date) => ({ value: date, label: formatDate(date) }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('common.date')}
        maximumDate={today}
        hint={dates.length === 0 && !field.value ? t('scan.review.dateMissing') : undefined}
      />
    </Card>
  );
};
