import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useLockDraft, useSaveDraftOnLock } from './useLockDraft';

/** Puts a form's unsaved values back after locking and unlocking. `name` must be unique within the screen. */
export const useRetainedForm = <Values extends FieldValues>(
  name: string,
  { getValues, reset }: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>,
): void => {
  const draft = useLockDraft<Values>(name);
  useSaveDraftOnLock(name, () => getValues());

  useEffect(() => {
    if (draft) reset(draft.value, { keepDefaultValues: true });
  }, [draft, reset]);
};
