import type { SourceDetails } from '../types/source';
import type { PhaseValues, Rhythm } from '../types/sourceForm';
import type { MedicationName } from './medicationNames';

export type Preset = Pick<SourceDetails, 'type' | 'purpose' | 'form'> & {
  /** With more than one, none is preselected. */
  rhythms: readonly Rhythm[];
  /** A preset fills in a rhythm, never a dose. */
  defaults?: Partial<Omit<PhaseValues, 'dose' | 'rhythm'>>;
  suggestedNames?: readonly MedicationName[];
  /** Given at a clinic, so it gets an advance notice and no supply count or site rotation by default. */
  isClinicInjection?: boolean;
};

const DOSE_RHYTHMS = ['daily', 'weekdays', 'interval', 'sequence'] as const;
const INJECTION_RHYTHMS = ['interval', 'weekdays'] as const;
const MEDICATION_RHYTHMS = [...DOSE_RHYTHMS, 'asNeeded'] as const;
const ALL_RHYTHMS = [...MEDICATION_RHYTHMS, 'once'] as const;

const CONTRACEPTION = { purpose: 'contraception' } as const;
const HORMONE_THERAPY = { type: 'hrt', purpose: 'therapy' } as const;
const TESTOSTERONE = { type: 'testosterone', purpose: 'therapy' } as const;
const PREVENTION = { purpose: 'prevention' } as const;
const MEDICATION = { purpose: 'medication', form: 'tablet', rhythms: MEDICATION_RHYTHMS } as const;

const createClinicInjection = (defaults: Preset['defaults']) =>
  ({
    form: 'injection',
    rhythms: ['interval'],
    defaults: { intervalUnit: 'week', intervalAnchor: 'completionDate', ...defaults },
    isClinicInjection: true,
  }) as const;

const WEEKLY = { intervalCount: 1, intervalUnit: 'week' } as const;
const ESTRADIOL: MedicationName[] = ['Estradiol'];

const PRESET_DEFINITIONS = {
  pill: { ...CONTRACEPTION, type: 'pill', form: 'tablet', rhythms: ['break', 'extended', 'continuous'] },
  ring: {
    ...CONTRACEPTION,
    type: 'ring',
    form: 'ring',
    rhythms: ['break', 'continuous'],
    defaults: { continuousDays: 21 },
  },
  patch: {
    ...CONTRACEPTION,
    type: 'patch',
    form: 'patch',
    rhythms: ['break', 'continuous'],
    defaults: { continuousDays: 7 },
  },
  injection: { ...CONTRACEPTION, type: 'injection3m', ...createClinicInjection({ intervalCount: 12 }) },
  implant: { ...CONTRACEPTION, type: 'implant', form: 'implant', rhythms: ['once'] },
  iud: { ...CONTRACEPTION, type: 'iud', form: 'iud', rhythms: ['once'] },
  otherMethod: { ...CONTRACEPTION, type: 'other', form: 'other', rhythms: ALL_RHYTHMS },

  hormoneTablets: {
    ...HORMONE_THERAPY,
    form: 'tablet',
    rhythms: DOSE_RHYTHMS,
    suggestedNames: ['Estradiol', 'Estradiol valerate', 'Tibolone'],
  },
  hormoneGel: { ...HORMONE_THERAPY, form: 'gel', rhythms: DOSE_RHYTHMS, suggestedNames: ESTRADIOL },
  hormoneSpray: { ...HORMONE_THERAPY, form: 'spray', rhythms: DOSE_RHYTHMS, suggestedNames: ESTRADIOL },
  hormonePatch: {
    ...HORMONE_THERAPY,
    form: 'patch',
    rhythms: ['weekdays', 'interval'],
    suggestedNames: ESTRADIOL,
  },
  hormoneInjection: {
    ...HORMONE_THERAPY,
    form: 'injection',
    rhythms: INJECTION_RHYTHMS,
    defaults: { intervalCount: 7 },
    suggestedNames: ['Estradiol valerate', 'Estradiol enanthate', 'Estradiol cypionate'],
  },
  progesterone: {
    ...HORMONE_THERAPY,
    form: 'capsule',
    rhythms: ['sequence', 'daily', 'weekdays', 'interval'],
    defaults: { times: ['21:00'] },
    suggestedNames: ['Progesterone', 'Dydrogesterone', 'Norethisterone'],
  },
  blocker: {
    ...HORMONE_THERAPY,
    form: 'tablet',
    rhythms: DOSE_RHYTHMS,
    suggestedNames: ['Spironolactone', 'Cyproterone acetate', 'Bicalutamide'],
  },
  blockerInjection: {
    ...HORMONE_THERAPY,
    ...createClinicInjection({ intervalCount: 12 }),
    suggestedNames: ['Leuprorelin', 'Triptorelin', 'Goserelin'],
  },

  testosteroneInjection: { ...TESTOSTERONE, form: 'injection', rhythms: INJECTION_RHYTHMS, defaults: WEEKLY },
  testosteroneDepot: { ...TESTOSTERONE, ...createClinicInjection({ intervalCount: 10 }) },
  testosteroneGel: { ...TESTOSTERONE, form: 'gel', rhythms: DOSE_RHYTHMS },
  testosteronePatch: { ...TESTOSTERONE, form: 'patch', rhythms: ['daily', 'weekdays', 'interval'] },
  testosteroneCapsules: { ...TESTOSTERONE, form: 'capsule', rhythms: DOSE_RHYTHMS },

  prepTablets: { ...PREVENTION, type: 'prep', form: 'tablet', rhythms: ['daily', 'twoOneOne'] },
  prepEveryTwoMonths: {
    ...PREVENTION,
    type: 'prep',
    ...createClinicInjection({
      intervalCount: 2,
      firstIntervalCount: 1,
      intervalUnit: 'month',
      intervalAnchor: 'dueDate',
    }),
  },
  prepEverySixMonths: { ...PREVENTION, type: 'prep', ...createClinicInjection({ intervalCount: 26 }) },
  pep: { ...PREVENTION, type: 'pep', form: 'tablet', rhythms: ['dailyCourse', 'twiceDailyCourse'] },
  doxyPep: { ...PREVENTION, type: 'doxypep', form: 'capsule', rhythms: ['asNeeded'] },

  medication: { ...MEDICATION, type: 'medication' },
  supplement: { ...MEDICATION, type: 'supplement', suggestedNames: ['Vitamin D', 'Folic acid', 'Iron'] },
  postOp: { type: 'postOp', purpose: 'postOp', form: 'session', rhythms: ['daily', 'weekdays', 'interval'] },
  other: { type: 'other', purpose: 'medication', form: 'other', rhythms: ALL_RHYTHMS },
} satisfies Record<string, Preset>;

