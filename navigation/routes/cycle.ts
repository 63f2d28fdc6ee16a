import type { LocalDate } from '../../types/time';

export type CycleRoutes = {
  JournalEditor: { entryId?: string; date?: LocalDate } | undefined;
  CycleHistory: undefined;
};
