import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import type { CoreDependencies } from '../../types/dependencies/core';
import { DateTimePicker } from './DateTimePicker';
import { clock, device, lifecycle } from './device';
import { fileStore } from './fileStore';
import { secretStore } from './secretStore';
import { sqlDriver } from './sqlDriver';

export const createCoreAdapters = (): CoreDependencies => ({
  sqlDriver,
  secretStore,
  keyValueStore: AsyncStorage,
  fileStore,
  clock,
  lifecycle,
  device,
  // expo-crypto's own getRandomBytes can fall back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  DateTimePicker,
});
