import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadLabTests } from '../../services/care/labs';
import type { LabReportInput, LabRow } from '../../types/care';
import { Button } from '../Button';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { DrawTimeField } from './DrawTimeField';
import { FormDateTimeField, useErrorText } from './FormFields';
import { LabRowEditor } from './LabRowEditor';

export const BLANK_LAB_ROW: LabRow = { test: '', value: '', unit: '', range: '' };

/** The date, draw time and rows of one report. It must be inside the FormProvider of a LabReportInput. */
export const LabReportFields = () => {
  const { t } = useTranslation();
  const today = useToday();
  const { control, formState } = useFormContext<LabReportInput>();
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });
  const { data: knownTests } = useServiceQuery(loadLabTests);
  const rowsError = useErrorText(formState.errors.rows?.root ?? formState.errors.rows);

  return (
    <>
      <Card>
        <FormDateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('common.date')}
          maximumDate={today}
        />
        <DrawTimeField />
      </Card>
      {fields.map((row, index) => (
        <LabRowEditor
          key={row.id}
          index={index}
          knownTests={knownTests}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <FieldError message={rowsError} />
      <Button
        label={t('care.labs.addRow')}
        icon={Plus}
        variant="tonal"
        onPress={() => append(BLANK_LAB_ROW)}
      />
    </>
  );
};
