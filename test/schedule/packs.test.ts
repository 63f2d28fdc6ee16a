import { getStepPosition, listBreakDates } from '../../domain/schedule/pack';
import { completeDose } from '../../services/doses/recordDose';
import {
  pauseSource,
  restartPack,
  resumeSource,
  startFlexibleBreak,
  stopSource,
} from '../../services/sources/pauseSource';
import { updateSource } from '../../services/sources/updateSource';
import { setUpSource, syncFireTimes } from '../support/doseQueries';
import {
  createContinuousPill,
  createCycle,
  createPackSchedule,
  createPill,
  createStep,
} from '../support/sourceInputs';

const NOW = '2027-01-23T09:00';
const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };

describe('packs', () => {
  test.each([
    ['2027-01-02', 22],
    ['2027-01-01', 23],
  ])(
    'a 21+7 pack started on %s is on break day %i of the pack, with nothing due',
    async (startDate, dayNumber) => {
      const { getOverview } = await setUpSource(NOW, createPill(startDate));

      const { summaries, upNext } = await getOverview();

      expect(summaries[0].pack).toMatchObject({ dayNumber, isBreak: true });
      expect(upNext).toEqual([]);
    },
  );

  test('a future start is upcoming until its date', async () => {
    const { getSummary } = await setUpSource(NOW, createPill('2027-01-26'));

    expect(await getSummary()).toMatchObject({ status: 'upcoming', startDate: '2027-01-26', pack: null });
  });

  test('placebo tablets are due on the break days', async () => {
    const steps = [createStep(1, 24, '21:00'), createStep(25, 28, '21:00', 'placebo')];
    const { listBetween } = await setUpSource(
      NOW,
      createPill('2027-01-01', createCycle('2027-01-01', 28, steps, 25)),
    );

    const actions = (await listBetween('2027-01-24', '2027-01-29')).map(({ action }) => action);

    expect(actions).toEqual(['dose', 'placebo', 'placebo', 'placebo', 'placebo', 'dose']);
  });

  test.each([28, 91])('a pack of %i tablets without a break has a dose every day', async (lengthDays) => {
    const schedule = createCycle('2027-01-01', lengthDays, [createStep(1, lengthDays, '21:00')]);
    const { listBetween, getSummary } = await setUpSource(
      '2027-01-01T09:00',
      createPill('2027-01-01', schedule),
    );

    expect(await listBetween(YEAR.startDate, YEAR.endDate)).toHaveLength(365);
    expect(listBreakDates((await getSummary()).source, YEAR)).toEqual([]);
  });

  test('a tablet knows its position in the pack', async () => {
    const { getOccurrence } = await setUpSource(NOW, createPill('2027-01-07'));

    expect(getStepPosition(await getOccurrence('2027-01-23'))).toEqual({ dayNumber: 17, dayCount: 21 });
  });

  test('a past start date creates no doses before the day on which the method was added', async () => {
    const { listDatesBetween, getOverview } = await setUpSource(NOW, createPill('2027-01-10'));

    expect(await listDatesBetween('2027-01-01', '2027-01-23')).toEqual(['2027-01-23']);
    expect((await getOverview()).unrecorded).toEqual([]);
  });
});

describe('restarting a pack', () => {
  test('makes the chosen date day 1 and keeps the earlier break days', async () => {
    const { services, sourceId, getSummary } = await setUpSource(NOW, createPill('2027-01-01'));

    await restartPack(services, sourceId, '2027-01-23');

    const { pack, source } = await getSummary();
    expect(pack?.dayNumber).toBe(1);
    expect(listBreakDates(source, { startDate: '2027-01-01', endDate: '2027-01-31' })).toEqual([
      '2027-01-22',
    ]);
  });

  test('a second future date replaces the first', async () => {
    const { services, sourceId, getNextDate } = await setUpSource(NOW, createPill('2027-01-01'));
    await restartPack(services, sourceId, '2027-01-25');

    await restartPack(services, sourceId, '2027-01-27');

    expect(await getNextDate()).toBe('2027-01-27');
  });

  test('moves the start of a pack that has not begun', async () => {
    const { services, sourceId, getNextDate } = await setUpSource(NOW, createPill('2027-01-26'));

    await restartPack(services, sourceId, '2027-01-30');

    expect(await getNextDate()).toBe('2027-01-30');
  });
});

describe('pauses', () => {
  test('a flexible break shows its restart date and is not shaded', async () => {
    const { services, sourceId, getSummary } = await setUpSource(NOW, createContinuousPill('2027-01-01'));

    await startFlexibleBreak(services, sourceId, { restartDate: '2027-01-27' });

    const summary = await getSummary();
    expect(summary).toMatchObject({ status: 'paused', startDate: '2027-01-27', pause: { kind: 'break' } });
    expect(listBreakDates(summary.source, YEAR)).toEqual([]);
  });

  test('the first pill after a flexible break is reminded twice', async () => {
    const { services, sourceId } = await setUpSource(NOW, createContinuousPill('2027-01-01'));

    await startFlexibleBreak(services, sourceId, { restartDate: '2027-01-27' });

    expect((await syncFireTimes(services)).slice(0, 3)).toEqual([
      '2027-01-27T21:00',
      '2027-01-27T22:00',
      '2027-01-28T21:00',
    ]);
  });

  test('a time edited during a pause applies to the new pack after it', async () => {
    const { services, sourceId, getOccurrence } = await setUpSource(NOW, createPill('2027-01-10'));
    await pauseSource(services, sourceId, { restartDate: '2027-01-27' });

    await updateSource(services, sourceId, {
      change: { dose: '', schedule: createPackSchedule('2027-01-10', '07:00') },
    });

    const first = await getOccurrence('2027-01-27');
    expect(first.dueTime).toBe('07:00');
    expect(getStepPosition(first)?.dayNumber).toBe(1);
  });

  test('resuming early starts the new pack today and drops the planned one', async () => {
    const { services, sourceId, getOccurrence } = await setUpSource(NOW, createPill('2027-01-10'));
    await pauseSource(services, sourceId, { restartDate: '2027-01-30' });
    services.clock.setLocalTime('2027-01-26T09:00');

    await resumeSource(services, sourceId);

    expect(getStepPosition(await getOccurrence('2027-01-30'))?.dayNumber).toBe(5);
  });

  test('a pause that ends on its first day leaves the pack as it was', async () => {
    const { services, sourceId, getSummary } = await setUpSource(NOW, createPill('2027-01-10'));
    await pauseSource(services, sourceId);

    await resumeSource(services, sourceId);

    expect(await getSummary()).toMatchObject({ status: 'active', pack: { dayNumber: 14 } });
  });

  test.each([
    ['pausing', pauseSource],
    ['stopping', stopSource],
  ])('%s keeps the history and cancels the reminders', async (_name, interrupt) => {
    const { services, sourceId, getOccurrence, listBetween } = await setUpSource(
      NOW,
      createPill('2027-01-10'),
    );
    await completeDose(services, (await getOccurrence('2027-01-23')).id);
    await syncFireTimes(services);

    await interrupt(services, sourceId);

    expect(await listBetween(YEAR.startDate, YEAR.endDate)).toMatchObject([
      { date: '2027-01-23', status: 'done' },
    ]);
    expect(await syncFireTimes(services)).toEqual([]);
  });

  test('a restart date that is not after the start of the pause is refused', async () => {
    const { services, sourceId } = await setUpSource(NOW, createPill('2027-01-10'));

    await expect(pauseSource(services, sourceId, { restartDate: '2027-01-23' })).rejects.toMatchObject({
      code: 'restartBeforeStart',
    });
  });
});
