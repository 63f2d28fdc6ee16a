import type { SecurityDependencies } from '../../types/dependencies/security';

export const createSecurityAdapters = (): SecurityDependencies => ({});
