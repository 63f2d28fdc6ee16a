import { createSecurityFakes } from '../../test/fakes/security';
import type { CoreStandIns } from './core';

export const createSecurityStandIns = (core: CoreStandIns) => createSecurityFakes(core);
