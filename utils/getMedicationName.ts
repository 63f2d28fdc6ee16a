import { medicationNames as germanNames } from '../assets/locales/de/medicationNames';
import { medicationNames as spanishNames } from '../assets/locales/es/medicationNames';
import type { MedicationName } from '../constants/medicationNames';

const NAMES_BY_LANGUAGE: Partial<Record<string, Record<MedicationName, string>>> = {
  de: germanNames,
  es: spanishNames,
};

export const getMedicationName = (englishName: MedicationName, language: string): string =>
  NAMES_BY_LANGUAGE[language]?.[englishName] ?? englishName;
