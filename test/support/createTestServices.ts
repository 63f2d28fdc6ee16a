import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServices, type Services } from '../../services/createServices';
import { createNodeDependencies, type DeviceOptions, type NodeDependencies } from './createNodeDependencies';

export type TestServices = Services & NodeDependencies;

const directories: string[] = [];
const createdServices: Services[] = [];

export const createTemporaryDirectory = () => {
  const directory = mkdtempSync(join(tmpdir(), 'rondel-test-'));
  directories.push(directory);
  return directory;
};

const createTrackedServices = (dependencies: NodeDependencies) => {
  const services = createServices(dependencies);
  createdServices.push(services);
  return services as TestServices;
};

/** Services on a new simulated phone, with the fakes' controls. Nothing synchronizes until a test calls for it. */
export const createTestServices = (options: DeviceOptions & { overrides?: Partial<NodeDependencies> } = {}) =>
  createTrackedServices({
    ...createNodeDependencies(join(createTemporaryDirectory(), 'rondel.db'), options),
    ...options.overrides,
  });

/** Resolves when the synchronization queue is empty, including runs that an earlier run requested. */
export const waitForSynchronization = async (services: Services) => {
  await services.synchronizationQueue(async () => {});
  await services.synchronizationQueue(async () => {});
};

/** Simulates the end of the process and a new one on the same phone. */
export const restartServices = async (services: TestServices) => {
  await waitForSynchronization(services);
  await services.database.close();
  // The fakes outlive the process, but its subscriptions do not.
  for (const dependency of Object.values(services)) dependency?.removeAllListeners?.();
  return createTrackedServices(services);
};

afterEach(async () => {
  for (const services of createdServices.splice(0)) await services.database.close();
  for (const directory of directories.splice(0)) rmSync(directory, { recursive: true, force: true });
});
