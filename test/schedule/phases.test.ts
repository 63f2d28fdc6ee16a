import { previewOccurrences } from '../../domain/schedule/previewOccurrences';
import { validatePhases } from '../../domain/schedule/validatePhases';
import { deleteSource } from '../../services/sources/deleteSource';
import { loadDoseCounts, loadDoseHistory, loadScheduleContext } from '../../services/sources/loadSources';
import { pauseSource, resumeSource } from '../../services/sources/pauseSource';
import { updateSource } from '../../services/sources/updateSource';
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
