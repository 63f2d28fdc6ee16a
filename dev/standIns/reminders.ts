import { createReminderFakes } from '../../test/fakes/reminders';
import type { CoreStandIns } from './core';

export const createReminderStandIns = (core: CoreStandIns) => createReminderFakes(core);
