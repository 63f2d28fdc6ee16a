import { MEDICATION_NAMES } from '../../constants/medicationNames';
import { getMedicationName } from '../../utils/getMedicationName';
import { normalizeSearchText } from '../../utils/normalizeSearchText';

const MAX_RESULT_COUNT = 5;

/** Ignores case and accents. Names that start with `query` come first. */
export const searchMedicationNames = (query: string, language: string): string[] => {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return [];
  // Two English names can have one translation, such as Acetaminophen and Paracetamol.
  const names = new Set(MEDICATION_NAMES.map((name) => getMedicationName(name, language)));
  const matches = [...names]
    .map((name) => ({
      name,
      matchIndex: normalizeSearchText(name).indexOf(normalizedQuery),
    }))
    .filter(({ matchIndex }) => matchIndex >= 0);
  return [
    ...matches.filter(({ matchIndex }) => matchIndex === 0),
    ...matches.filter(({ matchIndex }) => matchIndex > 0),
  ]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ name }) => name);
};
