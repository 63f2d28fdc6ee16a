import { previewOccurrences } from '../../domain/schedule/previewOccurrences';
import { validatePhases } from '../../domain/schedule/validatePhases';
import { loadOccurrence } from '../../services/doses/readOccurrences';
import { deleteSource } from '../../services/sources/deleteSource';
import { loadDoseCounts, loadDoseHistory, loadScheduleContext } from '../../services/sources/loadSources';
import { pauseSource, resumeSource } from '../../services/sources/pauseSource';
import { previewSourceUpdate, updateSource } from '../../services/sources/updateSource';
import type { IntervalSchedule } from '../../types/schedule';
import { listDates } from '../../utils/localDate';
import { createTestServices } from '../support/createTestServices';
import { setUpSource, syncFireTimes } from '../support/doseQueries';
import {
  createCycle,
  createDailySchedule,
  createInjection,
  createInterval,
  createMedication,
  createPhase,
  createStep,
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

describe('phases', () => {
  const daily = createDailySchedule(START, ['08:00']);
  const taper = {
    ...createMedication(START),
    phases: [
      createPhase(START, daily, { dose: '20 mg', endsAt: '2027-01-11T00:00' }),
      createPhase('2027-01-11', daily, { dose: '10 mg', endsAt: '2027-01-18T00:00' }),
    ],
  };

  test('Today announces the next phase the day before it starts', async () => {
    const { services, getOverview } = await setUpSource(NOW, taper);

    services.clock.setLocalTime('2027-01-10T09:00');

    expect((await getOverview()).phaseChanges).toMatchObject([
      { date: '2027-01-11', phase: { dose: '10 mg' } },
    ]);
  });

  test('an edit and a pause keep the planned phases and their numbers', async () => {
    const { services, sourceId, getSummary, getOccurrence } = await setUpSource(NOW, taper);
    services.clock.setLocalTime('2027-01-06T09:00');
    await updateSource(services, sourceId, changeTimes(['09:00'], '15 mg'));
    await pauseSource(services, sourceId);
    services.clock.setLocalTime('2027-01-08T09:00');

    await resumeSource(services, sourceId);

    expect(await getSummary()).toMatchObject({ phaseNumber: 1, phaseCount: 2, phase: { dose: '15 mg' } });
    expect((await getOccurrence('2027-01-11')).dose).toBe('10 mg');
  });

  test('a phase entered for the past creates no unrecorded doses', async () => {
    const { services, sourceId, getSummary, listBetween } = await setUpSource(NOW, createMedication(START));
    const pastPhase = createPhase('2026-06-01', daily, { endsAt: `${START}T00:00` });

    await updateSource(services, sourceId, { phases: [...(await getSummary()).source.phases, pastPhase] });

    expect(await getSummary()).toMatchObject({ phaseNumber: 2, phaseCount: 2 });
    expect(await listBetween('2026-06-01', '2027-01-03')).toEqual([]);
  });

  test('the source is finished after its last phase', async () => {
    const { services, getSummary } = await setUpSource(NOW, taper);

    services.clock.setLocalTime('2027-01-18T09:00');

    expect(await getSummary()).toMatchObject({ status: 'finished', nextOccurrence: null });
  });

  test.each([
    ['overlap', 'startsAt', [createPhase(START, daily), createPhase('2027-02-01', daily)]],
    ['endBeforeStart', 'endsAt', [createPhase(START, daily, { endsAt: '2027-01-01T00:00' })]],
    ['invalidInterval', 'schedule', [createPhase(START, createInterval(START, [0]))]],
    ['invalidInterval', 'schedule', [createPhase(START, createInterval(START, [NaN]))]],
    ['invalidDate', 'startsAt', [createPhase('2027-02-30', daily)]],
    [
      'invalidDayNumber',
      'schedule',
      [createPhase(START, createCycle(START, 28, [createStep(15, 29, '08:00')]))],
    ],
    ['duplicateTime', 'schedule', [createPhase(START, createDailySchedule(START, ['08:00', '08:00']))]],
    ['noStep', 'schedule', [createPhase(START, createDailySchedule(START, []))]],
  ])('validation reports %s at %s', (code, field, phases) => {
    expect(validatePhases(phases)).toEqual([{ phaseIndex: phases.length - 1, field, code }]);
  });

  test('an update with invalid phases saves none of its parts', async () => {
    const { services, sourceId, getSummary } = await setUpSource(NOW, taper);

    const result = updateSource(services, sourceId, { details: { name: 'Iron' }, phases: [] });

    await expect(result).rejects.toMatchObject({ code: 'invalidPhases', issues: [{ code: 'noPhase' }] });
    expect((await getSummary()).source.name).toBe('Sertraline');
  });
});

describe('previews and history', () => {
  test('the preview of a new injection projects the dates after the first', async () => {
    const context = await loadScheduleContext(createTestServices({ now: NOW }));

    expect(previewOccurrences(createInjection('2026-12-01'), context, 2)).toMatchObject([
      { dueDate: '2027-02-23', isProjected: false },
      { dueDate: '2027-05-18', isProjected: true },
    ]);
  });

  test('the preview of an invalid schedule is empty', async () => {
    const context = await loadScheduleContext(createTestServices({ now: NOW }));

    expect(previewOccurrences(createTestosterone(createInterval(START, [0])), context, 3)).toEqual([]);
  });

  test('the history continues after the last event of a page', async () => {
    const { services, sourceId, completeAt } = await setUpSource(NOW, createMedication(START));
    for (const date of listDates({ startDate: START, endDate: '2027-01-06' }))
      await completeAt(`${date}T08:05`);

    const firstPage = await loadDoseHistory(services, sourceId, { limit: 2 });
    const secondPage = await loadDoseHistory(services, sourceId, { limit: 2, before: firstPage[1].event! });

    expect([...firstPage, ...secondPage].map(({ date }) => date)).toEqual([
      '2027-01-06',
      '2027-01-05',
      START,
    ]);
  });

  test('deleting a source deletes its history and its reminders', async () => {
    const { services, sourceId, completeAt } = await setUpSource(NOW, createMedication(START));
    await completeAt('2027-01-04T08:05');
    await syncFireTimes(services);

    await deleteSource(services, sourceId);

    expect(await loadDoseCounts(services, sourceId)).toEqual({ done: 0, skipped: 0, missed: 0 });
    expect(services.reminderScheduler.getPending().filter(({ hasActions }) => hasActions)).toEqual([]);
  });
});
