import type { BleedingLevel } from '../types/cycle';
import type { JournalValues, Mucus, OvulationTest } from '../types/journal';
import type { TemperatureUnit } from '../types/preferences';

export const MOOD_LEVELS = [1, 2, 3, 4, 5] as const;
export const LIBIDO_LEVELS = [0, 1, 2, 3] as const;
export const MAX_PAIN = 10;

export const BLEEDING_LEVELS: readonly BleedingLevel[] = ['spotting', 'light', 'medium', 'heavy'];
export const MUCUS_TYPES: readonly Mucus[] = ['dry', 'sticky', 'creamy', 'watery', 'eggWhite'];
export const OVULATION_TESTS: readonly OvulationTest[] = ['neg', 'pos', 'peak'];

export const TEMPERATURE_LIMITS: Record<TemperatureUnit, { min: number; max: number }> = {
  celsius: { min: 34, max: 42 },
  fahrenheit: { min: 93, max: 108 },
};

export const BODY_SIGNS = [
  'cramps',
  'headache',
  'tired',
  'bloating',
  'tenderChest',
  'nausea',
  'backPain',
  'acne',
  'cravings',
  'migraine',
  'dizziness',
  'digestion',
  'poorSleep',
  'nightSweats',
  'jointPain',
  'brainFog',
  'dryness',
  'palpitations',
] as const;
export type BodySign = (typeof BODY_SIGNS)[number];

/** The signs that are offered before "More". */
export const COMMON_BODY_SIGNS: readonly BodySign[] = BODY_SIGNS.slice(0, 6);
export const MENOPAUSE_BODY_SIGNS: readonly BodySign[] = [
  'nightSweats',
  'poorSleep',
  'jointPain',
  'brainFog',
  'dryness',
  'palpitations',
];

export const MAX_LABEL_LENGTH = 40;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_QUERY_LENGTH = 100;

export const EMPTY_JOURNAL_VALUES: JournalValues = {
  mood: null,
  pain: null,
  libido: null,
  sex: null,
  bodySigns: [],
  basalTemp: null,
  mucus: null,
  ovulationTest: null,
  tags: [],
  note: '',
};
