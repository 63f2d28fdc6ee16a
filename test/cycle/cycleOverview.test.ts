import { loadCycleDay, saveBleeding, undoBleedingChange } from '../../services/cycle/bleeding';
import {
  forceCycleStart,
  loadCycleHistory,
  moveCycleStart,
  removeCycleStart,
  restoreCycleStart,
  reviewCycle,
} from '../../services/cycle/cycleHistory';
import { listCycles } from '../../services/cycle/listCycles';
import { loadCycleOverview, readCycleOverview } from '../../services/cycle/readCycleOverview';
import { addJournalEntry } from '../../services/journal/journalEntries';
import { updateProfile } from '../../services/profile';
import { addLocalDays } from '../../utils/localDate';
import { createTestServices } from '../support/createTestServices';
import { addPill, logBleeding, logCycles } from './cycleFixtures';

const LENGTHS_WITH_GAP = [28, 29, 57, 28, 27, 29];

let services;
beforeEach(() => {
  services = createTestServices({ now: '2027-01-12T09:41' });
});

const loadLengths = async () =>
  (await loadCycleHistory(services, 12)).cycles.map((cycle) => cycle.lengthDays);

describe('estimate', () => {
  test('there is none without a start', async () => {
    expect(await loadCycleOverview(services)).toMatchObject({ status: 'needsStart', estimate: null });
  });

  test('spotting never starts a cycle', async () => {
    await logBleeding(services, '2027-01-01', 3, 'spotting');
    expect((await loadCycleOverview(services)).currentCycle).toBeNull();
  });

  test('bleeding that is not menstrual never starts a cycle', async () => {
    await saveBleeding(services, [{ date: '2027-01-01', bleeding: 'heavy', isMenstrual: false }]);
    expect((await loadCycleOverview(services)).currentCycle).toBeNull();
  });

  test('one completed cycle still gives the default of 28 days', async () => {
    await logCycles(services, [35]);
    expect((await loadCycleOverview(services)).estimate).toMatchObject({
      basis: 'default',
      date: '2027-01-29',
    });
  });

  test('two completed cycles give their mean and a likely range', async () => {
    await logCycles(services, [30, 31]);
    expect((await loadCycleOverview(services)).estimate).toEqual({
      basis: 'history',
      date: '2027-02-01',
      likelyRange: { startDate: '2027-01-29', endDate: '2027-02-04' },
      bleedingRange: { startDate: '2027-02-01', endDate: '2027-02-04' },
    });
  });

  test('the cycle keeps counting after the estimate has passed', async () => {
    await logCycles(services, [28, 28], '2026-12-01');
    expect(await loadCycleOverview(services)).toMatchObject({
      currentCycle: { dayNumber: 43 },
      estimate: { date: '2026-12-29' },
    });
  });

  test('pausing keeps the cycle day and drops the estimate', async () => {
    await logCycles(services, [28, 28]);
    await updateProfile(services, { estimatesPaused: true, lifeStage: 'tryingToConceive' });
    expect(await loadCycleOverview(services)).toMatchObject({
      status: 'paused',
      currentCycle: { dayNumber: 12 },
      estimate: null,
      fertileWindow: null,
    });
  });

  test.each([{ cycleFeatures: false }, { lifeStage: 'menopause' }])('%j hides it', async (changes) => {
    await logCycles(services, [28, 28]);
    await updateProfile(services, changes);
    expect(await loadCycleOverview(services)).toMatchObject({
      status: 'hidden',
      currentCycle: null,
      estimate: null,
    });
  });

  test('it reaches past a year of excluded cycles', async () => {
    const startDates = await logCycles(services, [...Array(6).fill(33), ...Array(14).fill(25)]);
    for (const startDate of startDates.slice(6, 20)) await reviewCycle(services, startDate, 'excluded');
    expect((await loadCycleOverview(services)).currentCycle.estimatedLengthDays).toBe(33);
  });

  test('it reads as many rows with ten years of cycles as with one', async () => {
    const countReadRows = async (cycleCount) => {
      const phone = createTestServices();
      await logCycles(phone, Array(cycleCount).fill(28));
      let rowCount = 0;
      await phone.database.read((sql) => {
        const getAll = async (...query) => {
          const rows = await sql.getAll(...query);
          rowCount += rows.length;
          return rows;
        };
        return readCycleOverview({ ...sql, getAll }, '2027-01-12');
      });
      return rowCount;
    };
    expect(await countReadRows(130)).toBe(await countReadRows(13));
  });
});

