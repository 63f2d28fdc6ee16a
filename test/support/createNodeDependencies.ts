import type { Dependencies } from '../../types/dependencies';
import type { LocalDateTime, TimeZone } from '../../types/time';
import { createCareFakes } from '../fakes/care';
import { createCoreFakes } from '../fakes/core';
import { createPremiumFakes } from '../fakes/premium';
import { createReminderFakes } from '../fakes/reminders';
import { createSecurityFakes } from '../fakes/security';
import { createWidgetFakes } from '../fakes/widgets';
import { createSqlCipherDriver } from './createSqlCipherDriver';

export type DeviceOptions = { now?: LocalDateTime; timeZone?: TimeZone };

/** One simulated phone: fakes, and real SQLCipher at `databasePath`. It outlives a restart of the services. */
export const createNodeDependencies = (
  databasePath: string,
  { now = '2027-01-12T09:41', timeZone = 'Europe/Berlin' }: DeviceOptions = {},
) => {
  const core = createCoreFakes(now, timeZone);
  return {
    ...core,
    ...createReminderFakes(core),
    ...createCareFakes(core),
    ...createSecurityFakes(core),
    ...createPremiumFakes(core),
    ...createWidgetFakes(core),
    sqlDriver: createSqlCipherDriver(databasePath),
    DateTimePicker: () => null,
  } satisfies Dependencies;
};

export type NodeDependencies = ReturnType<typeof createNodeDependencies>;
