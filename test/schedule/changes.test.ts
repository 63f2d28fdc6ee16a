import {
  answerAnchorQuestion,
  recordDeviceRemoval,
  recordDeviceReplacement,
  recordEarlyDose,
  recordExtraChange,
} from '../../services/doses/recordChange';
import { markDoseMissed, skipDose, undoDose, updateDose } from '../../services/doses/recordDose';
import { pauseSource, resumeSource, stopSource } from '../../services/sources/pauseSource';
import { setUpSource, syncFireTimes, toBerlinInstant } from '../support/doseQueries';
import {
  createInjection,
  createInterval,
  createIud,
  createPatch,
  createRing,
  createTestosterone,
} from '../support/sourceInputs';

const START = '2027-01-04';
const NOW = '2027-01-04T10:00';

describe('ring and patch', () => {
  test('the patch removal is a change of its own, and nothing is due in the patch-free week', async () => {
    const { listBetween } = await setUpSource(NOW, createPatch(START));

    const steps = (await listBetween(START, '2027-02-01')).map(({ date, action }) => `${date} ${action}`);

    expect(steps).toEqual([
      '2027-01-04 apply',
      '2027-01-11 replace',
      '2027-01-18 replace',
      '2027-01-25 remove',
      '2027-02-01 apply',
    ]);
  });

  test('an unticked change stays on Today after its follow-ups', async () => {
    const { services, getOverview } = await setUpSource(NOW, createRing(START));

    services.clock.setLocalTime('2027-01-13T10:00');

    expect((await getOverview()).upNext).toMatchObject([{ dueDate: START, status: 'due' }]);
  });

  test('the next step supersedes an unticked change from the start of its day', async () => {
    const { services, getOverview } = await setUpSource(NOW, createPatch(START));

    services.clock.setLocalTime('2027-01-11T00:00');

    expect((await getOverview()).upNext).toMatchObject([{ dueDate: '2027-01-11' }]);
  });

  test('a change that was overdue at setup is shown', async () => {
    const { getOverview } = await setUpSource('2027-01-13T10:00', {
      ...createPatch(START),
      lastDoneDate: START,
    });

    expect((await getOverview()).upNext).toMatchObject([{ dueDate: '2027-01-11', status: 'due' }]);
  });

  test('without a last change at setup, the schedule supplies it and nothing is overdue', async () => {
    const { getSummary } = await setUpSource('2027-01-13T10:00', createPatch(START));

    expect(await getSummary()).toMatchObject({
      lastChangeDate: '2027-01-11',
      nextChange: { dueDate: '2027-01-18' },
    });
  });

  test('a late change is listed on its real date and raises the question', async () => {
    const { completeAt, getOverview, listDatesBetween } = await setUpSource(NOW, createPatch(START));

    const id = await completeAt('2027-01-06T12:00');

    expect(await listDatesBetween(START, '2027-01-11')).toEqual(['2027-01-06', '2027-01-11']);
    expect((await getOverview()).anchorQuestions).toMatchObject([{ id }]);
  });

  test('a change completed just after midnight raises no question', async () => {
    const { completeAt, getOverview } = await setUpSource(NOW, createPatch(START));

    await completeAt('2027-01-05T00:20');

    expect((await getOverview()).anchorQuestions).toEqual([]);
  });

  test.each([
    ['keep', '2027-01-11'],
    ['restart', '2027-01-13'],
  ] as const)('answering "%s" to a late patch puts the next change on %s', async (answer, expectedDate) => {
    const { services, completeAt, getOverview } = await setUpSource(NOW, createPatch(START));
    const id = await completeAt('2027-01-06T12:00');

    await answerAnchorQuestion(services, id, answer);

    expect(await getOverview()).toMatchObject({
      upNext: [{ id, status: 'done' }],
      anchorQuestions: [],
      summaries: [{ nextChange: { dueDate: expectedDate } }],
    });
  });

  test('Undo restores a re-anchored schedule', async () => {
    const { services, completeAt, getSummary } = await setUpSource(NOW, createPatch(START));
    const { phases } = (await getSummary()).source;
    const id = await completeAt('2027-01-06T12:00');
    await answerAnchorQuestion(services, id, 'restart');

    await undoDose(services, id);

    expect(await getSummary()).toMatchObject({ source: { phases }, nextChange: { id } });
  });

  test('correcting a late change to its due date restores the change day', async () => {
    const { services, completeAt, getNextDate } = await setUpSource(NOW, createPatch(START));
    const id = await completeAt('2027-01-06T12:00');
    await answerAnchorQuestion(services, id, 'restart');

    await updateDose(services, id, { doneAt: toBerlinInstant('2027-01-04T20:00') });

    expect(await getNextDate()).toBe('2027-01-11');
  });

  test('a late removal never moves the next insertion', async () => {
    const { completeAt, getOverview, getNextDate } = await setUpSource(NOW, createRing(START));

    await completeAt('2027-01-28T12:00');

    expect(await getNextDate()).toBe('2027-02-01');
    expect((await getOverview()).anchorQuestions).toEqual([]);
  });

  test('an extra change is recorded and moves no date', async () => {
    const { services, sourceId, completeAt, getSummary } = await setUpSource(NOW, createPatch(START));
    await completeAt('2027-01-04T20:00');
    services.clock.setLocalTime('2027-01-07T15:00');

    await recordExtraChange(services, sourceId, { doneAt: services.clock.getNow() });

    expect(await getSummary()).toMatchObject({
      lastChangeDate: '2027-01-07',
      nextChange: { dueDate: '2027-01-11' },
    });
  });

  test('a future removal date at a stop is reminded, with follow-ups', async () => {
    const { services, sourceId, completeAt } = await setUpSource(NOW, createRing(START));
    await completeAt('2027-01-04T20:00');

    await stopSource(services, sourceId, { removalDate: '2027-01-20' });

    expect(await syncFireTimes(services)).toEqual([
      '2027-01-20T20:00',
      '2027-01-21T20:00',
      '2027-01-22T20:00',
    ]);
  });

  test('a past removal date at a pause is recorded as done', async () => {
    const { services, sourceId, getOccurrence } = await setUpSource(NOW, createRing(START));
    services.clock.setLocalTime('2027-01-12T10:00');

    await pauseSource(services, sourceId, { removalDate: '2027-01-10' });

    expect(await getOccurrence('2027-01-10')).toMatchObject({ action: 'remove', status: 'done' });
  });
});

