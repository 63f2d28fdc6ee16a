import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';
import type { SecretKey } from '../../constants/secretKeys';
import type { FileStore } from '../files';
import type { TemperatureUnit } from '../preferences';
import type { SqlDriver } from '../sql';
import type { Instant, LocalDate, LocalTime, TimeZone, Weekday } from '../time';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Instant;
  /** The device's current time zone. */
  getTimeZone(): TimeZone;
}

export interface SecretStore {
  /** Returns null for a missing item and rejects on any other failure. */
  getSecret(key: SecretKey): Promise<string | null>;
  setSecret(key: SecretKey, value: string): Promise<void>;
  deleteSecret(key: SecretKey): Promise<void>;
}

/** Unencrypted storage. It must not hold health data. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export type DeviceLocale = {
  /** A BCP 47 tag, such as en-GB. */
  languageTag: string;
  regionCode: string | null;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
  temperatureUnit: TemperatureUnit;
};

export interface Device {
  appVersion: string;
  getLocale(): DeviceLocale;
  playHaptic(): void;
  /** Moves the screen reader's focus. */
  focusElement(element: HostInstance): void;
  openUrl(url: string): Promise<void>;
}

/** Shown while mounted. `value` is a LocalDate in date mode and a LocalTime in time mode. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  label: string;
  value: LocalDate | LocalTime;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onConfirm: (value: LocalDate | LocalTime) => void;
  onCancel: () => void;
};

export type CoreDependencies = {
  sqlDriver: SqlDriver;
  secretStore: SecretStore;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  clock: Clock;
  lifecycle: AppLifecycle;
  device: Device;
  /** Cryptographically secure. */
  getRandomBytes: (byteCount: number) => Uint8Array;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
