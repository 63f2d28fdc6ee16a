import { BYTES_PER_MEGABYTE } from './backup';

/** Applies to every file except Apple Health's XML, and to the unpacked contents of a zip. */
export const MAX_IMPORT_BYTE_LENGTH = 50 * BYTES_PER_MEGABYTE;
export const MIN_IMPORT_DATE = '1950-01-01';
/** A longer range is more likely a whole cycle or a mistyped end than one bleeding. */
export const MAX_BLEEDING_RANGE_DAYS = 21;
export const DEFAULT_ENTRY_TIME = '12:00';
export const DATA_EXPORT_FORMAT = 'rondel-export';
