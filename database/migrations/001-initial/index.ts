import { CARE_SCHEMA } from './care';
import { IMPORTS_SCHEMA } from './imports';
import { JOURNAL_SCHEMA } from './journal';
import { PROFILE_SCHEMA } from './profile';
import { SOURCES_SCHEMA } from './sources';

export const INITIAL_MIGRATION = [
  PROFILE_SCHEMA,
  SOURCES_SCHEMA,
  IMPORTS_SCHEMA,
  JOURNAL_SCHEMA,
  CARE_SCHEMA,
].join('\n');
