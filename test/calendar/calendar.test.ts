import fc from 'fast-check';
import { listMonthWeeks, shiftMonth } from '../../domain/calendar/monthGrid';
import { loadDay } from '../../services/calendar/loadDay';
import { loadMonth } from '../../services/calendar/loadMonth';
import { completeDose } from '../../services/doses/recordDose';
import { getLocalToday } from '../../services/getLocalNow';
import { addJournalEntry } from '../../services/journal/journalEntries';
import { updateProfile } from '../../services/profile';
import { addSource } from '../../services/sources/addSource';
import { getMonthRange, getWeekday, listDates } from '../../utils/localDate';
import { addPill, logBleeding, logCycles } from '../cycle/cycleFixtures';
import { createTestServices } from '../support/createTestServices';

let services;
beforeEach(() => {
  services = createTestServices({ now: '2027-01-12T09:41' });
});

const listDayNumbers = async (month, predicate) =>
  (await loadMonth(services, month)).filter(predicate).map(({ date }) => Number(date.slice(8)));

const loadMarkers = async (date) => (await loadDay(services, date)).calendarDay.markers;

test('the grid holds each date of a month once, under its weekday', () => {
  fc.assert(
    fc.property(fc.integer({ min: -120, max: 120 }), fc.nat(6), (monthOffset, firstWeekday) => {
      const month = shiftMonth('2027-01', monthOffset);
      const cells = listMonthWeeks(month, firstWeekday).flat();
      expect(cells.filter(Boolean)).toEqual(listDates(getMonthRange(month)));
      expect(cells.every((date, index) => !date || getWeekday(date) === (firstWeekday + index) % 7)).toBe(
        true,
      );
    }),
  );
});

describe('estimates', () => {
  const isEstimated = (day) => day.isEstimatedBleeding;

  test('three cycles ahead are drawn, and no more', async () => {
    await logCycles(services, [28, 28]);
    expect(await listDayNumbers('2027-03', isEstimated)).toEqual([1, 26, 27, 28, 29]);
    expect(await listDayNumbers('2027-04', isEstimated)).toEqual([]);
  });

  test('nothing is projected from an estimate that has passed', async () => {
    await logCycles(services, [28, 28], '2026-12-01');
    expect(await listDayNumbers('2027-02', isEstimated)).toEqual([]);
  });

  test('a pill has estimates in its coming breaks and none in past ones', async () => {
    await addPill(services, '2026-11-29');
    expect(await listDayNumbers('2026-12', isEstimated)).toEqual([]);
    expect(await listDayNumbers('2027-02', isEstimated)).toEqual([16, 17, 18, 19]);
  });

  test('trying to conceive adds the fertile window', async () => {
    await logCycles(services, [28, 28]);
    await updateProfile(services, { lifeStage: 'tryingToConceive' });
    expect(await listDayNumbers('2027-01', (day) => day.fertility)).toEqual([10, 11, 12, 13, 14, 15, 16]);
  });

  test('cycle features off hides estimates and keeps break days and bleeding', async () => {
    await logCycles(services, [28, 28]);
    await addPill(services, '2026-12-27');
    await updateProfile(services, { cycleFeatures: false });
    expect(await listDayNumbers('2027-01', isEstimated)).toEqual([]);
    expect(await listDayNumbers('2027-01', (day) => day.isBreak)).toEqual([17, 18, 19, 20, 21, 22, 23]);
    expect(await listDayNumbers('2027-01', (day) => day.bleeding)).toEqual([1, 2, 3, 4]);
  });
});

describe('markers', () => {
  test('a pill is done, not done or planned', async () => {
    await addPill(services, '2027-01-12');
    await completeDose(services, (await loadDay(services, '2027-01-12')).occurrences[0].id);
    services.clock.setLocalTime('2027-01-14T09:00');
    const markers = (await loadMonth(services, '2027-01')).slice(11, 14).flatMap((day) => day.markers);
    expect(markers).toEqual(['done', 'notDone', 'planned'].map((status) => ({ kind: 'use', status })));
  });

  test.each([
    ['patch', 'contraception', ['change']],
    ['hrt', 'therapy', ['therapy', 'change']],
  ])('a %s for %s is marked as %j', async (type, purpose, expectedKinds) => {
    const steps = [{ id: '', firstDayNumber: 1, lastDayNumber: 1, time: '20:00', action: 'replace' }];
    const schedule = { kind: 'cyclic', anchorDate: '2027-01-12', lengthDays: 7, steps };
    const phases = [{ startsAt: '2027-01-12T00:00', endsAt: null, dose: '', schedule }];
    await addSource(services, { type, purpose, form: 'patch', phases });
    expect((await loadMarkers('2027-01-19')).map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  test('a journal entry marks its day', async () => {
    await addJournalEntry(services, { mood: 3, date: '2027-01-05' });
    expect(await loadMarkers('2027-01-05')).toEqual([{ kind: 'entry', status: 'done' }]);
  });
});

describe('after travel from Auckland to Los Angeles', () => {
  beforeEach(async () => {
    services = createTestServices({ now: '2027-05-10T08:00', timeZone: 'Pacific/Auckland' });
    await logBleeding(services, getLocalToday(services.clock));
    await addJournalEntry(services, { mood: 4 });
    services.clock.setTimeZone('America/Los_Angeles');
  });

  test('logged dates and times have not moved', async () => {
    expect(await loadDay(services, '2027-05-10')).toMatchObject({
      cycleDay: { bleeding: 'medium' },
      entries: [{ time: '08:00' }],
    });
  });

  test('a logged day that now lies ahead can still be edited', async () => {
    await logBleeding(services, '2027-05-10', 1, 'heavy');
    expect((await loadDay(services, '2027-05-10')).cycleDay.bleeding).toBe('heavy');
  });
});
