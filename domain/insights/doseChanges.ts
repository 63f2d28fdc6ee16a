import type { DoseChange } from '../../types/insights';
import type { Source } from '../../types/source';
import type { DateRange } from '../../types/time';
import { getDatePart, isDateInRange } from '../../utils/localDate';

const listSourceChanges = (source: Source): DoseChange[] => {
  const changes = source.phases.flatMap(({ startsAt, dose }, index): DoseChange[] => {
    const previous = source.phases[index - 1];
    if (previous?.dose === dose) return [];
    const kind = previous ? 'changed' : 'started';
    return [{ date: getDatePart(startsAt), source, kind, dose, previousDose: previous?.dose ?? '' }];
  });
  const stops = source.pauses
    .filter(({ kind }) => kind === 'stop')
    .map(({ startsAt }): DoseChange => ({
      date: getDatePart(startsAt),
      source,
      kind: 'stopped',
      dose: '',
      previousDose: '',
    }));
  return [...changes, ...stops];
};

/** Starts, stops and new doses of everything that is taken on a schedule, oldest first. */
export const listDoseChanges = (sources: Source[], range: DateRange): DoseChange[] =>
  sources
    .filter(
      ({ purpose, phases }) =>
        purpose !== 'postOp' && phases.some(({ schedule }) => schedule.kind !== 'onDemand'),
    )
    .flatMap(listSourceChanges)
    .filter(({ date }) => isDateInRange(date, range))
    .sort((a, b) => a.date.localeCompare(b.date));
