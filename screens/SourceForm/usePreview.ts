import { useServiceQuery } from '../../hooks/useServiceQuery';
import { previewSourceForm } from '../../services/routine/sourceForm';
import type { Occurrence } from '../../types/dose';
import { useFormValues } from './useFormValues';

/** The next dates that saving the form would give. Empty while the schedule is incomplete or invalid. */
export const usePreview = (): Occurrence[] => {
  const { setup, values } = useFormValues();
  const { preset, context, edit } = setup;
  return useServiceQuery(previewSourceForm, values, { preset, context, edit }).data ?? [];
};
