import { REVIEW_TOLERANCE_DAYS } from '../../constants/cycle';
import type { CycleDay, CycleStartOverride } from '../../types/cycle';
import { countDaysBetween } from '../../utils/localDate';

/** A removed start refers to the flow on its own date, and a forced start to any flow near it. */
const hasFlow = ({ date, kind }: CycleStartOverride, days: CycleDay[]): boolean => {
  const toleranceDays = kind === 'forced' ? REVIEW_TOLERANCE_DAYS : 0;
  return days.some(
    (day) =>
      day.isMenstrual &&
      day.bleeding !== 'spotting' &&
      Math.abs(countDaysBetween(date, day.date)) <= toleranceDays,
  );
};

/** The overrides whose flow an edit has removed. A start that was forced without any flow is kept. */
export const listObsoleteOverrides = (
  overrides: CycleStartOverride[],
  daysBeforeEdit: CycleDay[],
  daysAfterEdit: CycleDay[],
): CycleStartOverride[] =>
  overrides.filter((override) => hasFlow(override, daysBeforeEdit) && !hasFlow(override, daysAfterEdit));
