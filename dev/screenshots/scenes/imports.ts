import { readFile } from 'node:fs/promises';
import { createZip } from '../../../test/imports/createZip';
import {
  formatAppleExport,
  EARLIER_SPREADSHEET,
  formatAppleRecord,
  SAMPLE_FILES,
} from '../../../test/imports/sampleFiles';
import type { PreviewDriver } from '../../browser/openPreview';
import type { Scene } from '../types';

const UNTIDY_SPREADSHEET = [
  'Start;End;Weight',
  '03/04/2026;07/04/2026;60',
  '02/05/2026;06/05/2026;',
  '31/31/2026;;',
  '01/07/2026;04/06/2026;',
  '01/02/2027;05/02/2027;',
].join('\n');

const STEP_RECORD = formatAppleRecord('QuantityTypeIdentifierStepCount', '2026-01-01 08:00:00 +0000', '12');

const chooseFile = async ({ page, press }: PreviewDriver, contents: string | Uint8Array) => {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose file')]);
  await fileChooser.setFiles({
    name: 'file',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  });
};

export const IMPORTS_SCENES: Scene[] = [
  {
    name: 'imports-clue',
    fixture: 'imports',
    prepare: async (driver, capture) => {
      const { press, waitForText } = driver;
      await press('Settings', /^Import/);
      await capture('sources');
      await press(/^Clue, Zip/);
      await chooseFile(driver, '{"a":1}');
      await waitForText(/not recognized/);
      await capture('refused');
      await chooseFile(
        driver,
        await createZip({ 'measurements.json': SAMPLE_FILES.clue }, { password: 'secret' }),
      );
      await driver.phone.getByLabel('File password').fill('wrong');
      await press('Open file');
      await waitForText(/doesn’t open/);
      await capture('password');
      await driver.phone.getByLabel('File password').fill('secret');
      await press('Open file');
      await waitForText('Ready to import');
      await capture('preview');
      await press('Import now');
      await waitForText('Your history is here');
      await capture('done');
      await press('Back', /^Remove import: Clue/);
    },
  },
  {
    name: 'imports-spreadsheet',
    fixture: 'imports',
    prepare: async (driver, capture) => {
      const { press, waitForText } = driver;
      await press('Settings', /^Import/, /^Spreadsheet, Your/);
      await chooseFile(driver, UNTIDY_SPREADSHEET);
      await waitForText(/^Which date/);
      await capture('date-order');
      await press(/Day first$/);
      await waitForText('Ready to import');
      await capture('skipped');
      await press('Back');
      await chooseFile(driver, EARLIER_SPREADSHEET);
      await waitForText('Nothing new to import');
      await capture('nothing-new');
      await press('Back', 'Back', /^Apple Health/);
      const xml = formatAppleExport(Array<string>(1_000_000).fill(STEP_RECORD));
      await chooseFile(driver, await createZip({ 'export.xml': xml }));
      await waitForText(/^\d\d%$/);
    },
  },
  {
    name: 'imports-export',
    fixture: 'imports',
    prepare: async (driver, capture) => {
      const { page, press, waitForText } = driver;
      await press('Settings', /^Export all data/);
      await capture('formats');
      const [download] = await Promise.all([page.waitForEvent('download'), press('Export')]);
      await press('Back', /^Import/, /^Rondel/);
      await chooseFile(driver, await readFile(await download.path()));
      await waitForText('Use this export?');
    },
  },
];
