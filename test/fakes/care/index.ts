import type { CoreFakes } from '../core';

export const createCareFakes = (_core: CoreFakes) => ({});
