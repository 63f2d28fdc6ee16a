import { MEDICATION_NAMES } from '../../constants/medicationNames';
import { normalizeSearchText } from '../../utils/normalizeSearchText';

const MAX_RESULT_COUNT = 5;

/** Ignores case and accents. Names that start with `query` come first. */
export const searchMedicationNames = (query: string): string[] => {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return [];
  const matches = MEDICATION_NAMES.map((name) => ({
    name,
    matchIndex: normalizeSearchText(name).indexOf(normalizedQuery),
  })).filter(({ matchIndex }) => matchIndex >= 0);
  return [
    ...matches.filter(({ matchIndex }) => matchIndex === 0),
    ...matches.filter(({ matchIndex }) => matchIndex > 0),
  ]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ name }) => name);
};
