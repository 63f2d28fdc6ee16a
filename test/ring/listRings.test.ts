import * as samples from '../../dev/fixtures/sampleSources';
import { getRingMark } from '../../domain/ring/createRingLayout';
import { listRings } from '../../domain/ring/listRings';
import { saveBleeding } from '../../services/cycle/bleeding';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { completeDose } from '../../services/doses/recordDose';
import { addHotFlash } from '../../services/journal/hotFlashes';
import { getFormatter } from '../../services/preferences';
import { updateProfile } from '../../services/profile';
import { addSource } from '../../services/sources/addSource';
import { startFlexibleBreak } from '../../services/sources/pauseSource';
import { loadToday } from '../../services/today/loadToday';
import { getSpokenRingText } from '../../utils/describeRing';
import { createTestServices } from '../support/createTestServices';

const loadRings = async (services, dayOffset = 0) => listRings(await loadToday(services), dayOffset);

const loadSpokenText = async (services, dayOffset = 0) => {
  const [ring] = await loadRings(services, dayOffset);
  return getSpokenRingText(ring, {
    t: services.i18n.t,
    formatter: getFormatter(services),
    bleedingTerm: 'Shark week',
  });
};

const loadMarks = async (services, dayNumbers) => {
  const [ring] = await loadRings(services);
  return dayNumbers.map((dayNumber) => getRingMark(ring, dayNumber));
};

const logBleeding = (services, date) => saveBleeding(services, [{ date, bleeding: 'medium' }]);

const completeDoseOn = async (services, date) => {
  const [occurrence] = await loadOccurrences(services, { startDate: date, endDate: date });
  await completeDose(services, occurrence.id);
};

const addInjection = (services, lastDoneDate, intervalDays) =>
  addSource(services, { ...samples.createInjection(lastDoneDate, intervalDays), lastDoneDate });

describe('order', () => {
  const createServicesWithEveryRing = async () => {
    const services = createTestServices();
    await addInjection(services, '2027-01-01', 84);
    await logBleeding(services, '2027-01-02');
    await addSource(services, samples.createPill('2027-01-03'));
    return services;
  };

  test('the pack comes first, then the cycle, then the interval', async () => {
    const rings = await loadRings(await createServicesWithEveryRing());

    expect(rings.map(({ kind }) => kind)).toEqual(['pack', 'cycle', 'interval']);
  });

  test('in menopause the hot-flash day comes first and there is no cycle', async () => {
    const services = await createServicesWithEveryRing();

    await updateProfile(services, { lifeStage: 'menopause' });

    expect((await loadRings(services)).map(({ kind }) => kind)).toEqual(['hotFlashes', 'pack', 'interval']);
  });

  test('with cycle features off the pack stays, without an estimate', async () => {
    const services = await createServicesWithEveryRing();

    await updateProfile(services, { cycleFeatures: false });

    expect((await loadRings(services)).map(({ kind }) => kind)).toEqual(['pack', 'interval']);
    expect(await loadSpokenText(services)).not.toContain('estimated');
  });

  test('a daily medication alone leaves the ring empty and counts the doses of today', async () => {
    const services = createTestServices();
    await addSource(services, samples.createDailyMedication('Iron', '2027-01-12', '08:00'));

    expect(await loadSpokenText(services)).toBe('0 of 1, done today');
  });
});

