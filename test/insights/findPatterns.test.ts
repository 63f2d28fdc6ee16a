import { findPatterns } from '../../domain/insights/findPatterns';
import { createCycleRhythm } from '../../domain/insights/rhythms';
import { listSignals } from '../../domain/insights/signals';
import { addLocalDays } from '../../utils/localDate';

const RUN_COUNT = Number(process.env.PATTERN_RUN_COUNT ?? 100);
const SIGNAL_COUNT = 8;

const createRandom = (seed) => {
  let state = ((seed * 2_654_435_761) % 2_147_483_646) + 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
};

const createRhythm = (lengths) => {
  let startDate = '2026-01-01';
  const cycles = lengths.map((lengthDays) => {
    const cycle = { startDate, lengthDays };
    startDate = addLocalDays(startDate, lengthDays);
    return cycle;
  });
  return createCycleRhythm(cycles);
};

const createRandomRhythm = (random, cycleCount) =>
  createRhythm(Array.from({ length: cycleCount }, () => 25 + Math.floor(random() * 8)));

const createSignal = (name, dates) => ({ subject: { kind: 'bodySign', name }, dates: new Set(dates) });

/** Signals that ignore the cycle. With `persistence`, a day repeats the one before, which makes streaks. */
const createNoise = (random, dates, persistence) =>
  Array.from({ length: SIGNAL_COUNT }, (_, index) => {
    const rate = 0.03 + 0.4 * random();
    let isPresent = false;
    return createSignal(
      `noise ${index}`,
      dates.filter(() => (isPresent = random() < persistence ? isPresent : random() < rate)),
    );
  });

const listPatterns = (rhythm, signals) =>
  findPatterns([rhythm], signals, new Set(rhythm.repetitions.flat())).patterns;

const measureShare = (isHit) =>
  Array.from({ length: RUN_COUNT }, (_, seed) => isHit(createRandom(seed))).filter(Boolean).length /
  RUN_COUNT;

test.each([
  ['independent days', 0],
  ['streaks', 0.7],
])('random data with %s gives a pattern in under 5%% of runs', (_title, persistence) => {
  const share = measureShare((random) => {
    const rhythm = createRandomRhythm(random, 3 + Math.floor(random() * 10));
    return listPatterns(rhythm, createNoise(random, rhythm.repetitions.flat(), persistence)).length > 0;
  });

  expect(share).toBeLessThan(0.05);
});

test('a pattern planted in six noisy cycles is found in over 90% of runs', () => {
  const share = measureShare((random) => {
    const rhythm = createRandomRhythm(random, 6);
    const dates = rhythm.repetitions.flatMap((days) =>
      days.filter((_, index) => random() < (index >= days.length - 3 ? 0.85 : 0.05)),
    );
    const signals = [createSignal('planted', dates), ...createNoise(random, rhythm.repetitions.flat(), 0)];
    return listPatterns(rhythm, signals).some(({ subject }) => subject.name === 'planted');
  });

  expect(share).toBeGreaterThan(0.9);
});

describe('in six cycles', () => {
  const rhythm = createRhythm([28, 30, 27, 29, 31, 28]);

  test('a pattern before the next start names its days and its count', () => {
    const dates = rhythm.repetitions.slice(1).flatMap((days) => days.slice(-2));

    expect(listPatterns(rhythm, [createSignal('headache', dates)])).toMatchObject([
      { window: { anchor: 'end', length: 2 }, matchCount: 5, repetitionCount: 6 },
    ]);
  });

  test('a pattern in the middle counts from the start', () => {
    const dates = rhythm.repetitions.flatMap((days) => days.slice(12, 15));

    expect(listPatterns(rhythm, [createSignal('cramps', dates)])).toMatchObject([
      { window: { anchor: 'start', offset: 12, length: 3 } },
    ]);
  });

  test('a sign on every day is no pattern', () => {
    expect(listPatterns(rhythm, [createSignal('tired', rhythm.repetitions.flat())])).toEqual([]);
  });

  test('good mood is no pattern when the mood is logged on the same days only', () => {
    const days = rhythm.repetitions
      .flatMap((dates) => dates.slice(0, 3))
      .map((date) => ({ date, minMood: 4, maxMood: 4, maxPain: null }));

    expect(listPatterns(rhythm, listSignals(days, []))).toEqual([]);
  });

  test('cycles without any entry do not count', () => {
    const dates = rhythm.repetitions.slice(-2).flatMap((days) => days.slice(0, 2));

    expect(findPatterns([rhythm], [createSignal('cramps', dates)], new Set(dates))).toEqual({
      patterns: [],
      rhythmKind: 'cycle',
      missingCount: 1,
    });
  });
});
