import { updateProfile } from '../../services/profile';
import { startServices } from '../../services/startServices';
import { createTestServices, waitForSynchronization } from '../support/createTestServices';

test('a write causes one synchronization after the app was mounted twice', async () => {
  const services = createTestServices();
  await startServices(services);
  await startServices(services);
  await waitForSynchronization(services);
  const listPending = jest.spyOn(services.reminderScheduler, 'listPending');

  await updateProfile(services, { pronouns: 'they/them' });
  await waitForSynchronization(services);

  expect(listPending).toHaveBeenCalledTimes(1);
});
