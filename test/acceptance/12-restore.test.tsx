import { screen } from '@testing-library/react-native';
import { MILLISECONDS_PER_WEEK } from '../../constants/time';
import { loadSyncCode } from '../../services/backup/backupSettings';
import { runBackup } from '../../services/backup/runBackup';
import { setPin } from '../../services/lock/lockSettings';
import { updateProfile } from '../../services/profile';
import {
  addDailyMedication,
  ANOTHER_SYNC_CODE,
  createFirstBackup,
  downloadNewestBackup,
  dumpDatabase,
  PIN,
  SYNC_CODE,
} from '../security/support';
import { advanceClock } from '../support/advanceClock';
import { createTestServices } from '../support/createTestServices';
import { getControl, press, renderApp, restartApp, runInApp, typeText } from '../support/renderApp';

/** Backs up one medication at 09:41, and adds a second one a minute later. */
const arrangeBackup = async (services) => {
  await updateProfile(services, { isOnboarded: true });
  await addDailyMedication(services, 'Estradiol');
  await createFirstBackup(services);
  advanceClock(services, 60_000);
  await addDailyMedication(services, 'Iron');
};

const createOldPhone = async () => {
  const services = createTestServices();
  await arrangeBackup(services);
  return services;
};

const openWithCode = async (syncCode) => {
  await typeText('Sync code', syncCode);
  await press('Open backup');
};

const chooseOwnBackup = () =>
  press('Settings', /^Backup/, 'Restore a backup', /^Your backup location/, /^12 Jan, 09:41/);

const fillServerForm = async (url) => {
  await press('Settings', /^Backup/, 'Set up backup', /^Your own server/);
  await typeText('Folder address', url);
  await typeText('User name', 'tester');
  await typeText('Password', 'test-password');
};

const lockAndUnlock = async (services) => {
  await runInApp(() => services.lifecycle.setState('background'));
  await runInApp(() => services.lifecycle.setState('active'));
  await press(...PIN);
};

const expectRestoredToday = () => {
  expect(screen.getAllByText(/Estradiol/)).not.toEqual([]);
  expect(screen.queryAllByText(/Iron/)).toEqual([]);
};

describe('restore', () => {
  test('a wrong sync code shows an error and leaves the local data unchanged', async () => {
    const services = await renderApp({ arrange: arrangeBackup });
    const expectedRows = await dumpDatabase(services);
    await chooseOwnBackup();

    await openWithCode(ANOTHER_SYNC_CODE);

    expect(screen.getByText('That code doesn’t open this backup.')).toBeOnTheScreen();
    expect(await dumpDatabase(services)).toEqual(expectedRows);
  });

  test('the right code shows both dates, and the data is replaced after confirming', async () => {
    await renderApp({ arrange: arrangeBackup });
    await chooseOwnBackup();

    await openWithCode(SYNC_CODE.toLowerCase());
    expect(screen.getByText('Backup from 12 Jan, 09:41')).toBeOnTheScreen();
    expect(screen.getByText('Last changed 12 Jan, 09:42')).toBeOnTheScreen();

    await press('Replace and restore');
    expectRestoredToday();
  });

  test('a new phone restores from the first onboarding screen and continues the backup', async () => {
    const { backupTargets } = await createOldPhone();
    const services = await renderApp({ profile: null, overrides: { backupTargets } });

    await press('Restore a backup', /^iCloud/, /^12 Jan, 09:41/);
    await openWithCode(SYNC_CODE);
    await press('Restore');

    expectRestoredToday();
    expect(services.reminderScheduler.getPending()).not.toEqual([]);
    expect(await loadSyncCode(services)).toBe(SYNC_CODE);
  });

  test('a picked file that is no backup is named as such, and another can be picked', async () => {
    const bytes = await downloadNewestBackup(await createOldPhone());
    const services = await renderApp({ profile: null });
    services.fileStore.setNextPick('letter.pdf', '%PDF-1.7');

    await press('Restore a backup', /^A backup file/);
    expect(screen.getByText('That file isn’t a Rondel backup.')).toBeOnTheScreen();

    services.fileStore.setNextPick('renamed', bytes);
    await press(/^A backup file/);
    await openWithCode(SYNC_CODE);
    await press('Restore');
    expectRestoredToday();
  });
});

