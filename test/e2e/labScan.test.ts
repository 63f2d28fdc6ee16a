import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  chooseFile,
  createRotatedPhoto,
  createSamplePdf,
  PASSWORD_PROTECTED_PDF,
  printPdf,
  SAMPLE_ROWS,
} from '../../dev/scan/sampleFiles';
import { createTemporaryDirectory } from '../support/createTestServices';
import { openApp } from './support/openApp';

const openScan = async () => {
  const app = await openApp({ fixture: 'premium' });
  await app.press('Care', /^Lab results/, /^Scan/);
  return app;
};

test('a PDF is read, reviewed and saved without a request to another host', async () => {
  const app = await openScan();
  const hosts = new Set();
  app.page.on(
    'request',
    (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).host),
  );

  await chooseFile(app, /^Choose a PDF/, await createSamplePdf(app));
  await app.press('Save 6 results');

  await app.waitForText('Results saved');
  expect([...hosts].filter((host) => host !== new URL(app.page.url()).host)).toEqual([]);
  expect(app.errors).toEqual([]);
});

test('a slightly rotated photo keeps each value with its test', async () => {
  const app = await openScan();

  await chooseFile(app, /^Choose a photo/, await createRotatedPhoto(app));
  await app.getControl('Save 6 results').waitFor({ timeout: 180_000 });

  for (const { test, value } of SAMPLE_ROWS) {
    expect(await app.getControl(new RegExp(`^${test} · ${value}`)).count()).toBe(1);
  }
});

test('a file that cannot be scanned is refused with its cause', async () => {
  const app = await openScan();
  const filesByMessage = {
    'That PDF has a password': PASSWORD_PROTECTED_PDF,
    'That PDF has too many pages': await printPdf(app, '<p style="break-after: page">Page</p>'.repeat(31)),
    'That file couldn’t be read': Buffer.from('not a PDF'),
  };

  for (const [message, file] of Object.entries(filesByMessage)) {
    await chooseFile(app, /^Choose a PDF/, file);
    await app.waitForText(message);
    expect(await app.getControl('Type results by hand').isVisible()).toBe(true);
  }
});

test('the parse script prints the date and the rows of a PDF', async () => {
  const path = join(createTemporaryDirectory(), 'report.pdf');
  writeFileSync(path, await createSamplePdf(await openApp()));

  const output = execFileSync('npm', ['run', '-s', 'parse', '--', 'lab', path], { encoding: 'utf8' });

  expect(JSON.parse(output)).toEqual({ date: '2027-01-04', rows: SAMPLE_ROWS });
});
