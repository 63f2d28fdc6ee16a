import { randomBytes } from '@noble/hashes/utils.js';
import type { LocalDateTime, TimeZone } from '../../../types/time';
import { createFakeClock } from './createFakeClock';
import { createFakeDevice } from './createFakeDevice';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeLifecycle } from './createFakeLifecycle';
import { createFakeKeyValueStore, createFakeSecretStore } from './createFakeStores';

export const createCoreFakes = (now: LocalDateTime, timeZone: TimeZone) => ({
  clock: createFakeClock(now, timeZone),
  secretStore: createFakeSecretStore(),
  keyValueStore: createFakeKeyValueStore(),
  fileStore: createFakeFileStore(),
  lifecycle: createFakeLifecycle(),
  device: createFakeDevice(),
  getRandomBytes: (byteCount: number): Uint8Array => randomBytes(byteCount),
});

export type CoreFakes = ReturnType<typeof createCoreFakes>;
