import type { CoreFakes } from '../core';

export const createPremiumFakes = (_core: CoreFakes) => ({});
