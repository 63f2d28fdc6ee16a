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
  const openedUrls: string[] = [];
  return {
    appVersion: '1.0.0',
    getLocale: () => locale,
    playHaptic: () => void hapticCount++,
    openUrl: async (url: string) => void openedUrls.push(url),
    setLocale: (changes: Partial<DeviceLocale>) => void (locale = { ...locale, ...changes }),
    getHapticCount: () => hapticCount,
    openedUrls,
  };
};
