import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenProtection } from '../../types/dependencies/security';

const FULL_BLUR_INTENSITY = 1;

export const screenProtection: ScreenProtection = {
  setEnabled: (isEnabled) => {
    if (Platform.OS === 'android') return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isEnabled
      ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
