import type { Paper } from '../../types/dependencies/care';
import type { ReportData } from '../../types/export';
import { describeRange, joinContents, renderDetail, renderUserText, type ReportContext } from './elements';
import { html } from './html';
import { renderAppointments } from './sections/appointments';
import { renderCheckups } from './sections/checkups';
import { renderCycle } from './sections/cycle';
import { renderHighlights } from './sections/highlights';
import { renderHotFlashes, renderSex, renderSymptoms } from './sections/journal';
import { renderLabs } from './sections/labs';
import { renderNotes } from './sections/notes';
import { renderQuestions } from './sections/questions';
import { renderRoutine } from './sections/routine';
import { renderTimeline } from './sections/timeline';
import { renderStyles } from './styles';

/** In document order. Each returns null when it has nothing to show. */
const SECTION_RENDERERS = [
  renderQuestions,
  renderHighlights,
  renderRoutine,
  renderCycle,
  renderSymptoms,
  renderHotFlashes,
  renderSex,
  renderLabs,
  renderCheckups,
  renderAppointments,
  renderTimeline,
  renderNotes,
];

export const buildReportHtml = (data: ReportData, context: ReportContext, paper: Paper): string => {
  const { t, formatter } = context;
  const { pronouns } = data.profile;
  const sections = SECTION_RENDERERS.map((render) => render(data, context)).filter(Boolean);
  const subtitle = joinContents([
    describeRange(data.range, context),
    pronouns && [`${t('report.sections.pronouns')}: `, renderUserText(pronouns)],
  ]);

  return html`<!doctype html>
    <html lang="${formatter.languageTag}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${t('report.title')}</title>
        ${renderStyles(paper)}
      </head>
      <body>
        <header>
          <h1>${t('report.title')}</h1>
          <div class="period">${subtitle}</div>
          ${renderDetail(t('report.origin', { date: formatter.formatDate(data.today) }))}
        </header>
        ${sections.length > 0 ? sections : html`<section>${t('report.empty')}</section>`}
        <footer>${renderDetail(t('report.disclaimer'))}</footer>
      </body>
    </html>`.markup;
};
