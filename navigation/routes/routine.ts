import type { SourceSection } from '../../types/sourceForm';

export type RoutineRoutes = {
  SourceForm: { sourceId?: string; section?: SourceSection } | undefined;
  SourceDetail: { sourceId: string; opensStopSheet?: boolean };
  SourceHistory: { sourceId: string };
};
