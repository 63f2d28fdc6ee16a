import type { CalendarDay } from '../../types/calendar';
import type { LocalDate } from '../../types/time';
import type { CycleTextContext } from '../cycle/describeEstimate';

/** The estimates and the break that apply to `day`, one phrase each. */
export const describeDayStatus = (day: CalendarDay, { t, term }: CycleTextContext): string[] =>
  [
    day.isBreak && t('calendar.day.break'),
    day.isEstimatedBleeding && t('calendar.day.estimatedBleeding', { term }),
    day.fertility !== null && t(`calendar.day.${day.fertility}`),
  ].filter((phrase) => phrase !== false);

/** The spoken equivalent of a calendar cell. `day` is undefined while its month loads. */
export const describeCalendarDay = (
  date: LocalDate,
  day: CalendarDay | undefined,
  context: CycleTextContext,
): string => {
  const { t, formatter, today, term } = context;
  const phrases = [formatter.formatDate(date, 'long')];
  if (date === today) phrases.push(t('calendar.spoken.today'));
  if (!day) return phrases.join(', ');

  if (day.bleeding) {
    phrases.push(t('calendar.spoken.bleeding', { term, level: t(`cycle.bleedingLevels.${day.bleeding}`) }));
  }
  const markerPhrases = day.markers.map(({ kind, status }) =>
    kind === 'appointment' || kind === 'entry'
      ? t(`calendar.spoken.${kind}`)
      : t(`calendar.spoken.${kind}.${status}`),
  );
  return [...phrases, ...describeDayStatus(day, context), ...markerPhrases].join(', ');
};
