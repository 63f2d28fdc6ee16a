import type { CompletedCheckup } from '../../../types/care';
import type { ReportData } from '../../../types/export';
import { getCheckupName } from '../../care/describe';
import {
  joinContents,
  renderLine,
  renderOmission,
  renderSection,
  renderTable,
  renderUserText,
  type ReportContext,
} from '../elements';
import type { Content, Markup } from '../html';

const MAX_RESULT_COUNT = 8;

const renderHistory = (history: CompletedCheckup[], context: ReportContext): Content => [
  history
    .slice(0, MAX_RESULT_COUNT)
    .map(({ date, result }) =>
      renderLine(joinContents([context.formatter.formatDate(date), result && renderUserText(result)])),
    ),
  renderOmission(history.length, MAX_RESULT_COUNT, context),
];

export const renderCheckups = ({ checkups }: ReportData, context: ReportContext): Markup | null => {
  if (checkups.length === 0) return null;
  const { t, formatter } = context;
  const table = renderTable(
    [
      { title: t('report.checkups.name'), widthPercent: 30 },
      { title: t('report.checkups.results'), widthPercent: 50 },
      { title: t('care.checkups.nextDate'), widthPercent: 20 },
    ],
    checkups.map((checkup) => [
      renderUserText(getCheckupName(checkup, t)),
      renderHistory(checkup.history, context),
      checkup.nextDate && formatter.formatDate(checkup.nextDate),
    ]),
  );
  return renderSection(t('report.sections.checkups'), table);
};