describe('injections', () => {
  test('due on day 84 and done on day 93, the next is on day 177', async () => {
    const { completeAt, getNextDate } = await setUpSource(NOW, createInjection(START));
    expect(await getNextDate()).toBe('2027-03-29');

    await completeAt('2027-04-07T11:00');

    expect(await getNextDate()).toBe('2027-06-30');
  });

  test('Undo restores the date that counted from the real one', async () => {
    const { services, completeAt, getNextDate } = await setUpSource(NOW, createInjection(START));
    const id = await completeAt('2027-04-07T11:00');

    await undoDose(services, id);

    expect(await getNextDate()).toBe('2027-03-29');
  });

  test.each([
    ['Skip', skipDose],
    ['Missed', markDoseMissed],
  ])('%s counts from the due date', async (_name, record) => {
    const { services, getOccurrence, getNextDate } = await setUpSource(NOW, createInjection(START));
    services.clock.setLocalTime('2027-04-07T11:00');

    await record(services, (await getOccurrence('2027-03-29')).id);

    expect(await getNextDate()).toBe('2027-06-21');
  });

  test('an early injection replaces the due one, also when the form is submitted twice', async () => {
    const { services, sourceId, listDatesBetween } = await setUpSource(NOW, createInjection(START));
    services.clock.setLocalTime('2027-03-25T12:00');
    const details = { doneAt: toBerlinInstant('2027-03-24T09:00') };

    await recordEarlyDose(services, sourceId, details);
    await recordEarlyDose(services, sourceId, details);

    expect(await listDatesBetween(START, '2027-06-30')).toEqual([START, '2027-03-24', '2027-06-16']);
  });

  test('an injection dated before the previous one is refused', async () => {
    const { services, sourceId } = await setUpSource(NOW, createInjection(START));

    const result = recordEarlyDose(services, sourceId, { doneAt: toBerlinInstant('2027-01-01T09:00') });

    await expect(result).rejects.toMatchObject({ code: 'beforePreviousDose' });
  });

  test('an injection that was overdue at setup is shown', async () => {
    const { getOverview } = await setUpSource('2027-04-07T10:00', createInjection(START));

    expect((await getOverview()).upNext).toMatchObject([{ dueDate: '2027-03-29', status: 'due' }]);
  });

  test('an injection that fell into a pause is due on the restart date', async () => {
    const { services, sourceId, getNextDate } = await setUpSource(NOW, createInjection(START));
    await pauseSource(services, sourceId);
    services.clock.setLocalTime('2027-05-01T08:00');

    await resumeSource(services, sourceId);

    expect(await getNextDate()).toBe('2027-05-01');
  });

  test('a weekly injection that keeps its weekday ignores a late dose', async () => {
    const { completeAt, getNextDate } = await setUpSource(
      NOW,
      createTestosterone(createInterval(START, [7])),
    );

    await completeAt('2027-01-06T10:00');

    expect(await getNextDate()).toBe('2027-01-11');
  });

  test('month intervals accumulate from the first date', async () => {
    const { listDatesBetween } = await setUpSource(
      NOW,
      createTestosterone(createInterval('2027-03-31', [1, 2], { unit: 'month' })),
    );

    expect(await listDatesBetween('2027-04-01', '2027-09-30')).toEqual([
      '2027-04-30',
      '2027-06-30',
      '2027-08-31',
    ]);
  });

  test('the summary counts the days between the last and the next injection', async () => {
    const { getSummary } = await setUpSource('2027-01-12T10:00', createInjection('2026-11-10'));

    expect((await getSummary()).interval).toEqual({ dayNumber: 64, dayCount: 84 });
  });
});

