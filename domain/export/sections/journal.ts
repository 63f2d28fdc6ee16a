import { LIBIDO_LEVELS, MOOD_LEVELS } from '../../../constants/journal';
import type { ReportData } from '../../../types/export';
import type { JournalEntry } from '../../../types/journal';
import { getBodySignLabel } from '../../../utils/getBodySignLabel';
import { groupByKey } from '../../../utils/groupByKey';
import { getMean } from '../../../utils/statistics';
import {
  describeLevelCounts,
  formatTenths,
  joinContents,
  renderDetail,
  renderFacts,
  renderLine,
  renderSection,
  renderUserText,
  type ReportContext,
} from '../elements';
import type { Content, Markup } from '../html';
import { countBodySignDays, countDates, getMaximum, getValues, listLevels } from '../statistics';

const renderMood = (entries: JournalEntry[], context: ReportContext): Content => {
  const { t } = context;
  const moods = listLevels(entries, 'mood');
  if (moods.length === 0) return null;
  const mean = formatTenths(getMean(getValues(moods)), context);
  return [
    renderLine(t('report.symptoms.moodSummary', { count: countDates(moods), mean })),
    renderDetail(
      describeLevelCounts(
        MOOD_LEVELS,
        moods,
        ({ value }) => value,
        (level) => t(`journal.moods.${level}`),
      ),
    ),
  ];
};

const renderPain = (entries: JournalEntry[], context: ReportContext): Content => {
  const pains = listLevels(entries, 'pain');
  const max = getMaximum(getValues(pains));
  const lastHighest = pains.filter(({ value }) => value === max).at(-1);
  if (!lastHighest) return null;
  return context.t('report.symptoms.painSummary', {
    count: countDates(pains),
    mean: formatTenths(getMean(getValues(pains)), context),
    max,
    date: context.formatter.formatDate(lastHighest.date),
  });
};

const renderBodySigns = (entries: JournalEntry[], { t }: ReportContext): Content => {
  const signs = countBodySignDays(entries).map(({ name, dayCount }) => [
    renderUserText(getBodySignLabel(name, t)),
    `: ${t('common.dayCount', { count: dayCount })}`,
  ]);
  return signs.length > 0 && joinContents(signs);
};

export const renderSymptoms = ({ entries }: ReportData, context: ReportContext): Markup | null => {
  const { t } = context;
  const facts = renderFacts([
    [t('journal.mood'), renderMood(entries, context)],
    [t('journal.pain'), renderPain(entries, context)],
    [t('journal.bodySigns'), renderBodySigns(entries, context)],
  ]);
  return facts && renderSection(t('report.sections.symptoms'), facts);
};

export const renderHotFlashes = ({ hotFlashes }: ReportData, context: ReportContext): Markup | null => {
  if (hotFlashes.length === 0) return null;
  const { t, formatter } = context;
  const dailyCounts = [...groupByKey(hotFlashes, ({ date }) => date).values()].map(({ length }) => length);
  const summary = t('report.hotFlashes.summary', {
    total: formatter.formatNumber(hotFlashes.length),
    count: dailyCounts.length,
    mean: formatTenths(getMean(dailyCounts), context),
    max: getMaximum(dailyCounts),
  });
  return renderSection(t('report.sections.hotFlashes'), renderLine(summary));
};

export const renderSex = ({ entries }: ReportData, { t, formatter }: ReportContext): Markup | null => {
  const sexEntries = entries.filter(({ sex }) => sex);
  const lastDate = sexEntries.at(-1)?.date;
  const libidos = listLevels(entries, 'libido');
  const facts = renderFacts([
    [
      t('journal.sex'),
      lastDate &&
        t('report.sex.days', { count: countDates(sexEntries), date: formatter.formatDate(lastDate) }),
    ],
    [
      t('journal.libido'),
      libidos.length > 0 &&
        describeLevelCounts(
          LIBIDO_LEVELS,
          libidos,
          ({ value }) => value,
          (level) => t(`journal.libidoLevels.${level}`),
        ),
    ],
  ]);
  return facts && renderSection(t('report.sex.title'), facts);
};
