import {
  completeDose,
  markDoseMissed,
  skipDose,
  undoDose,
  updateDose,
} from '../../services/doses/recordDose';
import { updateSource } from '../../services/sources/updateSource';
import type { Supply } from '../../types/source';
import {
  formatFireTimes,
  setUpSource,
  syncFireTimes,
  syncPending,
  toBerlinInstant,
} from '../support/doseQueries';
import { createContinuousPill, createMedication, createRing } from '../support/sourceInputs';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const setUpPill = (time: string) => setUpSource(`${MONDAY}T07:00`, createContinuousPill(MONDAY, time));

describe('completeDose', () => {
  test('leaves tomorrow due when called twice at once', async () => {
    const { services, getOccurrence, listBetween } = await setUpPill('20:00');
    const { id } = await getOccurrence(MONDAY);

    const results = await Promise.all([completeDose(services, id), completeDose(services, id)]);

    expect(results).toEqual(['completed', 'alreadyDone']);
    expect(await listBetween(MONDAY, TUESDAY)).toMatchObject([{ status: 'done' }, { status: 'due' }]);
  });

  test('rejects a future date', async () => {
    const { services, getOccurrence } = await setUpPill('20:00');

    await expect(completeDose(services, (await getOccurrence(TUESDAY)).id)).rejects.toMatchObject({
      code: 'futureDate',
    });
  });

  test('rejects a future time', async () => {
    const { services, getOccurrence } = await setUpPill('20:00');

    const result = completeDose(services, (await getOccurrence(MONDAY)).id, {
      doneAt: services.clock.getNow() + 1,
    });

    await expect(result).rejects.toMatchObject({ code: 'futureTime' });
  });

  test('rejects an id that the schedule does not contain', async () => {
    const { services, sourceId } = await setUpPill('20:00');

    await expect(completeDose(services, `${sourceId}.${MONDAY}.unknown`)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test("Monday's 23:30 pill completed at 00:20 keeps its card, and Tuesday stays due and reminded", async () => {
    const { services, completeAt, getOverview } = await setUpPill('23:30');

    await completeAt(`${TUESDAY}T00:20`);

    expect((await getOverview()).upNext).toMatchObject([
      { date: MONDAY, status: 'done' },
      { date: TUESDAY, status: 'due' },
    ]);
    expect((await syncFireTimes(services))[0]).toBe(`${TUESDAY}T23:30`);
  });

  test('a dose completed before midnight is not shown on the next day', async () => {
    const { services, completeAt, getOverview } = await setUpPill('23:30');
    await completeAt(`${MONDAY}T23:35`);

    services.clock.setLocalTime(`${TUESDAY}T00:20`);

    expect((await getOverview()).upNext).toMatchObject([{ date: TUESDAY }]);
  });

  test('an expired dose is recorded at its due time', async () => {
    const { services, getOccurrence } = await setUpPill('20:00');
    services.clock.setLocalTime('2027-01-08T12:00');

    await completeDose(services, (await getOccurrence(MONDAY)).id);

    expect((await getOccurrence(MONDAY)).event?.doneAt).toBe(toBerlinInstant(`${MONDAY}T20:00`));
  });

  test('Done at 19:40 cancels the 20:00 reminder, and Undo restores it', async () => {
    const { services, completeAt } = await setUpPill('20:00');
    await syncPending(services);

    const id = await completeAt(`${MONDAY}T19:40`);
    expect((await syncFireTimes(services))[0]).toBe(`${TUESDAY}T20:00`);

    await undoDose(services, id);
    expect((await syncFireTimes(services))[0]).toBe(`${MONDAY}T20:00`);
  });

  test('Done removes the delivered notification of that dose only', async () => {
    const { services, completeAt } = await setUpPill('20:00');
    await syncPending(services);

    await completeAt(`${TUESDAY}T20:10`);
    await syncPending(services);

    expect(formatFireTimes(services.reminderScheduler.getDelivered())).toEqual([`${MONDAY}T20:00`]);
  });
});

describe("today's items", () => {
  test.each([
    ['08:00', `${MONDAY}T23:59`, `${TUESDAY}T00:00`],
    ['23:30', `${TUESDAY}T05:29`, `${TUESDAY}T05:30`],
  ])("a dose at %s is today's item at %s and unrecorded at %s", async (time, lastMinute, expiry) => {
    const { services, getOverview } = await setUpPill(time);

    services.clock.setLocalTime(lastMinute);
    expect((await getOverview()).upNext[0].dueDate).toBe(MONDAY);

    services.clock.setLocalTime(expiry);
    expect(await getOverview()).toMatchObject({
      upNext: [{ dueDate: TUESDAY }],
      unrecorded: [{ dueDate: MONDAY, status: 'due' }],
    });
  });

  test("a dose expires at the source's next dose", async () => {
    const { services, getOverview } = await setUpSource(
      `${MONDAY}T07:00`,
      createMedication(MONDAY, ['08:00', '12:00']),
    );

    services.clock.setLocalTime(`${MONDAY}T12:00`);

    expect(await getOverview()).toMatchObject({
      upNext: [{ dueTime: '12:00' }],
      unrecorded: [{ dueTime: '08:00' }],
    });
  });
});

describe('correcting a record', () => {
  test.each([
    ['skipped', skipDose],
    ['missed', markDoseMissed],
    ['due', undoDose],
  ])('a completed dose can become %s', async (status, record) => {
    const { services, completeAt, getOccurrence } = await setUpPill('20:00');
    const id = await completeAt(`${MONDAY}T20:00`);

    await record(services, id);

    expect((await getOccurrence(MONDAY)).status).toBe(status);
  });

  test('adding a site keeps the time', async () => {
    const { services, completeAt, getOccurrence } = await setUpPill('20:00');
    const id = await completeAt(`${MONDAY}T20:00`);
    services.clock.setLocalTime(`${MONDAY}T22:00`);

    await updateDose(services, id, { site: 'leftThigh' });

    expect((await getOccurrence(MONDAY)).event).toMatchObject({
      site: 'leftThigh',
      doneAt: toBerlinInstant(`${MONDAY}T20:00`),
    });
  });
});

describe('supply', () => {
  const setUpSupply = async (
    supply: Partial<Supply>,
    input = createMedication(MONDAY, ['08:00'], '100 mg'),
  ) => {
    const setup = await setUpSource(`${MONDAY}T07:00`, {
      ...input,
      supply: { remainingUnits: 10, unitsPerDose: 2, refillAtDoseCount: 2, ...supply },
    });
    return {
      ...setup,
      getUnits: async () => (await setup.getSummary()).source.supply?.remainingUnits,
      syncRefillTimes: async () =>
        formatFireTimes((await syncPending(setup.services)).filter(({ kind }) => kind === 'refill')),
    };
  };

  test('Done takes the units per dose, not the amount in the dose text', async () => {
    const { completeAt, getUnits } = await setUpSupply({});

    await completeAt(`${MONDAY}T08:00`);

    expect(await getUnits()).toBe(8);
  });

  test.each([
    ['Undo', undoDose],
    ['Skip', skipDose],
  ])('%s returns only the units that were taken', async (_name, record) => {
    const { services, completeAt, getUnits } = await setUpSupply({ remainingUnits: 1 });
    const id = await completeAt(`${MONDAY}T08:00`);

    await record(services, id);

    expect(await getUnits()).toBe(1);
  });

  test('a corrected time takes no units', async () => {
    const { services, completeAt, getUnits } = await setUpSupply({});
    const id = await completeAt(`${MONDAY}T08:00`);

    await updateDose(services, id, { doneAt: toBerlinInstant(`${MONDAY}T07:30`) });

    expect(await getUnits()).toBe(8);
  });

  test('a removal takes no units', async () => {
    const { completeAt, getUnits } = await setUpSupply({}, createRing(MONDAY));

    await completeAt('2027-01-25T20:00');

    expect(await getUnits()).toBe(10);
  });

  test('fractional units count without rounding errors', async () => {
    const { completeAt, getSummary } = await setUpSupply({ remainingUnits: 0.4, unitsPerDose: 0.1 });

    await completeAt(`${MONDAY}T08:00`);

    expect((await getSummary()).remainingDoseCount).toBe(3);
  });

  test('the refill reminder is planned for the day on which the supply will be low', async () => {
    const { syncRefillTimes } = await setUpSupply({});

    expect(await syncRefillTimes()).toEqual(['2027-01-06T10:00']);
  });

  test('the refill reminder fires once while the supply stays low', async () => {
    const { completeAt, syncRefillTimes } = await setUpSupply({ remainingUnits: 6 });

    await completeAt(`${MONDAY}T08:00`);
    expect(await syncRefillTimes()).toEqual([`${MONDAY}T10:00`]);

    await completeAt(`${TUESDAY}T08:00`);
    expect(await syncRefillTimes()).toEqual([]);
  });

  test('a refill moves the reminder', async () => {
    const { services, sourceId, syncRefillTimes } = await setUpSupply({ remainingUnits: 2 });

    await updateSource(services, sourceId, {
      details: { supply: { remainingUnits: 20, unitsPerDose: 2, refillAtDoseCount: 2 } },
    });

    expect(await syncRefillTimes()).toEqual(['2027-01-11T10:00']);
  });

  test('zero units per dose are refused', async () => {
    await expect(setUpSupply({ unitsPerDose: 0 })).rejects.toMatchObject({ code: 'invalidDetails' });
  });
});
