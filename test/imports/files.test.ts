import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { MAX_IMPORT_BYTE_LENGTH } from '../../constants/imports';
import { parseAppleHealth } from '../../domain/imports/appleHealth';
import { ImportError } from '../../domain/imports/ImportError';
import { parseImportFile } from '../../domain/imports/parseImportFile';
import { addLocalDays, isLocalDate } from '../../utils/localDate';
import { createZip } from './createZip';
import { EXPECTED_CYCLE_DAYS, formatAppleExport, formatAppleRecord, SAMPLE_FILES } from './sampleFiles';
import { getBleedingByDate, parseContents, parseHistory, TODAY } from './support';

const CLUE_FILES = {
  'Clue/profile.json': '{"name":"Sam"}',
  'Clue/measurements.json': SAMPLE_FILES.clue,
  'Clue/cycle_attributes.json':
    '[{"startDate":"2026-11-04","excluded":true},{"startDate":"2026-12-04","excluded":false}]',
  '__MACOSX/Clue/._measurements.json': 'resource fork',
};

describe.each([
  ['ZipCrypto', true],
  ['AES', false],
])('a zip encrypted with %s', (_, zipCrypto) => {
  const parseZip = async (password?: string) =>
    parseHistory(await createZip(CLUE_FILES, { password: 'sécret', zipCrypto }), { password });

  test('opens with its password', async () => {
    const expected = { cycleDays: EXPECTED_CYCLE_DAYS, excludedCycleStartDates: ['2026-11-04'] };
    expect(await parseZip('sécret')).toMatchObject(expected);
  });

  test('asks for a password', async () => {
    await expect(parseZip()).rejects.toMatchObject({ reason: 'passwordRequired' });
  });

  test('rejects a wrong password', async () => {
    await expect(parseZip('other')).rejects.toMatchObject({ reason: 'wrongPassword' });
  });
});

test('a Flo export is found among other files in a zip', async () => {
  const zip = await createZip({
    'settings.json': JSON.stringify({ text: 'a'.repeat(5000) }),
    '42.json': SAMPLE_FILES.flo,
  });
  expect((await parseHistory(zip)).source).toBe('flo');
});

test('an Apple Health export is found under a localized name in a Zip64 archive', async () => {
  const files = {
    'health/export_cda.xml': '<ClinicalDocument/>'.repeat(999),
    'health/exportación.xml': SAMPLE_FILES.appleHealth,
  };
  expect((await parseHistory(await createZip(files, { zip64: true }))).cycleDays).toMatchObject(
    EXPECTED_CYCLE_DAYS,
  );
});

test('a cancellation ends the read of a zipped export with its own error', async () => {
  const record = formatAppleRecord('QuantityTypeIdentifierStepCount', '2026-01-01 08:00:00 +0000', '12');
  const zip = zipSync({ 'export.xml': strToU8(formatAppleExport(Array(6000).fill(record))) });
  const onProgress = () => Promise.reject(new ImportError('cancelled'));
  await expect(parseContents(zip, { onProgress })).rejects.toMatchObject({ reason: 'cancelled' });
});

test.each([
  ['an unknown object', '{"a":1}', 'notRecognized'],
  ['an empty array', '[]', 'notRecognized'],
  ['an unknown table', 'Name,Age\nSam,30', 'notRecognized'],
  ['other XML', '<html></html>', 'notRecognized'],
  ['a PDF', '%PDF-1.7', 'notRecognized'],
  ['no contents', '', 'empty'],
  ['truncated JSON', SAMPLE_FILES.clue.slice(0, 300), 'damaged'],
  ['a truncated zip', zipSync({ 'a.json': strToU8(SAMPLE_FILES.clue) }).slice(0, 100), 'damaged'],
  ['a workbook', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }), 'workbook'],
  ['UTF-16', Buffer.from('\ufeffDate,Flow', 'utf16le'), 'notUtf8'],
  ['Windows-1252', Buffer.from('Date,Flow,Note\n2026-03-14,heavy,müde', 'latin1'), 'notUtf8'],
  ['a backup', 'RONDEL\x01ciphertext', 'backup'],
])('a file with %s is refused with its cause', async (_, contents, reason) => {
  await expect(parseContents(contents)).rejects.toMatchObject({ reason });
});

test('a file over the limit is refused after reading only its start', async () => {
  const readRange = jest.fn(async () => strToU8('Date,Flow\n'));
  const result = parseImportFile({ byteLength: MAX_IMPORT_BYTE_LENGTH + 1, readRange }, { today: TODAY });
  await expect(result).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(readRange).toHaveBeenCalledTimes(1);
});

