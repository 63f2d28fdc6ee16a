import { BLEEDING_LEVELS } from '../../constants/journal';
import type { ImportedHistory, ParseOptions } from '../../types/imports';
import { parseDecimal } from '../../utils/parseDecimal';
import { findCsvHeader, inferCsvDateOrder, readCsvRows, type CsvFormat, type CsvRow } from './csvTable';
import type { DayRecorder } from './dayRecorder';
import { createHistoryBuilder } from './historyBuilder';
import { createSkipList } from './skipList';
import { parseFlag } from './values';

const MUCUS_BY_FEELING = ['dry', null, 'watery', 'watery'];
const MUCUS_BY_TEXTURE = [null, 'creamy', 'eggWhite'];
const LIBIDO_BY_DESIRE = [1, 2, 3];
const NOTE_FIELDS = ['note.value', 'temperature.note', 'pain.note', 'mood.note'];
const FIELD_PATTERN = /^(date|(bleeding|temperature|mucus|cervix|desire|sex|pain|mood|note)\.[a-z]+)$/;
/** The other sex columns name a contraceptive. `sex.note` stays out of the note, which a PDF can show without sex. */
const UNSUPPORTED_FIELD_PATTERN = /^(cervix\.|sex\.(?!solo$|partner$))/;

const DRIP_FORMAT: CsvFormat = {
  findField: (cell) => {
    const field = cell.toLowerCase().replace(/[\s_]+/g, '');
    return FIELD_PATTERN.test(field) ? field : undefined;
  },
  isHeader: (fields) => fields.has('date') && fields.size > 1,
};

/** drip doubles the quotes of a field even when it does not wrap the field in quotes. This wraps those fields. */
const wrapQuotedFields = (text: string): string =>
  text.replace(/"[^"]*(?:""[^"]*)*"(?=[ ]*(?:[,\n]|$))|([^,\n]+)/g, (field, unwrappedField?: string) =>
    unwrappedField?.includes('""') && !unwrappedField.replaceAll('""', '').includes('"')
      ? `"${field}"`
      : field,
  );

const addRow = (day: DayRecorder, { cells }: CsvRow): void => {
  /** Null for a cell that is no boolean, which is reported. */
  const readFlag = (field: string): boolean | null => {
    const flag = parseFlag(cells.get(field));
    if (flag === null) day.skip('invalidValue', `${field}: ${cells.get(field)}`);
    return flag;
  };
  const readScale = <Value>(field: string, scale: readonly Value[]): Value | undefined => {
    const text = cells.get(field);
    const value = text === undefined ? undefined : scale[parseDecimal(text) ?? -1];
    if (text !== undefined && value === undefined) day.skip('invalidValue', `${field}: ${text}`);
    return value;
  };
  const isIncluded = (group: string): boolean => {
    const isExcluded = readFlag(`${group}.exclude`);
    if (isExcluded) day.skip('excludedValue', day.date);
    return isExcluded === false;
  };

  const bleeding = readScale('bleeding.value', BLEEDING_LEVELS);
  const isBleedingExcluded = readFlag('bleeding.exclude');
  if (bleeding && isBleedingExcluded !== null) day.addFlow(bleeding, !isBleedingExcluded);

  const temperature = cells.get('temperature.value');
  if (temperature && isIncluded('temperature'))
    day.addTemperature(temperature, 'celsius', cells.get('temperature.time'));

  const mucus = readScale('mucus.texture', MUCUS_BY_TEXTURE) ?? readScale('mucus.feeling', MUCUS_BY_FEELING);
  if (mucus && isIncluded('mucus')) day.addMucus(mucus);

  const libido = readScale('desire.value', LIBIDO_BY_DESIRE);
  if (libido) day.setLibido(libido);
  if (readFlag('sex.solo') || readFlag('sex.partner')) day.addSex();
  for (const field of NOTE_FIELDS) day.addNote(cells.get(field));

  for (const [field, text] of cells) {
    const [group, name] = field.split('.');
    if (UNSUPPORTED_FIELD_PATTERN.test(field)) {
      if (group === 'cervix' || parseFlag(text) !== false) day.skip('unsupported', field);
    } else if (
      (group === 'pain' || group === 'mood') &&
      name !== 'note' &&
      name !== 'other' &&
      readFlag(field)
    ) {
      if (group === 'mood') day.addMood(name);
      else day.addBodySign(name === 'ovulationpain' ? 'ovulationPain' : name);
    }
  }
};

/** Returns null when `text` has no drip header. */
export const parseDripCsv = (text: string, options: ParseOptions): ImportedHistory | null => {
  const header = findCsvHeader(text, DRIP_FORMAT);
  if (!header) return null;
  const skipList = createSkipList();
  // drip writes commas. Any other delimiter comes from a spreadsheet, which quotes correctly.
  const rows = readCsvRows(header.delimiter === ',' ? wrapQuotedFields(text) : text, header, skipList.add);
  const dateOrder = options.dateOrder ?? inferCsvDateOrder(rows, ['date']);
  const builder = createHistoryBuilder('drip', { ...options, dateOrder }, skipList);
  for (const row of rows) {
    const day = builder.openDay(row.cells.get('date'), row.lineNumber);
    if (day) addRow(day, row);
  }
  return builder.build();
};
