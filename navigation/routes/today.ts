export type TodayRoutes = { InjectionSites: { sourceId?: string } | undefined; ReminderSettings: undefined };
