import fc from 'fast-check';
import { AUTO_LOCK_EXEMPTION_MILLISECONDS } from '../../constants/lock';
import { hashPin, isMatchingPin } from '../../domain/lock/pin';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { disableLock, setPin, updateLockOptions } from '../../services/lock/lockSettings';
import { requestPinConfirmation } from '../../services/lock/requestPinConfirmation';
import { runWithoutAutoLock } from '../../services/lock/runWithoutAutoLock';
import { startLock } from '../../services/lock/startLock';
import { unlockApp, unlockWithBiometrics } from '../../services/lock/unlock';
import { loadPinStatus, verifyPin } from '../../services/lock/verifyPin';
import { synchronize } from '../../services/synchronize';
import { synchronizeHeadless } from '../../services/synchronizeHeadless';
import { advanceClock } from '../support/advanceClock';
import { createTestServices, restartServices } from '../support/createTestServices';
import { addDailyMedication, dumpDatabase, PIN, WRONG_PIN } from './support';

const createLockedServices = async (options = {}) => {
  const services = createTestServices();
  await services.database.open();
  await setPin(services, PIN);
  await updateLockOptions(services, options);
  await startLock(services);
  return services;
};

const createUnlockedServices = async (options = {}) => {
  const services = await createLockedServices(options);
  unlockApp(services);
  return services;
};

const getLockState = (services) => services.lockRuntime.store.getState();

const enterWrongPins = async (services, count) => {
  for (let index = 0; index < count; index++) await verifyPin(services, WRONG_PIN);
};

const leaveAndReturn = (services, milliseconds) => {
  services.lifecycle.setState('background');
  advanceClock(services, milliseconds);
  services.lifecycle.setState('active');
};

describe('PIN', () => {
  test('a hash matches only its own PIN', () => {
    const pinArbitrary = fc.stringMatching(/^\d{6}$/);
    fc.assert(
      fc.property(pinArbitrary, pinArbitrary, fc.uint8Array({ minLength: 16 }), (pin, otherPin, salt) => {
        expect(isMatchingPin(pin, hashPin(pin, salt))).toBe(true);
        expect(isMatchingPin(otherPin, hashPin(pin, salt))).toBe(pin === otherPin);
      }),
    );
  });

  test.each(['12345', '1234567', '12345a', ''])('setPin rejects "%s"', async (pin) => {
    await expect(setPin(createTestServices(), pin)).rejects.toThrow(RangeError);
  });

  test('a new PIN replaces the old one and keeps the options', async () => {
    const services = await createLockedServices({ autoLockSeconds: 60 });

    await setPin(services, '246802');

    expect([await verifyPin(services, PIN), await verifyPin(services, '246802')]).toEqual([false, true]);
    expect(getLockState(services).options.autoLockSeconds).toBe(60);
  });

  test('the hash and the failures are stored only in the secure store', async () => {
    const services = createTestServices();
    const expectedRows = await dumpDatabase(services);

    await setPin(services, PIN);
    await enterWrongPins(services, 5);

    expect(await dumpDatabase(services)).toEqual(expectedRows);
    expect(services.keyValueStore.listKeys()).toEqual([]);
    expect(await services.secretStore.getSecret('lockSettings')).not.toContain(PIN);
  });

  test('turning the lock off deletes its secrets and the app switcher protection', async () => {
    const services = await createUnlockedServices();
    await enterWrongPins(services, 1);
    expect(services.screenProtection.isEnabled()).toBe(true);

    await disableLock(services);

    expect(services.secretStore.listKeys()).toEqual(['databaseKey']);
    expect(services.screenProtection.isEnabled()).toBe(false);
  });
});

