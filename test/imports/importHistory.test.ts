import { MAX_DATE, MIN_DATE } from '../../constants/cycle';
import { readDataset } from '../../database/dataset';
import { listJournalEntries } from '../../database/journalEntries';
import { loadCycleDay, saveBleeding } from '../../services/cycle/bleeding';
import { readCycleOverview } from '../../services/cycle/readCycleOverview';
import { createImportFlow } from '../../services/imports/createImportFlow';
import {
  importHistory,
  loadImports,
  previewHistory,
  removeImport,
} from '../../services/imports/importHistory';
import { addJournalEntry, updateJournalEntry } from '../../services/journal/journalEntries';
import { addLocalDays } from '../../utils/localDate';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { createZip } from './createZip';
import { SAMPLE_FILES, START_DATES } from './sampleFiles';
import { getSkipCounts, parseHistory, TODAY } from './support';

const [FIRST_DATE] = START_DATES;

const importClue = async (services: TestServices) =>
  importHistory(services, await parseHistory(SAMPLE_FILES.clue));
const loadDataset = (services: TestServices) => services.database.read(readDataset);
const loadEntries = (services: TestServices) =>
  services.database.read((sql) => listJournalEntries(sql, { startDate: MIN_DATE, endDate: MAX_DATE }));
const removeLastImport = async (services: TestServices) =>
  removeImport(services, (await loadImports(services))[0].id);

test('a preview writes nothing', async () => {
  const services = createTestServices();
  const datasetBefore = await loadDataset(services);
  await previewHistory(services, await parseHistory(SAMPLE_FILES.clue));
  expect(await loadDataset(services)).toEqual(datasetBefore);
});

test('importing twice adds nothing', async () => {
  const services = createTestServices();
  await importClue(services);
  const datasetBefore = await loadDataset(services);
  const addition = await importClue(services);
  expect(await loadDataset(services)).toEqual(datasetBefore);
  expect(getSkipCounts(addition).alreadyImported).toBe(16);
});

test('the user’s own bleeding wins a conflict', async () => {
  const services = createTestServices();
  await saveBleeding(services, [{ date: FIRST_DATE, bleeding: 'spotting' }]);
  const addition = await importClue(services);
  expect(await loadCycleDay(services, FIRST_DATE)).toMatchObject({ bleeding: 'spotting', importId: null });
  expect(getSkipCounts(addition).ownEntry).toBe(1);
});

test('the user’s own temperature wins, and the rest of the imported entry is added', async () => {
  const services = createTestServices();
  await addJournalEntry(services, { date: FIRST_DATE, basalTemp: { value: 36.9, unit: 'celsius' } });
  const { entries } = await importClue(services);
  expect(entries[0]).toMatchObject({ date: FIRST_DATE, basalTemp: null, bodySigns: ['cramps'] });
});

test('a repeated import does not bring back what the user edited away', async () => {
  const services = createTestServices();
  await importClue(services);
  const [entry] = await loadEntries(services);
  await updateJournalEntry(services, entry, { ...entry, date: '2026-09-01', bodySigns: [] });
  expect((await importClue(services)).entries).toEqual([]);
});

test('a later export adds only its new values to an imported date', async () => {
  const services = createTestServices();
  await importClue(services);
  const note = { type: 'notes', date: FIRST_DATE, value: { text: 'Added later' } };
  await importHistory(services, await parseHistory(JSON.stringify([...JSON.parse(SAMPLE_FILES.clue), note])));
  expect((await loadImports(services))[0]).toMatchObject({ dayCount: 0, entryCount: 1 });
});

test('an excluded cycle does not count towards the estimate', async () => {
  const services = createTestServices();
  const history = await parseHistory('Start\n2026-08-01\n2026-08-31\n2026-11-29\n2026-12-29');
  await importHistory(services, { ...history, excludedCycleStartDates: ['2026-08-31'] });
  const { estimate } = await services.database.read((sql) => readCycleOverview(sql, TODAY));
  expect(estimate?.date).toBe('2027-01-28');
});

test('removing an import restores the data from before it', async () => {
  const services = createTestServices();
  await saveBleeding(services, [{ date: FIRST_DATE, bleeding: 'spotting' }]);
  const datasetBefore = await loadDataset(services);
  await importHistory(services, {
    ...(await parseHistory(SAMPLE_FILES.clue)),
    excludedCycleStartDates: [FIRST_DATE],
  });
  await removeLastImport(services);
  expect(await loadDataset(services)).toEqual(datasetBefore);
});

test('removing an import keeps an entry that the user edited', async () => {
  const services = createTestServices();
  await importClue(services);
  const [entry] = await loadEntries(services);
  await updateJournalEntry(services, entry, { ...entry, note: 'Mine' });
  await removeLastImport(services);
  expect(await loadEntries(services)).toMatchObject([{ note: 'Mine' }]);
});

test('a cancellation during the write rolls everything back', async () => {
  const services = createTestServices();
  const rows = Array.from({ length: 1000 }, (_, index) => `${addLocalDays(TODAY, -index)},light,Note`);
  const history = await parseHistory(['Date,Flow,Note', ...rows].join('\n'));
  const datasetBefore = await loadDataset(services);
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0.5 && controller.abort();

  const result = importHistory(services, history, { signal: controller.signal, onProgress });

  await expect(result).rejects.toMatchObject({ reason: 'cancelled' });
  expect(await loadDataset(services)).toEqual(datasetBefore);
});

describe('the picked copy is deleted', () => {
  const pickFile = async (contents: string | Uint8Array) => {
    const services = createTestServices();
    const flow = createImportFlow(services);
    services.fileStore.setNextPick('file', contents);
    await flow.chooseFile();
    return { flow, fileStore: services.fileStore };
  };

  test.each([
    ['once it is read', SAMPLE_FILES.drip],
    ['when it is refused', '{"a":1}'],
  ])('%s', async (_, contents) => {
    expect((await pickFile(contents)).fileStore.listUris()).toEqual([]);
  });

  test('when the user leaves a question', async () => {
    const { flow, fileStore } = await pickFile(
      await createZip({ 'a.json': SAMPLE_FILES.flo }, { password: 'secret' }),
    );
    expect(fileStore.listUris()).toHaveLength(1);
    await flow.reset();
    expect(fileStore.listUris()).toEqual([]);
  });
});
