import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LabReportInput } from '../../types/care';
import { FormDateTimeField } from './FormFields';

/** It must be inside the FormProvider of a LabReportInput. */
export const DrawTimeField = () => {
  const { t } = useTranslation();
  const { control } = useFormContext<LabReportInput>();
  return (
    <FormDateTimeField
      control={control}
      name="drawTime"
      mode="time"
      label={t('care.labs.drawTime')}
      hint={t('care.labs.drawTimeHint')}
      isOptional
    />
  );
};
