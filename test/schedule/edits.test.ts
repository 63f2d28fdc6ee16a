import { loadOccurrence } from '../../services/doses/readOccurrences';
import { previewSourceUpdate, updateSource } from '../../services/sources/updateSource';
import type { IntervalSchedule } from '../../types/schedule';
import { listDates } from '../../utils/localDate';
import { setUpSource, syncFireTimes } from '../support/doseQueries';
import {
  createDailySchedule,
  createInjection,
  createInterval,
  createMedication,
  createRing,
  createTestosterone,
} from '../support/sourceInputs';

const START = '2027-01-04';
const NOW = '2027-01-04T07:00';
const changeTimes = (times: string[], dose = '') => ({
  change: { dose, schedule: createDailySchedule(START, times) },
});

describe('editing a daily medication', () => {
  test('ten days of 2 mg still show 2 mg and done after a change to 4 mg', async () => {
    const { services, sourceId, completeAt, listBetween } = await setUpSource(
      NOW,
      createMedication(START, ['08:00'], '2 mg'),
    );
    for (const date of listDates({ startDate: START, endDate: '2027-01-13' }))
      await completeAt(`${date}T08:05`);
    services.clock.setLocalTime('2027-01-14T07:00');

    await updateSource(services, sourceId, changeTimes(['21:00'], '4 mg'));

    const days = (await listBetween(START, '2027-01-14')).map(
      ({ dose, dueTime, status }) => `${dose} ${dueTime} ${status}`,
    );
    expect(days).toEqual([...Array(10).fill('2 mg 08:00 done'), '4 mg 21:00 due']);
  });

  test("a time changed after today's dose was done does not make it due again", async () => {
    const { services, sourceId, completeAt, getOverview } = await setUpSource(NOW, createMedication(START));
    await completeAt('2027-01-06T08:05');

    await updateSource(services, sourceId, changeTimes(['21:00']));

    expect((await getOverview()).upNext).toMatchObject([{ status: 'done' }]);
    expect((await syncFireTimes(services))[0]).toBe('2027-01-07T21:00');
  });

  test("moving the time to one that has passed keeps today's dose due", async () => {
    const { services, sourceId, getOverview } = await setUpSource(NOW, createMedication(START, ['21:00']));
    services.clock.setLocalTime('2027-01-06T12:00');

    await updateSource(services, sourceId, changeTimes(['08:00']));

    expect((await getOverview()).upNext).toMatchObject([{ dueTime: '08:00', status: 'due' }]);
  });

  test('removing the completed morning dose keeps the evening dose due', async () => {
    const { services, sourceId, completeAt, getOverview } = await setUpSource(
      NOW,
      createMedication(START, ['08:00', '20:00']),
    );
    await completeAt('2027-01-06T08:05');

    await updateSource(services, sourceId, changeTimes(['21:00']));

    expect((await getOverview()).upNext).toMatchObject([
      { status: 'done' },
      { dueTime: '21:00', status: 'due' },
    ]);
  });

  test('saving an unchanged schedule adds no phase', async () => {
    const { services, sourceId, getSummary } = await setUpSource(NOW, createMedication(START));
    services.clock.setLocalTime('2027-01-06T12:00');

    await updateSource(services, sourceId, changeTimes(['08:00']));

    expect((await getSummary()).source.phases).toHaveLength(1);
  });

  test('a correction also fixes the dose of recorded days', async () => {
    const { services, sourceId, completeAt, getOccurrence } = await setUpSource(
      NOW,
      createMedication(START, ['08:00'], '20 mg'),
    );
    await completeAt('2027-01-04T08:05');
    services.clock.setLocalTime('2027-01-06T12:00');

    await updateSource(services, sourceId, { correction: changeTimes(['08:00'], '2 mg').change });

    expect(await getOccurrence(START)).toMatchObject({ dose: '2 mg', status: 'done' });
  });

  test('an edit of the details keeps the history', async () => {
    const { services, sourceId, completeAt } = await setUpSource(NOW, createMedication(START));
    const id = await completeAt('2027-01-04T08:05');

    await updateSource(services, sourceId, { details: { name: ' Iron ' } });

    expect(await loadOccurrence(services, id)).toMatchObject({ status: 'done', source: { name: 'Iron' } });
  });
});

