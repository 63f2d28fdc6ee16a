import { DataExportScreen } from '../../screens/DataExport';
import { ImportScreen } from '../../screens/Import';
import type { ScreenMap } from '../routes';
import type { ImportRoutes } from '../routes/imports';

export const IMPORTS_SCREENS: ScreenMap<ImportRoutes> = {
  Import: ImportScreen,
  DataExport: DataExportScreen,
};
