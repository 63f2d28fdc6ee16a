import type { SecretKey } from '../constants/secretKeys';
import type { Services } from './createServices';

export const readJsonSecret = async <Value>(services: Services, key: SecretKey): Promise<Value | null> =>
  JSON.parse((await services.secretStore.getSecret(key)) ?? 'null') as Value | null;

export const writeJsonSecret = (services: Services, key: SecretKey, value: object): Promise<void> =>
  services.secretStore.setSecret(key, JSON.stringify(value));