describe('pack', () => {
  test('only a recorded tablet is filled', async () => {
    const services = createTestServices({ now: '2027-01-10T09:00' });
    await addSource(services, samples.createPill('2027-01-09'));
    await completeDoseOn(services, '2027-01-10');

    services.clock.setLocalTime('2027-01-12T09:00');

    expect(await loadMarks(services, [1, 2, 3, 5])).toEqual(['elapsed', 'done', 'notDone', 'upcoming']);
  });

  test('the estimate starts on the third day of the break', async () => {
    const services = createTestServices();
    await addSource(services, samples.createPill('2026-12-27'));

    expect(await loadMarks(services, [22, 23, 24])).toEqual(['off', 'off', 'estimatedBleeding']);
    expect(await loadSpokenText(services)).toBe(
      'Pill pack, Day 17, Break starts Sunday, Shark week estimated from 19 January',
    );
  });

  test('a pill without a break has no break day', async () => {
    const services = createTestServices();
    await addSource(services, samples.createPill('2026-12-18', { tabletCount: 28, breakDayCount: 0 }));

    expect(await loadMarks(services, [27, 28])).toEqual(['upcoming', 'upcoming']);
    expect(await loadSpokenText(services)).toBe('Pill pack, Day 26, of 28');
  });

  test('a patch fills the days after it was put on and marks the coming changes', async () => {
    const services = createTestServices({ now: '2027-01-10T20:00' });
    await addSource(services, samples.createPatch('2027-01-10'));
    await completeDoseOn(services, '2027-01-10');

    services.clock.setLocalTime('2027-01-12T09:00');

    expect(await loadMarks(services, [2, 4, 8, 22, 23])).toEqual([
      'done',
      'upcoming',
      'change',
      'change',
      'off',
    ]);
  });

  test('a future start shows the days until then', async () => {
    const services = createTestServices();
    await addSource(services, samples.createPill('2027-01-15'));

    expect(await loadSpokenText(services)).toContain('Starts in 3 days');
  });

  test('a future start becomes day 1 on its date', async () => {
    const services = createTestServices();
    await addSource(services, samples.createPill('2027-01-15'));

    expect(await loadSpokenText(services, 3)).toContain('Pill pack, Day 1,');
  });

  test('a flexible break shows its restart date', async () => {
    const services = createTestServices();
    const sourceId = await addSource(
      services,
      samples.createPill('2026-12-01', { tabletCount: 91, breakDayCount: 0 }),
    );

    await startFlexibleBreak(services, sourceId, { restartDate: '2027-01-16' });

    expect(await loadSpokenText(services)).toBe('Pill, On a break, Starts again Saturday');
  });

  test('hormone therapy is never described with a break', async () => {
    const services = createTestServices();
    await addSource(services, samples.createProgesterone('2026-12-17'));

    expect(await loadSpokenText(services)).toBe('Progesterone, Day 27, of 28');
  });

  test('dayOffset moves into the next pack', async () => {
    const services = createTestServices();
    await addSource(services, samples.createPill('2026-12-27'));

    expect(await loadSpokenText(services, 12)).toContain('Pill pack, Day 1,');
  });
});

describe('cycle', () => {
  test('the ring ends with the estimated start of the next bleeding', async () => {
    const services = createTestServices();
    await logBleeding(services, '2027-01-01');

    expect((await loadRings(services))[0].dayCount).toBe(29);
    expect(await loadMarks(services, [1, 2, 29])).toEqual(['bleeding', 'upcoming', 'estimatedBleeding']);
  });

  test('the ring keeps counting after the estimate has passed', async () => {
    const services = createTestServices();
    await logBleeding(services, '2026-12-01');

    expect((await loadRings(services))[0]).toMatchObject({ dayNumber: 43, dayCount: 43 });
  });

  test('the fertile window is drawn and spoken when trying to conceive', async () => {
    const services = createTestServices();
    await updateProfile(services, { lifeStage: 'tryingToConceive' });
    await logBleeding(services, '2027-01-01');

    expect(await loadMarks(services, [9, 10, 15, 16, 17])).toEqual([
      'upcoming',
      'fertile',
      'ovulation',
      'fertile',
      'upcoming',
    ]);
    expect(await loadSpokenText(services)).toContain('estimated fertile window 10 January to 16 January');
  });
});

test.each([
  { lastDoneDate: '2026-11-10', expected: 'Testosterone, Day 64, Next in 3 weeks' },
  { lastDoneDate: '2026-10-21', expected: 'Testosterone, Day 84, Next in 1 day' },
  { lastDoneDate: '2026-10-20', expected: 'Testosterone, Day 85, Next one due today' },
  { lastDoneDate: '2026-10-11', expected: 'Testosterone, Day 94, Was due 9 days ago' },
])('a 12-week interval from $lastDoneDate reads "$expected"', async ({ lastDoneDate, expected }) => {
  const services = createTestServices();
  await addInjection(services, lastDoneDate, 84);

  expect(await loadSpokenText(services)).toBe(expected);
});

test('PEP counts the days of its course', async () => {
  const services = createTestServices();
  await addSource(services, samples.createPep('2027-01-04'));

  expect(await loadSpokenText(services)).toBe('PEP, Day 9, of 28');
});

test('the hot-flash ring speaks the count and the times of today', async () => {
  const services = createTestServices();
  await updateProfile(services, { lifeStage: 'menopause' });
  await addHotFlash(services, '2027-01-11');

  await addHotFlash(services);

  expect(await loadSpokenText(services)).toBe('1, hot flash today, 09:41');
});
