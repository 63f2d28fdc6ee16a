import { bytesToHex } from '@noble/hashes/utils.js';
import { createDatabase } from '../database/createDatabase';
import type { Dependencies } from '../types/dependencies';
import { createEmitter } from '../utils/createEmitter';
import { createI18n } from '../utils/i18n';
import { createSerialQueue } from '../utils/createSerialQueue';
import { createBackupRuntime } from './backup/runtime';
import { createLog } from './createLog';
import { createLockRuntime } from './lock/runtime';
import { createDisplayStore } from './preferences';
import { createPremiumRuntime } from './premium/runtime';
import { createReminderRuntime } from './reminders/runtime';
import { createWidgetRuntime } from './widgets/runtime';

/** `dataChanged` reloads screens and starts a synchronization. `statusChanged` only reloads screens. */
type ServiceEventName = 'dataChanged' | 'statusChanged';

const ID_BYTE_LENGTH = 12;

/** Creates the first argument of every service operation. Each entry point calls it once. It performs no I/O. */
export const createServices = (dependencies: Dependencies) => {
  const events = createEmitter<ServiceEventName>();
  return {
    ...dependencies,
    events,
    database: createDatabase(dependencies, () => events.emit('dataChanged')),
    log: createLog(dependencies.keyValueStore, dependencies.clock),
    i18n: createI18n(),
    displayStore: createDisplayStore(dependencies.device.getLocale()),
    createId: (): string => bytesToHex(dependencies.getRandomBytes(ID_BYTE_LENGTH)),
    /** Restore and delete-all run on this queue, so that no synchronization overlaps them. */
    synchronizationQueue: createSerialQueue(),
    startup: { isComplete: false },
    reminderRuntime: createReminderRuntime(),
    lockRuntime: createLockRuntime(),
    backupRuntime: createBackupRuntime(events),
    premiumRuntime: createPremiumRuntime(),
    widgetRuntime: createWidgetRuntime(),
  };
};

export type Services = ReturnType<typeof createServices>;