describe('editing an interval', () => {
  const setUpAfterFirstDose = async (schedule: IntervalSchedule) => {
    const setup = await setUpSource(NOW, createTestosterone(schedule));
    await setup.completeAt(`${schedule.firstDueDate}T09:05`);
    const edit = (fields: Partial<IntervalSchedule>, dose = '') =>
      updateSource(setup.services, setup.sourceId, {
        change: { dose, schedule: { ...schedule, ...fields } },
      });
    return { ...setup, edit };
  };

  test.each(['dueDate', 'completionDate'] as const)(
    'a new interval counts from the last dose (anchor %s)',
    async (anchor) => {
      const { services, completeAt, edit, getNextDate } = await setUpAfterFirstDose(
        createInterval(START, [7], { anchor }),
      );
      await completeAt('2027-01-11T09:05');
      services.clock.setLocalTime('2027-01-13T12:00');

      await edit({ intervals: [10] });

      expect(await getNextDate()).toBe('2027-01-21');
    },
  );

  test('a shorter interval that has already passed makes the dose due today', async () => {
    const { services, edit, getNextDate } = await setUpAfterFirstDose(createInterval(START, [7]));
    services.clock.setLocalTime('2027-01-10T12:00');

    await edit({ intervals: [5] });

    expect(await getNextDate()).toBe('2027-01-10');
  });

  test.each(['dueDate', 'completionDate'] as const)(
    'a chosen next date keeps the index in the intervals (anchor %s)',
    async (anchor) => {
      const { services, edit, listDatesBetween } = await setUpAfterFirstDose(
        createInterval(START, [42, 70], { anchor }),
      );
      services.clock.setLocalTime('2027-01-20T12:00');

      await edit({ firstDueDate: '2027-02-17' });

      expect(await listDatesBetween('2027-01-20', '2027-05-01')).toEqual(['2027-02-17', '2027-04-28']);
    },
  );

  test('a dose change that repeats the next date keeps the day of the month', async () => {
    const { services, edit, listDatesBetween } = await setUpAfterFirstDose(
      createInterval('2027-03-31', [1, 2], { unit: 'month' }),
    );
    services.clock.setLocalTime('2027-04-10T12:00');

    await edit({ firstDueDate: '2027-04-30' }, '600 mg');

    expect(await listDatesBetween('2027-04-10', '2027-09-01')).toEqual([
      '2027-04-30',
      '2027-06-30',
      '2027-08-31',
    ]);
  });

  test.each(['dueDate', 'completionDate'] as const)(
    'a later date for an overdue dose takes it off Today (anchor %s)',
    async (anchor) => {
      const { services, edit, getOverview } = await setUpAfterFirstDose(
        createInterval(START, [7], { anchor }),
      );
      services.clock.setLocalTime('2027-01-12T07:00');

      await edit({ firstDueDate: '2027-01-14' });

      expect((await getOverview()).upNext).toEqual([]);
      expect((await syncFireTimes(services))[0]).toBe('2027-01-14T09:00');
    },
  );

  test('an overdue injection stays due after a dose change', async () => {
    const { services, edit, getOverview } = await setUpAfterFirstDose(
      createInterval(START, [7], { anchor: 'completionDate' }),
    );
    services.clock.setLocalTime('2027-01-13T12:00');

    await edit({}, '60 mg');

    expect((await getOverview()).upNext).toMatchObject([
      { dueDate: '2027-01-11', dose: '60 mg', status: 'due' },
    ]);
  });

  test('a corrected date of the last injection moves the next one, as its preview says', async () => {
    const { services, sourceId, getNextDate } = await setUpSource(NOW, createInjection('2026-12-01'));
    const schedule = createInterval('2026-12-10', [84], { anchor: 'completionDate' });
    const update = { correction: { dose: '', schedule, lastDoneDate: '2026-12-10' } };
    const [previewed] = await previewSourceUpdate(services, sourceId, update, 1);

    await updateSource(services, sourceId, update);

    expect([previewed.dueDate, await getNextDate()]).toEqual(['2027-03-04', '2027-03-04']);
  });
});

describe('correcting the setup', () => {
  const TODAY = '2027-01-12T10:00';

  test('a corrected last injection takes its place in the weekly series', async () => {
    const input = { ...createTestosterone(createInterval('2027-01-09', [7])), lastDoneDate: '2027-01-09' };
    const { services, sourceId, listBetween } = await setUpSource(TODAY, input);
    const schedule = createInterval('2027-01-12', [7]);

    await updateSource(services, sourceId, {
      correction: { dose: '', schedule, lastDoneDate: '2027-01-12' },
    });

    expect(await listBetween(START, '2027-01-19')).toMatchObject([
      { dueDate: '2027-01-12', status: 'done' },
      { dueDate: '2027-01-19', status: 'due' },
    ]);
  });

  test('an earlier insertion shows the removal that is now overdue, and asks no question', async () => {
    const { services, sourceId, getOverview } = await setUpSource(TODAY, {
      ...createRing(START),
      lastDoneDate: START,
    });
    const [phase] = createRing('2026-12-20').phases;

    await updateSource(services, sourceId, { correction: { ...phase, lastDoneDate: '2026-12-20' } });

    expect(await getOverview()).toMatchObject({
      upNext: [{ dueDate: '2027-01-10', action: 'remove' }],
      anchorQuestions: [],
    });
  });

  test('after a later injection, the corrected date moves only that one', async () => {
    const { services, sourceId, completeAt, getSummary, listDatesBetween } = await setUpSource(
      NOW,
      createInjection(START),
    );
    await completeAt('2027-03-31T10:00');

    await updateSource(services, sourceId, {
      correction: { ...(await getSummary()).phase, lastDoneDate: '2027-03-30' },
    });

    expect(await listDatesBetween(START, '2027-06-30')).toEqual([START, '2027-03-30', '2027-06-22']);
  });
});
