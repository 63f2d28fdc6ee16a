import type { TFunction } from 'i18next';
import type { LocalDate } from '../types/time';
import { countDaysBetween } from './localDate';

/** "Yesterday", "Today" or "Tomorrow". Null for any other date. */
export const getRelativeDayName = (date: LocalDate, today: LocalDate, t: TFunction): string | null => {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === -1) return t('common.yesterday');
  if (dayOffset === 0) return t('common.today');
  return dayOffset === 1 ? t('common.tomorrow') : null;
};
