import { startOnDemandDose } from '../../services/doses/onDemand';
import { updateSource } from '../../services/sources/updateSource';
import type { Schedule } from '../../types/schedule';
import type { SourceInput } from '../../types/source';
import { setUpSource, syncFireTimes } from '../support/doseQueries';
import {
  createCycle,
  createDailySchedule,
  createInterval,
  createMedication,
  createOnDemand,
  createPatch,
  createPep,
  createPhase,
  createPill,
  createRing,
  createStep,
} from '../support/sourceInputs';

const START = '2027-01-01';

const setUpEditableSource = async (input: SourceInput, now = `${START}T07:00`) => {
  const setup = await setUpSource(now, input);
  const editAt = (dateTime: string, schedule: Schedule) => {
    setup.services.clock.setLocalTime(dateTime);
    return updateSource(setup.services, setup.sourceId, { change: { dose: '', schedule } });
  };
  const getNextFireTime = async () => (await syncFireTimes(setup.services))[0];
  return { ...setup, editAt, getNextFireTime };
};

const withSchedule = (input: SourceInput, schedule: Schedule) => ({
  ...input,
  phases: [createPhase(START, schedule)],
});

const createRingCycle = (activeDays: number, breakDays: number) =>
  createCycle(
    START,
    activeDays + breakDays,
    [createStep(1, 1, '20:00', 'apply'), createStep(activeDays + 1, activeDays + 1, '20:00', 'remove')],
    activeDays + 1,
  );

const createReplacementCycle = (lengthDays: number) =>
  createCycle(START, lengthDays, [createStep(1, 1, '20:00', 'replace')]);

describe('an edit during a break that began on 01-22', () => {
  test.each([
    ['continuous use', '2027-01-24', createReplacementCycle(21), '2027-01-24'],
    ['a break that has already ended', '2027-01-27', createRingCycle(21, 4), '2027-01-27'],
    ['a shorter break', '2027-01-24', createRingCycle(21, 4), '2027-01-26'],
    ['28 days of wear', '2027-01-24', createRingCycle(28, 7), '2027-01-29'],
    ['24 days of wear', '2027-01-27', createRingCycle(24, 7), '2027-01-29'],
    ['the same cycle', '2027-01-24', createRingCycle(21, 7), '2027-01-29'],
  ])('to %s, on %s, reminds of the next ring in time', async (_name, editDate, schedule, expectedDate) => {
    const { completeAt, editAt, getNextFireTime } = await setUpEditableSource(createRing(START));
    await completeAt('2027-01-22T20:00');

    await editAt(`${editDate}T10:00`, schedule);

    expect(await getNextFireTime()).toBe(`${expectedDate}T20:00`);
  });

  test('to more active pills keeps the break at 7 days', async () => {
    const { editAt, getNextDate } = await setUpEditableSource(createPill(START));

    await editAt('2027-01-27T10:00', createCycle(START, 31, [createStep(1, 24, '21:00')], 25));

    expect(await getNextDate()).toBe('2027-01-29');
  });

  test('keeps a day 1 that the user chose', async () => {
    const { completeAt, editAt, getNextDate } = await setUpEditableSource(createRing(START));
    await completeAt('2027-01-22T20:00');

    await editAt('2027-01-24T10:00', { ...createReplacementCycle(21), anchorDate: '2027-01-23' });

    expect(await getNextDate()).toBe('2027-02-13');
  });
});

describe('an edit while a ring is in', () => {
  test('makes a change due today when the shorter cycle puts it in the past', async () => {
    const input = withSchedule(createRing(START), createReplacementCycle(28));
    const { completeAt, editAt, getNextFireTime } = await setUpEditableSource(input);
    await completeAt('2027-01-01T20:00');

    await editAt('2027-01-25T10:00', createReplacementCycle(21));

    expect(await getNextFireTime()).toBe('2027-01-25T20:00');
  });

  test('postpones the removal when the wear is extended on its day', async () => {
    const { completeAt, editAt, getNextDate } = await setUpEditableSource(createRing(START));
    await completeAt('2027-01-01T20:00');

    await editAt('2027-01-22T10:00', createRingCycle(28, 7));

    expect(await getNextDate()).toBe('2027-01-29');
  });
});

