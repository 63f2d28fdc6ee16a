import { addOnDemandDay, setOneOffReminder, startOnDemandDose } from '../../services/doses/onDemand';
import { completeDose, undoDose, updateDose } from '../../services/doses/recordDose';
import { adoptDeviceTimeZone } from '../../services/reminders/reminderSettings';
import { updateSource } from '../../services/sources/updateSource';
import { setUpSource, syncFireTimes, syncPending, toBerlinInstant } from '../support/doseQueries';
import { createDailySchedule, createOnDemand, createPep, createPhase } from '../support/sourceInputs';

describe('2-1-1', () => {
  const setUpCourse = async () => {
    const setup = await setUpSource('2027-03-26T22:00', createOnDemand('2027-03-01', 2));
    return { ...setup, firstId: await startOnDemandDose(setup.services, setup.sourceId) };
  };

  test('the reminders are 24 and 48 elapsed hours after the first dose, across a clock change', async () => {
    const { services } = await setUpCourse();

    expect(await syncFireTimes(services)).toEqual(['2027-03-27T22:00', '2027-03-28T23:00']);
  });

  test('"Add a day" adds one dose', async () => {
    const { services, sourceId } = await setUpCourse();

    await addOnDemandDay(services, sourceId);

    expect(await syncFireTimes(services)).toEqual([
      '2027-03-27T22:00',
      '2027-03-28T23:00',
      '2027-03-29T23:00',
    ]);
  });

  test('"Add a day" is refused long after the course', async () => {
    const { services, sourceId } = await setUpCourse();
    services.clock.setLocalTime('2027-04-05T12:00');

    await expect(addOnDemandDay(services, sourceId)).rejects.toMatchObject({ code: 'noCourse' });
  });

  test('a double tap starts one course', async () => {
    const { services, sourceId, firstId } = await setUpCourse();

    expect(await startOnDemandDose(services, sourceId)).toBe(firstId);
  });

  test('a course can start in the minute in which a later dose of the last one was completed', async () => {
    const { services, sourceId, completeAt } = await setUpCourse();
    const lastId = await completeAt('2027-03-28T23:00');

    expect(await startOnDemandDose(services, sourceId)).not.toBe(lastId);
  });

  test('Undo of the first dose removes the course', async () => {
    const { services, firstId, listBetween } = await setUpCourse();

    await undoDose(services, firstId);

    expect(await listBetween('2027-03-01', '2027-04-30')).toEqual([]);
  });

  test('a corrected first dose moves the later ones', async () => {
    const { services, firstId } = await setUpCourse();

    await updateDose(services, firstId, { doneAt: toBerlinInstant('2027-03-26T19:30') });

    expect(await syncFireTimes(services)).toEqual(['2027-03-27T19:30', '2027-03-28T20:30']);
  });

  test('a new start replaces the open doses of the running course', async () => {
    const { services, sourceId } = await setUpCourse();
    services.clock.setLocalTime('2027-03-28T12:00');

    await startOnDemandDose(services, sourceId);

    expect(await syncFireTimes(services)).toEqual(['2027-03-29T12:00', '2027-03-30T12:00']);
  });

  test('a completed dose stays done when another reminder zone changes its date', async () => {
    const { services, completeAt, listBetween } = await setUpCourse();
    await completeAt('2027-03-27T22:00');
    services.clock.setTimeZone('Pacific/Auckland');

    await adoptDeviceTimeZone(services);

    expect((await listBetween('2027-03-20', '2027-03-31')).map(({ status }) => status)).toEqual([
      'done',
      'done',
      'due',
    ]);
  });
});

