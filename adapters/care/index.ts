import type { CareDependencies } from '../../types/dependencies/care';

export const createCareAdapters = (): CareDependencies => ({});
