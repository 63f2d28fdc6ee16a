import { readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { runBackup } from '../../services/backup/runBackup';
import { deleteAllData } from '../../services/deleteAllData';
import { setPin } from '../../services/lock/lockSettings';
import { verifyPin } from '../../services/lock/verifyPin';
import { updatePreferences } from '../../services/preferences';
import { loadProfile, updateProfile } from '../../services/profile';
import { startServices } from '../../services/startServices';
import { activatePremium } from '../support/activatePremium';
import { createTestServices, waitForSynchronization } from '../support/createTestServices';
import {
  addDailyMedication,
  ANOTHER_SYNC_CODE,
  createFirstBackup,
  dumpDatabase,
  PIN,
  WRONG_PIN,
} from './support';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

/** A phone with something in every kind of storage. */
const createUsedServices = async (options = {}) => {
  const services = createTestServices(options);
  await startServices(services);
  await updateProfile(services, { isOnboarded: true });
  await updatePreferences(services, { theme: 'dark' });
  await addDailyMedication(services);
  await activatePremium(services);
  await setPin(services, PIN);
  await verifyPin(services, WRONG_PIN);
  await createFirstBackup(services);
  await services.fileStore.writeTemporaryFile('report.pdf', 'contents');
  services.log.record('example.failed');
  services.reminderScheduler.fire(services.reminderScheduler.getPending()[0].id);
  return services;
};

const createOtherPhone = async ({ backupTargets }, syncCode?) => {
  const services = createTestServices({ overrides: { backupTargets } });
  await services.database.open();
  await createFirstBackup(services, syncCode);
};

test('no database file, secret, setting, reminder, queued action, log or cached file remains', async () => {
  const services = await createUsedServices();
  const deletion = deleteAllData(services);
  await services.actionQueue.append({
    actionId: 'a',
    datasetId: 'b',
    tappedAt: 0,
    type: 'done',
    occurrenceId: 'c',
  });

  await deletion;

  expect({
    databaseFiles: readdirSync(dirname(services.sqlDriver.filePath)),
    secrets: services.secretStore.listKeys(),
    settings: services.keyValueStore.listKeys(),
    pendingReminders: services.reminderScheduler.getPending(),
    deliveredReminders: services.reminderScheduler.getDelivered(),
    queuedActions: await services.actionQueue.list(),
    logEntries: await services.log.listEntries(),
    cachedFiles: services.fileStore.listUris(),
  }).toEqual({
    databaseFiles: [],
    secrets: [],
    settings: [],
    pendingReminders: [],
    deliveredReminders: [],
    queuedActions: [],
    logEntries: [],
    cachedFiles: [],
  });
});

test('the app is unlocked and at onboarding, with a new dataset id and default preferences', async () => {
  const services = await createUsedServices();
  const previousRows = await dumpDatabase(services);

  await deleteAllData(services);

  expect((await loadProfile(services)).isOnboarded).toBe(false);
  expect((await dumpDatabase(services)).dataset).not.toEqual(previousRows.dataset);
  expect(services.lockRuntime.store.getState()).toMatchObject({ options: null, isLocked: false });
  expect(services.displayStore.getState().preferences.theme).toBe('system');
});

test('the backups stay unless they are included', async () => {
  const services = await createUsedServices();

  await deleteAllData(services);

  expect(services.backupTargets.listNames()).toHaveLength(1);
});

test('including the backups deletes those of this sync code from any phone, and no others', async () => {
  const stranger = createTestServices();
  await createOtherPhone(stranger, ANOTHER_SYNC_CODE);
  const expectedNames = stranger.backupTargets.listNames();
  await createOtherPhone(stranger);
  const services = await createUsedServices({ overrides: { backupTargets: stranger.backupTargets } });

  await deleteAllData(services, { includesBackups: true });

  expect(services.backupTargets.listNames()).toEqual(expectedNames);
});

test('when the backups cannot be deleted, the phone keeps its data', async () => {
  const services = await createUsedServices();
  const expectedRows = await dumpDatabase(services);
  services.backupTargets.setBehavior('unreachable');

  await expect(deleteAllData(services, { includesBackups: true })).rejects.toMatchObject({
    reason: 'unreachable',
  });

  expect(await dumpDatabase(services)).toEqual(expectedRows);
});

test('when the database cannot be deleted, the PIN stays', async () => {
  const services = await createUsedServices();
  jest.spyOn(services.sqlDriver, 'deleteDatabase').mockRejectedValueOnce(new Error('simulated'));

  await expect(deleteAllData(services)).rejects.toThrow('simulated');

  expect(await verifyPin(services, PIN)).toBe(true);
});

test('reminders that could not be cancelled are cancelled by the following synchronization', async () => {
  const services = await createUsedServices();
  jest.spyOn(services.reminderScheduler, 'listPending').mockRejectedValueOnce(new Error('simulated'));

  await deleteAllData(services);
  await waitForSynchronization(services);

  expect(services.reminderScheduler.getPending()).toEqual([]);
});

test('a backup that is waiting for its target uploads nothing and stores nothing afterwards', async () => {
  const services = await createUsedServices();
  const { directory } = services.backupTargets;
  const { listNames } = directory;
  directory.listNames = () => deleteAllData(services).then(listNames);

  await runBackup(services);

  expect(services.backupTargets.listNames()).toHaveLength(1);
  expect(services.keyValueStore.listKeys()).toEqual([]);
  expect(await services.sqlDriver.hasDatabase()).toBe(false);
});
