// Writes test/fixtures/format-N for the current schema version N. Run it once, when that version is released:
// npx tsx dev/writeFormatFixtures.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readDataset } from '../database/dataset';
import { MIGRATIONS, SCHEMA_VERSION } from '../database/migrations';
import { formatJsonExport } from '../domain/dataExport/formatDataExport';
import { createSyncCode } from '../services/backup/backupSettings';
import { createBackupBytes } from '../services/backup/createBackupBytes';
import { createServices } from '../services/createServices';
import { createNodeDependencies } from '../test/support/createNodeDependencies';
import { addRowsToEveryTable } from './fixtures/addRowsToEveryTable';

const writeFormatFixtures = async (directory: string) => {
  // It fails when the directory exists, because a released fixture is never replaced.
  mkdirSync(directory);
  const dependencies = createNodeDependencies(join(directory, 'database.db'));
  const services = { ...createServices(dependencies), ...dependencies };
  await addRowsToEveryTable(services);
  const contents = { createdAt: services.clock.getNow(), dataset: await services.database.read(readDataset) };
  await services.database.close();

  const keys = {
    databaseKey: await services.secretStore.getSecret('databaseKey'),
    syncCode: createSyncCode(services),
  };
  writeFileSync(join(directory, 'keys.json'), JSON.stringify(keys, null, 2));
  writeFileSync(join(directory, 'backup.bin'), await createBackupBytes(services, contents, keys.syncCode));
  writeFileSync(join(directory, 'export.json'), formatJsonExport(contents));
  writeFileSync(join(directory, 'migrations.json'), JSON.stringify(MIGRATIONS, null, 2));
};

void writeFormatFixtures(join(__dirname, `../test/fixtures/format-${SCHEMA_VERSION}`));
