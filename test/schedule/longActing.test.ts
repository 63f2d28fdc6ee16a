import {
  recordDeviceRemoval,
  recordDeviceReplacement,
  recordEarlyDose,
} from '../../services/doses/recordChange';
import { markDoseMissed, skipDose, undoDose } from '../../services/doses/recordDose';
import { pauseSource, resumeSource, stopSource } from '../../services/sources/pauseSource';
import { setUpSource, toBerlinInstant } from '../support/doseQueries';
import { createInjection, createInterval, createIud, createTestosterone } from '../support/sourceInputs';

const START = '2027-01-04';
const NOW = '2027-01-04T10:00';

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

  test('an overdue replacement is due again when a stop is ended', async () => {
    const { services, sourceId, getNextDate } = await setUpDevice();
    services.clock.setLocalTime('2027-03-05T12:00');
    await stopSource(services, sourceId);
    services.clock.setLocalTime('2027-03-08T12:00');

    await resumeSource(services, sourceId);

    expect(await getNextDate()).toBe('2027-03-01');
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
