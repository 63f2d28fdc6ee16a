import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import fc from 'fast-check';
import { listSchemaObjects } from '../../database/dataset';
import { insertJournalEntries } from '../../database/journalEntries';
import { SCHEMA_VERSION } from '../../database/migrations';
import { listSources } from '../../database/sources';
import { createJournalEntry } from '../../domain/journal/createJournalEntry';
import { addSource } from '../../services/sources/addSource';
import type { SqlExecutor } from '../../types/sql';
import { bundleScript } from '../support/bundleScript';
import { createTemporaryDirectory, createTestServices } from '../support/createTestServices';
import { createMedication } from '../support/sourceInputs';
import { createPersistentServices } from './createPersistentServices';
import { openConnection, START_DATE, TAGS, type WORKLOADS } from './workloads';

/** `npm run test:durability` sets 200. */
const KILL_COUNT = Number(process.env.KILL_COUNT ?? 24);
const ENTRY_COUNT = 300;
const SUPPLY_UNITS = 1_000_000;
/** Longer than one repetition of each workload, so that a kill can hit any point of it. */
const MAX_DELAY_MILLISECONDS = 50;

jest.setTimeout(300_000);

let scriptPath: string;

beforeAll(() => {
  scriptPath = bundleScript(join(__dirname, 'runWorkload.ts'));
});

/** Seeded delays for `fraction` of all kills. */
const listDelays = (fraction: number) =>
  fc.sample(fc.noBias(fc.nat(MAX_DELAY_MILLISECONDS)), { numRuns: Math.ceil(KILL_COUNT * fraction) });

/** Sends SIGKILL `delayMilliseconds` after the first confirmation. Returns every confirmed value. */
const runUntilKilled = async (
  workloadName: keyof typeof WORKLOADS,
  directory: string,
  delayMilliseconds: number,
) => {
  const child = spawn(process.execPath, [scriptPath, workloadName, directory], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delayMilliseconds));
  const [exitCode, signal] = await once(child, 'close');
  if (signal !== 'SIGKILL') throw new Error(`workloadName=${workloadName} ended with exitCode=${exitCode}`);
  return output.trim().split('\n');
};

const listValues = async (sql: SqlExecutor, query: string) =>
  (await sql.getAll(query)).map((row) => Object.values(row)[0]);

const expectIntegrity = async (sql: SqlExecutor) => {
  expect(await listValues(sql, 'PRAGMA integrity_check')).toEqual(['ok']);
  expect(await sql.getAll('PRAGMA foreign_key_check')).toEqual([]);
};

/** Opens the database as the next start does, and checks its integrity before `operation`. */
const readAfterRestart = async <Result>(
  directory: string,
  operation: (sql: SqlExecutor) => Promise<Result>,
) => {
  const { database } = createPersistentServices(directory);
  await database.read(expectIntegrity);
  return database.read(operation).finally(database.close);
};

/** A daily medication with a supply, and ENTRY_COUNT entries whose `created_at` is 0. */
const createPopulatedDirectory = async () => {
  const directory = createTemporaryDirectory();
  const services = createPersistentServices(directory);
  const supply = { remainingUnits: SUPPLY_UNITS, unitsPerDose: 1, refillAtDoseCount: null };
  await addSource(services, { ...createMedication(START_DATE), supply });
  const entries = Array.from({ length: ENTRY_COUNT }, () =>
    createJournalEntry({
      id: services.createId(),
      date: START_DATE,
      time: '08:00',
      createdAt: 0,
      tags: TAGS,
    }),
  );
  await services.database.write((sql) => insertJournalEntries(sql, entries));
  await services.database.close();
  return directory;
};

/** The `created_at` that all ENTRY_COUNT entries share. It fails when they are incomplete or mixed. */
const readSharedRevision = async (sql: SqlExecutor) => {
  const revisions = await listValues(sql, 'SELECT created_at FROM journal_entries');
  expect(revisions).toEqual(Array(ENTRY_COUNT).fill(revisions[0]));
  expect(await listValues(sql, 'SELECT count(*) FROM journal_labels')).toEqual([ENTRY_COUNT * TAGS.length]);
  return revisions[0];
};

test('a kill during writes keeps every confirmed write, and no partial one', async () => {
  const directory = await createPopulatedDirectory();
  const confirmedIds: string[] = [];

  for (const delay of listDelays(1 / 2)) {
    confirmedIds.push(...(await runUntilKilled('writeRecords', directory, delay)));

    await readAfterRestart(directory, async (sql) => {
      const doseIds = await listValues(sql, 'SELECT id FROM dose_events');
      const entryIds = await listValues(sql, 'SELECT id FROM journal_entries');
      const storedIds = new Set([...doseIds, ...entryIds]);
      expect(confirmedIds.filter((id) => !storedIds.has(id))).toEqual([]);
      expect((await listSources(sql))[0].supply.remainingUnits).toBe(SUPPLY_UNITS - doseIds.length);
      expect(await listValues(sql, 'SELECT count(*) FROM journal_labels')).toEqual([
        entryIds.length * TAGS.length,
      ]);
    });
  }
});

test('a kill during the first migration leaves a database that opens with the whole schema', async () => {
  const directory = createTemporaryDirectory();
  const listTables = (sql: SqlExecutor) => listSchemaObjects(sql, 'table');
  const expectedTables = await createTestServices().database.read(listTables);

  for (const delay of listDelays(1 / 8)) {
    await runUntilKilled('createDatabase', directory, delay);

    expect(await readAfterRestart(directory, listTables)).toEqual(expectedTables);
  }
});

test('a kill during a later migration leaves the rows in step with the schema version', async () => {
  const directory = await createPopulatedDirectory();

  for (const delay of listDelays(1 / 8)) {
    const confirmedCounts = await runUntilKilled('upgradeDatabase', directory, delay);

    const connection = await openConnection(createPersistentServices(directory));
    await expectIntegrity(connection);
    const upgradeCount = await readSharedRevision(connection);
    expect(upgradeCount).toBeGreaterThanOrEqual(Number(confirmedCounts.at(-1)));
    expect(await listValues(connection, 'PRAGMA user_version')).toEqual([SCHEMA_VERSION + upgradeCount]);
    await connection.close();
  }
});

test('a kill during a restore leaves all of the old data or all of the backup', async () => {
  const directory = await createPopulatedDirectory();

  for (const delay of listDelays(1 / 4)) {
    const confirmedRevision = Number((await runUntilKilled('restoreBackups', directory, delay)).at(-1));

    expect([confirmedRevision, confirmedRevision + 1]).toContain(
      await readAfterRestart(directory, readSharedRevision),
    );
  }
});