describe('on a contraceptive', () => {
  test('the estimate is the third day of the break', async () => {
    await logCycles(services, [35, 35]);
    await addPill(services, '2026-12-27');
    expect((await loadCycleOverview(services)).estimate).toMatchObject({
      basis: 'break',
      date: '2027-01-19',
    });
  });

  test('bleeding in the break moves the estimate to the next break', async () => {
    await addPill(services, '2026-12-21');
    await logBleeding(services, '2027-01-12');
    expect((await loadCycleOverview(services)).estimate.date).toBe('2027-02-10');
  });

  test('continuous use invents no break to estimate from', async () => {
    await addPill(services, '2026-12-27', 'continuous');
    expect((await loadCycleOverview(services)).estimate).toBeNull();
  });
});

describe('the question about an unlogged bleeding', () => {
  test('is raised by the bleeding that ends the long cycle', async () => {
    await logCycles(services, [28, 29], '2026-11-16');
    const { newGap } = await logBleeding(services, '2027-01-12');
    expect(newGap).toMatchObject({ startDate: '2026-11-16', lengthDays: 57 });
  });

  test('is not raised again by later bleeding', async () => {
    await logCycles(services, [28, 29, 57]);
    expect((await logBleeding(services, '2027-01-05')).newGap).toBeNull();
  });

  test('stays beside the estimate while it has no answer', async () => {
    await logCycles(services, LENGTHS_WITH_GAP);
    expect(await loadCycleOverview(services)).toMatchObject({
      currentCycle: { estimatedLengthDays: 33 },
      suspectedGap: { lengthDays: 57 },
    });
  });

  test.each([
    ['excluded', 28],
    ['kept', 33],
  ])('ends when the cycle is %s, with an estimate of %i days', async (status, estimatedLengthDays) => {
    const startDates = await logCycles(services, LENGTHS_WITH_GAP);
    await reviewCycle(services, startDates[2], status);
    expect(await loadCycleOverview(services)).toMatchObject({
      currentCycle: { estimatedLengthDays },
      suspectedGap: null,
    });
  });

  test('ends when the missing bleeding is added', async () => {
    const startDates = await logCycles(services, LENGTHS_WITH_GAP);
    await logBleeding(services, addLocalDays(startDates[2], 28), 4);
    expect((await loadCycleOverview(services)).suspectedGap).toBeNull();
  });
});

describe('fertile window', () => {
  beforeEach(() => logCycles(services, [28, 28]));

  test('is absent unless trying to conceive', async () => {
    expect((await loadCycleOverview(services)).fertileWindow).toBeNull();
  });

  test('a positive test moves it and leaves the bleeding estimate', async () => {
    await updateProfile(services, { lifeStage: 'tryingToConceive' });
    await addJournalEntry(services, { date: '2027-01-11', ovulationTest: 'pos' });
    expect(await loadCycleOverview(services)).toMatchObject({
      fertileWindow: { startDate: '2027-01-07', ovulationDate: '2027-01-12', endDate: '2027-01-13' },
      estimate: { date: '2027-01-29' },
    });
  });

  test('a test of the previous cycle does not move it', async () => {
    await updateProfile(services, { lifeStage: 'tryingToConceive' });
    await addJournalEntry(services, { date: '2026-12-20', ovulationTest: 'peak' });
    expect((await loadCycleOverview(services)).fertileWindow.ovulationDate).toBe('2027-01-15');
  });
});

