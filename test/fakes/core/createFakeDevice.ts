import type { HostInstance } from 'react-native';
import type { DeviceLocale } from '../../../types/dependencies/core';

export const createFakeDevice = () => {
  let locale: DeviceLocale = {
    languageTag: 'en-GB',
    regionCode: 'GB',
    uses24HourClock: true,
    firstWeekday: 1,
    temperatureUnit: 'celsius',
  };
  let hapticCount = 0;
  let focusedElement: HostInstance | undefined;
  const openedUrls: string[] = [];
  return {
    appVersion: '1.0.0',
    getLocale: () => locale,
    playHaptic: () => void hapticCount++,
    focusElement: (element: HostInstance) => void (focusedElement = element),
    getFocusedElement: () => focusedElement,
    openUrl: async (url: string) => void openedUrls.push(url),
    setLocale: (changes: Partial<DeviceLocale>) => void (locale = { ...locale, ...changes }),
    getHapticCount: () => hapticCount,
    openedUrls,
  };
};