describe('a zip that misstates its unpacked size', () => {
  const createZipDeclaring = (byteLength: number) => {
    const zip = Buffer.from(zipSync({ 'measurements.json': strToU8(SAMPLE_FILES.clue) }));
    const uncompressedSizeOffset = zip.indexOf('PK\x01\x02') + 24;
    zip.writeUInt32LE(byteLength, uncompressedSizeOffset);
    return new Uint8Array(zip);
  };

  test.each([
    [MAX_IMPORT_BYTE_LENGTH + 1, 'tooLarge'],
    [10, 'damaged'],
  ])('as %d bytes is refused as %s', async (byteLength, reason) => {
    await expect(parseContents(createZipDeclaring(byteLength))).rejects.toMatchObject({ reason });
  });
});

describe('properties', () => {
  const dateArbitrary = fc.integer({ min: 0, max: 3650 }).map((offset) => addLocalDays(TODAY, -offset));
  const bleedingArbitrary = fc.dictionary(
    dateArbitrary,
    fc.constantFrom('spotting', 'light', 'medium', 'heavy'),
    {
      minKeys: 1,
      noNullPrototype: true,
    },
  );

  test('a spreadsheet gives its days under any delimiter, line ending and date order', () =>
    fc.assert(
      fc.asyncProperty(
        bleedingArbitrary,
        fc.constantFrom(',', ';', '\t'),
        fc.constantFrom('\n', '\r\n', '\r'),
        fc.constantFrom('dayFirst', 'monthFirst'),
        async (bleedingByDate, delimiter, lineEnding, dateOrder) => {
          const rows = Object.entries(bleedingByDate).map(([date, flow]) => {
            const [year, month, day] = date.split('-').map(Number);
            return [dateOrder === 'dayFirst' ? `${day}/${month}/${year}` : `${month}/${day}/${year}`, flow];
          });
          const text = [['Date', 'Flow'], ...rows].map((row) => row.join(delimiter)).join(lineEnding);
          expect(getBleedingByDate(await parseHistory(text, { dateOrder }))).toEqual(bleedingByDate);
        },
      ),
    ));

  test('a drip note survives the quoting of its exporter', () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({ unit: fc.constantFrom('a', 'é', '"', ',', ';', '\n') }),
        async (middle) => {
          const note = `${middle}a`.trim();
          const escapedNote = note.replaceAll('"', '""');
          const cell = /[,;\n]/.test(note) ? `"${escapedNote}"` : escapedNote;
          const { entries } = await parseHistory(`date,note.value,desire.value\n2026-05-01,${cell},0`);
          expect(entries).toMatchObject([{ note, libido: 1 }]);
        },
      ),
    ));

  test('an Apple Health export gives the same days wherever its chunks end', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 700 }), async (chunkByteLength) => {
        const bytes = strToU8(SAMPLE_FILES.appleHealth);
        const history = await parseAppleHealth(
          async (onChunk) => {
            for (let offset = 0; offset < bytes.length; offset += chunkByteLength) {
              await onChunk(bytes.subarray(offset, offset + chunkByteLength));
            }
          },
          { today: TODAY },
        );
        expect(history.cycleDays).toMatchObject(EXPECTED_CYCLE_DAYS);
      }),
      { numRuns: 40 },
    ));

  const expectValidOutcome = async (text: string) => {
    const outcome = await parseHistory(text).catch((error) => error);
    if (outcome instanceof ImportError) return;
    const dates = [...outcome.cycleDays, ...outcome.entries].map(({ date }) => date);
    expect(dates.filter((date) => !isLocalDate(date) || date > TODAY)).toEqual([]);
  };

  test.each(Object.entries(SAMPLE_FILES))(
    'a corrupted %s file gives valid past dates or a named cause',
    (_, text) =>
      fc.assert(
        fc.asyncProperty(
          fc.nat(text.length),
          fc.nat(12),
          fc.string({ maxLength: 4 }),
          (index, length, insertion) =>
            expectValidOutcome(text.slice(0, index) + insertion + text.slice(index + length)),
        ),
      ),
  );

  test('a value of any JSON type gives valid past dates or a named cause', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('period', 'bbt', 'pain', 'notes', 'tags'),
        fc.jsonValue(),
        async (type, value) => {
          const date = '2026-05-01';
          await expectValidOutcome(JSON.stringify([{ type, date, value }, value]));
          await expectValidOutcome(JSON.stringify({ data: [{ day: date, [type]: value }, value] }));
          const cycles = [
            { period_start_date: date, period_end_date: value, period_intensity: value },
            value,
          ];
          await expectValidOutcome(
            JSON.stringify({ operationalData: { cycles, notes: value, point_events_manual_v2: value } }),
          );
        },
      ),
    ));
});
