import { useServiceQuery } from '../../hooks/useServiceQuery';
import { previewSourceForm } from '../../services/routine/sourceForm';
import type { Occurrence } from '../../types/dose';
import { useFormValues } from './useFormValues';

/** The next dates that saving the form would give. Undefined until loaded, and empty for an invalid schedule. */
export const usePreview = (): Occurrence[] | undefined => {
  const { setup, values } = useFormValues();
  const { preset, context, edit } = setup;
  const query = useServiceQuery(previewSourceForm, values, { preset, context, edit });
  return query.hasFailed ? [] : query.data;
};
