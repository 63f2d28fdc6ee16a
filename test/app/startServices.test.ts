import { updateProfile } from '../../services/profile';
import { startServices } from '../../services/startServices';
import { createTestServices, waitForSynchronization } from '../support/createTestServices';

test('a write causes one synchronization after the app was mounted twice', async () => {
  const services = createTestServices();
  await startServices(services);
  await startServices(services);
  await waitForSynchronization(services);
  const listActions = jest.spyOn(services.actionQueue, 'list');

  await updateProfile(services, { pronouns: 'they/them' });
  await waitForSynchronization(services);

  expect(listActions).toHaveBeenCalledTimes(1);
});
