import type { Occurrence } from '../../types/dose';
import type { ReportData } from '../../types/export';
import type { LocalDate } from '../../types/time';
import { groupByKey } from '../../utils/groupByKey';
import { getMonthPart } from '../../utils/localDate';
import { getSourceName } from '../../utils/sourceName';
import { getMean } from '../../utils/statistics';
import { formatTenths, type ReportContext } from './elements';
import { countByStatus, countDates, getMaximum, getValues, listLevels } from './statistics';

export type Granularity = 'day' | 'month';

type RowKind = 'doses' | 'bleeding' | 'mood' | 'pain' | 'hotFlashes' | 'sex';

/** The keys of `cells` are LocalDates or LocalMonths, by granularity. */
export type TimelineRow = { kind: RowKind; label: string; cells: Map<string, string | number> };

const DONE_MARK = '●';

const describeDoses = (occurrences: Occurrence[], granularity: Granularity): string => {
  const doneCount = countByStatus(occurrences, 'done');
  const ratio = `${doneCount}/${occurrences.length}`;
  if (granularity === 'month') return ratio;
  if (doneCount > 0) return doneCount === occurrences.length ? DONE_MARK : ratio;
  if (countByStatus(occurrences, 'missed') > 0) return '×';
  return countByStatus(occurrences, 'skipped') > 0 ? '–' : '○';
};

/** One row for each source and each journal measure that has a record. */
export const listTimelineRows = (
  data: ReportData,
  granularity: Granularity,
  context: ReportContext,
): TimelineRow[] => {
  const { t, term } = context;
  const isByDay = granularity === 'day';

  const createRow = <Item extends { date: LocalDate }>(
    kind: RowKind,
    label: string,
    items: Item[],
    describeCell: (cellItems: Item[]) => string | number,
  ): TimelineRow => {
    const groups = groupByKey(items, ({ date }) => (isByDay ? date : getMonthPart(date)));
    return { kind, label, cells: new Map([...groups].map(([key, group]) => [key, describeCell(group)])) };
  };

  return [
    ...data.sources.map(({ source, occurrences }) =>
      createRow('doses', getSourceName(source, t), occurrences, (doses) => describeDoses(doses, granularity)),
    ),
    createRow('bleeding', term, data.cycle.days, (days) =>
      isByDay && days[0] ? t(`report.timeline.bleedingLetters.${days[0].bleeding}`) : days.length,
    ),
    createRow('mood', t('journal.mood'), listLevels(data.entries, 'mood'), (moods) =>
      formatTenths(getMean(getValues(moods)), context),
    ),
    createRow('pain', t('journal.pain'), listLevels(data.entries, 'pain'), (pains) =>
      getMaximum(getValues(pains)),
    ),
    createRow('hotFlashes', t('report.sections.hotFlashes'), data.hotFlashes, ({ length }) => length),
    createRow(
      'sex',
      t('journal.sex'),
      data.entries.filter(({ sex }) => sex),
      (entries) => (isByDay ? DONE_MARK : countDates(entries)),
    ),
  ].filter(({ cells }) => cells.size > 0);
};