describe("another rhythm after today's dose was done", () => {
  const weekdays = createCycle(START, 7, [createStep(1, 1, '20:00'), createStep(4, 4, '20:00')]);
  const daily = createDailySchedule(START, ['20:00']);
  const createEveryThirdDay = (firstDueDate: string, anchor: 'dueDate' | 'completionDate' = 'dueDate') =>
    createInterval(firstDueDate, [3], { time: '20:00', anchor });

  test.each([
    ['weekdays to daily', weekdays, daily, '2027-01-05'],
    ['an interval to daily', createEveryThirdDay(START), daily, '2027-01-05'],
    ['daily to a fixed interval', daily, createEveryThirdDay('2027-01-04'), '2027-01-07'],
    ['daily to a rolling interval', daily, createEveryThirdDay('2027-01-04', 'completionDate'), '2027-01-07'],
  ])('from %s does not remind of it again', async (_name, oldSchedule, schedule, expectedDate) => {
    const input = withSchedule(createMedication(START), oldSchedule);
    const { completeAt, editAt, getNextFireTime } = await setUpEditableSource(input);
    await completeAt('2027-01-04T09:00');

    await editAt('2027-01-04T10:00', schedule);

    expect(await getNextFireTime()).toBe(`${expectedDate}T20:00`);
  });

  test('from a patch with a break to continuous use does not remind of it again', async () => {
    const { completeAt, editAt, getNextFireTime } = await setUpEditableSource(createPatch(START));
    await completeAt('2027-01-15T09:00');

    await editAt('2027-01-15T10:00', createReplacementCycle(7));

    expect(await getNextFireTime()).toBe('2027-01-22T20:00');
  });
});

test('moving both daily times keeps the first dose done and the second one due', async () => {
  const { completeAt, editAt, getNextFireTime } = await setUpEditableSource(
    createMedication(START, ['08:00', '14:00']),
  );
  await completeAt('2027-01-04T08:00');

  await editAt('2027-01-04T09:00', createDailySchedule(START, ['12:00', '20:00']));

  expect(await getNextFireTime()).toBe('2027-01-04T20:00');
});

test('a dose moved to a time that has passed is still reminded today, at its old time', async () => {
  const { services, editAt } = await setUpEditableSource(createMedication(START, ['21:00']));

  await editAt('2027-01-04T12:00', createDailySchedule(START, ['08:00']));

  expect((await syncFireTimes(services)).slice(0, 2)).toEqual(['2027-01-04T21:00', '2027-01-05T08:00']);
});

test('switching from 2-1-1 to daily PrEP during a course gives one reminder a day', async () => {
  const { services, sourceId, editAt } = await setUpEditableSource(createOnDemand(START, 2));
  await startOnDemandDose(services, sourceId);

  await editAt('2027-01-02T06:00', createDailySchedule(START, ['20:00']));

  expect((await syncFireTimes(services)).slice(0, 2)).toEqual(['2027-01-02T20:00', '2027-01-03T20:00']);
});

test("a dose of a one-day interval completed after midnight leaves the new day's dose due", async () => {
  const input = withSchedule(createMedication(START), createInterval(START, [1], { time: '23:30' }));
  const { completeAt, getNextFireTime } = await setUpEditableSource(input);

  await completeAt('2027-01-02T00:20');

  expect(await getNextFireTime()).toBe('2027-01-02T23:30');
});

describe('a new dose in the list of phases', () => {
  const listDosesAfterEdit = async (endsAt: string | null) => {
    const { services, sourceId, completeAt, getSummary, listBetween } = await setUpEditableSource(
      createMedication(START, ['08:00'], '2 mg'),
    );
    await completeAt('2027-01-01T08:00');
    services.clock.setLocalTime('2027-01-02T07:00');
    const { phase } = await getSummary();
    await updateSource(services, sourceId, { phases: [{ ...phase, endsAt, dose: '4 mg' }] });
    return (await listBetween(START, '2027-01-02')).map(({ dose }) => dose);
  };

  test('applies from today to the running phase', async () => {
    expect(await listDosesAfterEdit(null)).toEqual(['2 mg', '4 mg']);
  });

  test('corrects a phase that has ended', async () => {
    expect(await listDosesAfterEdit('2027-01-02T00:00')).toEqual(['4 mg']);
  });
});

describe.each([
  ['on its first day', '2027-01-01T21:00'],
  ['on its ninth day', '2027-01-09T21:00'],
])('new times for PEP %s', (_name, editTime) => {
  test.each([
    ['20:00', ['20:00'], ['08:00'], 28],
    ['20:00', ['20:00'], ['22:00'], 28],
    ['20:00', ['08:00', '20:00'], ['07:00', '19:00'], 56],
    ['11:00', ['11:00', '23:00'], ['08:00', '20:00'], 56],
    ['13:00', ['01:00', '13:00'], ['14:00', '23:00'], 56],
  ])('from a start at %s, %j to %j, keep %i doses', async (startTime, oldTimes, times, expectedCount) => {
    const input = createPep(`${START}T${startTime}`, `2027-01-29T${startTime}`, oldTimes);
    const { completeAt, editAt, listBetween } = await setUpEditableSource(input, `${START}T${startTime}`);
    await completeAt(`${START}T${startTime}`);

    await editAt(editTime, createDailySchedule(START, times));

    expect((await listBetween(START, '2027-02-28')).length).toBe(expectedCount);
  });
});
