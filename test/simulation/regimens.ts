import type { Schedule } from '../../types/schedule';
import type { SourceInput } from '../../types/source';
import {
  createCycle,
  createDailySchedule,
  createInterval,
  createIud,
  createOnDemand,
  createPatch,
  createPep,
  createPhase,
  createRing,
  createStep,
} from '../support/sourceInputs';
import { toDate, type Model } from './oracle';

/** A regimen is stated twice: as input for the engine, and as a rule for the oracle. */
export type Regimen = {
  name: string;
  timeChoices: string[][];
  createInput: (anchorDay: number, times: string[]) => SourceInput;
  createRule: (anchorDay: number) => Partial<Model>;
  operations: ('editTime' | 'pause' | 'restartPack')[];
};

const ONCE_DAILY = [['00:15'], ['02:30'], ['08:00'], ['12:30'], ['21:00'], ['23:30']];
const TWICE_DAILY = [
  ['08:00', '20:00'],
  ['09:00', '21:00'],
];

const createRegimen = (
  name: string,
  [type, purpose, form]: [SourceInput['type'], SourceInput['purpose'], SourceInput['form']],
  createSchedule: (date: string, time: string, times: string[]) => Schedule,
  createRule: Regimen['createRule'],
  fields: Partial<Regimen> = {},
): Regimen => ({
  name,
  timeChoices: ONCE_DAILY,
  operations: purpose === 'contraception' ? ['editTime', 'pause', 'restartPack'] : ['editTime', 'pause'],
  createInput: (day, times) => ({
    type,
    purpose,
    form,
    name,
    phases: [createPhase(toDate(day), createSchedule(toDate(day), times[0], times))],
  }),
  createRule,
  ...fields,
});

const onDays = (lengthDays: number, dayIndexes: number[]) => () => ({
  isChange: true,
  countDoses: (dayIndex: number) => Number(dayIndexes.includes(dayIndex % lengthDays)),
});

const createPackRule = (activeDays: number, doseDays: number) => () => ({
  isPill: true,
  countDoses: (dayIndex: number) => Number(dayIndex % 28 < doseDays),
  isBreakDay: (dayIndex: number) => dayIndex % 28 >= activeDays,
});

/** The first day, then 1, 3, 5, … months later, on the same day of the month or its last one. */
const createMonthlyRule = (anchorDay: number) => {
  const [year, month, dayOfMonth] = toDate(anchorDay).split('-').map(Number);
  const dueDays = [0, 1, 3, 5, 7, 9, 11, 13, 15].map(
    (monthCount) =>
      Math.min(Date.UTC(year, month - 1 + monthCount, dayOfMonth), Date.UTC(year, month + monthCount, 0)) /
      86_400_000,
  );
  return { isChange: true, countDoses: (_dayIndex: number, day: number) => Number(dueDays.includes(day)) };
};

const createRollingRegimen = (
  name: string,
  type: SourceInput['type'],
  intervalDays: number,
  noticeDays: number[],
) =>
  createRegimen(
    name,
    [type, 'therapy', 'injection'],
    (date, time) => createInterval(date, [intervalDays], { time, anchor: 'completionDate' }),
    (dueDay) => ({ isChange: true, noticeDays, rolling: { dueDay, intervalDays } }),
    { operations: [] },
  );

const createTaperInput = (day: number, times: string[]): SourceInput => ({
  type: 'postOp',
  purpose: 'postOp',
  form: 'session',
  name: 'Dilation',
  phases: [0, 1, 2].map((index) =>
    createPhase(
      toDate(day + 10 * index),
      createDailySchedule(toDate(day), times.slice(0, 3 - index), 'session'),
      {
        endsAt: `${toDate(day + 10 * (index + 1))}T00:00`,
      },
    ),
  ),
});

const PILL: ['pill', 'contraception', 'tablet'] = ['pill', 'contraception', 'tablet'];

