import type { CoreFakes } from '../core';

export const createReminderFakes = (_core: CoreFakes) => ({});
