import fc from 'fast-check';
import { createScheduleContext } from '../../domain/schedule/context';
import { listOccurrences } from '../../domain/schedule/listOccurrences';
import { applySourceUpdate } from '../../domain/sources/applySourceUpdate';
import { createSource } from '../../domain/sources/createSource';
import { addLocalDays, countDaysBetween } from '../../utils/localDate';
import { toBerlinInstant } from '../support/doseQueries';
import { createCycle, createPhase, createPill, createRing, createStep } from '../support/sourceInputs';

const START = '2027-01-01';
const RANGE = { startDate: START, endDate: '2027-04-30' };

type Lengths = { activeDays: number; breakDays: number };

const lengths = fc.record({
  activeDays: fc.integer({ min: 14, max: 35 }),
  breakDays: fc.integer({ min: 0, max: 7 }),
});

const createSchedule = (type: 'pill' | 'ring', { activeDays, breakDays }: Lengths) => {
  const breakStartDay = breakDays > 0 ? activeDays + 1 : undefined;
  const ringSteps = breakStartDay
    ? [createStep(1, 1, '20:00', 'apply'), createStep(breakStartDay, breakStartDay, '20:00', 'remove')]
    : [createStep(1, 1, '20:00', 'replace')];
  const steps = type === 'pill' ? [createStep(1, activeDays, '20:00')] : ringSteps;
  return createCycle(START, activeDays + breakDays, steps, breakStartDay);
};

/** Each pair of consecutive occurrences, after an edit from `old` to `edited` during the first cycle. */
const listGapsAfterEdit = (type: 'pill' | 'ring', old: Lengths, edited: Lengths, dayOffset: number) => {
  let idCount = 0;
  const createId = () => `id${(idCount += 1)}`;
  const createContext = (date: string) =>
    createScheduleContext(toBerlinInstant(`${date}T10:00`), 'Europe/Berlin');
  const input = {
    ...(type === 'pill' ? createPill(START) : createRing(START)),
    phases: [createPhase(START, createSchedule(type, old))],
  };
  const history = createSource(input, createContext(START), createId);
  const context = createContext(addLocalDays(START, dayOffset % (old.activeDays + old.breakDays)));
  const change = { dose: '', schedule: createSchedule(type, edited) };
  const source = applySourceUpdate(history, { change }, context, createId);
  const occurrences = listOccurrences({ ...history, source }, RANGE, context);
  return occurrences.slice(1).map(({ date }, index) => ({
    firstAction: occurrences[index].action,
    dayCount: countDaysBetween(occurrences[index].date, date),
  }));
};

test('no edit of the lengths leaves more days without a pill than the longer break', () => {
  fc.assert(
    fc.property(lengths, lengths, fc.nat(41), (old, edited, dayOffset) => {
      for (const { dayCount } of listGapsAfterEdit('pill', old, edited, dayOffset))
        expect(dayCount - 1).toBeLessThanOrEqual(Math.max(old.breakDays, edited.breakDays));
    }),
  );
});

test('no edit of the lengths leaves a ring out or in for longer than either cycle does', () => {
  fc.assert(
    fc.property(lengths, lengths, fc.nat(41), (old, edited, dayOffset) => {
      for (const { firstAction, dayCount } of listGapsAfterEdit('ring', old, edited, dayOffset)) {
        const field = firstAction === 'remove' ? 'breakDays' : 'activeDays';
        expect(dayCount).toBeLessThanOrEqual(Math.max(old[field], edited[field]));
      }
    }),
  );
});
