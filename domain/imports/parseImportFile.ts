import { MAX_IMPORT_BYTE_LENGTH } from '../../constants/imports';
import type { ByteSource, ParsedImport, ParseOptions } from '../../types/imports';
import { getSum } from '../../utils/statistics';
import { parseAppleHealth } from './appleHealth';
import { readText, reportProgress, streamByteSource, type SizedStream } from './chunkStreams';
import { ImportError, type ImportErrorReason } from './ImportError';
import { parseJson, parseText } from './parseText';
import { listZipEntries } from './zipArchive';

const SIGNATURE_BYTE_LENGTH = 512;

/** Files that people pick by mistake, by their first bytes read as Latin-1. */
const REFUSED_SIGNATURES: [RegExp, ImportErrorReason][] = [
  [/^RONDEL[\x01-\x08]/, 'backup'],
  [/^\xd0\xcf\x11\xe0/, 'workbook'],
  [/^(7z\xbc\xaf|Rar!|\x1f\x8b)/, 'unsupportedArchive'],
  [/^(\xff\xfe|\xfe\xff|[^\0]\0[^\0]\0|\0[^\0]\0[^\0])/, 'notUtf8'],
  [/^%PDF|\0/, 'notRecognized'],
];
/** Parts of .xlsx, .ods and .numbers files, which are zips. */
const WORKBOOK_PATH_PATTERN = /^(xl\/workbook\.|content\.xml$|Index\/)/;

const parseXml = async (stream: SizedStream, options: ParseOptions): Promise<ParsedImport> => ({
  kind: 'history',
  history: await parseAppleHealth(reportProgress(stream, options), options),
});

const parseZip = async (source: ByteSource, options: ParseOptions): Promise<ParsedImport | null> => {
  const entries = await listZipEntries(source, options.password);
  if (entries.some(({ path }) => WORKBOOK_PATH_PATTERN.test(path))) throw new ImportError('workbook');
  entries.sort((first, second) => second.byteLength - first.byteLength);

  // The name of export.xml is localized. The other XML file holds the same data as a clinical document.
  const xmlEntry = entries.find(({ path }) => /\.xml$/i.test(path) && !/cda\.xml$/i.test(path));
  if (xmlEntry) return parseXml(xmlEntry, options);

  const unpackedByteLength = getSum(entries.map(({ byteLength }) => byteLength));
  if (unpackedByteLength > MAX_IMPORT_BYTE_LENGTH) throw new ImportError('tooLarge');
  const attributesEntry = entries.find(({ path }) => path.endsWith('cycle_attributes.json'));
  const cycleAttributes = attributesEntry && parseJson(await readText(attributesEntry, options));

  const measurementsEntry = entries.find(({ path }) => path.endsWith('measurements.json'));
  const textEntries = entries.filter(({ path }) => /\.(json|cluedata|csv)$/i.test(path));
  for (const entry of measurementsEntry ? [measurementsEntry] : textEntries) {
    const parsed = parseText(await readText(entry, options), options, cycleAttributes);
    if (parsed) return parsed;
  }
  return null;
};

const parseByContents = async (source: ByteSource, options: ParseOptions): Promise<ParsedImport | null> => {
  const signature = String.fromCharCode(...(await source.readRange(0, SIGNATURE_BYTE_LENGTH)));
  if (/^PK(\x03\x04|\x05\x06)/.test(signature)) return parseZip(source, options);
  const [, refusalReason] = REFUSED_SIGNATURES.find(([pattern]) => pattern.test(signature)) ?? [];
  if (refusalReason) throw new ImportError(refusalReason);

  const stream = streamByteSource(source);
  if (/^(\xef\xbb\xbf)?\s*</.test(signature)) return parseXml(stream, options);
  const text = await readText(stream, options);
  if (text.trim() === '') throw new ImportError('empty');
  return parseText(text, options);
};

/** Reads any supported file, whatever its name. Rejects with an ImportError that names the cause or the question. */
export const parseImportFile = async (source: ByteSource, options: ParseOptions): Promise<ParsedImport> => {
  const parsed = await parseByContents(source, options);
  if (!parsed) throw new ImportError('notRecognized');
  return parsed;
};
