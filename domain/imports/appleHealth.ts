import { concatBytes } from '@noble/hashes/utils.js';
import { Parser } from 'htmlparser2';
import { BYTES_PER_MEGABYTE } from '../../constants/backup';
import type { ChunkStream, ImportedHistory, ParseOptions } from '../../types/imports';
import type { LocalDate } from '../../types/time';
import { addLocalDays, countDaysBetween } from '../../utils/localDate';
import { parseDate } from './dates';
import type { DayRecorder } from './dayRecorder';
import { createHistoryBuilder } from './historyBuilder';
import { ImportError } from './ImportError';

type Attributes = Record<string, string | undefined>;

const FLOW_TYPE = 'HKCategoryTypeIdentifierMenstrualFlow';
const TAG_START_BYTE = '<'.charCodeAt(0);
/** Bounds the DTD before the root element, and any single tag. */
const MAX_MARKUP_BYTE_LENGTH = BYTES_PER_MEGABYTE;
const VALUE_PREFIX_PATTERN =
  /^HKCategoryValue(MenstrualFlow|VaginalBleeding|CervicalMucusQuality|OvulationTestResult)/;

const readCategory = ({ value = '' }: Attributes): string => value.trim().replace(VALUE_PREFIX_PATTERN, '');

/**
 * One flow record can cover a whole bleeding. Null for a record of one day, which can end on the following date.
 * An end at midnight belongs to the day before.
 */
const getLastFlowDate = ({ type, startDate = '', endDate = '' }: Attributes): LocalDate | null => {
  const firstDate = parseDate(startDate);
  const lastDate = parseDate(endDate);
  if (type !== FLOW_TYPE || !firstDate || !lastDate || countDaysBetween(firstDate, lastDate) < 2) return null;
  return endDate.includes(' 00:00:00') ? addLocalDays(lastDate, -1) : lastDate;
};

const RECORD_READERS = new Map<string, (day: DayRecorder, record: Attributes) => void>([
  [FLOW_TYPE, (day, record) => day.addFlow(readCategory(record))],
  ['HKCategoryTypeIdentifierIntermenstrualBleeding', (day) => day.addFlow('spotting')],
  [
    'HKQuantityTypeIdentifierBasalBodyTemperature',
    (day, { value, unit, startDate }) =>
      day.addTemperature(value, unit === 'degF' ? 'fahrenheit' : 'celsius', startDate),
  ],
  ['HKCategoryTypeIdentifierCervicalMucusQuality', (day, record) => day.addMucus(readCategory(record))],
  [
    'HKCategoryTypeIdentifierOvulationTestResult',
    (day, record) => day.addOvulationTest(readCategory(record)),
  ],
  ['HKCategoryTypeIdentifierSexualActivity', (day) => day.addSex()],
]);

const RECORD_TYPES = [...RECORD_READERS.keys()];

/** Memory use does not depend on the size of the export. */
export const parseAppleHealth = async (
  readChunks: ChunkStream,
  options: ParseOptions,
): Promise<ImportedHistory> => {
  const builder = createHistoryBuilder('appleHealth', options);
  const decoder = new TextDecoder();
  let remainder: Uint8Array = new Uint8Array();
  let readByteLength = 0;
  let hasRootStarted = false;
  let hasRootEnded = false;

  const onopentag = (name: string, record: Attributes) => {
    const readRecord = name === 'Record' ? RECORD_READERS.get(record.type ?? '') : undefined;
    if (!readRecord) return;
    for (const date of builder.listRangeDates(record.startDate, getLastFlowDate(record))) {
      const day = builder.openDay(date);
      if (day) readRecord(day, record);
    }
  };

  /** Nearly all of an export is steps and heart rates, so only a block that names a cycle record is tokenized. */
  const parseBlock = (bytes: Uint8Array) => {
    const text = decoder.decode(bytes);
    hasRootStarted ||= text.includes('<HealthData');
    hasRootEnded ||= text.includes('</HealthData');
    if (RECORD_TYPES.some((type) => text.includes(type)))
      new Parser({ onopentag }, { xmlMode: true }).end(text);
  };

  await readChunks((chunk) => {
    // An attribute value cannot contain "<", so a block that ends before one holds whole tags and characters.
    const bytes = concatBytes(remainder, chunk);
    const blockByteLength = Math.max(0, bytes.lastIndexOf(TAG_START_BYTE));
    parseBlock(bytes.subarray(0, blockByteLength));
    remainder = bytes.slice(blockByteLength);
    readByteLength += chunk.length;
    if (!hasRootStarted && readByteLength > MAX_MARKUP_BYTE_LENGTH) throw new ImportError('notRecognized');
    if (remainder.length > MAX_MARKUP_BYTE_LENGTH) throw new ImportError('damaged');
  });
  parseBlock(remainder);

  if (!hasRootStarted) throw new ImportError('notRecognized');
  if (!hasRootEnded) throw new ImportError('damaged');
  return builder.build();
};
