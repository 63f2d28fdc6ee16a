import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import type { BiometricAuthenticator } from '../../types/dependencies/security';

export const biometricAuthenticator: BiometricAuthenticator = {
  getKind: async () => {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },
  authenticate: async ({ prompt, cancel }) => {
    const result = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      // Whoever knows the phone's passcode must not bypass the PIN. An empty label hides iOS's fallback button.
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    });
    return result.success;
  },
};