describe('setup', () => {
  test('backup starts only after the saved code is confirmed', async () => {
    const services = await renderApp();
    await press('Settings', /^Backup/, 'Set up backup', /^iCloud/, 'Copy code', 'I’ve saved it');

    await press('Turn on backup');
    expect(services.backupTargets.listNames()).toEqual([]);

    await typeText('Last 4 characters', services.copiedTexts[0].slice(-4));
    await press('Turn on backup');
    expect(screen.getByText('Last backup: 12 Jan, 09:41')).toBeOnTheScreen();
    expect(await loadSyncCode(services)).toBe(services.copiedTexts[0]);
  });

  test('a refused sign-in is explained, and the form keeps its text', async () => {
    const services = await renderApp();
    services.backupTargets.setBehavior('unauthorized');
    await fillServerForm('dav.example/backups');

    await press('Connect');

    expect(screen.getByText('The server didn’t accept your user name or password.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('dav.example/backups')).toBeOnTheScreen();
  });

  test('an http address is refused before any request', async () => {
    const services = await renderApp();
    const listNames = jest.spyOn(services.backupTargets.directory, 'listNames');
    await fillServerForm('http://dav.example');

    await press('Connect');

    expect(screen.getByText(/^Use an https address/)).toBeOnTheScreen();
    expect(listNames).not.toHaveBeenCalled();
  });

  test('the form and the sync code survive a visit to another app that locks this one', async () => {
    const services = await renderApp();
    await fillServerForm('dav.example/backups');
    await runInApp(() => setPin(services, PIN));

    await lockAndUnlock(services);
    await press('Connect', 'Copy code');
    await lockAndUnlock(services);
    await press('Copy code');

    expect(services.copiedTexts).toEqual([services.copiedTexts[0], services.copiedTexts[0]]);
  });
});

test('a backup that has failed for a week is shown on Today and leads to its last date', async () => {
  await renderApp({
    arrange: async (services) => {
      await arrangeBackup(services);
      services.backupTargets.setBehavior('storageFull');
      await runBackup(services);
      advanceClock(services, MILLISECONDS_PER_WEEK);
    },
  });

  await press('Check backup');

  expect(screen.getByText('Last backup: 12 Jan, 09:41')).toBeOnTheScreen();
  expect(screen.getByText('The backup location is full. Free some space there.')).toBeOnTheScreen();
});

test('deleting all data with the backups ends at onboarding', async () => {
  const services = await renderApp({ arrange: arrangeBackup });

  await press(
    'Settings',
    /^Delete all data/,
    'Also delete my backups',
    'Delete all data',
    'Delete everything',
  );

  expect(getControl('Restore a backup')).toBeOnTheScreen();
  expect(services.backupTargets.listNames()).toEqual([]);
  expect(services.reminderScheduler.getPending()).toEqual([]);
});

describe('a database that cannot be opened', () => {
  const renderWithoutKey = async () => {
    const previousServices = await renderApp({ arrange: arrangeBackup });
    const databaseKey = await previousServices.secretStore.getSecret('databaseKey');
    await previousServices.secretStore.deleteSecret('databaseKey');
    const services = await restartApp(previousServices);
    expect(screen.getByText('Your data can’t be opened')).toBeOnTheScreen();
    return { services, databaseKey };
  };

  test('opens on retry once its key is back', async () => {
    const { services, databaseKey } = await renderWithoutKey();
    await services.secretStore.setSecret('databaseKey', databaseKey);

    await press('Try again');

    expect(screen.getAllByText(/Iron/)).not.toEqual([]);
  });

  test('is replaced by a restore', async () => {
    await renderWithoutKey();

    await press(/^Restore a backup/, /^Your backup location/, /^12 Jan, 09:41/, 'Use this phone’s code');
    await press('Replace and restore');

    expectRestoredToday();
  });

  test('can be erased', async () => {
    await renderWithoutKey();

    await press(/^Erase and start again/, 'Delete everything');

    expect(screen.queryByText('Your data can’t be opened')).toBeNull();
    expect(getControl('Restore a backup')).toBeOnTheScreen();
  });
});
