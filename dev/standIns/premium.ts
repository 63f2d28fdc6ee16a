import { createPremiumFakes } from '../../test/fakes/premium';
import type { CoreStandIns } from './core';

export const createPremiumStandIns = (core: CoreStandIns) => createPremiumFakes(core);
