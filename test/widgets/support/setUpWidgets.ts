import { listDoseEventsInRange } from '../../../database/doseEvents';
import { listJournalEntries } from '../../../database/journalEntries';
import { createDailyMedication, createPill } from '../../../dev/fixtures/sampleSources';
import { updateProfile } from '../../../services/profile';
import { addSource } from '../../../services/sources/addSource';
import { saveWidgetSettings } from '../../../services/widgets/widgetSettings';
import { activatePremium } from '../../support/activatePremium';
import { createTestServices } from '../../support/createTestServices';

/** On the default test date, Tuesday 2027-01-12, this pack is on day 17 and its pill is due at 21:00. */
export const PILL = createPill('2026-12-27');
export const VITAMIN = createDailyMedication('Vitamin D', '2027-01-12', '08:00', '1000 IU');

const WHOLE_YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };

/** A Premium user with `sources`, whose widgets and watch are on and up to date. */
export const setUpWidgets = async ({
  sources = [PILL],
  style = 'discreet',
  profile = {},
  ...options
} = {}) => {
  const services = createTestServices(options);
  await updateProfile(services, { isOnboarded: true, ...profile });
  for (const source of sources) await addSource(services, source);
  await saveWidgetSettings(services, { areWidgetsEnabled: true, isWatchEnabled: true, style });
  // The change of the Premium status synchronizes.
  await activatePremium(services);
  return services;
};

export const loadDoseEvents = (services) =>
  services.database.read((sql) => listDoseEventsInRange(sql, WHOLE_YEAR));

export const loadDoneDates = async (services) =>
  (await loadDoseEvents(services)).map(({ dueDate }) => dueDate);

export const loadJournalEntries = (services) =>
  services.database.read((sql) => listJournalEntries(sql, WHOLE_YEAR));
