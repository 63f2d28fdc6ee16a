import { screen } from '@testing-library/react-native';
import { loadCycleDay, saveBleeding } from '../../services/cycle/bleeding';
import { shareDataExport } from '../../services/dataExport/shareDataExport';
import { importHistory } from '../../services/imports/importHistory';
import { setPin } from '../../services/lock/lockSettings';
import { updateProfile } from '../../services/profile';
import { addDailyMedication, PIN } from '../security/support';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { getControl, press, renderApp, runInApp, typeText } from '../support/renderApp';
import { createZip } from './createZip';
import { SAMPLE_FILES, START_DATES } from './sampleFiles';
import { parseHistory } from './support';

const [FIRST_DATE] = START_DATES;

const chooseFile = async (services: TestServices, sourceName: string, contents: string | Uint8Array) => {
  services.fileStore.setNextPick('file', contents);
  await press(new RegExp(`^${sourceName}, `), 'Choose file');
};

const openWithFile = async (sourceName: string, contents: string | Uint8Array, options = {}) => {
  const services = await renderApp(options);
  await press('Settings', /^Import/);
  await chooseFile(services, sourceName, contents);
  return services;
};

/** Holds the file's reads until the returned function is called. */
const pauseReads = ({ fileStore }: TestServices) => {
  const { readByteRange } = fileStore;
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  fileStore.readByteRange = (...parameters) => resumed.then(() => readByteRange(...parameters));
  return () => runInApp(resume);
};

test.each([
  ['Clue', SAMPLE_FILES.clue],
  ['Flo', SAMPLE_FILES.flo],
  ['Apple Health', SAMPLE_FILES.appleHealth],
  ['drip', SAMPLE_FILES.drip],
  ['Spreadsheet', SAMPLE_FILES.spreadsheet],
])('an import from %s shows in the calendar and the estimate', async (sourceName, contents) => {
  await openWithFile(sourceName, contents);
  expect(screen.getByText(`${sourceName}, 5 Oct 2026 to 5 Jan 2027`)).toBeVisible();
  expect(screen.getByText('12 days')).toBeVisible();

  await press('Import now', 'Open the calendar');
  expect(getControl(/^4 January, .*Heavy/)).toBeVisible();

  await press('Today');
  expect(screen.getByText(/estimated 2 Feb/)).toBeVisible();
});

test('the preview names what will be skipped and why', async () => {
  await openWithFile('Spreadsheet', 'Date,Flow\n2026-03-14,heavy\n2026-02-30,light');
  expect(screen.getByText('Dates that don’t exist or can’t be read')).toBeVisible();
  expect(screen.getByText('Row 3: 2026-02-30')).toBeVisible();
});

test('an unknown file is not recognized', async () => {
  await openWithFile('Flo', '{"a":1}');
  expect(screen.getByText(/^This file is not recognized/)).toBeVisible();
});

test('a wrong password can be corrected', async () => {
  const zip = await createZip(
    { 'measurements.json': SAMPLE_FILES.clue },
    { password: 'secret', zipCrypto: true, level: 0 },
  );
  await openWithFile('Clue', zip);
  await typeText('File password', 'secre');
  await press('Open file');
  expect(screen.getByText('That password doesn’t open this file.')).toBeVisible();

  await typeText('File password', 'secret');
  await press('Open file');
  expect(screen.getByText('Ready to import')).toBeVisible();
});

test('an ambiguous date is read as the user answers', async () => {
  const services = await openWithFile('Spreadsheet', 'Date,Flow\n03/04/2026,heavy');
  await press('4 Mar 2026, Month first', 'Import now');
  expect(await loadCycleDay(services, '2026-03-04')).toMatchObject({ bleeding: 'heavy' });
});

test('Cancel ends a read', async () => {
  const services = await renderApp();
  const resumeReads = pauseReads(services);
  await press('Settings', /^Import/);
  await chooseFile(services, 'drip', SAMPLE_FILES.drip);
  await press('Cancel');
  await resumeReads();
  expect(screen.getByText('Cancelled. Nothing was imported.')).toBeVisible();
});

test('a read continues while the app is locked', async () => {
  const services = await renderApp({ arrange: (services) => setPin(services, PIN) });
  const resumeReads = pauseReads(services);
  await press(...PIN, 'Settings', /^Import/);
  await chooseFile(services, 'drip', SAMPLE_FILES.drip);

  await runInApp(() => services.lifecycle.setState('background'));
  await resumeReads();
  await runInApp(() => services.lifecycle.setState('active'));
  await press(...PIN);

  expect(screen.getByText('Ready to import')).toBeVisible();
});

test('an earlier import can be removed', async () => {
  const services = await renderApp({
    arrange: async (services) => importHistory(services, await parseHistory(SAMPLE_FILES.drip)),
  });
  await press('Settings', /^Import/, /^Remove import: drip/, 'Remove import');
  expect(await loadCycleDay(services, FIRST_DATE)).toBeNull();
  expect(screen.queryByText('Earlier imports')).toBeNull();
});

test('an import during onboarding returns to onboarding', async () => {
  const services = await renderApp({ profile: null });
  await press('Get started', 'Skip', 'Skip', /^Bring your history/);
  await chooseFile(services, 'Flo', SAMPLE_FILES.flo);
  await press('Import now', 'Continue');
  expect(getControl(/^Bring your history/)).toBeVisible();
  expect(await loadCycleDay(services, FIRST_DATE)).not.toBeNull();
});

test('a Rondel export replaces the data after a warning, and its reminders are scheduled', async () => {
  const oldPhone = createTestServices();
  await updateProfile(oldPhone, { isOnboarded: true });
  await addDailyMedication(oldPhone);
  await shareDataExport(oldPhone, 'json');
  const services = await openWithFile('Rondel', oldPhone.fileStore.sharedFiles[0].bytes, {
    arrange: (services: TestServices) => saveBleeding(services, [{ date: FIRST_DATE, bleeding: 'light' }]),
  });
  expect(screen.getByText(/is replaced by the export/)).toBeVisible();

  await press('Replace and import');

  expect(await loadCycleDay(services, FIRST_DATE)).toBeNull();
  expect(await services.reminderScheduler.listPending()).not.toEqual([]);
});

test.each([
  ['JSON', 'rondel-2027-01-12.json'],
  ['CSV', 'rondel-2027-01-12.zip'],
])('the %s export warns, and is shared only after the PIN', async (format, name) => {
  const services = await renderApp({ arrange: (services) => setPin(services, PIN) });
  await press(...PIN, 'Settings', /^Export all data/, format);
  expect(screen.getByText('The file is not encrypted')).toBeVisible();

  await press('Export');
  expect(services.fileStore.sharedFiles).toEqual([]);

  await press(...PIN);
  expect(services.fileStore.sharedFiles).toMatchObject([{ name }]);
});
