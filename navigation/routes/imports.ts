export type ImportRoutes = { Import: undefined; DataExport: undefined };
