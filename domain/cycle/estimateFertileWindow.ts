import type { FertileWindow } from '../../types/cycle';
import type { OvulationTest } from '../../types/journal';
import type { LocalDate } from '../../types/time';
import { addLocalDays, countDaysBetween } from '../../utils/localDate';

export type DatedOvulationTest = { date: LocalDate; result: OvulationTest };

const LUTEAL_PHASE_DAYS = 14;
const DAYS_BEFORE_OVULATION = 5;
const DAYS_AFTER_OVULATION = 1;
/** One day without a test does not end a run of positive tests. */
const MAX_TEST_GAP_DAYS = 2;

/** A day counts as positive when any of its tests is. A day with only negative tests ends a run. */
const findLatestRunStart = (tests: DatedOvulationTest[]): LocalDate | null => {
  const positiveDates = new Set(tests.filter(({ result }) => result !== 'neg').map(({ date }) => date));
  let runStartDate: LocalDate | null = null;
  let previousDate: LocalDate | null = null;
  for (const { date } of tests) {
    const continuesRun =
      previousDate !== null &&
      positiveDates.has(previousDate) &&
      countDaysBetween(previousDate, date) <= MAX_TEST_GAP_DAYS;
    if (positiveDates.has(date) && !continuesRun) runStartDate = date;
    previousDate = date;
  }
  return runStartDate;
};

/** `tests` are those of the cycle that ends with `nextBleedingDate`, oldest first. */
export const estimateFertileWindow = (
  nextBleedingDate: LocalDate,
  tests: DatedOvulationTest[],
): FertileWindow => {
  const runStartDate = findLatestRunStart(tests);
  const ovulationDate = runStartDate
    ? addLocalDays(runStartDate, 1)
    : addLocalDays(nextBleedingDate, -LUTEAL_PHASE_DAYS);
  return {
    startDate: addLocalDays(ovulationDate, -DAYS_BEFORE_OVULATION),
    endDate: addLocalDays(ovulationDate, DAYS_AFTER_OVULATION),
    ovulationDate,
    isFromTest: runStartDate !== null,
  };
};
