import { MAX_PAIN, MOOD_LEVELS } from '../../../constants/journal';
import type { ReportData } from '../../../types/export';
import { getBodySignLabel } from '../../../utils/getBodySignLabel';
import { getMean } from '../../../utils/statistics';
import { formatTenths, renderDetail, renderUserText, type ReportContext } from '../elements';
import { html, type Markup } from '../html';
import { countBodySignDays, getMaximum, getValues, listCycleLengths, listLevels } from '../statistics';

/** A single figure would only repeat its section. */
const MIN_FIGURE_COUNT = 2;

/** The key figures of the sections that follow, in one row. */
export const renderHighlights = (data: ReportData, context: ReportContext): Markup | null => {
  const { t, formatter, term } = context;
  const cycleLengths = listCycleLengths(data.cycle.cycles);
  const lastCycle = data.cycle.cycles.at(-1);
  const moods = getValues(listLevels(data.entries, 'mood'));
  const pains = getValues(listLevels(data.entries, 'pain'));
  const [topBodySign] = countBodySignDays(data.entries);

  const figures = [
    ['lastBleeding', lastCycle && formatter.formatDate(lastCycle.startDate)],
    [
      'cycleLength',
      cycleLengths.length > 0 && t('common.dayCount', { count: Math.round(getMean(cycleLengths)) }),
    ],
    [
      'mood',
      moods.length > 0 &&
        t('report.outOf', { value: formatTenths(getMean(moods), context), max: MOOD_LEVELS.length }),
    ],
    ['pain', pains.length > 0 && t('report.outOf', { value: getMaximum(pains), max: MAX_PAIN })],
    ['bodySign', topBodySign && renderUserText(getBodySignLabel(topBodySign.name, t))],
    ['hotFlashes', data.hotFlashes.length > 0 && formatter.formatNumber(data.hotFlashes.length)],
  ] as const;

  const boxes = figures
    .filter(([, value]) => value)
    .map(
      ([key, value]) =>
        html`<div><strong>${value}</strong>${renderDetail(t(`report.highlights.${key}`, { term }))}</div>`,
    );
  return boxes.length >= MIN_FIGURE_COUNT ? html`<div class="highlights">${boxes}</div>` : null;
};
