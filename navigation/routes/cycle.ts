import type { LocalDate } from '../../types/time';

export type CycleRoutes = {
  JournalEditor: { entryId?: string; date?: LocalDate } | undefined;
  JournalTags: undefined;
  /** Opens on the month of `date`. */
  BleedingEditor: { date?: LocalDate } | undefined;
  CycleHistory: undefined;
  FertilityChart: undefined;
};
