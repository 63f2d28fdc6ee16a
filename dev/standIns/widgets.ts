import { createWidgetFakes } from '../../test/fakes/widgets';
import type { CoreStandIns } from './core';

export const createWidgetStandIns = (core: CoreStandIns) => createWidgetFakes(core);
