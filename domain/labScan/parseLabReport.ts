import type { ScannedReport, ScannedRow, TextPage } from '../../types/scan';
import type { Column } from './columns';
import { listPrintedLines, type PrintedLine } from './layout';
import { findCollectionDate, findReportDate } from './reportDate';
import { listTables, readTableLines } from './tables';
import { joinWrappedRows } from './wrapping';

type PrintedPage = { lines: PrintedLine[]; pageIndex: number };

const listPrintedPages = (pages: TextPage[]): PrintedPage[] =>
  pages.map((page, pageIndex) => ({ lines: listPrintedLines(page), pageIndex }));

const parsePrintedPages = (pages: PrintedPage[]): ScannedReport => {
  const rows: ScannedRow[] = [];
  let columns: Column[] = [];
  for (const { lines, pageIndex } of pages) {
    for (const table of listTables(lines, columns)) {
      const tableRows = joinWrappedRows(table, readTableLines(table));
      rows.push(...tableRows.map((row) => ({ ...row, pageIndex })));
      columns = table.columns;
    }
  }
  return { ...findReportDate(pages.flatMap(({ lines }) => lines)), rows };
};

/** Rebuilds the results and the date of one lab report from positioned text. */
export const parseLabReport = (pages: TextPage[]): ScannedReport =>
  parsePrintedPages(listPrintedPages(pages));

/** For a file that may bundle several visits: a page with another collection date starts a new report. */
export const parseLabReports = (pages: TextPage[]): ScannedReport[] => {
  const groups: { date: string | undefined; pages: PrintedPage[] }[] = [];
  for (const page of listPrintedPages(pages)) {
    const date = findCollectionDate(page.lines);
    const group = groups.at(-1);
    if (group && (date === undefined || group.date === undefined || date === group.date)) {
      group.date ??= date;
      group.pages.push(page);
    } else {
      groups.push({ date, pages: [page] });
    }
  }
  return groups.map((group) => parsePrintedPages(group.pages)).filter(({ rows }) => rows.length > 0);
};
