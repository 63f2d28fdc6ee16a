import type { CycleOverview } from '../../types/cycle';
import type { Occurrence } from '../../types/dose';
import type { PackRing, RingMark, RingSpan } from '../../types/ring';
import type { PackDay, ScheduleStep } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { LocalDate } from '../../types/time';
import { addLocalDays, joinDateTime } from '../../utils/localDate';
import { getPackDay } from '../schedule/pack';
import { getCurrentPhase } from '../schedule/phases';
import { getRingTone } from './getRingTone';
import { listDateSpans, listRecordedBleedingSpans } from './spans';

const isChangeStep = ({ action }: ScheduleStep): boolean => ['apply', 'replace', 'remove'].includes(action);

const getPastMark = (dayOccurrences: Occurrence[]): RingMark => {
  if (dayOccurrences.length === 0) return 'elapsed';
  return dayOccurrences.every(({ status }) => status === 'done') ? 'done' : 'notDone';
};

const listDoseSpans = (pack: PackDay, steps: ScheduleStep[], occurrences: Occurrence[]): RingSpan[] => {
  const hasChanges = steps.some(isChangeStep);
  const spans: RingSpan[] = [];

  const getMark = (dayNumber: number): RingMark => {
    const isPast = dayNumber <= pack.dayNumber;
    if (steps.some((step) => step.firstDayNumber <= dayNumber && dayNumber <= step.lastDayNumber)) {
      const date = addLocalDays(pack.packStartDate, dayNumber - 1);
      if (isPast) return getPastMark(occurrences.filter(({ dueDate }) => dueDate === date));
      return hasChanges ? 'change' : 'upcoming';
    }
    if (!hasChanges || dayNumber >= (pack.breakStartDay ?? Infinity)) return 'off';
    if (!isPast) return 'upcoming';
    // A ring or patch stays in use between two changes.
    return spans.at(-1)?.mark === 'done' ? 'done' : 'elapsed';
  };

  for (let dayNumber = 1; dayNumber <= pack.lengthDays; dayNumber++) {
    spans.push({ firstDayNumber: dayNumber, lastDayNumber: dayNumber, mark: getMark(dayNumber) });
  }
  return spans;
};

/** Bleeding is drawn in the break only, so that it never covers the record of a dose. */
const listBleedingSpans = (pack: PackDay, cycle: CycleOverview): RingSpan[] => {
  const { breakStartDay, packStartDate, lengthDays } = pack;
  if (breakStartDay === null) return [];
  const extent = { firstDate: packStartDate, dayCount: lengthDays };
  const estimatedRange = cycle.estimate?.basis === 'break' ? cycle.estimate.bleedingRange : null;
  return [
    ...listDateSpans(extent, estimatedRange, 'estimatedBleeding'),
    ...listRecordedBleedingSpans(extent, cycle),
  ].filter(({ firstDayNumber }) => firstDayNumber >= breakStartDay);
};

/** Returns null when `source` has no pack on `date`. */
export const createPackRing = (
  source: Source,
  date: LocalDate,
  packOccurrences: Occurrence[],
  cycle: CycleOverview,
): PackRing | null => {
  const pack = getPackDay(source, date);
  const { schedule } = getCurrentPhase(source, joinDateTime(date, '23:59'));
  if (!pack || schedule.kind !== 'cyclic') return null;

  const occurrences = packOccurrences.filter(({ sourceId }) => sourceId === source.id);
  return {
    kind: 'pack',
    source,
    date,
    dayNumber: pack.dayNumber,
    dayCount: pack.lengthDays,
    breakStartDay: pack.breakStartDay,
    tone: getRingTone(source),
    spans: [...listDoseSpans(pack, schedule.steps, occurrences), ...listBleedingSpans(pack, cycle)],
  };
};
