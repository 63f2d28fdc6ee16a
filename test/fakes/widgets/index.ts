import type { CoreFakes } from '../core';

export const createWidgetFakes = (_core: CoreFakes) => ({});
