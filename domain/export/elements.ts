import type { TFunction } from 'i18next';
import type { DateRange } from '../../types/time';
import type { Formatter } from '../../utils/createFormatter';
import { groupByKey } from '../../utils/groupByKey';
import { html, type Content, type Markup } from './html';

/** `term` is the user's word for bleeding. */
export type ReportContext = { t: TFunction; formatter: Formatter; term: string };

/** Keeps the user's line breaks, and keeps right-to-left text from reordering its neighbors. */
export const renderUserText = (text: string): Markup => html`<bdi>${text}</bdi>`;

export const renderLine = (content: Content): Content => content && html`<div>${content}</div>`;

export const renderDetail = (content: Content): Content =>
  content && html`<div class="detail">${content}</div>`;

export const renderSection = (title: string, body: Content): Markup =>
  html`<section>
    <h2>${title}</h2>
    ${body}
  </section>`;

export const joinContents = (contents: Content[]): Content[] =>
  contents.filter(Boolean).map((content, index) => [index > 0 && ' · ', content]);

type Column = { title?: string; widthPercent: number };

/** The first cell of each row is its heading, so a row can be read on a page without the column titles. */
export const renderTable = (columns: Column[], rows: [Content, ...Content[]][]): Markup => {
  const widths = columns.map(({ widthPercent }) => html`<col style="width: ${widthPercent}%" />`);
  const titles = columns.map(({ title }) => html`<th scope="col">${title}</th>`);
  const head =
    columns.some(({ title }) => title) &&
    html`<thead>
      <tr>
        ${titles}
      </tr>
    </thead>`;
  const body = rows.map(
    ([heading, ...cells]) =>
      html`<tr>
        <th scope="row">${heading}</th>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<table>
    <colgroup>
      ${widths}
    </colgroup>
    ${head}
    <tbody>
      ${body}
    </tbody>
  </table>`;
};

/** A table of labelled rows. It is null when no row has content. */
export const renderFacts = (facts: [label: Content, content: Content][]): Markup | null => {
  const rows = facts.filter(([, content]) => content);
  return rows.length > 0 ? renderTable([{ widthPercent: 24 }, { widthPercent: 76 }], rows) : null;
};

/** Says how many of `totalCount` records a list of at most `limit` leaves out. */
export const renderOmission = (totalCount: number, limit: number, { t }: ReportContext): Content =>
  totalCount > limit && renderDetail(t('report.earlierCount', { count: totalCount - limit }));

export const describeRange = ({ startDate, endDate }: DateRange, { t, formatter }: ReportContext): string =>
  startDate === endDate
    ? formatter.formatDate(startDate)
    : t('report.range', { start: formatter.formatDate(startDate), end: formatter.formatDate(endDate) });

export const formatTenths = (value: number, { formatter }: ReportContext): string =>
  formatter.formatNumber(Math.round(value * 10) / 10);

/** "Light 2 · Heavy 1": the number of items on each level that has any. */
export const describeLevelCounts = <Level, Item>(
  levels: readonly Level[],
  items: Item[],
  getLevel: (item: Item) => Level | number | null,
  getLabel: (level: Level) => string,
): Content[] => {
  const itemsByLevel = groupByKey(items, getLevel);
  return joinContents(
    levels.map((level) => {
      const count = itemsByLevel.get(level)?.length;
      return count && `${getLabel(level)}: ${count}`;
    }),
  );
};
