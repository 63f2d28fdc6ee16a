import { getFormatter, loadPreferences, updatePreferences } from '../../services/preferences';
import { createTestServices } from '../support/createTestServices';

test('dates and times follow the device locale by default', async () => {
  const services = createTestServices();
  services.device.setLocale({ languageTag: 'en-US', regionCode: 'US', uses24HourClock: false });

  await loadPreferences(services);

  expect(getFormatter(services).formatDate('2027-01-12')).toBe('Jan 12, 2027');
  expect(getFormatter(services).formatTime('00:05')).toMatch(/^12:05\sAM$/);
});

test('a chosen clock format overrides the device', async () => {
  const services = createTestServices();

  await updatePreferences(services, { clockFormat: 'twelveHour' });

  expect(getFormatter(services).formatTime('21:00')).toMatch(/^9:00\spm$/);
});

test('an unsupported device language falls back to English', async () => {
  const services = createTestServices();
  services.device.setLocale({ languageTag: 'fr-FR', regionCode: 'FR' });

  await loadPreferences(services);

  expect(services.i18n.language).toBe('en');
});
