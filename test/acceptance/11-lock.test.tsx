import { screen } from '@testing-library/react-native';
import { setPin, updateLockOptions } from '../../services/lock/lockSettings';
import { loadProfile } from '../../services/profile';
import { addDailyMedication, createFirstBackup, PIN, WRONG_PIN } from '../security/support';
import { advanceClock } from '../support/advanceClock';
import {
  advanceTimers,
  getControl,
  press,
  queryControls,
  renderApp,
  restartApp,
  runInApp,
} from '../support/renderApp';

const renderLockedApp = (options = {}, arrange = async (_services) => {}) =>
  renderApp({
    arrange: async (services) => {
      await addDailyMedication(services, 'Estradiol');
      await setPin(services, PIN);
      await updateLockOptions(services, options);
      await arrange(services);
    },
  });

const enterPin = (pin) => press(...pin);

const setLifecycle = async (services, ...states) => {
  for (const state of states) await runInApp(() => services.lifecycle.setState(state));
};

const expectOnlyLockScreen = () => {
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Estradiol|Today|Settings/, { includeHiddenElements: true })).toEqual([]);
};

test('with the lock enabled, a reopened app shows the lock screen before any data', async () => {
  const services = await renderApp({ arrange: (services) => addDailyMedication(services, 'Estradiol') });
  await press('Settings', /^App lock/, 'Set a PIN');
  await enterPin(PIN + PIN);

  await restartApp(services);

  expectOnlyLockScreen();
  await enterPin(PIN);
  expect(screen.getAllByText(/Estradiol/)).not.toEqual([]);
});

test('leaving the app unmounts every screen, and unlocking returns to the same one', async () => {
  const services = await renderLockedApp();
  await enterPin(PIN);
  await press('Settings', /^App lock/);

  await setLifecycle(services, 'inactive', 'background', 'active');

  expectOnlyLockScreen();
  await enterPin(PIN);
  expect(screen.getByText('The lock is on')).toBeOnTheScreen();
});

test('an inactive app is covered until it is active again', async () => {
  const services = await renderLockedApp();
  await enterPin(PIN);

  await setLifecycle(services, 'inactive');
  expect(screen.queryAllByText(/Estradiol/)).toEqual([]);

  await setLifecycle(services, 'active');
  expect(screen.getAllByText(/Estradiol/)).not.toEqual([]);
});

test.each([0, 60])(
  'with autoLockSeconds=%i, a notification tap opens its route after unlocking',
  async (autoLockSeconds) => {
    const services = await renderLockedApp({ autoLockSeconds });
    await enterPin(PIN);
    await press('Settings');
    await setLifecycle(services, 'background');
    const [reminder] = services.reminderScheduler.getPending();

    await runInApp(() => {
      services.clock.setNow(reminder.fireAt);
      services.reminderScheduler.tap(reminder.id);
      services.lifecycle.setState('active');
    });

    expectOnlyLockScreen();
    await enterPin(PIN);
    expect(queryControls(/^App lock/)).toEqual([]);
    expect(screen.getAllByText(/Estradiol/)).not.toEqual([]);
  },
);

test('five wrong PINs start a countdown, after which the PIN works again', async () => {
  const services = await renderLockedApp();

  await enterPin(WRONG_PIN.repeat(5));
  expect(getControl('1')).toBeDisabled();
  advanceClock(services, 10_000);
  await advanceTimers(1000);
  expect(screen.getByText('Too many tries. Try again in 20 seconds.')).toBeOnTheScreen();

  advanceClock(services, 20_000);
  await advanceTimers(1000);
  await enterPin(PIN);
  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

test('a cancelled biometric prompt ends at the lock screen and is not repeated', async () => {
  const services = await renderLockedApp({ isBiometricsEnabled: true });

  await setLifecycle(services, 'inactive', 'active');

  expectOnlyLockScreen();
  expect(services.biometricAuthenticator.getPromptCount()).toBe(1);
});

test('a recognized face unlocks the app', async () => {
  await renderLockedApp({ isBiometricsEnabled: true }, async (services) =>
    services.biometricAuthenticator.setOutcome('recognized'),
  );

  expect(screen.getAllByText(/Estradiol/)).not.toEqual([]);
});

test('two different PINs leave the lock off', async () => {
  const services = await renderApp();
  await press('Settings', /^App lock/, 'Set a PIN');

  await enterPin(PIN + WRONG_PIN);

  expect(screen.getByText('Those didn’t match. Choose your PIN again.')).toBeOnTheScreen();
  expect(services.secretStore.listKeys()).not.toContain('lockSettings');
});

test('turning the lock off needs the PIN', async () => {
  const services = await renderLockedApp();
  await enterPin(PIN);
  await press('Settings', /^App lock/, 'Turn off the lock');

  await enterPin(WRONG_PIN);
  expect(services.secretStore.listKeys()).toContain('lockSettings');

  await enterPin(PIN);
  expect(services.secretStore.listKeys()).not.toContain('lockSettings');
});

test('the sync code, the backup file and deleting all data each ask for the PIN', async () => {
  const services = await renderLockedApp({}, createFirstBackup);
  await enterPin(PIN);
  await press('Settings', /^Backup/);

  for (const names of [
    [/^Show sync code/],
    [/^Save a backup file/],
    ['Back', /^Delete all data/, 'Delete all data', 'Delete everything'],
  ]) {
    await press(...names);
    expect(screen.getByText('Enter your PIN to continue')).toBeOnTheScreen();
    await press('Back');
  }

  expect(services.fileStore.sharedFiles).toEqual([]);
  expect((await loadProfile(services)).isOnboarded).toBe(true);
});

test('a forgotten PIN leads to erasing and to onboarding, and keeps the backups', async () => {
  const services = await renderLockedApp({}, createFirstBackup);
  await enterPin(PIN);
  await press('Settings');
  await setLifecycle(services, 'background', 'active');

  await press('Forgot your PIN?', 'Erase and start again', 'Delete everything');

  expect(getControl('Restore a backup')).toBeOnTheScreen();
  expect(services.secretStore.listKeys()).toEqual(['databaseKey']);
  expect(services.backupTargets.listNames()).not.toEqual([]);
});
