export type PremiumRoutes = { Premium: undefined; Insights: undefined; LabScan: undefined };
