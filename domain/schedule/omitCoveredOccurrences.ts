import { STEP_IDS } from '../../constants/schedule';
import type { DoseEvent, DoseSlot, Occurrence } from '../../types/dose';
import { isWithinGracePeriod } from './isWithinGracePeriod';

const getCoverageKey = ({ date, stepId, intervalIndex }: DoseSlot): string =>
  `${date}.${intervalIndex === null ? stepId : STEP_IDS.interval}`;

/** A dose that is completed just after midnight still belongs to the day before. */
const coversItsDate = ({ cadence, date, dueDate, dueAt, doneAt }: DoseEvent): boolean =>
  cadence === 'change' && doneAt !== null && !(date > dueDate && isWithinGracePeriod(dueAt, doneAt));

/**
 * A completed change covers one open occurrence on its date: the same step, as after "Start again from today",
 * or the first dose of the cyclic schedule that replaced its interval on that date. A replaced patch also covers
 * putting one on, because starting again makes its date day 1.
 */
export const omitCoveredOccurrences = (open: Occurrence[], events: DoseEvent[]): Occurrence[] => {
  const changes = events.filter(coversItsDate);
  if (changes.length === 0) return open;
  const unusedKeys = new Set(changes.map(getCoverageKey));
  const replacementDates = new Set(
    changes.filter(({ action }) => action === 'replace').map(({ date }) => date),
  );
  const uncovered: Occurrence[] = [];
  for (const occurrence of open) {
    const { date, cadence, action } = occurrence;
    const isCovered =
      (action === 'apply' && replacementDates.has(date)) ||
      (cadence === 'change' && unusedKeys.delete(getCoverageKey(occurrence))) ||
      (cadence !== 'onDemand' && action !== 'remove' && unusedKeys.delete(`${date}.${STEP_IDS.interval}`));
    if (!isCovered) uncovered.push(occurrence);
  }
  return uncovered;
};
