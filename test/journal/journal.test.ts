import fc from 'fast-check';
import { insertJournalEntries } from '../../database/journalEntries';
import { createJournalEntry } from '../../domain/journal/createJournalEntry';
import { addHotFlash } from '../../services/journal/hotFlashes';
import {
  addJournalEntry,
  loadJournalEntry,
  removeJournalEntry,
  restoreJournalEntry,
  updateJournalEntry,
} from '../../services/journal/journalEntries';
import { listJournalReminderRequests, setJournalReminderTime } from '../../services/journal/journalReminder';
import { deleteTag, loadTagOptions, renameTag } from '../../services/journal/labels';
import { loadJournalPage } from '../../services/journal/loadJournalPage';
import { addLocalDays } from '../../utils/localDate';
import { toLocalDateTime } from '../../utils/timeZone';
import { logBleeding } from '../cycle/cycleFixtures';
import { createTestServices } from '../support/createTestServices';

const NO_FILTER = { query: '', tag: null };

let services;
beforeEach(() => {
  services = createTestServices({ now: '2027-01-12T09:41' });
});

const findEntries = async (filter) =>
  (await loadJournalPage(services, { ...NO_FILTER, ...filter })).days.flatMap((day) => day.entries);

describe('entries', () => {
  test('every value reads back as it was saved', async () => {
    const entry = await addJournalEntry(services, {
      mood: 4,
      pain: 0,
      libido: 0,
      sex: false,
      bodySigns: ['tired', 'cramps', 'Itchy "scar"'],
      basalTemp: { value: 97.8, unit: 'fahrenheit' },
      mucus: 'eggWhite',
      ovulationTest: 'peak',
      tags: ['work', 'Café'],
      note: "'); DROP TABLE journal_entries; --\n🌙",
    });
    expect(await loadJournalEntry(services, entry.id)).toEqual(entry);
  });

  test('a pain of 0 is a value, and the others stay unset', async () => {
    await addJournalEntry(services, { pain: 0 });
    expect(await findEntries()).toMatchObject([{ pain: 0, mood: null, libido: null, sex: null }]);
  });

  test.each([
    ['emptyEntry', { note: '  ' }],
    ['futureDate', { mood: 3, date: '2027-01-13' }],
    ['invalidDate', { mood: 3, date: '2026-02-30' }],
    ['invalidTime', { mood: 3, time: '24:00' }],
    ['invalidTemperature', { basalTemp: { value: 97.8, unit: 'celsius' } }],
  ])('a refusal with %s saves nothing', async (code, input) => {
    await expect(addJournalEntry(services, input)).rejects.toMatchObject({ code });
    expect(await findEntries()).toEqual([]);
  });

  test('a failed edit keeps the entry', async () => {
    const entry = await addJournalEntry(services, { mood: 3, tags: ['work'] });
    await expect(updateJournalEntry(services, entry, { ...entry, mood: 9 })).rejects.toBeDefined();
    expect(await findEntries()).toEqual([entry]);
  });

  test('an edited entry no longer belongs to its import', async () => {
    const entry = createJournalEntry({
      id: 'a',
      date: '2027-01-01',
      time: '12:00',
      createdAt: 0,
      importId: 'b',
    });
    await restoreJournalEntry(services, entry);
    await updateJournalEntry(services, entry, { ...entry, note: 'Mine' });
    expect((await loadJournalEntry(services, 'a')).importId).toBeNull();
  });

  test('a removed entry is restored with its tags', async () => {
    const entry = await addJournalEntry(services, { mood: 3, tags: ['work'] });
    await removeJournalEntry(services, entry.id);
    await restoreJournalEntry(services, entry);
    expect(await findEntries()).toEqual([entry]);
  });
});