describe('corrections', () => {
  beforeEach(() => logCycles(services, [28, 28]));

  test.each([
    ['2026-12-02', [null, 30, 26]],
    ['2026-12-06', [null, 26, 30]],
    ['2026-11-19', [null, 43, 13]],
  ])('moving a start to %s changes both of its cycles', async (newDate, expectedLengths) => {
    await moveCycleStart(services, '2026-12-04', newDate);
    expect(await loadLengths()).toEqual(expectedLengths);
  });

  test('a moved start keeps its exclusion', async () => {
    await reviewCycle(services, '2026-12-04', 'excluded');
    await moveCycleStart(services, '2026-12-04', '2026-12-13');
    const { cycles } = await loadCycleHistory(services, 12);
    expect(cycles[1]).toMatchObject({ startDate: '2026-12-13', reviewStatus: 'excluded' });
  });

  test('a moved start is deleted with its bleeding', async () => {
    await moveCycleStart(services, '2027-01-01', '2026-12-30');
    await logBleeding(services, '2027-01-01', 4, null);
    expect(await loadLengths()).toEqual([null, 28]);
  });

  test('a moved start stays while part of its bleeding does', async () => {
    await moveCycleStart(services, '2027-01-01', '2027-01-02');
    await logBleeding(services, '2027-01-01', 2, null);
    expect(await loadLengths()).toEqual([null, 29, 28]);
  });

  test('Undo of the deleted bleeding restores the moved start', async () => {
    await moveCycleStart(services, '2027-01-01', '2027-01-02');
    await undoBleedingChange(services, await logBleeding(services, '2027-01-01', 4, null));
    expect(await loadLengths()).toEqual([null, 29, 28]);
  });

  test('a start that was added without bleeding survives an edit beside it', async () => {
    await forceCycleStart(services, '2026-12-18');
    await logBleeding(services, '2026-12-19', 1, 'spotting');
    expect(await loadLengths()).toEqual([null, 14, 14, 28]);
  });

  test('bleeding that is deleted and logged again starts a cycle despite an earlier removed start', async () => {
    await removeCycleStart(services, '2027-01-01');
    await logBleeding(services, '2027-01-01', 4, null);
    await logBleeding(services, '2027-01-01', 4);
    expect(await loadLengths()).toEqual([null, 28, 28]);
  });

  test('a removed start keeps its bleeding', async () => {
    await removeCycleStart(services, '2026-12-04');
    expect(await loadLengths()).toEqual([null, 56]);
    expect(await loadCycleDay(services, '2026-12-04')).not.toBeNull();
  });

  test('a removed start can be restored', async () => {
    await restoreCycleStart(services, await removeCycleStart(services, '2026-12-04'));
    expect(await loadLengths()).toEqual([null, 28, 28]);
  });

  test('a start cannot be forced in the future', async () => {
    await expect(forceCycleStart(services, '2027-01-13')).rejects.toMatchObject({ code: 'futureDate' });
  });

  test('listCycles gives the full length of a cycle that the range only touches', async () => {
    const range = { startDate: '2026-12-10', endDate: '2026-12-11' };
    const cycles = await services.database.read((sql) => listCycles(sql, range));
    expect(cycles).toMatchObject([{ startDate: '2026-12-04', lengthDays: 28 }]);
  });
});

describe('bleeding', () => {
  test('a range that reaches into the future saves nothing', async () => {
    await expect(logBleeding(services, '2027-01-11', 3)).rejects.toMatchObject({ code: 'futureDate' });
    expect(await loadCycleDay(services, '2027-01-11')).toBeNull();
  });

  test('Undo restores the earlier level and removes the added days', async () => {
    await logBleeding(services, '2027-01-10', 1, 'heavy');
    await undoBleedingChange(services, await logBleeding(services, '2027-01-10', 2, 'light'));
    expect(await loadCycleDay(services, '2027-01-10')).toMatchObject({ bleeding: 'heavy' });
    expect(await loadCycleDay(services, '2027-01-11')).toBeNull();
  });

  test('a changed level keeps a day that is not menstrual out of the cycle', async () => {
    await saveBleeding(services, [{ date: '2027-01-10', bleeding: 'light', isMenstrual: false }]);
    await logBleeding(services, '2027-01-10', 1, 'heavy');
    expect((await loadCycleDay(services, '2027-01-10')).isMenstrual).toBe(false);
  });
});
