import type { PremiumDependencies } from '../../types/dependencies/premium';

export const createPremiumAdapters = (): PremiumDependencies => ({});
