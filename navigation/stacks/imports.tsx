import type { ScreenMap } from '../routes';
import type { ImportRoutes } from '../routes/imports';

export const IMPORTS_SCREENS: ScreenMap<ImportRoutes> = {};
