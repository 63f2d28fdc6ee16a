// Every later release has to open these files. Never regenerate them: add a migration instead.
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readDataset } from '../../database/dataset';
import { MIGRATIONS } from '../../database/migrations';
import { openBackup } from '../../services/backup/openBackup';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { loadDay } from '../../services/calendar/loadDay';
import { readImportFile } from '../../services/imports/readImportFile';
import { loadSourceSummaries } from '../../services/sources/loadSources';
import type { Dataset } from '../../types/backup';
import { createTestServices, type TestServices } from '../support/createTestServices';

const getFixturePath = (name: string) => join(__dirname, '../fixtures/format-1', name);
const readJsonFixture = (name: string) => JSON.parse(readFileSync(getFixturePath(name), 'utf8'));

const { databaseKey, syncCode } = readJsonFixture('keys.json');
const EXPECTED_DATASET: Dataset = readJsonFixture('export.json').dataset;

/** Rows by column name, so that a column that a later migration adds is ignored. */
const toRecords = ({ tables }: Dataset) =>
  Object.fromEntries(
    Object.entries(tables).map(([name, { columns, rows }]) => [
      name,
      rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]]))),
    ]),
  );

const LOADERS = {
  database: async (services: TestServices) => {
    copyFileSync(getFixturePath('database.db'), services.sqlDriver.filePath);
    await services.secretStore.setSecret('databaseKey', databaseKey);
  },
  backup: async (services: TestServices) => {
    const bytes = new Uint8Array(readFileSync(getFixturePath('backup.bin')));
    await restoreBackup(services, (await openBackup(services, bytes, { syncCode })).contents);
  },
  'JSON export': async (services: TestServices) => {
    const text = readFileSync(getFixturePath('export.json'), 'utf8');
    const file = await services.fileStore.writeTemporaryFile('export.json', text);
    await restoreBackup(services, (await readImportFile(services, file)).contents);
  },
};

test('migration 1 is unchanged', () => {
  expect(MIGRATIONS[0]).toBe(readJsonFixture('migrations.json')[0]);
});

test('the fixtures have rows in every table', () => {
  const emptyTables = Object.entries(EXPECTED_DATASET.tables).filter(([, { rows }]) => rows.length === 0);

  expect(emptyTables).toEqual([]);
});

describe.each(Object.entries(LOADERS))('the %s of format version 1', (_name, loadFixture) => {
  test('opens with every row', async () => {
    const services = createTestServices();

    await loadFixture(services);

    expect(toRecords(await services.database.read(readDataset))).toMatchObject(toRecords(EXPECTED_DATASET));
  });

  test('gives the next dose of each kind of schedule', async () => {
    const services = createTestServices();

    await loadFixture(services);

    const summaries = await loadSourceSummaries(services);
    expect(
      summaries.map(({ source, nextOccurrence: next }) => [source.type, next?.dueDate, next?.dueTime]),
    ).toEqual([
      ['medication', '2027-01-12', '08:00'],
      ['pill', '2027-01-12', '21:00'],
      ['prep', '2027-01-13', '09:41'],
      ['injection3m', '2027-02-23', '09:00'],
      ['iud', '2031-12-01', '09:00'],
    ]);
  });

  test('gives the journal entry as it was written', async () => {
    const services = createTestServices();

    await loadFixture(services);

    expect((await loadDay(services, '2027-01-12')).entries).toMatchObject([
      {
        basalTemp: { value: 36.55, unit: 'celsius' },
        tags: ['Übung'],
        note: 'Müde, "quoted", 🌙\nSecond line',
      },
    ]);
  });
});
