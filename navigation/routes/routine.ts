export type RoutineRoutes = {
  SourceForm: { sourceId?: string } | undefined;
  SourceDetail: { sourceId: string };
};
