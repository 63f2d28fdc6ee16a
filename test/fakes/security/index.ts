import type { CoreFakes } from '../core';

export const createSecurityFakes = (_core: CoreFakes) => ({});
