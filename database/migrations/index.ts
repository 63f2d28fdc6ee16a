import { INITIAL_MIGRATION } from './001-initial';

/** The script at index N upgrades schema version N to N + 1. A released script is never edited. */
export const MIGRATIONS: readonly string[] = [INITIAL_MIGRATION];

export const SCHEMA_VERSION = MIGRATIONS.length;
