import { createCareFakes } from '../../test/fakes/care';
import type { CoreStandIns } from './core';

export const createCareStandIns = (core: CoreStandIns) => createCareFakes(core);
