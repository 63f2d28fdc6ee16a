import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, Linking, type AppStateStatus } from 'react-native';
import type { AppLifecycle, Clock, Device, LifecycleState } from '../../types/dependencies/core';
import type { Weekday } from '../../types/time';

export const clock: Clock = {
  getNow: () => Date.now(),
  // Hermes caches the zone that Intl reports, so it would miss travel.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

const toLifecycleState = (status: AppStateStatus): LifecycleState =>
  status === 'active' || status === 'background' ? status : 'inactive';

export const lifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (status) => listener(toLifecycleState(status)));
    return () => subscription.remove();
  },
};

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLocale: () => {
    const [{ languageTag, regionCode, temperatureUnit }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageTag,
      regionCode,
      uses24HourClock: uses24hourClock ?? true,
      // expo-localization numbers Sunday as 1.
      firstWeekday: ((firstWeekday ?? 2) - 1) as Weekday,
      temperatureUnit: temperatureUnit ?? 'celsius',
    };
  },
  // A device without a vibration motor rejects, which changes nothing for the user.
  playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  openUrl: (url) => Linking.openURL(url),
};
