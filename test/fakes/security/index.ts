import type { CoreFakes } from '../core';
import { createFakeBackupTargets } from './createFakeBackupTargets';
import { createFakeBiometrics } from './createFakeBiometrics';
import { createFakeCipher } from './createFakeCipher';

const createFakeScreenProtection = () => {
  let isEnabled = false;
  return {
    setEnabled: async (nextIsEnabled: boolean) => void (isEnabled = nextIsEnabled),
    isEnabled: () => isEnabled,
  };
};

export const createSecurityFakes = (_core: CoreFakes) => {
  const copiedTexts: string[] = [];
  return {
    biometricAuthenticator: createFakeBiometrics(),
    screenProtection: createFakeScreenProtection(),
    cipher: createFakeCipher(),
    backupTargets: createFakeBackupTargets(),
    copyText: async (text: string) => void copiedTexts.push(text),
    copiedTexts,
  };
};
