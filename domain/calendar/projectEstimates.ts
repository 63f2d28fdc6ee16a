import type { CycleOverview, FertileWindow } from '../../types/cycle';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalDays } from '../../utils/localDate';
import { estimateFromBreak } from '../cycle/estimateBleeding';
import { estimateFertileWindow } from '../cycle/estimateFertileWindow';

export type ProjectedEstimates = { bleedingRanges: DateRange[]; fertileWindows: FertileWindow[] };

/** The error of an estimate grows with each cycle, so the calendar stops after the next one and two more. */
const FURTHER_CYCLE_NUMBERS = [1, 2];

/** `breaks` are those of the displayed range. Nothing is projected from an estimate that has passed. */
export const projectEstimates = (
  { estimate, currentCycle, fertileWindow }: CycleOverview,
  breaks: DateRange[],
  today: LocalDate,
): ProjectedEstimates => {
  if (!estimate) return { bleedingRanges: [], fertileWindows: [] };
  if (estimate.basis === 'break') {
    const estimates = breaks.map(estimateFromBreak).filter(({ date }) => date >= estimate.date);
    return { bleedingRanges: estimates.map(({ bleedingRange }) => bleedingRange), fertileWindows: [] };
  }
  const lengthDays = currentCycle?.estimatedLengthDays;
  const offsets =
    lengthDays && estimate.date >= today ? FURTHER_CYCLE_NUMBERS.map((number) => number * lengthDays) : [];
  const furtherRanges = offsets.map((offsetDays) => ({
    startDate: addLocalDays(estimate.bleedingRange.startDate, offsetDays),
    endDate: addLocalDays(estimate.bleedingRange.endDate, offsetDays),
  }));
  return {
    bleedingRanges: [estimate.bleedingRange, ...furtherRanges],
    fertileWindows: fertileWindow
      ? [fertileWindow, ...furtherRanges.map(({ startDate }) => estimateFertileWindow(startDate, []))]
      : [],
  };
};
