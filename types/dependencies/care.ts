export type CareDependencies = Record<never, never>;
