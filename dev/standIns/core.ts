import type { CoreFakes } from '../../test/fakes/core';

export type CoreStandIns = CoreFakes;
