import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useLockDraft } from './useLockDraft';

/** Puts a form's unsaved values back after locking and unlocking. `name` must be unique within the screen. */
export const useRetainedForm = <Values extends FieldValues>(
  name: string,
  { getValues, reset }: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>,
): void => {
  const draft = useLockDraft(name, () => getValues());

  useEffect(() => {
    if (draft) reset(draft, { keepDefaultValues: true });
  }, [draft, reset]);
};
