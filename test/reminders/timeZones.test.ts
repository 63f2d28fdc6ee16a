import { adoptDeviceTimeZone, keepReminderTimeZone } from '../../services/reminders/reminderSettings';
import { formatFireTimes, setUpSource, syncFireTimes, syncPending } from '../support/doseQueries';
import {
  createContinuousPill,
  createInterval,
  createMedication,
  createTestosterone,
} from '../support/sourceInputs';

const START = '2027-01-04';
const NOW = '2027-01-04T07:00';

describe('clock changes and travel', () => {
  test('a weekly reminder keeps its time of day when summer time begins', async () => {
    const { services } = await setUpSource(
      '2027-03-22T07:00',
      createTestosterone(createInterval('2027-03-22', [7], { time: '20:00' })),
    );

    const changes = (await syncPending(services)).filter(({ kind }) => kind === 'change');

    expect(changes.slice(0, 2).map(({ fireAt }) => new Date(fireAt).toISOString())).toEqual([
      '2027-03-22T19:00:00.000Z',
      '2027-03-29T18:00:00.000Z',
    ]);
  });

  test.each(['2027-03-28', '2027-10-31'])(
    'a daily reminder at 02:30 fires once on %s, with a sync every half hour',
    async (date) => {
      const { services } = await setUpSource(`${date}T00:00`, createMedication(date, ['02:30']));

      for (let syncCount = 0; syncCount < 12; syncCount += 1) {
        await syncPending(services);
        services.clock.setNow(services.clock.getNow() + 30 * 60_000);
      }

      expect(services.reminderScheduler.getFired()).toHaveLength(1);
    },
  );

  const setUpTrip = async (timeZone = 'America/New_York') => {
    const setup = await setUpSource(NOW, createContinuousPill(START));
    setup.services.clock.setTimeZone(timeZone);
    return { ...setup, getQuestion: async () => (await setup.getOverview()).timeZoneQuestion };
  };

  test('after travel the reminders keep their zone, and Today asks', async () => {
    const { services, getQuestion } = await setUpTrip();

    expect((await syncFireTimes(services))[0]).toBe('2027-01-04T21:00');
    expect(await getQuestion()).toMatchObject({
      reminderTimeZone: 'Europe/Berlin',
      reminderTime: '21:00',
      deviceTime: '15:00',
    });
  });

  test('a zone with the same time raises no question', async () => {
    const { getQuestion } = await setUpTrip('Europe/Paris');

    expect(await getQuestion()).toBeNull();
  });

  test('"Use 21:00 here" moves the reminders to the device zone', async () => {
    const { services } = await setUpTrip();

    await adoptDeviceTimeZone(services);

    expect(formatFireTimes(await syncPending(services), 'America/New_York')[0]).toBe('2027-01-04T21:00');
  });

  test('"Use 21:00 here" after 21:00 local time still reminds of that day’s pill, at its old time', async () => {
    const { services } = await setUpTrip('Asia/Tokyo');
    services.clock.setLocalTime('2027-01-04T22:00');

    await adoptDeviceTimeZone(services);

    expect(formatFireTimes(await syncPending(services), 'Asia/Tokyo').slice(0, 2)).toEqual([
      '2027-01-05T05:00',
      '2027-01-05T21:00',
    ]);
  });

  test('"Keep Berlin time" holds for this trip only', async () => {
    const { services, getQuestion } = await setUpTrip();

    await keepReminderTimeZone(services);
    expect(await getQuestion()).toBeNull();

    services.clock.setTimeZone('Europe/Berlin');
    await syncPending(services);
    services.clock.setTimeZone('America/New_York');
    expect(await getQuestion()).not.toBeNull();
  });

  test('a recorded dose keeps its date in another zone', async () => {
    const { services, completeAt, listBetween } = await setUpSource(NOW, createContinuousPill(START));
    await completeAt('2027-01-04T21:00');
    services.clock.setTimeZone('Pacific/Auckland');

    await adoptDeviceTimeZone(services);

    expect(await listBetween(START, '2027-01-05')).toMatchObject([
      { date: START, status: 'done' },
      { status: 'due' },
    ]);
  });
});
