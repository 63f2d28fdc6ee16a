import type { Appointment, Question } from '../../../types/care';
import type { ReportData } from '../../../types/export';
import { getDatePart, getTimePart } from '../../../utils/localDate';
import { getAppointmentLabel } from '../../care/describe';
import { joinContents, renderDetail, renderSection, renderUserText, type ReportContext } from '../elements';
import { html, type Content, type Markup } from '../html';

export const renderQuestionList = (questions: Question[]): Content => {
  const items = questions.map(
    ({ text, isAsked }) => html`<li><span class="box">${isAsked && '✓'}</span>${renderUserText(text)}</li>`,
  );
  return (
    items.length > 0 &&
    html`<ol>
      ${items}
    </ol>`
  );
};

export const describeVisitTime = ({ at }: Appointment, { t, formatter }: ReportContext): string =>
  t('care.dayAtTime', {
    day: formatter.formatDate(getDatePart(at)),
    time: formatter.formatTime(getTimePart(at)),
  });

export const renderQuestions = (data: ReportData, context: ReportContext): Markup | null => {
  const { t, formatter } = context;
  const { visit, questions, leftOpen } = data.questions;
  if (questions.length === 0 && !leftOpen) return null;

  const section = renderSection(t('report.sections.questions'), [
    visit &&
      renderDetail(
        joinContents([renderUserText(getAppointmentLabel(visit, t)), describeVisitTime(visit, context)]),
      ),
    renderQuestionList(questions),
    leftOpen && [
      html`<h3>${t('report.questions.leftOpen', { date: formatter.formatDate(leftOpen.date) })}</h3>`,
      renderQuestionList(leftOpen.questions),
    ],
  ]);
  return html`<div class="questions">${section}</div>`;
};
