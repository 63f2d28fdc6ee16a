import type { TFunction } from 'i18next';
import type { DoseChange } from '../../types/insights';
import { getSourceName } from '../../utils/sourceName';

export const describeDoseChange = (
  { source, kind, dose, previousDose }: DoseChange,
  t: TFunction,
): string => {
  const key = kind === 'changed' && (dose === '' || previousDose === '') ? 'changedTo' : kind;
  return t(`insights.doseChanges.${key}`, { name: getSourceName(source, t), dose, previousDose });
};