describe('implant and IUD', () => {
  const setUpDevice = () => setUpSource(NOW, createIud('2022-03-01', '2027-03-01'));

  test('the insertion is the last change, and the replacement date the next', async () => {
    const { getSummary } = await setUpDevice();

    expect(await getSummary()).toMatchObject({
      lastChangeDate: '2022-03-01',
      nextChange: { dueDate: '2027-03-01' },
    });
  });

  test('Done keeps asking for the next replacement date', async () => {
    const { services, completeAt, getOverview } = await setUpDevice();
    const id = await completeAt('2027-03-01T12:00');

    services.clock.setLocalTime('2027-06-01T12:00');

    expect((await getOverview()).deviceQuestions).toMatchObject([{ id }]);
  });

  test('the next replacement date answers the question and keeps the time of Done', async () => {
    const { services, sourceId, completeAt, getOverview } = await setUpDevice();
    await completeAt('2027-03-01T12:00');
    services.clock.setLocalTime('2027-03-05T12:00');

    await recordDeviceReplacement(services, sourceId, { nextDueDate: '2032-03-01' });

    expect(await getOverview()).toMatchObject({
      deviceQuestions: [],
      summaries: [{ lastChangeDate: '2027-03-01', nextChange: { dueDate: '2032-03-01' } }],
    });
  });

  test('Undo of a replacement restores the old date', async () => {
    const { services, sourceId, getNextDate } = await setUpDevice();
    const id = await recordDeviceReplacement(services, sourceId, { nextDueDate: '2032-01-04' });

    await undoDose(services, id);

    expect(await getNextDate()).toBe('2027-03-01');
  });

  test('an early replacement with an unchanged date keeps that date due', async () => {
    const { services, sourceId, getNextDate } = await setUpDevice();

    await recordDeviceReplacement(services, sourceId, { nextDueDate: '2027-03-01' });

    expect(await getNextDate()).toBe('2027-03-01');
  });

  test('a next date that is not after the replacement is refused, and nothing is recorded', async () => {
    const { services, sourceId, getSummary } = await setUpDevice();

    const result = recordDeviceReplacement(services, sourceId, { nextDueDate: START });

    await expect(result).rejects.toMatchObject({ code: 'dueDateNotAfterChange' });
    expect((await getSummary()).lastChangeDate).toBe('2022-03-01');
  });

  test('a removal stops the method', async () => {
    const { services, sourceId, getSummary } = await setUpDevice();

    await recordDeviceRemoval(services, sourceId);

    expect(await getSummary()).toMatchObject({
      status: 'stopped',
      lastDone: { action: 'remove' },
      nextChange: null,
    });
  });

  test('Undo of a removal reverts the stop', async () => {
    const { services, sourceId, getSummary } = await setUpDevice();
    const id = await recordDeviceRemoval(services, sourceId);

    await undoDose(services, id);

    expect(await getSummary()).toMatchObject({ status: 'active', nextChange: { dueDate: '2027-03-01' } });
  });
});
