import fc from 'fast-check';
import { planReminders } from '../../domain/reminders/planReminders';
import { selectPendingReminders } from '../../domain/reminders/selectPendingReminders';
import { createScheduleContext } from '../../domain/schedule/context';
import { listOccurrences } from '../../domain/schedule/listOccurrences';
import { getPackDay } from '../../domain/schedule/pack';
import { validatePhases } from '../../domain/schedule/validatePhases';
import { applySourceUpdate } from '../../domain/sources/applySourceUpdate';
import { createSource } from '../../domain/sources/createSource';
import { SourceError } from '../../domain/sources/errors';
import { endPause, startPause } from '../../domain/sources/pauses';
import { restartPackOn } from '../../domain/sources/restartSchedule';
import type { SourceHistory } from '../../types/dose';
import type { Schedule } from '../../types/schedule';
import { addLocalDays } from '../../utils/localDate';
import { toInstant } from '../../utils/timeZone';
import {
  createCycle,
  createDailySchedule,
  createInterval,
  createPatch,
  createPill,
  createStep,
} from '../support/sourceInputs';

const START = '2027-03-01';
const ZONE = 'Europe/Berlin';

let idCount = 0;
const createId = () => `id${(idCount += 1)}`;
const getDate = (dayIndex: number) => addLocalDays(START, dayIndex);
const getContext = (dayIndex: number, time = '10:00') =>
  createScheduleContext(toInstant(`${getDate(dayIndex)}T${time}`, ZONE), ZONE);
const createHistory = (schedule: Schedule) =>
  createSource(createPill(START, schedule), getContext(0), createId);
const describeRange = (history: SourceHistory, firstIndex: number, lastIndex: number) =>
  listOccurrences(
    history,
    { startDate: getDate(firstIndex), endDate: getDate(lastIndex) },
    getContext(0),
  ).map(({ id, dueAt, dose }) => `${id} ${dueAt} ${dose}`);

const timeArbitrary = fc.constantFrom('00:00', '02:30', '08:00', '12:00', '21:00', '23:59');
const packArbitrary = fc
  .record({
    activeDays: fc.integer({ min: 1, max: 84 }),
    breakDays: fc.integer({ min: 1, max: 7 }),
    time: timeArbitrary,
  })
  .map(({ activeDays, breakDays, time }) =>
    createCycle(START, activeDays + breakDays, [createStep(1, activeDays, time)], activeDays + 1),
  );
const fixedScheduleArbitrary = fc.oneof(
  packArbitrary,
  timeArbitrary.map((time) => createPatch(START, time).phases[0].schedule),
  fc.uniqueArray(timeArbitrary, { minLength: 1 }).map((times) => createDailySchedule(START, times)),
  fc
    .record({
      intervals: fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 3 }),
      unit: fc.constantFrom('day', 'month'),
    })
    .map(({ intervals, unit }) => createInterval(START, intervals, { unit })),
);
const scheduleArbitrary = fc.oneof(
  { arbitrary: fixedScheduleArbitrary, weight: 4 },
  {
    arbitrary: fc
      .integer({ min: 1, max: 90 })
      .map((days) => createInterval(START, [days], { anchor: 'completionDate' })),
    weight: 1,
  },
);

test('the pack day wraps at the pack length, and no dose is due on a break day', () => {
  fc.assert(
    fc.property(packArbitrary, fc.nat(4000), (schedule, dayIndex) => {
      const history = createHistory(schedule);
      const dayNumber = (dayIndex % schedule.lengthDays) + 1;
      const isBreak = dayNumber >= schedule.breakStartDay!;

      expect(getPackDay(history.source, getDate(dayIndex))).toMatchObject({ dayNumber, isBreak });
      expect(describeRange(history, dayIndex, dayIndex)).toHaveLength(isBreak ? 0 : 1);
    }),
  );
});

