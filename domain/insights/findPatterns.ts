import type { DayWindow, Pattern, PatternSummary, Rhythm, Signal } from '../../types/insights';
import type { LocalDate } from '../../types/time';
import { getLowerMedian, getSum } from '../../utils/statistics';
import {
  countInWindow,
  createDayCounter,
  fitsWindow,
  getPValue,
  listWindows,
  type DayCounter,
} from './windowTest';

const MIN_REPETITION_COUNT = 3;
/** The chance of stating any pattern in data without one. It is divided among all tests. */
const FALSE_POSITIVE_RATE = 0.04;
/** A signal has to be this many times as frequent inside the window as outside. */
const MIN_RATE_RATIO = 2;

type Candidate = { signal: Signal; rhythm: Rhythm; counters: DayCounter[]; baselines?: DayCounter[] };

type Finding = { candidate: Candidate; window: DayWindow; pValue: number };

const getTypicalLength = ({ repetitions }: Rhythm): number =>
  getLowerMedian(repetitions.map((dates) => dates.length));

const sumInWindow = (counters: DayCounter[], window: DayWindow): number =>
  getSum(counters.map((counter) => countInWindow(counter, window)));

const countMatches = (counters: DayCounter[], window: DayWindow): number =>
  counters.filter((counter) => countInWindow(counter, window) > 0).length;

/** True when the signal is in the window in most repetitions, and clearly rarer outside it. */
const isNotable = (
  counters: DayCounter[],
  baselines: DayCounter[] | undefined,
  window: DayWindow,
): boolean => {
  const matchCount = countMatches(counters, window);
  if (matchCount < MIN_REPETITION_COUNT || matchCount <= counters.length / 2) return false;
  const insideCount = sumInWindow(counters, window);
  const outsideCount = getSum(counters.map(({ total }) => total)) - insideCount;
  const insideDays = baselines ? sumInWindow(baselines, window) : counters.length * window.length;
  const allDays = getSum(
    baselines?.map(({ total }) => total) ?? counters.map(({ lengthDays }) => lengthDays),
  );
  const outsideDays = allDays - insideDays;
  return (
    outsideDays >= insideDays && insideCount / insideDays >= (MIN_RATE_RATIO * outsideCount) / outsideDays
  );
};

const testWindows = (candidate: Candidate, windows: DayWindow[]): Finding[] =>
  windows.flatMap((window) => {
    const counters = candidate.counters.filter((counter) => fitsWindow(counter, window));
    const baselines = candidate.baselines?.filter((counter) => fitsWindow(counter, window));
    return isNotable(counters, baselines, window)
      ? [{ candidate, window, pValue: getPValue(counters, window) }]
      : [];
  });

const createCandidate = (signal: Signal, rhythm: Rhythm): Candidate => {
  const createCounters = (signalDates: Set<LocalDate>) =>
    rhythm.repetitions.map((dates) => createDayCounter(dates, signalDates));
  return {
    signal,
    rhythm,
    counters: createCounters(signal.dates),
    baselines: signal.baselineDates && createCounters(signal.baselineDates),
  };
};

const createPattern = ({ candidate: { signal, rhythm, counters }, window }: Finding): Pattern => {
  const fittingCounters = counters.filter((counter) => fitsWindow(counter, window));
  const lengthDays = getTypicalLength(rhythm);
  const days = Array.from({ length: lengthDays }, (_, dayIndex) => {
    const counts = counters.flatMap((counter) => {
      const index = window.anchor === 'start' ? dayIndex : counter.lengthDays - lengthDays + dayIndex;
      return index >= 0 && index < counter.lengthDays ? [counter.countDays(index, 1)] : [];
    });
    return { matchCount: getSum(counts), repetitionCount: counts.length };
  });
  return {
    subject: signal.subject,
    rhythm: { kind: rhythm.kind, source: rhythm.source },
    window,
    matchCount: countMatches(fittingCounters, window),
    repetitionCount: fittingCounters.length,
    days,
  };
};

/**
 * For each signal, the one window in which it clusters beyond chance, strongest first.
 * A repetition without any of the `loggedDates` says nothing and is left out.
 */
export const findPatterns = (
  allRhythms: Rhythm[],
  signals: Signal[],
  loggedDates: Set<LocalDate>,
): PatternSummary => {
  const rhythms = allRhythms.map((rhythm) => ({
    ...rhythm,
    repetitions: rhythm.repetitions.filter((dates) => dates.some((date) => loggedDates.has(date))),
  }));
  const tests = rhythms.flatMap((rhythm) => {
    const windows = listWindows(getTypicalLength(rhythm));
    return signals
      .map((signal) => ({ candidate: createCandidate(signal, rhythm), windows }))
      .filter(
        ({ candidate }) => candidate.counters.filter(({ total }) => total > 0).length >= MIN_REPETITION_COUNT,
      );
  });

  const threshold = FALSE_POSITIVE_RATE / getSum(tests.map(({ windows }) => windows.length));
  const findings = tests
    .flatMap(({ candidate, windows }) => testWindows(candidate, windows))
    .filter(({ pValue }) => pValue <= threshold)
    .sort((a, b) => a.pValue - b.pValue);
  const bestFindings = findings.filter(
    (finding) => finding === findings.find(({ candidate }) => candidate.signal === finding.candidate.signal),
  );

  const [longestRhythm] = [...rhythms].sort((a, b) => b.repetitions.length - a.repetitions.length);
  return {
    patterns: bestFindings.map(createPattern),
    rhythmKind: longestRhythm?.kind ?? null,
    missingCount: Math.max(0, MIN_REPETITION_COUNT - (longestRhythm?.repetitions.length ?? 0)),
  };
};