describe('list', () => {
  test('a day with only bleeding or only a hot flash is listed', async () => {
    await logBleeding(services, '2027-01-10');
    await addHotFlash(services);
    expect((await loadJournalPage(services, NO_FILTER)).days).toMatchObject([
      { date: '2027-01-12', hotFlashCount: 1 },
      { date: '2027-01-10', cycleDay: { bleeding: 'medium' } },
    ]);
  });

  test('the pages hold every entry once, newest first', async () => {
    const entries = Array.from({ length: 130 }, (_, index) =>
      createJournalEntry({
        id: `entry${index}`,
        date: addLocalDays('2026-01-01', Math.floor(index / 3)),
        time: '08:00',
        createdAt: index,
        mood: 3,
      }),
    );
    await services.database.write((sql) => insertJournalEntries(sql, entries));

    const listedEntries = [];
    let beforeDate;
    while (beforeDate !== null) {
      const page = await loadJournalPage(services, NO_FILTER, { beforeDate });
      listedEntries.push(...page.days.flatMap((day) => day.entries));
      beforeDate = page.nextCursor;
    }

    expect(listedEntries).toEqual(entries.reverse());
  });
});

describe('search', () => {
  beforeEach(async () => {
    await addJournalEntry(services, { note: 'Übelkeit after the café', tags: ['Travel'] });
    await addJournalEntry(services, { note: 'Slept 100% [really]', bodySigns: ['nightSweats'] });
  });

  test.each([
    ['übelkeit', 1],
    ['UBELKEIT', 1],
    ['cafe after', 1],
    ['#trav', 1],
    ['night sweats', 1],
    ['travel slept', 0],
    ['%', 1],
    ['[really]', 1],
    ['*', 0],
    ['?', 0],
    ['_', 0],
  ])('"%s" finds %i', async (query, expectedCount) => {
    expect(await findEntries({ query })).toHaveLength(expectedCount);
  });

  test('the tag filter keeps only entries with that tag', async () => {
    expect(await findEntries({ tag: 'Travel' })).toMatchObject([{ tags: ['Travel'] }]);
  });

  test('any printable note is found by its own text', async () => {
    const text = fc.string({
      minLength: 1,
      maxLength: 12,
      unit: fc.constantFrom(...'aZ]^-[*?\\\'"ßİñЖж字🌙'),
    });
    await fc.assert(
      fc.asyncProperty(text, async (note) => {
        const entry = await addJournalEntry(services, { note });
        expect(await findEntries({ query: note })).toContainEqual(entry);
      }),
      { numRuns: 40 },
    );
  });
});

describe('tags', () => {
  beforeEach(() => addJournalEntry(services, { mood: 2, tags: ['wrok', 'Travel'] }));

  test('a renamed tag changes in its entries', async () => {
    await renameTag(services, 'wrok', ' #work ');
    expect((await findEntries())[0].tags).toEqual(['work', 'Travel']);
  });

  test('renaming to another tag merges the two', async () => {
    await renameTag(services, 'wrok', 'travel');
    expect((await findEntries())[0].tags).toEqual(['Travel']);
  });

  test('a tag cannot be renamed to nothing', async () => {
    await expect(renameTag(services, 'wrok', ' ')).rejects.toMatchObject({ code: 'emptyName' });
  });

  test('a deleted tag leaves its entries', async () => {
    await deleteTag(services, 'wrok');
    expect(await findEntries()).toMatchObject([{ mood: 2, tags: ['Travel'] }]);
  });

  test('tags are listed alphabetically whatever their case', async () => {
    await addJournalEntry(services, { tags: ['art', 'Travel'] });
    expect((await loadTagOptions(services)).map(({ name }) => name)).toEqual(['art', 'Travel', 'wrok']);
  });
});

describe('daily reminder', () => {
  const listFireTimes = async () => {
    const requests = await services.database.read((sql) =>
      listJournalReminderRequests(sql, services.clock.getNow(), 'Europe/Berlin'),
    );
    return requests.map(({ fireAt }) => toLocalDateTime(fireAt, 'Europe/Berlin'));
  };

  test('is off at first', async () => {
    expect(await listFireTimes()).toEqual([]);
  });

  test('starts tomorrow when its time has passed today', async () => {
    await setJournalReminderTime(services, '08:00');
    expect((await listFireTimes()).slice(0, 2)).toEqual(['2027-01-13T08:00', '2027-01-14T08:00']);
  });

  test('keeps its time of day over a daylight saving change', async () => {
    services.clock.setLocalTime('2027-03-27T09:00');
    await setJournalReminderTime(services, '20:00');
    expect((await listFireTimes()).slice(0, 2)).toEqual(['2027-03-27T20:00', '2027-03-28T20:00']);
  });
});
