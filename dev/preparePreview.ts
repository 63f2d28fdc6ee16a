import { loadPreferences, updatePreferences } from '../services/preferences';
import { updateProfile } from '../services/profile';
import type { Preferences } from '../types/preferences';
import { createPreviewServices, type PreviewServices } from './createPreviewServices';
import { FIXTURES } from './fixtures';

const PREFERENCE_PARAMETERS = ['theme', 'textSize', 'language'] satisfies (keyof Preferences)[];

const loadFixtures = async (services: PreviewServices, fixtureNames: string[]): Promise<void> => {
  await services.database.erase();
  await updateProfile(services, { isOnboarded: true });
  services.sqlDriver.setSavingPaused(true);
  for (const fixtureName of fixtureNames) {
    const fixture = FIXTURES[fixtureName];
    if (!fixture)
      throw new Error(`Unknown fixture=${fixtureName}; known: ${Object.keys(FIXTURES).join(', ')}`);
    const now = services.clock.getNow();
    await fixture(services);
    services.clock.setNow(now);
  }
  await services.database.close();
  services.sqlDriver.setSavingPaused(false);
};

/** Creates the services and applies the address: `?fixture=NAME[,NAME]&now=ISO_TIME&theme=&textSize=&language=`. */
export const preparePreview = async (): Promise<PreviewServices> => {
  const parameters = new URLSearchParams(location.search);
  const fixtureNames = parameters.get('fixture')?.split(',');
  if (fixtureNames) localStorage.clear();
  const services = createPreviewServices();

  const now = parameters.get('now');
  if (now) {
    // An unescaped plus in an offset arrives as a space.
    const instant = Date.parse(now.replace(' ', '+'));
    if (Number.isNaN(instant)) throw new Error(`now=${now} is not an ISO 8601 time`);
    services.clock.setNow(instant);
  }

  await loadPreferences(services);
  if (fixtureNames) await loadFixtures(services, fixtureNames);
  for (const name of PREFERENCE_PARAMETERS) {
    if (parameters.has(name)) await updatePreferences(services, { [name]: parameters.get(name) });
  }

  // A reload must keep what the user has done since, not apply the address again.
  history.replaceState(null, '', location.pathname);
  return services;
};
