import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenProtection } from '../../types/dependencies/security';

const FULL_BLUR_INTENSITY = 1;

/**
 * The library skips `preventScreenCaptureAsync` while its tag is active. The tag outlives the activity and the
 * window's flag does not, so the tag is released first.
 */
const setWindowSecure = async (isSecure: boolean): Promise<void> => {
  await allowScreenCaptureAsync();
  if (isSecure) await preventScreenCaptureAsync();
};

export const screenProtection: ScreenProtection = {
  setEnabled: (isEnabled) => {
    if (Platform.OS === 'android') return setWindowSecure(isEnabled);
    return isEnabled
      ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
