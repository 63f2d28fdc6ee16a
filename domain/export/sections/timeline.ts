import type { ReportData } from '../../../types/export';
import {
  countDaysBetween,
  createLocalDate,
  getMonthPart,
  getMonthRange,
  listDates,
} from '../../../utils/localDate';
import { renderDetail, renderSection, renderUserText, type ReportContext } from '../elements';
import { html, type Markup } from '../html';
import { listTimelineRows, type Granularity, type TimelineRow } from '../timelineRows';

/** Up to six months are shown day by day. */
const MAX_DAILY_SPAN_DAYS = 184;

/** One table: the days of a month, or the months of a year. */
type Block = { title: string; columns: { key: string; title: string | number }[] };

const createMonthBlock = (month: string, { formatter }: ReportContext): Block => ({
  title: formatter.formatMonth(month),
  columns: listDates(getMonthRange(month)).map((date, index) => ({ key: date, title: index + 1 })),
});

const createYearBlock = (year: string, { formatter }: ReportContext): Block => ({
  title: year,
  columns: Array.from({ length: 12 }, (_, index) => createLocalDate(Number(year), index + 1, 1)).map(
    (date) => ({
      key: getMonthPart(date),
      title: formatter.formatDate(date, 'shortMonth'),
    }),
  ),
});

/** The blocks that have a record, earliest first. */
const listBlocks = (rows: TimelineRow[], granularity: Granularity, context: ReportContext): Block[] => {
  const keys = rows.flatMap(({ cells }) => [...cells.keys()]);
  // A date without its day is a month, and a month without its number is a year.
  const parentKeys = [...new Set(keys.map((key) => key.slice(0, key.lastIndexOf('-'))))].sort();
  return parentKeys.map((key) => (granularity === 'day' ? createMonthBlock : createYearBlock)(key, context));
};

const renderBlock = ({ title, columns }: Block, rows: TimelineRow[], granularity: Granularity): Markup => {
  const titles = [title, ...columns.map((column) => column.title)].map(
    (text) => html`<th scope="col">${text}</th>`,
  );
  const body = rows
    .filter(({ cells }) => columns.some(({ key }) => cells.has(key)))
    .map(({ label, cells }) => {
      const values = columns.map(({ key }) => html`<td>${cells.get(key)}</td>`);
      return html`<tr>
        <th scope="row">${renderUserText(label)}</th>
        ${values}
      </tr>`;
    });
  return html`<div class="timeline ${granularity}">
    <table>
      <thead>
        <tr>
          ${titles}
        </tr>
      </thead>
      <tbody>
        ${body}
      </tbody>
    </table>
  </div>`;
};

/** Doses, bleeding and symptoms on one time axis, so that a reader can relate them. */
export const renderTimeline = (data: ReportData, context: ReportContext): Markup | null => {
  const { t, term } = context;
  const spanDays = countDaysBetween(data.range.startDate, data.range.endDate);
  const granularity = spanDays <= MAX_DAILY_SPAN_DAYS ? 'day' : 'month';
  const rows = listTimelineRows(data, granularity, context);
  if (rows.length === 0) return null;

  const kinds = [...new Set(rows.map(({ kind }) => kind))];
  const legend = kinds.map((kind) => t(`report.timeline.${granularity}Legends.${kind}`, { term })).join(' ');
  return renderSection(t(`report.timeline.${granularity}`), [
    html`<div class="legend">${renderDetail(legend)}</div>`,
    listBlocks(rows, granularity, context).map((block) => renderBlock(block, rows, granularity)),
  ]);
};