export const REGIMENS: Regimen[] = [
  createRegimen(
    'Pill 21+7',
    PILL,
    (date, time) => createCycle(date, 28, [createStep(1, 21, time)], 22),
    createPackRule(21, 21),
  ),
  createRegimen(
    'Pill 24+4',
    PILL,
    (date, time) => createCycle(date, 28, [createStep(1, 24, time), createStep(25, 28, time, 'placebo')], 25),
    createPackRule(24, 28),
  ),
  createRegimen(
    'Extended pill',
    PILL,
    (date, time) => createCycle(date, 91, [createStep(1, 91, time)]),
    createPackRule(28, 28),
  ),
  createRegimen(
    'Ring',
    ['ring', 'contraception', 'ring'],
    (date, time) => createRing(date, time).phases[0].schedule,
    onDays(28, [0, 21]),
  ),
  createRegimen(
    'Patch',
    ['patch', 'contraception', 'patch'],
    (date, time) => createPatch(date, time).phases[0].schedule,
    onDays(28, [0, 7, 14, 21]),
  ),
  createRollingRegimen('Contraceptive injection', 'injection3m', 84, [14]),
  createRollingRegimen('Estradiol injection', 'hrt', 5, []),
  createRegimen(
    'Testosterone',
    ['testosterone', 'therapy', 'injection'],
    (date, time) => createInterval(date, [7], { time }),
    onDays(7, [0]),
  ),
  createRegimen(
    'Estradiol patch',
    ['hrt', 'therapy', 'patch'],
    (date, time) =>
      createCycle(date, 7, [createStep(1, 1, time, 'replace'), createStep(4, 4, time, 'replace')]),
    onDays(7, [0, 3]),
  ),
  createRegimen(
    'Blocker',
    ['hrt', 'therapy', 'tablet'],
    (date, _time, times) => createDailySchedule(date, times),
    () => ({ countDoses: () => 2 }),
    { timeChoices: TWICE_DAILY },
  ),
  createRegimen(
    'Progesterone',
    ['hrt', 'therapy', 'capsule'],
    (date, time) => createCycle(date, 28, [createStep(15, 26, time)]),
    () => ({
      countDoses: (dayIndex) => Number(dayIndex % 28 >= 14 && dayIndex % 28 <= 25),
    }),
  ),
  createRegimen(
    'Injectable PrEP',
    ['prep', 'prevention', 'injection'],
    (date, time) => createInterval(date, [1, 2], { time, unit: 'month' }),
    createMonthlyRule,
    { operations: ['editTime'] },
  ),
  {
    name: 'IUD',
    timeChoices: [['09:00']],
    createInput: (day) => ({ ...createIud(toDate(day - 1000), toDate(day + 70)), name: 'IUD' }),
    createRule: (day) => ({
      isChange: true,
      noticeDays: [60, 14],
      rolling: { dueDay: day + 70, intervalDays: 3650 },
    }),
    operations: [],
  },
  {
    name: 'Dilation',
    timeChoices: [['08:00', '14:00', '20:00']],
    createInput: createTaperInput,
    createRule: () => ({ countDoses: (dayIndex) => Math.max(0, 3 - Math.floor(dayIndex / 10)) }),
    operations: ['pause'],
  },
  {
    name: 'PEP',
    timeChoices: [['08:00', '20:00']],
    createInput: (day, times) => createPep(`${toDate(day)}T20:00`, `${toDate(day + 28)}T20:00`, times),
    createRule: (day) => ({
      countDoses: () => 2,
      course: { from: `${toDate(day)}T20:00`, until: `${toDate(day + 28)}T20:00` },
    }),
    operations: [],
  },
  ...[2, 0].map((additionalDoseCount) => ({
    name: additionalDoseCount === 0 ? 'Doxy-PEP' : '2-1-1',
    timeChoices: [[]],
    createInput: (day: number) => createOnDemand(toDate(day - 5), additionalDoseCount),
    createRule: () => ({ onDemandTimes: [] }),
    operations: [],
  })),
];
