import type { TFunction } from 'i18next';
import { getLastDate } from '../../domain/presets/phaseValues';
import type { Period } from '../../types/schedule';
import type { LocalDate } from '../../types/time';
import type { Formatter } from '../../utils/createFormatter';
import { getDatePart } from '../../utils/localDate';

/** "3 Jan to 14 Feb", or "From 3 Jan" without an end. */
export const describePeriod = (
  { startsAt, endsAt }: Period,
  today: LocalDate,
  t: TFunction,
  { formatNearDate }: Formatter,
): string => {
  const startDate = formatNearDate(getDatePart(startsAt), today);
  if (endsAt === null) return t('routine.period.open', { startDate });
  const lastDate = formatNearDate(getLastDate(endsAt), today);
  return lastDate === startDate ? startDate : t('routine.period.closed', { startDate, lastDate });
};
