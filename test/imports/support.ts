import { strToU8 } from 'fflate';
import { parseImportFile } from '../../domain/imports/parseImportFile';
import type { ImportedHistory, ParseOptions } from '../../types/imports';

export const TODAY = '2027-01-12';

export const parseContents = (contents: string | Uint8Array, options: Partial<ParseOptions> = {}) => {
  const bytes = typeof contents === 'string' ? strToU8(contents) : contents;
  const readRange = async (offset: number, byteLength: number) => bytes.slice(offset, offset + byteLength);
  return parseImportFile({ byteLength: bytes.length, readRange }, { today: TODAY, ...options });
};

export const parseHistory = async (contents: string | Uint8Array, options: Partial<ParseOptions> = {}) => {
  const parsed = await parseContents(contents, options);
  if (parsed.kind !== 'history') throw new Error(`Expected a history, got kind=${parsed.kind}`);
  return parsed.history;
};

export const parseJsonHistory = (json: unknown) => parseHistory(JSON.stringify(json));

export const getBleedingByDate = ({ cycleDays }: ImportedHistory) =>
  Object.fromEntries(cycleDays.map(({ date, bleeding }) => [date, bleeding]));

export const getSkipCounts = ({ skipped }: ImportedHistory) =>
  Object.fromEntries(skipped.map(({ reason, count }) => [reason, count]));
