import type { WidgetDependencies } from '../../types/dependencies/widgets';

export const createWidgetAdapters = (): WidgetDependencies => ({});
