import type { ReportData, ReportSource } from '../../../types/export';
import type { Period } from '../../../types/schedule';
import { describeSchedule } from '../../../utils/describeSchedule';
import { joinParts } from '../../../utils/joinParts';
import { getDatePart, getLaterDate } from '../../../utils/localDate';
import { getSourceName } from '../../../utils/sourceName';
import {
  describeRange,
  joinContents,
  renderDetail,
  renderLine,
  renderOmission,
  renderSection,
  renderTable,
  renderUserText,
  type ReportContext,
} from '../elements';
import { html, type Content, type Markup } from '../html';
import { findLastDate, isOverlapping } from '../periods';
import { countByStatus } from '../statistics';

const MAX_PERIOD_COUNT = 8;
const MAX_DOSE_DATE_COUNT = 3;

type DescribedPeriod = Period & { dose: string; description: string; isDated: boolean };

/** Phases and pauses in order. A new pack starts a phase but changes nothing, so equal neighbors are merged. */
const listPeriods = (
  { source, hasHiddenDoses }: ReportSource,
  { t, formatter }: ReportContext,
): DescribedPeriod[] => {
  const periods: DescribedPeriod[] = [];
  for (const { startsAt, endsAt, dose, schedule } of source.phases) {
    const description = describeSchedule(schedule, source.type, t, formatter);
    const previous = periods.at(-1);
    // An on-demand phase often starts on the day of its first dose.
    const isDated = !(hasHiddenDoses && schedule.kind === 'onDemand');
    if (previous?.description === description && previous.dose === dose && previous.endsAt === startsAt) {
      previous.endsAt = endsAt;
    } else periods.push({ startsAt, endsAt, dose, description, isDated });
  }
  for (const { startsAt, endsAt, kind } of source.pauses) {
    periods.push({
      startsAt,
      endsAt,
      dose: '',
      description: t(`report.routine.pauseKinds.${kind}`),
      isDated: true,
    });
  }
  return periods.sort((first, second) => first.startsAt.localeCompare(second.startsAt));
};

const describePeriodDates = (period: Period, context: ReportContext): string => {
  const startDate = getDatePart(period.startsAt);
  const lastDate = findLastDate(period);
  return lastDate
    ? describeRange({ startDate, endDate: getLaterDate(startDate, lastDate) }, context)
    : context.t('report.routine.since', { date: context.formatter.formatDate(startDate) });
};

/** The periods that overlap `range`, are current or are planned, latest first. */
const renderSchedule = (
  reportSource: ReportSource,
  { range, today }: ReportData,
  context: ReportContext,
): Content => {
  const periods = listPeriods(reportSource, context)
    .filter((period) => isOverlapping(period, range) || (findLastDate(period) ?? today) >= today)
    .reverse();
  return [
    periods
      .slice(0, MAX_PERIOD_COUNT)
      .map((period) => [
        renderLine(
          joinContents([
            period.dose && html`<strong>${renderUserText(period.dose)}</strong>`,
            period.description,
          ]),
        ),
        period.isDated && renderDetail(describePeriodDates(period, context)),
      ]),
    renderOmission(periods.length, MAX_PERIOD_COUNT, context),
  ];
};

const renderCounts = (
  { occurrences, hasHiddenDoses, lastChangeDate, nextChangeDate }: ReportSource,
  { t }: ReportContext,
): Content => {
  if (occurrences.length === 0) {
    return !hasHiddenDoses && !lastChangeDate && !nextChangeDate && renderDetail(t('report.routine.none'));
  }
  const otherCounts = (['skipped', 'missed', 'due'] as const).map((status) => {
    const count = countByStatus(occurrences, status);
    return count > 0 && t(`report.routine.${status === 'due' ? 'unrecorded' : status}`, { count });
  });
  return [
    renderLine(
      t('report.routine.done', {
        doneCount: countByStatus(occurrences, 'done'),
        dueCount: occurrences.length,
      }),
    ),
    renderDetail(joinParts(otherCounts)),
  ];
};

const renderRecord = (reportSource: ReportSource, { today }: ReportData, context: ReportContext): Content => {
  const { t, formatter } = context;
  const { occurrences, hasHiddenDoses, lastChangeDate, nextChangeDate } = reportSource;
  const doneDates = occurrences
    .filter(({ status, cadence }) => status === 'done' && cadence !== 'daily')
    .map(({ date }) => date);
  const latestDates = [...new Set(doneDates)].slice(-MAX_DOSE_DATE_COUNT).reverse();
  return [
    renderCounts(reportSource, context),
    lastChangeDate &&
      lastChangeDate !== latestDates[0] &&
      renderDetail(t('report.routine.lastChange', { date: formatter.formatDate(lastChangeDate) })),
    latestDates.length > 0 &&
      renderDetail(
        t('report.routine.latest', {
          dates: joinParts(latestDates.map((date) => formatter.formatNearDate(date, today))),
        }),
      ),
    nextChangeDate &&
      renderDetail(t('report.routine.nextChange', { date: formatter.formatDate(nextChangeDate) })),
    hasHiddenDoses && renderDetail(t('report.routine.hidden')),
  ];
};

const renderName = ({ source, status }: ReportSource, { t, formatter }: ReportContext): Content => [
  renderUserText(getSourceName(source, t)),
  renderDetail(
    joinParts([
      source.purpose !== 'medication' && t(`routine.purposes.${source.purpose}`),
      source.form !== 'other' && t(`routine.forms.${source.form}`),
      source.surgeryDate && t('report.routine.surgery', { date: formatter.formatDate(source.surgeryDate) }),
    ]),
  ),
  status !== 'active' && renderLine(`(${t(`report.routine.statuses.${status}`)})`),
];

export const renderRoutine = (data: ReportData, context: ReportContext): Markup | null => {
  const { sources } = data;
  if (sources.length === 0) return null;
  const { t } = context;
  const table = renderTable(
    [
      { title: t('report.routine.name'), widthPercent: 25 },
      { title: t('report.routine.schedule'), widthPercent: 39 },
      { title: t('report.routine.recorded'), widthPercent: 36 },
    ],
    sources.map((source) => [
      renderName(source, context),
      renderSchedule(source, data, context),
      renderRecord(source, data, context),
    ]),
  );
  return renderSection(t('report.sections.routine'), table);
};
