export type WidgetRoutes = { WidgetSettings: undefined };
