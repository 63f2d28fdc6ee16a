import { setStringAsync } from 'expo-clipboard';
import type { SecurityDependencies } from '../../types/dependencies/security';
import { backupTargets } from './backupTargets';
import { biometricAuthenticator } from './biometricAuthenticator';
import { cipher } from './cipher';
import { screenProtection } from './screenProtection';

export const createSecurityAdapters = (): SecurityDependencies => ({
  biometricAuthenticator,
  screenProtection,
  cipher,
  backupTargets,
  copyText: async (text) => void (await setStringAsync(text)),
});
