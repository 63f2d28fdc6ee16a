import fc from 'fast-check';
import { listAppointmentRequests } from '../../domain/care/reminderRequests';
import {
  deleteAppointment,
  loadAppointment,
  loadAppointmentList,
  saveAppointment,
  saveDiscussion,
} from '../../services/care/appointments';
import {
  addQuestion,
  deleteQuestion,
  moveOpenQuestions,
  reorderQuestion,
  restoreQuestion,
  setQuestionAsked,
} from '../../services/care/questions';
import { syncReminders } from '../../services/reminders/syncReminders';
import { toInstant, toLocalDateTime } from '../../utils/timeZone';
import { createTestServices } from '../support/createTestServices';

const ZONE = 'Europe/Berlin';

const listFireTimes = (at, now) =>
  listAppointmentRequests({ id: 'a', at }, toInstant(now, ZONE), ZONE).map(({ fireAt }) =>
    toLocalDateTime(fireAt, ZONE),
  );

const addVisit = async (services, date, questions = []) => {
  const id = await saveAppointment(services, { label: 'Clinic', date, time: '10:00' });
  for (const text of questions) await addQuestion(services, text, id);
  return loadAppointment(services, id);
};

const loadTexts = async (services, { id }) =>
  (await loadAppointment(services, id)).questions.map(({ text }) => text);

const syncAndListTimes = async (services, zone = ZONE) => {
  await syncReminders(services);
  return services.reminderScheduler.getPending().map(({ fireAt }) => toLocalDateTime(fireAt, zone));
};

describe('reminders', () => {
  test('the evening reminder is skipped once 18:00 has passed', () => {
    expect(listFireTimes('2027-01-13T10:00', '2027-01-12T18:30')).toEqual(['2027-01-13T08:00']);
  });

  test('an appointment in less than two hours has none', () => {
    expect(listFireTimes('2027-01-12T11:00', '2027-01-12T09:41')).toEqual([]);
  });

  test('two hours ahead counts elapsed time across a daylight saving change', () => {
    expect(listFireTimes('2027-03-28T04:00', '2027-03-01T00:00')).toEqual([
      '2027-03-27T18:00',
      '2027-03-28T01:00',
    ]);
  });

  test('each lies between now and the appointment, in order', () => {
    const start = toInstant('2027-01-01T00:00', ZONE);
    fc.assert(
      fc.property(fc.nat(525_600), fc.nat(4000), (nowMinutes, leadMinutes) => {
        const now = start + nowMinutes * 60_000;
        const at = toLocalDateTime(now + leadMinutes * 60_000, ZONE);
        const times = listAppointmentRequests({ id: 'a', at }, now, ZONE).map(({ fireAt }) => fireAt);
        expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
        expect(times.filter((time) => time <= now || time >= toInstant(at, ZONE))).toEqual([]);
      }),
    );
  });

  test('deleting an appointment cancels them', async () => {
    const services = createTestServices();
    const { id } = await addVisit(services, '2027-01-13');
    await syncReminders(services);

    await deleteAppointment(services, id);

    expect(await syncAndListTimes(services)).toEqual([]);
  });

  test('they follow the local clock after travel', async () => {
    const services = createTestServices();
    await addVisit(services, '2027-01-20');
    await syncReminders(services);

    services.clock.setTimeZone('America/New_York');

    expect(await syncAndListTimes(services, 'America/New_York')).toEqual([
      '2027-01-19T18:00',
      '2027-01-20T08:00',
    ]);
  });
});

describe('questions', () => {
  test('a question without a visit goes to the next one that is added', async () => {
    const services = createTestServices();
    await addQuestion(services, 'Waiting', null);

    const pastVisit = await addVisit(services, '2027-01-02');
    const futureVisit = await addVisit(services, '2027-02-02');

    expect(await loadTexts(services, pastVisit)).toEqual([]);
    expect(await loadTexts(services, futureVisit)).toEqual(['Waiting']);
  });

  test('only open questions move, to the end of the next visit', async () => {
    const services = createTestServices();
    const pastVisit = await addVisit(services, '2027-01-02', ['Asked', 'Open']);
    await addVisit(services, '2027-01-05');
    const nextVisit = await addVisit(services, '2027-02-02', ['Planned']);
    await setQuestionAsked(services, pastVisit.questions[0].id, true);

    await moveOpenQuestions(services, pastVisit.id);

    expect(await loadTexts(services, pastVisit)).toEqual(['Asked']);
    expect(await loadTexts(services, nextVisit)).toEqual(['Planned', 'Open']);
  });

  test('deleting the only visit keeps its open questions', async () => {
    const services = createTestServices();
    const { id } = await addVisit(services, '2027-01-13', ['First', 'Second']);

    await deleteAppointment(services, id);

    const { waitingQuestions } = await loadAppointmentList(services, 10);
    expect(waitingQuestions.map(({ text }) => text)).toEqual(['First', 'Second']);
  });

  test('a question moves to the given index', async () => {
    const services = createTestServices();
    const visit = await addVisit(services, '2027-01-13', ['A', 'B', 'C']);

    await reorderQuestion(services, visit.questions[2], 1);

    expect(await loadTexts(services, visit)).toEqual(['A', 'C', 'B']);
  });

  test('a deleted question is restored at its index', async () => {
    const services = createTestServices();
    const visit = await addVisit(services, '2027-01-13', ['A', 'B', 'C']);
    await deleteQuestion(services, visit.questions[1].id);

    await restoreQuestion(services, visit.questions[1], 1);

    expect(await loadTexts(services, visit)).toEqual(['A', 'B', 'C']);
  });

  test('a blank question is rejected', async () => {
    await expect(addQuestion(createTestServices(), '  \n', null)).rejects.toThrow('questionRequired');
  });
});

test('an appointment stays upcoming while it is under way', async () => {
  const services = createTestServices({ now: '2027-01-12T11:30' });
  await addVisit(services, '2027-01-12');

  expect((await loadAppointmentList(services, 10)).upcoming).toHaveLength(1);
});

test('moving an appointment keeps its questions and discussion', async () => {
  const services = createTestServices();
  const { id } = await addVisit(services, '2027-01-13', ['Question']);
  await saveDiscussion(services, id, 'Agreed');

  await saveAppointment(
    services,
    { label: 'Clinic', date: '2027-01-20', time: '09:00' },
    { appointmentId: id },
  );

  expect(await loadAppointment(services, id)).toMatchObject({
    at: '2027-01-20T09:00',
    discussed: 'Agreed',
    questions: [{ text: 'Question' }],
  });
});

test('a date that does not exist is rejected', async () => {
  await expect(addVisit(createTestServices(), '2027-02-30')).rejects.toThrow('dateRequired');
});

test('notes for a deleted appointment are not reported as saved', async () => {
  await expect(saveDiscussion(createTestServices(), 'deleted', 'Text')).rejects.toThrow('table=appointments');
});