describe('Doxy-PEP', () => {
  const setUpDoxyPep = () => setUpSource('2027-01-04T10:00', createOnDemand('2027-01-04', 0));
  const REMIND_AT = toBerlinInstant('2027-01-05T09:00');

  test('a dose is shown as the last one and has no reminder', async () => {
    const { services, sourceId, getSummary } = await setUpDoxyPep();

    await startOnDemandDose(services, sourceId);

    expect(await getSummary()).toMatchObject({ lastDone: { date: '2027-01-04' }, canAddDay: false });
    expect(await syncPending(services)).toEqual([]);
  });

  test('a one-off reminder replaces the earlier one', async () => {
    const { services, sourceId, getSummary } = await setUpDoxyPep();
    await setOneOffReminder(services, sourceId, toBerlinInstant('2027-01-04T18:00'));

    await setOneOffReminder(services, sourceId, REMIND_AT);

    expect(await syncFireTimes(services)).toEqual(['2027-01-05T09:00']);
    expect((await getSummary()).oneOffReminderAt).toBe(REMIND_AT);
  });

  test('Done on the one-off reminder records the dose', async () => {
    const { services, sourceId, getSummary } = await setUpDoxyPep();
    await setOneOffReminder(services, sourceId, REMIND_AT);
    const [reminder] = await syncPending(services);
    services.clock.setLocalTime('2027-01-05T09:10');

    await services.reminderScheduler.pressAction(reminder.id, 'done');
    await syncPending(services);

    expect(await getSummary()).toMatchObject({ lastDone: { date: '2027-01-05' }, oneOffReminderAt: null });
  });

  test('a dose taken before the one-off reminder cancels it, and Undo restores it', async () => {
    const { services, sourceId } = await setUpDoxyPep();
    await setOneOffReminder(services, sourceId, REMIND_AT);

    const id = await startOnDemandDose(services, sourceId);
    expect(await syncFireTimes(services)).toEqual([]);

    await undoDose(services, id);
    expect(await syncFireTimes(services)).toEqual(['2027-01-05T09:00']);
  });

  test('a one-off reminder in the past is refused', async () => {
    const { services, sourceId } = await setUpDoxyPep();

    await expect(setOneOffReminder(services, sourceId, services.clock.getNow())).rejects.toMatchObject({
      code: 'pastTime',
    });
  });
});

describe('PEP', () => {
  const setUpPep = () =>
    setUpSource('2027-03-10T20:00', createPep('2027-03-10T20:00', '2027-04-07T20:00', ['08:00', '20:00']));

  test('twice daily from an evening is 56 doses and ends on the 29th morning', async () => {
    const { listBetween } = await setUpPep();

    const doses = await listBetween('2027-03-01', '2027-04-30');

    expect(doses).toHaveLength(56);
    expect(doses.at(-1)).toMatchObject({ dueDate: '2027-04-07', dueTime: '08:00' });
  });

  test.each([
    ['2027-03-11T08:00', 1],
    ['2027-03-18T20:00', 9],
    ['2027-04-07T08:00', 28],
  ])('at %s it is day %i of 28', async (now, dayNumber) => {
    const { services, getSummary } = await setUpPep();

    services.clock.setLocalTime(now);

    expect((await getSummary()).course).toEqual({ dayNumber, dayCount: 28 });
  });

  test('an edit keeps the day of the course', async () => {
    const { services, sourceId, getSummary } = await setUpPep();
    services.clock.setLocalTime('2027-03-18T21:00');

    await updateSource(services, sourceId, {
      change: { dose: '', schedule: createDailySchedule('2027-03-10', ['09:00', '21:00']) },
    });

    expect((await getSummary()).course).toEqual({ dayNumber: 9, dayCount: 28 });
  });
});

describe('post-op care', () => {
  const setUpCare = () =>
    setUpSource('2027-02-08T09:00', {
      type: 'postOp',
      purpose: 'postOp',
      form: 'session',
      surgeryDate: '2027-01-04',
      phases: [createPhase('2027-01-10', createDailySchedule('2027-01-10', ['08:00'], 'session'))],
    });

  test('the 36th day after surgery begins week 6', async () => {
    const { getSummary } = await setUpCare();

    expect((await getSummary()).surgeryWeek).toBe(6);
  });

  test('a corrected duration keeps the note of a session', async () => {
    const { services, getOccurrence } = await setUpCare();
    const { id } = await getOccurrence('2027-02-08');
    await completeDose(services, id, { durationMinutes: 20, note: 'Easier today' });

    await updateDose(services, id, { durationMinutes: 25 });

    expect((await getOccurrence('2027-02-08')).event).toMatchObject({
      durationMinutes: 25,
      note: 'Easier today',
    });
  });

  test.each([0, 1.5, NaN])('a duration of %d minutes is refused', async (durationMinutes) => {
    const { services, getOccurrence } = await setUpCare();

    const result = completeDose(services, (await getOccurrence('2027-02-08')).id, { durationMinutes });

    await expect(result).rejects.toMatchObject({ code: 'invalidDuration' });
  });
});
