import type { LocalDate } from '../../types/time';

export type TabRoutes = {
  Today: { occurrenceId?: string } | undefined;
  Routine: undefined;
  Calendar: { date?: LocalDate } | undefined;
  Journal: undefined;
  Care: undefined;
};
