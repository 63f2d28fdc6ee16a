import { randomBytes } from '@noble/hashes/utils.js';
import type { HostInstance } from 'react-native';
import { createFakeDevice } from '../../test/fakes/core/createFakeDevice';
import { createFakeLifecycle } from '../../test/fakes/core/createFakeLifecycle';
import { createFakeKeyValueStore, createFakeSecretStore } from '../../test/fakes/core/createFakeStores';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFileStore } from './createBrowserFileStore';
import { createBrowserSqlDriver } from './createBrowserSqlDriver';
import { createBrowserStorage } from './createBrowserStorage';
import { createPreviewClock } from './createPreviewClock';

/** A browser has one focus for typing and for the screen reader, so a field that is being edited keeps it. */
const focusElement = (element: HostInstance): undefined => {
  if (document.activeElement?.matches('input, textarea')) return;
  (element as unknown as HTMLElement).focus({ preventScroll: true });
};

const createBrowserDevice = () => {
  const device = createFakeDevice();
  const regionCode = new Intl.Locale(navigator.language).region ?? null;
  const isUnitedStates = regionCode === 'US';
  device.setLocale({
    languageTag: navigator.language,
    regionCode,
    uses24HourClock: !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions()
      .hour12,
    firstWeekday: isUnitedStates ? 0 : 1,
    temperatureUnit: isUnitedStates ? 'fahrenheit' : 'celsius',
  });
  return { ...device, focusElement };
};

export const createCoreStandIns = () => ({
  sqlDriver: createBrowserSqlDriver(),
  secretStore: createFakeSecretStore(createBrowserStorage('secrets')),
  keyValueStore: createFakeKeyValueStore(createBrowserStorage('settings')),
  fileStore: createBrowserFileStore(),
  clock: createPreviewClock(),
  lifecycle: createFakeLifecycle(),
  device: createBrowserDevice(),
  getRandomBytes: (byteCount: number): Uint8Array => randomBytes(byteCount),
  DateTimePicker: BrowserDateTimePicker,
});

export type CoreStandIns = ReturnType<typeof createCoreStandIns>;
