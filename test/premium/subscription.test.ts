import { readDataset } from '../../database/dataset';
import { createDefaultExportOptions } from '../../domain/export/options';
import { isPremiumActive } from '../../domain/premium/premiumStatus';
import { createReport } from '../../services/export/createReport';
import { loadPremiumStatus } from '../../services/premium/loadPremiumStatus';
import { purchasePremium, refreshPremiumStatus } from '../../services/premium/subscription';
import { addSource } from '../../services/sources/addSource';
import { synchronize } from '../../services/synchronize';
import { addPublicRecords } from '../export/markedRecords';
import { activatePremium } from '../support/activatePremium';
import { createTestServices, waitForSynchronization } from '../support/createTestServices';

const refreshAndCheck = async (services) => {
  await refreshPremiumStatus(services);
  await waitForSynchronization(services);
  return isPremiumActive(await loadPremiumStatus(services), services.clock.getNow());
};

const createSubscribedServices = async () => {
  const services = createTestServices();
  await activatePremium(services);
  return services;
};

test('with the store unreachable, Premium lasts until the last premiumUntil', async () => {
  const services = await createSubscribedServices();
  services.billing.setState('failing');

  services.clock.setLocalTime('2027-02-14T09:40');
  const isActiveBefore = await refreshAndCheck(services);
  services.clock.setLocalTime('2027-02-14T09:41');

  expect([isActiveBefore, await refreshAndCheck(services)]).toEqual([true, false]);
});

test('an empty answer from an offline cache does not end Premium', async () => {
  const services = await createSubscribedServices();
  services.billing.setState('lapsed');
  jest.spyOn(services.billing, 'getPrice').mockRejectedValue(new Error('offline'));

  expect(await refreshAndCheck(services)).toBe(true);
});

test('a purchase that the store does not list yet is unconfirmed', async () => {
  const services = createTestServices();
  jest.spyOn(services.billing, 'getStatus').mockResolvedValue([]);

  expect(await purchasePremium(services)).toBe('unconfirmed');
});

test('subscribing changes nothing in the data that is backed up', async () => {
  const services = createTestServices();
  await synchronize(services);
  const dataset = await services.database.read(readDataset);

  await activatePremium(services);

  expect(await services.database.read(readDataset)).toEqual(dataset);
});

test('a lapse leaves the scheduled reminders as they are', async () => {
  const services = await createSubscribedServices();
  const schedule = { kind: 'once', dueDate: '2027-06-01', time: '09:00' };
  const phases = [{ startsAt: '2027-01-12T00:00', endsAt: null, dose: '', schedule }];
  await addSource(services, { type: 'iud', purpose: 'contraception', form: 'iud', phases });
  await synchronize(services);
  const reminders = services.reminderScheduler.getPending();

  services.billing.setState('lapsed');

  expect(await refreshAndCheck(services)).toBe(false);
  expect(reminders).not.toHaveLength(0);
  expect(services.reminderScheduler.getPending()).toEqual(reminders);
});

test('a lapse leaves the PDF export as it is', async () => {
  const services = await createSubscribedServices();
  await addPublicRecords(services);
  const options = createDefaultExportOptions('2027-01-12');
  const expectedReport = await createReport(services, options);

  services.billing.setState('lapsed');

  expect(await refreshAndCheck(services)).toBe(false);
  expect(expectedReport.html).toContain('my-question');
  expect(await createReport(services, options)).toEqual(expectedReport);
});
