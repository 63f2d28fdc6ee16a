export type SecurityDependencies = Record<never, never>;
