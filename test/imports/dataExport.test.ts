import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readDataset } from '../../database/dataset';
import { replaceDataset } from '../../database/replaceDataset';
import { formatCsvExport } from '../../domain/dataExport/formatDataExport';
import { saveBleeding } from '../../services/cycle/bleeding';
import { shareDataExport } from '../../services/dataExport/shareDataExport';
import { readImportFile } from '../../services/imports/readImportFile';
import { addJournalEntry } from '../../services/journal/journalEntries';
import { fillEveryColumn } from '../security/fillEveryColumn';
import { addDailyMedication } from '../security/support';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { parseHistory } from './support';

const exportBytes = async (services: TestServices, format: 'json' | 'csv') => {
  await shareDataExport(services, format);
  return services.fileStore.sharedFiles[0].bytes;
};

const readContents = async (services: TestServices, contents: string | Uint8Array) =>
  readImportFile(services, await services.fileStore.writeTemporaryFile('export.json', contents));

const readCsvRecords = (zip: Uint8Array, name: string) =>
  Papa.parse(strFromU8(unzipSync(zip)[name]), { header: true, delimiter: ',' }).data;

test('the JSON export imports back with every column of every table', async () => {
  const services = createTestServices();
  await services.database.write((sql) =>
    fillEveryColumn(sql, [{ text: '="ü",\n𝄞', integer: 1, real: 36.55 }]),
  );
  const otherPhone = createTestServices();

  const { contents } = await readContents(otherPhone, await exportBytes(services, 'json'));
  await otherPhone.database.read((sql) => replaceDataset(sql, contents.dataset));

  expect(await otherPhone.database.read(readDataset)).toEqual(await services.database.read(readDataset));
});

test.each([
  ['a newer schema', (dataset) => (dataset.schemaVersion = 99), 'newerVersion'],
  ['a missing table', (dataset) => delete dataset.tables.sources, 'damaged'],
  [
    'an invalid value',
    (dataset) => dataset.tables.cycle_days.rows.push(['2026-01-01', 'blue', 1, null]),
    'damaged',
  ],
])('a JSON export with %s is refused', async (_, editDataset, reason) => {
  const services = createTestServices();
  const json = JSON.parse(strFromU8(await exportBytes(services, 'json')));
  editDataset(json.dataset);
  await expect(readContents(services, JSON.stringify(json))).rejects.toMatchObject({ reason });
});

test('a CSV row names its source, and an instant is readable', async () => {
  const services = createTestServices();
  await addDailyMedication(services, 'Estradiol');
  const zip = await exportBytes(services, 'csv');
  expect(readCsvRecords(zip, 'phases.csv')).toMatchObject([{ source_name: 'Estradiol', dose: '2 mg' }]);
  expect(readCsvRecords(zip, 'sources.csv')).toMatchObject([
    { created_at: new Date(services.clock.getNow()).toISOString() },
  ]);
});

test.each(['=1+1', '+49 30', '-2', '@SUM(A1)', '=A1\nsecond line'])(
  'the note %j stays text in CSV',
  async (note) => {
    const services = createTestServices();
    await addJournalEntry(services, { note });
    expect(readCsvRecords(await exportBytes(services, 'csv'), 'journal_entries.csv')).toMatchObject([
      { note: `'${note}` },
    ]);
  },
);

test('any text stays in its own CSV cell and starts no formula', () =>
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'=+-@ a",;\n\t') }), (text) => {
      const zip = formatCsvExport({
        schemaVersion: 1,
        tables: { notes: { columns: ['a', 'b'], rows: [[text, 'end']] } },
      });
      const [{ a, b }] = readCsvRecords(zip, 'notes.csv');
      expect([a.replace(/^'/, ''), b]).toEqual([text, 'end']);
      expect(a).not.toMatch(/^\s*[=+\-@]/);
    }),
  ));

test('the exported cycle_days.csv imports as a spreadsheet', async () => {
  const services = createTestServices();
  const day = { date: '2026-05-01', bleeding: 'heavy', isMenstrual: false } as const;
  await saveBleeding(services, [day]);
  const { cycleDays } = await parseHistory(unzipSync(await exportBytes(services, 'csv'))['cycle_days.csv']);
  expect(cycleDays).toMatchObject([day]);
});
