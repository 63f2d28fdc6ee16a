export type PremiumDependencies = Record<never, never>;
