import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DURATION_MINUTES } from '../../constants/schedule';
import { DoseError } from '../../domain/doses/errors';
import { SourceError } from '../../domain/sources/errors';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServiceAction } from '../../hooks/useServiceAction';
import type { Services } from '../../services/createServices';

const FIELD_BY_ERROR_CODE = {
  futureTime: 'dateTime',
  pastTime: 'dateTime',
  beforePreviousDose: 'dateTime',
  invalidDuration: 'duration',
  dueDateNotAfterChange: 'nextDate',
} as const;

type FieldErrorCode = keyof typeof FIELD_BY_ERROR_CODE;
type FieldName = (typeof FIELD_BY_ERROR_CODE)[FieldErrorCode];

const isFieldErrorCode = (code: string): code is FieldErrorCode => code in FIELD_BY_ERROR_CODE;

/**
 * The state of a sheet that records a dose. The services validate; their refusals appear at the fields.
 * `formName` identifies the values that survive the app lock.
 */
export const useDoseForm = <Values extends object>(
  formName: string,
  defaultValues: Values,
  onClose: () => void,
) => {
  const { t } = useTranslation();
  const { runAction, isRunning } = useServiceAction();
  const [initialValues] = useState(defaultValues);
  const [values, setValues] = useRetainedState(formName, defaultValues);
  const [errorCode, setErrorCode] = useState<FieldErrorCode | null>(null);

  const isChanged = (name: keyof Values): boolean => values[name] !== initialValues[name];

  const updateValues = (changes: Partial<Values>) => {
    setErrorCode(null);
    setValues((previousValues) => ({ ...previousValues, ...changes }));
  };

  const getError = (field: FieldName): string | undefined =>
    errorCode && FIELD_BY_ERROR_CODE[errorCode] === field
      ? t(`doses.errors.${errorCode}`, { maximum: MAX_DURATION_MINUTES })
      : undefined;

  /** Closes the sheet when `save` succeeds. Otherwise the values stay. */
  const submit = (save: (services: Services) => Promise<unknown>) =>
    runAction(async (services) => {
      try {
        await save(services);
        onClose();
      } catch (error) {
        const isRefusal = error instanceof DoseError || error instanceof SourceError;
        if (!isRefusal || !isFieldErrorCode(error.code)) throw error;
        setErrorCode(error.code);
      }
    });

  const isDirty = (Object.keys(values) as (keyof Values)[]).some(isChanged);
  return { values, updateValues, isChanged, isDirty, getError, submit, isSubmitting: isRunning };
};
