import { MAX_FLOW_GAP_DAYS } from '../../../constants/cycle';
import { BLEEDING_LEVELS } from '../../../constants/journal';
import type { Cycle, CycleDay } from '../../../types/cycle';
import type { ReportCycles, ReportData } from '../../../types/export';
import type { DateRange } from '../../../types/time';
import { joinParts } from '../../../utils/joinParts';
import { isDateInRange } from '../../../utils/localDate';
import { getMean } from '../../../utils/statistics';
import { groupDateRuns } from '../../cycle/deriveCycles';
import {
  describeLevelCounts,
  describeRange,
  renderDetail,
  renderOmission,
  renderSection,
  renderTable,
  type ReportContext,
} from '../elements';
import { html, type Content, type Markup } from '../html';
import { listCycleLengths } from '../statistics';

const MAX_EPISODE_COUNT = 12;

const describeLengths = (cycles: Cycle[], { t }: ReportContext): string | false => {
  const lengths = listCycleLengths(cycles);
  if (lengths.length === 0) return false;
  const figures = {
    mean: Math.round(getMean(lengths)),
    min: Math.min(...lengths),
    max: Math.max(...lengths),
  };
  return t('report.cycle.lengths', { count: lengths.length, ...figures });
};

const describeEstimate = ({ estimate }: ReportCycles, context: ReportContext): string | false => {
  if (!estimate) return false;
  const { t, formatter, term } = context;
  const date = formatter.formatDate(estimate.date);
  const sentence = estimate.likelyRange
    ? t('report.cycle.estimateWithRange', { term, date, range: describeRange(estimate.likelyRange, context) })
    : t('report.cycle.estimate', { term, date });
  return `${sentence} ${t(`report.cycle.estimateBases.${estimate.basis}`)}`;
};

const describeFlow = (days: CycleDay[], { t }: ReportContext): Content => [
  describeLevelCounts(
    BLEEDING_LEVELS,
    days,
    ({ bleeding }) => bleeding,
    (level) => t(`cycle.bleedingLevels.${level}`),
  ),
  days.some(({ isMenstrual }) => !isMenstrual) && renderDetail(t('report.cycle.notMenstrual')),
];

const describeCycle = ({ lengthDays, reviewStatus }: Cycle, { t }: ReportContext): string =>
  joinParts([
    lengthDays === null ? t('report.cycle.inProgress') : t('common.dayCount', { count: lengthDays }),
    reviewStatus === 'excluded' && t('report.cycle.excluded'),
  ]);

/** One row for each run of bleeding days, latest first, so bleeding between cycle starts stands out. */
const renderEpisodes = ({ days, cycles }: ReportCycles, context: ReportContext): Content => {
  const { t } = context;
  const episodes = groupDateRuns(
    days.map(({ date }) => date),
    MAX_FLOW_GAP_DAYS,
  );
  if (episodes.length === 0) return null;

  const createRow = (episode: DateRange): [Content, ...Content[]] => {
    const startedCycles = cycles.filter(({ startDate }) => isDateInRange(startDate, episode));
    return [
      describeRange(episode, context),
      describeFlow(
        days.filter(({ date }) => isDateInRange(date, episode)),
        context,
      ),
      joinParts(startedCycles.map((cycle) => describeCycle(cycle, context))),
    ];
  };
  const columns = [
    { title: t('report.cycle.dates'), widthPercent: 31 },
    { title: t('report.cycle.flow'), widthPercent: 47 },
    { title: cycles.length > 0 ? t('report.cycle.length') : '', widthPercent: 22 },
  ];
  return [
    renderTable(columns, episodes.slice(-MAX_EPISODE_COUNT).reverse().map(createRow)),
    renderOmission(episodes.length, MAX_EPISODE_COUNT, context),
  ];
};

export const renderCycle = ({ cycle }: ReportData, context: ReportContext): Markup | null => {
  const { t, term } = context;
  const { days, cycles, fertileWindow } = cycle;
  if (days.length === 0 && cycles.length === 0) return null;

  const sentences = [
    t('report.cycle.days', { term, count: days.length }),
    describeLengths(cycles, context),
    describeEstimate(cycle, context),
    fertileWindow && t('report.cycle.fertileWindow', { range: describeRange(fertileWindow, context) }),
  ];
  return renderSection(cycles.length > 0 ? t('report.sections.cycle', { term }) : term, [
    sentences.map((sentence) => sentence && html`<p class="lead">${sentence}</p>`),
    renderEpisodes(cycle, context),
  ]);
};
