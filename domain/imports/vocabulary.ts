import type { BodySign } from '../../constants/journal';
import type { BleedingLevel } from '../../types/cycle';
import type { Mucus, OvulationTest } from '../../types/journal';
import { createLookup } from './values';

export type Flow = BleedingLevel | 'unspecified' | 'none';

export const findFlow = createLookup<Flow>({
  spotting: 'spotting spot spots schmierblutung schmierblutungen spuren manchado',
  light: 'light low leicht schwach ligero ligera leve',
  medium: 'medium moderate normal mittel medio media moderado moderada',
  heavy: 'heavy high veryheavy superheavy stark sehrstark abundante muyabundante fuerte',
  unspecified: 'unspecified yes y x true period ja wahr si verdadero',
  none: 'none no n false keine kein nein falsch ninguno ninguna nada falso',
});

export const findMucus = createLookup<Mucus>({
  dry: 'dry',
  sticky: 'sticky',
  creamy: 'creamy',
  watery: 'watery',
  eggWhite: 'eggwhite',
});

export const findOvulationTest = createLookup<OvulationTest>({
  neg: 'negative ovulationnegative ovulationtestneg',
  pos: 'positive ovulationpositive ovulationtestpos luteinizinghormonesurge',
});

export const findBodySign = createLookup<BodySign>({
  cramps: 'cramps periodcramps drawingpain',
  headache: 'headache',
  tired: 'tired fatigue exhausted',
  bloating: 'bloating bloated',
  tenderChest: 'tenderbreasts breasttenderness',
  nausea: 'nausea nauseous nauseated',
  backPain: 'backache backpain lowerback',
  acne: 'acne',
  cravings: 'cravings',
  migraine: 'migraine',
  dizziness: 'dizziness',
  poorSleep: 'insomnia',
  nightSweats: 'nightsweats',
  jointPain: 'jointpain joint',
  brainFog: 'brainfog',
  dryness: 'vaginaldryness',
});

/** Trackers file desire and "no sex" under sex. Only the listed activities count as sex. */
export const findSexOption = createLookup<'sex' | 'noSex' | 'highLibido' | 'lowLibido'>({
  sex:
    'protected unprotected protectedsex unprotectedsex sexprotected sexunprotected withdrawal withdrawalsex ' +
    'masturbation oralsex analsex sexoral sexanal painfulintercourse',
  noSex: 'nosextoday sexnone',
  highLibido: 'highsexdrive highdrive',
  lowLibido: 'lowsexdrive lowdrive',
});
