import type { LabReportDetail, LabResult } from '../../../types/care';
import type { ReportData } from '../../../types/export';
import { groupByKey } from '../../../utils/groupByKey';
import { describeDoseGap, describeLabValue } from '../../care/describe';
import {
  joinContents,
  renderDetail,
  renderFacts,
  renderLine,
  renderOmission,
  renderSection,
  renderTable,
  renderUserText,
  type ReportContext,
} from '../elements';
import { html, type Content, type Markup } from '../html';

const MAX_EARLIER_RESULT_COUNT = 10;
const MAX_DRAW_COUNT = 6;

const describeReferenceRange = (range: string, { t }: ReportContext): string =>
  range ? t('care.labs.rangeValue', { range }) : t('report.labs.noRange');

const renderLatest = (result: LabResult, context: ReportContext): Content => [
  renderLine(html`<strong>${renderUserText(describeLabValue(result))}</strong>`),
  renderDetail(
    joinContents([
      context.formatter.formatDate(result.date),
      result.range && renderUserText(describeReferenceRange(result.range, context)),
    ]),
  ),
];

/** A range is repeated only where it differs from the latest one. */
const renderEarlier = (results: LabResult[], latest: LabResult, context: ReportContext): Content => {
  const items = results.slice(0, MAX_EARLIER_RESULT_COUNT).map((result) => {
    const details = joinContents([
      context.formatter.formatDate(result.date),
      result.range !== latest.range && renderUserText(describeReferenceRange(result.range, context)),
    ]);
    return html`<span class="item"
      >${renderUserText(describeLabValue(result))} <span class="detail">(${details})</span></span
    > `;
  });
  return [items, renderOmission(results.length, MAX_EARLIER_RESULT_COUNT, context)];
};

const renderDraws = (reports: LabReportDetail[], context: ReportContext): Content => {
  const { t, formatter } = context;
  const rows = reports.flatMap(({ date, drawTime, doseGaps }): [Content, Content][] => {
    if (!drawTime) return [];
    const drawnAt = t('care.dayAtTime', {
      day: formatter.formatDate(date),
      time: formatter.formatTime(drawTime),
    });
    return [
      [renderDetail(drawnAt), doseGaps.map((gap) => renderDetail(renderUserText(describeDoseGap(gap, t))))],
    ];
  });
  if (rows.length === 0) return null;
  return [
    html`<h3>${t('report.labs.draws')}</h3>`,
    renderFacts(rows.slice(0, MAX_DRAW_COUNT)),
    renderOmission(rows.length, MAX_DRAW_COUNT, context),
  ];
};

export const renderLabs = ({ labReports }: ReportData, context: ReportContext): Markup | null => {
  if (labReports.length === 0) return null;
  const { t } = context;
  const results = labReports.flatMap((report) => report.results);
  const rows = [...groupByKey(results, ({ test }) => test.toLowerCase()).values()].flatMap(
    ([latest, ...earlier]): [Content, ...Content[]][] =>
      latest
        ? [
            [
              renderUserText(latest.test),
              renderLatest(latest, context),
              renderEarlier(earlier, latest, context),
            ],
          ]
        : [],
  );
  const columns = [
    { title: t('care.labs.test'), widthPercent: 24 },
    { title: t('report.labs.latest'), widthPercent: 31 },
    { title: rows.length < results.length ? t('report.labs.earlier') : '', widthPercent: 45 },
  ];
  return renderSection(t('report.sections.labs'), [
    renderTable(columns, rows),
    renderDraws(labReports, context),
  ]);
};