test('a range lists the same occurrences as its two parts', () => {
  fc.assert(
    fc.property(scheduleArbitrary, fc.nat(400), fc.nat(60), (schedule, firstIndex, offset) => {
      const history = createHistory(schedule);
      const splitIndex = firstIndex + offset;

      const parts = [
        ...describeRange(history, firstIndex, splitIndex),
        ...describeRange(history, splitIndex + 1, firstIndex + 70),
      ];

      expect(parts).toEqual(describeRange(history, firstIndex, firstIndex + 70));
    }),
  );
});

test('edits, pauses and restarts keep the phases valid and never change an earlier day', () => {
  const operationArbitrary = fc.record({
    name: fc.constantFrom('edit', 'pause', 'stop', 'resume', 'restart'),
    dayCount: fc.nat(10),
    offset: fc.nat(10),
    schedule: fixedScheduleArbitrary,
  });
  fc.assert(
    fc.property(
      fixedScheduleArbitrary,
      fc.array(operationArbitrary, { maxLength: 8 }),
      (firstSchedule, operations) => {
        let history = createHistory(firstSchedule);
        let dayIndex = 0;
        for (const { name, dayCount, offset, schedule } of operations) {
          dayIndex += dayCount;
          const context = getContext(dayIndex);
          const date = getDate(dayIndex + offset);
          const past = describeRange(history, 0, dayIndex - 1);
          const { source } = history;
          const applyOperation = {
            edit: () =>
              applySourceUpdate(history, { change: { dose: `${offset} mg`, schedule } }, context, createId),
            pause: () => startPause(source, { kind: 'pause', restartDate: date }, context, createId),
            stop: () => startPause(source, { kind: 'stop' }, context, createId),
            resume: () => endPause(source, { restartDate: date }, context, createId),
            restart: () => restartPackOn(source, date, context, createId),
          }[name];

          try {
            history = { ...history, source: applyOperation() };
          } catch (error) {
            expect(['notPaused', 'noPack', 'restartBeforeStart']).toContain((error as SourceError).code);
          }

          expect(validatePhases(history.source.phases)).toEqual([]);
          expect(describeRange(history, 0, dayIndex - 1)).toEqual(past);
        }
      },
    ),
  );
});

test('the pending reminders are unique, in the future, within the limit, and complete up to the keep-alive', () => {
  const texts = { title: 'title', body: 'body', notice: 'notice', keepAlive: 'keepAlive' };
  const style = { textId: 'reminder', hasSound: true, snoozeMinutes: 15 } as const;
  fc.assert(
    fc.property(
      fc.array(scheduleArbitrary, { maxLength: 6 }),
      fc.nat(300),
      timeArbitrary,
      (schedules, dayIndex, time) => {
        const context = getContext(dayIndex, time);
        const histories = schedules.map(createHistory);
        const plan = planReminders(
          {
            datasetId: 'dataset',
            histories,
            snoozes: [],
            requests: [],
            style,
            texts,
            capacity: 64,
            maxCount: 128,
          },
          context,
        );

        const pending = selectPendingReminders(plan, { capacity: 64, now: context.now });

        expect(pending.length).toBeLessThanOrEqual(64);
        expect(new Set(pending.map(({ id }) => id)).size).toBe(pending.length);
        expect(pending.filter(({ fireAt }) => fireAt <= context.now)).toEqual([]);
        const cutoffAt = pending.findLast(({ kind }) => kind === 'keepAlive')?.fireAt ?? Infinity;
        const remindedKeys = new Set(pending.map(({ payload, fireAt }) => `${payload.id} ${fireAt}`));
        const unreminded = histories
          .flatMap((history) =>
            listOccurrences(history, { startDate: context.today, endDate: getDate(dayIndex + 200) }, context),
          )
          .filter(({ dueAt, isProjected }) => !isProjected && dueAt > context.now && dueAt < cutoffAt)
          .filter(({ id, dueAt }) => !remindedKeys.has(`${id} ${dueAt}`));
        expect(unreminded.map(({ id }) => id)).toEqual([]);
      },
    ),
    { numRuns: 40 },
  );
});
