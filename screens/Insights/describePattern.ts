import type { TFunction } from 'i18next';
import { MIN_NOTABLE_PAIN } from '../../domain/insights/signals';
import type { DayWindow, Pattern, Rhythm, SignalSubject } from '../../types/insights';
import { getBodySignLabel } from '../../utils/getBodySignLabel';

export const getSubjectLabel = (subject: SignalSubject, t: TFunction): string =>
  subject.kind === 'bodySign'
    ? getBodySignLabel(subject.name, t)
    : t(`insights.patterns.subjects.${subject.kind}`, { level: MIN_NOTABLE_PAIN });

const describeWindow = (kind: Rhythm['kind'], { anchor, offset, length }: DayWindow, t: TFunction) => {
  if (anchor === 'end') return t(`insights.patterns.${kind}.end`, { count: length });
  if (kind === 'injection' && offset === 0) {
    return length === 1
      ? t('insights.patterns.injection.sameDay')
      : t('insights.patterns.injection.firstDays', { count: length });
  }
  if (kind === 'injection' && offset === 1 && length === 1) return t('insights.patterns.injection.nextDay');
  // Cycles and packs start on day 1, and the day of an injection is 0 days after it.
  const first = kind === 'injection' ? offset : offset + 1;
  return t(`insights.patterns.${kind}.${length === 1 ? 'day' : 'days'}`, { first, last: first + length - 1 });
};

export const describePattern = (pattern: Pattern, t: TFunction): string => {
  const { rhythm, window, matchCount, repetitionCount } = pattern;
  return t('insights.patterns.sentence', {
    days: describeWindow(rhythm.kind, window, t),
    share: t(`insights.patterns.${rhythm.kind}.share`, { matchCount, repetitionCount }),
  });
};

/** One column of the pattern's chart. */
export const describePatternDay = (
  { rhythm, window, days }: Pattern,
  dayIndex: number,
  t: TFunction,
): string =>
  t('insights.patterns.selected', {
    days:
      window.anchor === 'end'
        ? t('insights.patterns.daysBeforeEnd', { count: days.length - dayIndex })
        : describeWindow(rhythm.kind, { anchor: 'start', offset: dayIndex, length: 1 }, t),
    share: t(`insights.patterns.${rhythm.kind}.share`, {
      matchCount: 0,
      repetitionCount: 0,
      ...days[dayIndex],
    }),
  });
