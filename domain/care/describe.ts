import type { TFunction } from 'i18next';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '../../constants/time';
import type { Appointment, CheckupSeriesKey, DoseGap, LabRow } from '../../types/care';
import type { LocalDate, LocalDateTime } from '../../types/time';
import type { Formatter } from '../../utils/createFormatter';
import { getRelativeDayName } from '../../utils/getRelativeDayName';
import { joinParts } from '../../utils/joinParts';
import { getDatePart, getTimePart } from '../../utils/localDate';
import { getSourceName } from '../../utils/sourceName';

export const getAppointmentLabel = ({ label }: Pick<Appointment, 'label'>, t: TFunction): string =>
  label || t('care.appointments.single');

export const countOpenQuestions = ({ questions }: Appointment): number =>
  questions.filter(({ isAsked }) => !isAsked).length;

const describeDay = (date: LocalDate, today: LocalDate, t: TFunction, formatter: Formatter): string =>
  getRelativeDayName(date, today, t) ?? formatter.formatNearDate(date, today, 'shortWithWeekday');

/** "Tomorrow at 10:00". */
export const describeDateTime = (
  at: LocalDateTime,
  today: LocalDate,
  t: TFunction,
  formatter: Formatter,
): string =>
  t('care.dayAtTime', {
    day: describeDay(getDatePart(at), today, t, formatter),
    time: formatter.formatTime(getTimePart(at)),
  });

/** "Endocrinology, 13 Jan". */
export const describeVisit = (
  visit: Appointment,
  today: LocalDate,
  t: TFunction,
  formatter: Formatter,
): string =>
  t('care.questions.visitChoice', {
    label: getAppointmentLabel(visit, t),
    date: formatter.formatNearDate(getDatePart(visit.at), today),
  });

export const getCheckupName = ({ type, name }: CheckupSeriesKey, t: TFunction): string =>
  type === 'other' ? name : joinParts([t(`care.checkups.types.${type}`), name]);

export const describeLabValue = ({ value, unit }: LabRow): string => (unit ? `${value} ${unit}` : value);

const describeDuration = (totalMinutes: number, t: TFunction): string => {
  const totalHours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const days = Math.floor(totalHours / HOURS_PER_DAY);
  const parts = { hours: totalHours % HOURS_PER_DAY, minutes: totalMinutes % MINUTES_PER_HOUR };
  if (days > 0) return t('care.labs.duration.days', { ...parts, count: days });
  return t(totalHours > 0 ? 'care.labs.duration.hours' : 'care.labs.duration.minutes', parts);
};

export const describeDoseGap = ({ source, elapsedMinutes }: DoseGap, t: TFunction): string =>
  t('care.labs.doseGap', { duration: describeDuration(elapsedMinutes, t), name: getSourceName(source, t) });
