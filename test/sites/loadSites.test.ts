import { createInjection } from '../../dev/fixtures/sampleSources';
import { undoDose } from '../../services/doses/recordDose';
import { recordEarlyDose } from '../../services/doses/recordChange';
import { loadSuggestedSite } from '../../services/sites/loadSites';
import { addSource } from '../../services/sources/addSource';
import { createTestServices } from '../support/createTestServices';

const injectAt = (services, sourceId, site) =>
  recordEarlyDose(services, sourceId, { doneAt: services.clock.getNow(), site });

test('a site used by another source counts as used', async () => {
  const services = createTestServices();
  const firstSourceId = await addSource(services, createInjection('2027-01-12', 7));
  const secondSourceId = await addSource(services, createInjection('2027-01-13', 30));

  await injectAt(services, firstSourceId, 'leftThigh');

  expect(await loadSuggestedSite(services, secondSourceId)).toBe('rightThigh');
});

test('undoing a dose frees its site', async () => {
  const services = createTestServices();
  const sourceId = await addSource(services, createInjection('2027-01-12', 7));
  const occurrenceId = await injectAt(services, sourceId, 'leftThigh');

  await undoDose(services, occurrenceId);

  expect(await loadSuggestedSite(services, sourceId)).toBe('leftThigh');
});

test('loadSuggestedSite without an id skips a source that has no sites', async () => {
  const services = createTestServices();
  await addSource(services, { ...createInjection('2027-01-12', 84), enabledSiteIds: [] });
  await addSource(services, { ...createInjection('2027-01-12', 7), enabledSiteIds: ['rightGlute'] });

  expect(await loadSuggestedSite(services)).toBe('rightGlute');
});