export type PresetId = keyof typeof PRESET_DEFINITIONS;

export const PRESETS: Record<PresetId, Preset> = PRESET_DEFINITIONS;

/** The answers to the first question, each with the presets that it leads to. */
export const PRESET_GROUPS = [
  { id: 'contraception', presetIds: ['pill', 'ring', 'patch', 'injection', 'implant', 'iud', 'otherMethod'] },
  {
    id: 'hormoneTherapy',
    presetIds: [
      'hormoneTablets',
      'hormoneGel',
      'hormoneSpray',
      'hormonePatch',
      'hormoneInjection',
      'progesterone',
      'blocker',
      'blockerInjection',
    ],
  },
  {
    id: 'testosterone',
    presetIds: [
      'testosteroneInjection',
      'testosteroneDepot',
      'testosteroneGel',
      'testosteronePatch',
      'testosteroneCapsules',
    ],
  },
  {
    id: 'prevention',
    presetIds: ['prepTablets', 'prepEveryTwoMonths', 'prepEverySixMonths', 'pep', 'doxyPep'],
  },
  { id: 'medication', presetIds: ['medication', 'supplement'] },
  { id: 'postOp', presetIds: ['postOp'] },
  { id: 'other', presetIds: ['other'] },
] as const satisfies readonly { id: string; presetIds: readonly PresetId[] }[];

export type PresetGroup = (typeof PRESET_GROUPS)[number];

export const PEP_COURSE_DAYS = 28;
export const MAX_TIMES_PER_DAY = 8;

/** A longer pack without a break is extended use. */
export const MAX_CONTINUOUS_PACK_DAYS = 35;

export const PACK_LIMITS = {
  activeDays: { minimum: 1, maximum: 352 },
  breakDays: { minimum: 1, maximum: 14 },
  extendedDays: { minimum: MAX_CONTINUOUS_PACK_DAYS + 1, maximum: 366 },
  continuousDays: { minimum: 2, maximum: MAX_CONTINUOUS_PACK_DAYS },
} as const;

export const INTERVAL_LIMITS = {
  day: { minimum: 1, maximum: 999 },
  week: { minimum: 1, maximum: 520 },
  month: { minimum: 1, maximum: 120 },
} as const;

export const CYCLE_LIMITS = { minimum: 2, maximum: 366 } as const;
export const REFILL_LIMITS = { minimum: 1, maximum: 99 } as const;
