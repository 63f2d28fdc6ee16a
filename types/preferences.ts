export type Language = 'en' | 'de' | 'es';
export type TemperatureUnit = 'celsius' | 'fahrenheit';

/** Display settings. They hold no health data and are stored outside the database. */
export type Preferences = {
  theme: 'system' | 'light' | 'dark';
  textSize: 'system' | 'large' | 'larger' | 'largest';
  clockFormat: 'system' | 'twelveHour' | 'twentyFourHour';
  firstWeekday: 'system' | 'monday' | 'saturday' | 'sunday';
  temperatureUnit: 'system' | TemperatureUnit;
  language: 'system' | Language;
};