describe('delay', () => {
  test('four wrong PINs impose no delay', async () => {
    const services = await createLockedServices();

    await enterWrongPins(services, 4);

    expect(await verifyPin(services, PIN)).toBe(true);
  });

  test('after five wrong PINs, the correct one is refused for 30 seconds', async () => {
    const services = await createLockedServices();
    await enterWrongPins(services, 5);

    advanceClock(services, 29_999);
    expect(await verifyPin(services, PIN)).toBe(false);
    advanceClock(services, 1);
    expect(await verifyPin(services, PIN)).toBe(true);
  });

  test('each further wrong PIN imposes the delay again', async () => {
    const services = await createLockedServices();
    await enterWrongPins(services, 5);
    advanceClock(services, 30_000);

    await enterWrongPins(services, 1);

    expect((await loadPinStatus(services)).remainingDelaySeconds).toBe(30);
  });

  test('a restart keeps the failure count and the delay', async () => {
    const services = await createLockedServices();
    await enterWrongPins(services, 5);

    const status = await loadPinStatus(await restartServices(services));

    expect(status).toEqual({ failureCount: 5, remainingDelaySeconds: 30 });
  });

  test('the correct PIN resets the failure count', async () => {
    const services = await createLockedServices();
    await enterWrongPins(services, 4);

    await verifyPin(services, PIN);

    expect((await loadPinStatus(services)).failureCount).toBe(0);
  });

  test('concurrent attempts are all counted', async () => {
    const services = await createLockedServices();

    const results = await Promise.all(
      [...Array(5).fill(WRONG_PIN), PIN].map((pin) => verifyPin(services, pin)),
    );

    expect(results).not.toContain(true);
  });

  test('a clock that is set back does not extend the delay', async () => {
    const services = await createLockedServices();
    await enterWrongPins(services, 5);
    advanceClock(services, -86_400_000);
    await loadPinStatus(services);

    advanceClock(services, 30_000);

    expect(await verifyPin(services, PIN)).toBe(true);
  });
});

describe('automatic lock', () => {
  test('by default, the app locks as it enters the background', async () => {
    const services = await createUnlockedServices();

    services.lifecycle.setState('background');

    expect(getLockState(services).isLocked).toBe(true);
  });

  test('an inactive app is covered but not locked', async () => {
    const services = await createUnlockedServices();

    services.lifecycle.setState('inactive');

    expect(getLockState(services)).toMatchObject({ isCovered: true, isLocked: false });
  });

  test.each([
    [59_999, false],
    [60_000, true],
    [-1, true],
  ])('with a one-minute setting, returning after %i ms gives isLocked=%s', async (milliseconds, isLocked) => {
    const services = await createUnlockedServices({ autoLockSeconds: 60 });

    leaveAndReturn(services, milliseconds);

    expect(getLockState(services).isLocked).toBe(isLocked);
  });

  test.each([
    [AUTO_LOCK_EXEMPTION_MILLISECONDS - 1, false],
    [AUTO_LOCK_EXEMPTION_MILLISECONDS, true],
  ])('returning from a picker after %i ms gives isLocked=%s', async (milliseconds, isLocked) => {
    const services = await createUnlockedServices();

    await runWithoutAutoLock(services, async () => leaveAndReturn(services, milliseconds));

    expect(getLockState(services).isLocked).toBe(isLocked);
  });

  test('the exemption ends with the picker', async () => {
    const services = await createUnlockedServices();
    await runWithoutAutoLock(services, async () => leaveAndReturn(services, 1000));

    leaveAndReturn(services, 1);

    expect(getLockState(services).isLocked).toBe(true);
  });

  test('an unlock that completes in the background is discarded', async () => {
    const services = await createLockedServices();
    services.lifecycle.setState('background');

    unlockApp(services);

    expect(getLockState(services).isLocked).toBe(true);
  });

  test('leaving the app refuses an open PIN request', async () => {
    const services = await createUnlockedServices({ autoLockSeconds: 60 });
    const confirmation = requestPinConfirmation(services);
    await new Promise((resolve) => services.lockRuntime.store.subscribe(resolve));

    services.lifecycle.setState('background');

    expect(await confirmation).toBe(false);
  });
});

describe('biometrics', () => {
  test.each([
    ['recognized', false],
    ['cancelled', true],
    ['error', true],
  ])('outcome=%s gives isLocked=%s, and the PIN still works', async (outcome, isLocked) => {
    const services = await createLockedServices({ isBiometricsEnabled: true });
    services.biometricAuthenticator.setOutcome(outcome);

    await unlockWithBiometrics(services);

    expect(getLockState(services).isLocked).toBe(isLocked);
    expect(await verifyPin(services, PIN)).toBe(true);
  });

  test('no prompt is shown unless the user turned biometrics on', async () => {
    const services = await createLockedServices();

    await unlockWithBiometrics(services);

    expect(services.biometricAuthenticator.getPromptCount()).toBe(0);
  });
});

test('Done in a notification is recorded while the app is locked', async () => {
  const services = await createLockedServices();
  await addDailyMedication(services);
  await synchronize(services);
  const [reminder] = services.reminderScheduler.getPending();
  services.clock.setNow(reminder.fireAt);
  await services.reminderScheduler.pressAction(reminder.id, 'done');
  const headlessServices = await restartServices(services);

  await synchronizeHeadless(headlessServices);

  const [occurrence] = await loadOccurrences(headlessServices, {
    startDate: '2027-01-12',
    endDate: '2027-01-12',
  });
  expect(occurrence.status).toBe('done');
});
