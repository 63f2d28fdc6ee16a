import type { TFunction } from 'i18next';
import { getLastDate } from '../../domain/presets/phaseValues';
import type { SourceSummary } from '../../types/dose';
import type { LocalDate } from '../../types/time';
import type { Formatter } from '../../utils/createFormatter';
import { countDaysBetween, getDatePart } from '../../utils/localDate';

/** Why nothing is due, such as "Paused since 3 Jan". Null for an active source. */
export const describeStatus = (
  { status, startDate, pause, phase }: SourceSummary,
  today: LocalDate,
  t: TFunction,
  { formatNearDate }: Formatter,
): string | null => {
  const formatDay = (date: LocalDate) => formatNearDate(date, today);
  if (status === 'upcoming' && startDate) {
    const count = countDaysBetween(today, startDate);
    return count === 0 ? t('routine.status.startsToday') : t('routine.status.startsIn', { count });
  }
  if (status === 'finished' && phase.endsAt) {
    return t('routine.status.finished', { date: formatDay(getLastDate(phase.endsAt)) });
  }
  if (status === 'active' || pause === null) return null;
  if (status === 'stopped')
    return t('routine.status.stopped', { date: formatDay(getDatePart(pause.startsAt)) });
  if (startDate === null) return t('routine.status.paused', { date: formatDay(getDatePart(pause.startsAt)) });
  return t(pause.kind === 'break' ? 'routine.status.breakUntil' : 'routine.status.pausedUntil', {
    date: formatDay(startDate),
  });
};
