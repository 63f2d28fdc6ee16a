import { DATA_EXPORT_FORMAT } from '../../constants/imports';
import type { ImportedHistory, ParsedImport, ParseOptions } from '../../types/imports';
import { parseBackupContents } from '../backup/contents';
import { isClueData, isClueMeasurements, parseClueData, parseClueMeasurements } from './clue';
import { parseDripCsv } from './drip';
import { isFloExport, parseFloExport } from './flo';
import { ImportError } from './ImportError';
import { parseSpreadsheetCsv } from './spreadsheet';
import { toJsonObject } from './values';

const rejectAsDamaged = <Result>(parse: () => Result): Result => {
  try {
    return parse();
  } catch (cause) {
    throw new ImportError('damaged', { cause });
  }
};

export const parseJson = (text: string): unknown => rejectAsDamaged(() => JSON.parse(text));

const parseTrackerJson = (
  json: unknown,
  options: ParseOptions,
  cycleAttributes: unknown,
): ImportedHistory | null => {
  if (isClueMeasurements(json)) return parseClueMeasurements(json, cycleAttributes, options);
  if (isClueData(json)) return parseClueData(json, options);
  return isFloExport(json) ? parseFloExport(json, options) : null;
};

const parseCsv = (text: string, options: ParseOptions): ImportedHistory | null => {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  return parseDripCsv(normalizedText, options) ?? parseSpreadsheetCsv(normalizedText, options);
};

/** Recognizes JSON and CSV by their contents. Returns null for any other text. */
export const parseText = (
  text: string,
  options: ParseOptions,
  clueCycleAttributes?: unknown,
): ParsedImport | null => {
  const isJson = /^\s*(\{|\[\s*[[{\]])/.test(text);
  const json = isJson ? parseJson(text) : undefined;
  if (toJsonObject(json).format === DATA_EXPORT_FORMAT) {
    return { kind: 'dataExport', contents: rejectAsDamaged(() => parseBackupContents(text)) };
  }
  const history = isJson ? parseTrackerJson(json, options, clueCycleAttributes) : parseCsv(text, options);
  return history && { kind: 'history', history };
};
