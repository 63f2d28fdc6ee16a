import { BleedingEditorScreen } from '../../screens/BleedingEditor';
import { CycleHistoryScreen } from '../../screens/CycleHistory';
import { FertilityChartScreen } from '../../screens/FertilityChart';
import { JournalEditorScreen } from '../../screens/JournalEditor';
import { JournalTagsScreen } from '../../screens/JournalTags';
import type { ScreenMap } from '../routes';
import type { CycleRoutes } from '../routes/cycle';

export const CYCLE_SCREENS: ScreenMap<CycleRoutes> = {
  JournalEditor: JournalEditorScreen,
  JournalTags: JournalTagsScreen,
  BleedingEditor: BleedingEditorScreen,
  CycleHistory: CycleHistoryScreen,
  FertilityChart: FertilityChartScreen,
};
