import type { BleedingEstimate, Cycle, CycleDay, CycleOverview } from '../../types/cycle';
import type { Profile } from '../../types/profile';
import type { DateRange, LocalDate } from '../../types/time';
import { countDaysBetween } from '../../utils/localDate';
import {
  estimateFromBreak,
  estimateFromHistory,
  findSuspectedGap,
  listCountedCycles,
} from './estimateBleeding';
import { estimateFertileWindow, type DatedOvulationTest } from './estimateFertileWindow';

export type CycleOverviewInput = {
  today: LocalDate;
  profile: Profile;
  /** Oldest first. The last one is in progress. */
  cycles: Cycle[];
  /** The bleeding and the tests of the cycle in progress, oldest first. */
  days: CycleDay[];
  tests: DatedOvulationTest[];
  /** The current and the coming breaks of the contraceptive in use. */
  breaks: DateRange[];
};

export const HIDDEN_CYCLE_OVERVIEW: CycleOverview = {
  status: 'hidden',
  currentCycle: null,
  estimate: null,
  fertileWindow: null,
  suspectedGap: null,
};

/** Whether the cycle day and estimates apply to this profile. */
export const isCycleShown = (profile: Profile): boolean =>
  profile.cycleFeatures && profile.lifeStage !== 'menopause';

/** A break whose bleeding has been logged needs no estimate, so the next one gets it. */
const findBreakEstimate = ({ breaks, days }: CycleOverviewInput): BleedingEstimate | null => {
  const flowDays = days.filter((day) => day.isMenstrual && day.bleeding !== 'spotting');
  const nextBreak = breaks.find(({ startDate }) => !flowDays.some((day) => day.date >= startDate));
  return nextBreak ? estimateFromBreak(nextBreak) : null;
};

export const buildCycleOverview = (input: CycleOverviewInput): CycleOverview => {
  const { today, profile, cycles, days, tests } = input;
  if (!isCycleShown(profile)) return HIDDEN_CYCLE_OVERVIEW;

  const startDate = cycles.at(-1)?.startDate;
  const currentCycle = startDate
    ? { startDate, dayNumber: countDaysBetween(startDate, today) + 1, estimatedLengthDays: null, days }
    : null;
  const overview = { ...HIDDEN_CYCLE_OVERVIEW, currentCycle };
  if (profile.estimatesPaused) return { ...overview, status: 'paused' };

  const breakEstimate = findBreakEstimate(input);
  if (breakEstimate) return { ...overview, status: 'estimated', estimate: breakEstimate };
  if (!currentCycle) return { ...overview, status: 'needsStart' };

  const countedCycles = listCountedCycles(cycles);
  const estimate = estimateFromHistory(currentCycle.startDate, countedCycles);
  return {
    status: 'estimated',
    currentCycle: {
      ...currentCycle,
      estimatedLengthDays: countDaysBetween(currentCycle.startDate, estimate.date),
    },
    estimate,
    fertileWindow:
      profile.lifeStage === 'tryingToConceive' ? estimateFertileWindow(estimate.date, tests) : null,
    suspectedGap: findSuspectedGap(countedCycles),
  };
};
