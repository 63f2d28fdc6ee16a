import type { TFunction } from 'i18next';
import { CHECKUP_DUE_SOON_DAYS } from '../../constants/care';
import type { Checkup } from '../../types/care';
import type { LocalDate } from '../../types/time';
import type { Formatter } from '../../utils/createFormatter';
import { countDaysBetween, getDatePart } from '../../utils/localDate';

export type CheckupDue =
  { status: 'none' } | { status: 'overdue' | 'today' | 'soon' | 'later' | 'booked'; date: LocalDate };

export const getCheckupDue = ({ nextDate, appointment }: Checkup, today: LocalDate): CheckupDue => {
  if (appointment) return { status: 'booked', date: getDatePart(appointment.at) };
  if (!nextDate) return { status: 'none' };
  const remainingDays = countDaysBetween(today, nextDate);
  if (remainingDays < 0) return { status: 'overdue', date: nextDate };
  if (remainingDays === 0) return { status: 'today', date: nextDate };
  return { status: remainingDays <= CHECKUP_DUE_SOON_DAYS ? 'soon' : 'later', date: nextDate };
};

export const describeCheckupDue = (
  due: CheckupDue,
  today: LocalDate,
  t: TFunction,
  formatter: Formatter,
): string =>
  due.status === 'none'
    ? t('care.checkups.due.none')
    : t(`care.checkups.due.${due.status}`, { date: formatter.formatNearDate(due.date, today) });
