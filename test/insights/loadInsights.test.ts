import { writeHotFlashes } from '../../database/hotFlashes';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { completeDose } from '../../services/doses/recordDose';
import { loadInsights } from '../../services/insights/loadInsights';
import { PremiumRequiredError } from '../../services/premium/loadPremiumStatus';
import { updateProfile } from '../../services/profile';
import { addSource } from '../../services/sources/addSource';
import { addLocalDays } from '../../utils/localDate';
import { activatePremium } from '../support/activatePremium';
import { createTestServices } from '../support/createTestServices';
import { addCyclesWithHeadaches, addEntries } from './insightRecords';

const createCyclicPhase = (startDate, lengthDays, lastDayNumber, fields = {}) => ({
  startsAt: `${startDate}T00:00`,
  endsAt: null,
  dose: '',
  schedule: {
    kind: 'cyclic',
    anchorDate: startDate,
    lengthDays,
    steps: [{ id: '', firstDayNumber: 1, lastDayNumber, time: '08:00', action: 'dose' }],
  },
  ...fields,
});

let services;

const loadTrend = async (kind) =>
  (await loadInsights(services, 'sixMonths')).trends.find((trend) => trend.kind === kind);

beforeEach(async () => {
  services = createTestServices();
  await activatePremium(services);
});

test('insights need Premium', async () => {
  await expect(loadInsights(createTestServices(), 'year')).rejects.toThrow(PremiumRequiredError);
});

test('cycles give their usual length and bleeding length', async () => {
  await addCyclesWithHeadaches(services);

  expect((await loadInsights(services, 'sixMonths')).cycles).toMatchObject({
    meanLengthDays: 29,
    usualLength: { minDays: 27, maxDays: 31 },
    usualBleeding: { minDays: 4, maxDays: 4 },
  });
});

test('with cycle features off, there is no cycle length and no cycle pattern', async () => {
  await addCyclesWithHeadaches(services);
  await updateProfile(services, { cycleFeatures: false });

  expect(await loadInsights(services, 'sixMonths')).toMatchObject({
    cycles: null,
    patterns: { patterns: [], rhythmKind: null },
  });
});

test('with cycle features off, a pattern on pack days is still found', async () => {
  await updateProfile(services, { cycleFeatures: false });
  const phases = [createCyclicPhase('2026-08-03', 28, 21)];
  await addSource(services, { type: 'pill', purpose: 'contraception', form: 'tablet', phases });
  const dates = [0, 1, 2, 3, 4].flatMap((pack) =>
    [22, 23].map((offset) => addLocalDays('2026-08-03', 28 * pack + offset)),
  );
  await addEntries(
    services,
    dates.map((date) => ({ date, pain: 6 })),
  );

  expect((await loadInsights(services, 'sixMonths')).patterns.patterns).toMatchObject([
    { subject: { kind: 'pain' }, rhythm: { kind: 'pack' }, window: { offset: 22, length: 2 }, matchCount: 5 },
  ]);
});

test('days after an injection count from its real date', async () => {
  services.clock.setLocalTime('2026-10-05T07:00');
  const schedule = {
    kind: 'interval',
    firstDueDate: '2026-10-05',
    time: '08:00',
    unit: 'day',
    intervals: [14],
    anchor: 'dueDate',
  };
  const phases = [{ startsAt: '2026-10-05T00:00', endsAt: null, dose: '', schedule }];
  await addSource(services, { type: 'testosterone', purpose: 'therapy', form: 'injection', phases });
  for (const [index, delayDays] of [0, 2, 0, 3, 1, 0, 2].entries()) {
    const dueDate = addLocalDays('2026-10-05', 14 * index);
    const doneDate = addLocalDays(dueDate, delayDays);
    services.clock.setLocalTime(`${doneDate}T09:00`);
    const [occurrence] = await loadOccurrences(services, { startDate: dueDate, endDate: dueDate });
    await completeDose(services, occurrence.id);
    await addEntries(services, [{ date: addLocalDays(doneDate, 3), mood: 1 }]);
  }
  services.clock.setLocalTime('2027-01-12T09:41');

  expect((await loadInsights(services, 'sixMonths')).patterns.patterns).toMatchObject([
    {
      subject: { kind: 'lowMood' },
      rhythm: { kind: 'injection' },
      window: { offset: 3, length: 1 },
      repetitionCount: 6,
    },
  ]);
});

test('a day counts once in the mood trend, however many entries it has', async () => {
  await addEntries(services, [
    ...[5, 5, 5].map((mood) => ({ date: '2027-01-11', mood })),
    { date: '2027-01-12', mood: 1 },
  ]);

  expect(await loadTrend('mood')).toMatchObject({ mean: 3, dayCount: 2, missingCount: 5 });
});

test('the pain trend counts a pain of 0 and skips a day without a level', async () => {
  await addEntries(services, [
    { date: '2027-01-10', pain: 0 },
    { date: '2027-01-11', mood: 3 },
    { date: '2027-01-12', pain: 6 },
  ]);

  expect((await loadTrend('pain')).points).toEqual([
    { startDate: '2027-01-06', endDate: '2027-01-12', value: 3, dayCount: 2 },
  ]);
});

test('weeks without a hot flash count as zero, but not those before the first', async () => {
  const hotFlashes = ['a', 'b', 'c'].map((id) => ({ id, date: '2026-12-28', time: '03:00' }));
  await services.database.write((sql) => writeHotFlashes(sql, hotFlashes));

  expect((await loadTrend('hotFlashes')).points.map(({ value }) => value)).toEqual([1.5, 0, 0]);
});

test('a new dose is a dose change, and a phase with the same dose is not', async () => {
  const phases = [
    createCyclicPhase('2026-01-01', 1, 1, { dose: '2 mg', endsAt: '2026-09-01T00:00' }),
    createCyclicPhase('2026-09-01', 1, 1, { dose: '2 mg', endsAt: '2026-11-01T00:00' }),
    createCyclicPhase('2026-11-01', 1, 1, { dose: '4 mg' }),
  ];
  await addSource(services, { type: 'hrt', purpose: 'therapy', form: 'tablet', phases });

  expect((await loadInsights(services, 'sixMonths')).doseChanges).toMatchObject([
    { date: '2026-11-01', kind: 'changed', previousDose: '2 mg', dose: '4 mg' },
  ]);
});

test('the span of all starts at the first record', async () => {
  await addEntries(services, [{ date: '2019-03-02', mood: 3 }]);

  expect((await loadInsights(services, 'all')).range).toEqual({
    startDate: '2019-03-02',
    endDate: '2027-01-12',
  });
});
