import type { ScannedReport, ScannedRow, TextPage } from '../../types/scan';
import type { Column } from './columns';
import { listPrintedLines } from './layout';
import { findReportDate } from './reportDate';
import { listTables, readTableLines } from './tables';
import { joinWrappedRows } from './wrapping';

/** Rebuilds the results and the date of a lab report from positioned text. */
export const parseLabReport = (pages: TextPage[]): ScannedReport => {
  const linesByPage = pages.map(listPrintedLines);
  const rows: ScannedRow[] = [];
  let columns: Column[] = [];
  linesByPage.forEach((lines, pageIndex) => {
    for (const table of listTables(lines, columns)) {
      const tableRows = joinWrappedRows(table, readTableLines(table));
      rows.push(...tableRows.map((row) => ({ ...row, pageIndex })));
      columns = table.columns;
    }
  });
  return { ...findReportDate(linesByPage.flat()), rows };
};
