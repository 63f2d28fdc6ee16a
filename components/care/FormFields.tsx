import type { ParseKeys } from 'i18next';
import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../DateTimeField';
import { TextField } from '../TextField';

type FieldProps<Values extends FieldValues> = { control: Control<Values>; name: FieldPath<Values> };

type BoundProps = 'value' | 'onChange' | 'onChangeText' | 'onClear' | 'error';

/** The messages of the schemas in domain/care are translation keys. */
export const useErrorText = (error: { message?: string } | undefined): string | undefined => {
  const { t } = useTranslation();
  return error?.message ? t(error.message as Extract<ParseKeys, `care.errors.${string}`>) : undefined;
};

export const FormTextField = <Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldProps<Values> & Omit<ComponentProps<typeof TextField>, BoundProps>) => {
  const { field, fieldState } = useController({ control, name });
  const error = useErrorText(fieldState.error);
  return <TextField {...props} value={field.value} onChangeText={field.onChange} error={error} />;
};

export const FormDateTimeField = <Values extends FieldValues>({
  control,
  name,
  isOptional = false,
  ...props
}: FieldProps<Values> &
  Omit<ComponentProps<typeof DateTimeField>, BoundProps> & { isOptional?: boolean }) => {
  const { field, fieldState } = useController({ control, name });
  const error = useErrorText(fieldState.error);
  const onClear = isOptional ? () => field.onChange(null) : undefined;
  return (
    <DateTimeField {...props} value={field.value} onChange={field.onChange} onClear={onClear} error={error} />
  );
};
