import type { ImportedHistory, ParseOptions } from '../../types/imports';
import { findCsvHeader, inferCsvDateOrder, readCsvRows, type CsvFormat } from './csvTable';
import { createHistoryBuilder } from './historyBuilder';
import { createSkipList } from './skipList';
import { createLookup, parseFlag } from './values';

const findField = createLookup({
  date: 'date day datum tag fecha dia',
  start:
    'start startdate periodstart periodstartdate started firstday from beginn anfang startdatum von inicio fechadeinicio desde',
  end: 'end enddate periodend periodenddate ended lastday to ende enddatum bis fin fechadefin hasta',
  flow: 'flow flowlevel periodflow menstrualflow bleeding period menstruation intensity blutung periode starke flujo sangrado regla periodo',
  temperature: 'temperature temp bbt basaltemperature temperatur basaltemperatur temperatura',
  note: 'note notes comment comments notiz notizen nota notas',
  isMenstrual: 'ismenstrual',
});

const SPREADSHEET_FORMAT: CsvFormat = {
  // A unit or a remark can follow the name, as in "Temperature (°C)".
  findField: (cell) => findField(cell.split(/[([:°]/)[0]),
  isHeader: (fields) => fields.has('start') || (fields.has('date') && fields.has('flow')),
};

/** Returns null when `text` has neither a date and a flow column, nor a start column. */
export const parseSpreadsheetCsv = (text: string, options: ParseOptions): ImportedHistory | null => {
  const header = findCsvHeader(text, SPREADSHEET_FORMAT);
  if (!header) return null;
  const skipList = createSkipList();
  const rows = readCsvRows(text, header, skipList.add);
  const isDaily = header.fields.includes('date') && header.fields.includes('flow');
  const dateOrder = options.dateOrder ?? inferCsvDateOrder(rows, isDaily ? ['date'] : ['start', 'end']);
  const builder = createHistoryBuilder('spreadsheet', { ...options, dateOrder }, skipList);
  // 1 means "yes" in a column of 0 and 1. On a longer scale it could be spotting or light, so it is not read.
  const isFlowBinary = rows.every(({ cells }) => /^[01]?$/.test(cells.get('flow') ?? ''));
  const flowByDigit = new Map([['0', 'none']]);
  if (isFlowBinary) flowByDigit.set('1', 'unspecified');

  for (const { cells, lineNumber } of rows) {
    const flowText = cells.get('flow') ?? (isDaily ? 'none' : 'unspecified');
    const flow = flowByDigit.get(flowText) ?? flowText;
    const dates = isDaily
      ? [cells.get('date')]
      : builder.listRangeDates(cells.get('start'), cells.get('end'), lineNumber);
    const days = dates.map((date) => builder.openDay(date, lineNumber));
    for (const day of days) day?.addFlow(flow, parseFlag(cells.get('isMenstrual') ?? 'true') !== false);

    const [firstDay] = days;
    firstDay?.addNote(cells.get('note'));
    if (cells.has('temperature')) firstDay?.addTemperature(cells.get('temperature'));
  }
  return builder.build();
};
