import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceLocale } from '../types/dependencies/core';
import type { Language, Preferences } from '../types/preferences';
import { createFormatter, type DisplayLocale, type Formatter } from '../utils/createFormatter';
import { LANGUAGES } from '../utils/i18n';
import type { Services } from './createServices';

export type DisplayState = { preferences: Preferences; formatter: Formatter };

const STORAGE_KEY = 'preferences';
const WEEKDAY_BY_NAME = { sunday: 0, monday: 1, saturday: 6 } as const;

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  textSize: 'system',
  clockFormat: 'system',
  firstWeekday: 'system',
  temperatureUnit: 'system',
  language: 'system',
};

const resolveLanguage = ({ language }: Preferences, { languageTag }: DeviceLocale): Language =>
  language === 'system' ? (LANGUAGES.find((code) => code === languageTag.split('-')[0]) ?? 'en') : language;

const resolveLocale = (preferences: Preferences, deviceLocale: DeviceLocale): DisplayLocale => {
  const { clockFormat, firstWeekday, temperatureUnit } = preferences;
  const language = resolveLanguage(preferences, deviceLocale);
  return {
    languageTag: deviceLocale.regionCode ? `${language}-${deviceLocale.regionCode}` : language,
    uses24HourClock:
      clockFormat === 'system' ? deviceLocale.uses24HourClock : clockFormat === 'twentyFourHour',
    firstWeekday: firstWeekday === 'system' ? deviceLocale.firstWeekday : WEEKDAY_BY_NAME[firstWeekday],
    temperatureUnit: temperatureUnit === 'system' ? deviceLocale.temperatureUnit : temperatureUnit,
  };
};

const createDisplayState = (preferences: Preferences, deviceLocale: DeviceLocale): DisplayState => ({
  preferences,
  formatter: createFormatter(resolveLocale(preferences, deviceLocale)),
});

export const createDisplayStore = (deviceLocale: DeviceLocale): StoreApi<DisplayState> =>
  createStore(() => createDisplayState(DEFAULT_PREFERENCES, deviceLocale));

const applyPreferences = async (services: Services, preferences: Preferences): Promise<void> => {
  const deviceLocale = services.device.getLocale();
  services.displayStore.setState(createDisplayState(preferences, deviceLocale));
  await services.i18n.changeLanguage(resolveLanguage(preferences, deviceLocale));
};

/** Reads the stored preferences and the device locale, and applies both to the formatter and the language. */
export const loadPreferences = async (services: Services): Promise<void> => {
  const storedJson = (await services.keyValueStore.getItem(STORAGE_KEY)) ?? '{}';
  await applyPreferences(services, {
    ...DEFAULT_PREFERENCES,
    ...(JSON.parse(storedJson) as Partial<Preferences>),
  });
};

export const updatePreferences = async (services: Services, changes: Partial<Preferences>): Promise<void> => {
  const preferences = { ...services.displayStore.getState().preferences, ...changes };
  await services.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(preferences));
  await applyPreferences(services, preferences);
  // Pending notifications and widget snapshots contain translated and formatted text.
  services.events.emit('dataChanged');
};

export const getFormatter = (services: Services): Formatter => services.displayStore.getState().formatter;
