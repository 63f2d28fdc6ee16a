import { SourceDetailScreen } from '../../screens/SourceDetail';
import { SourceFormScreen } from '../../screens/SourceForm';
import { SourceHistoryScreen } from '../../screens/SourceHistory';
import type { ScreenMap } from '../routes';
import type { RoutineRoutes } from '../routes/routine';

export const ROUTINE_SCREENS: ScreenMap<RoutineRoutes> = {
  SourceForm: SourceFormScreen,
  SourceDetail: SourceDetailScreen,
  SourceHistory: SourceHistoryScreen,
};
