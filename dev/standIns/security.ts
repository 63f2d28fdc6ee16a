import { createSecurityFakes } from '../../test/fakes/security';
import { createFakeBackupTargets } from '../../test/fakes/security/createFakeBackupTargets';
import type { CoreStandIns } from './core';
import { createBrowserStorage } from './createBrowserStorage';

/** The simulated cloud is in localStorage, so it outlives "Delete all data". No request leaves the browser. */
export const createSecurityStandIns = (core: CoreStandIns) => ({
  ...createSecurityFakes(core),
  backupTargets: createFakeBackupTargets(createBrowserStorage('cloud')),
  copyText: (text: string) => navigator.clipboard.writeText(text),
});
