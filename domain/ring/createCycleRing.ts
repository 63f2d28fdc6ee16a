import type { CycleOverview } from '../../types/cycle';
import type { CycleRing } from '../../types/ring';
import { addLocalDays, countDaysBetween, isDateInRange } from '../../utils/localDate';
import { listDateSpans, listRecordedBleedingSpans, listSingleDaySpans } from './spans';

const DAY_COUNT_WITHOUT_ESTIMATE = 28;

/** The ring ends with the estimated first day of the next bleeding, and grows once that day has passed. */
export const createCycleRing = (cycle: CycleOverview, dayOffset: number): CycleRing | null => {
  const { currentCycle, estimate, fertileWindow } = cycle;
  if (!currentCycle) return null;

  const dayNumber = currentCycle.dayNumber + dayOffset;
  const date = addLocalDays(currentCycle.startDate, dayNumber - 1);
  const estimatedDayCount = estimate
    ? countDaysBetween(currentCycle.startDate, estimate.date) + 1
    : DAY_COUNT_WITHOUT_ESTIMATE;
  const extent = { firstDate: currentCycle.startDate, dayCount: Math.max(dayNumber, estimatedDayCount) };

  return {
    kind: 'cycle',
    date,
    dayNumber,
    dayCount: extent.dayCount,
    tone: 'accent',
    estimatedStartDate: estimate?.date ?? null,
    isInFertileWindow: fertileWindow !== null && isDateInRange(date, fertileWindow),
    spans: [
      ...listDateSpans(extent, fertileWindow, 'fertile'),
      ...listSingleDaySpans(extent, fertileWindow?.ovulationDate, 'ovulation'),
      ...listSingleDaySpans(extent, estimate?.date, 'estimatedBleeding'),
      ...listRecordedBleedingSpans(extent, cycle),
    ],
  };
};
