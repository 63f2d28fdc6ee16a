import { useTranslation } from 'react-i18next';
import { useToday } from './useClock';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';
import type { Instant } from '../types/time';
import { getDatePart, getTimePart } from '../utils/localDate';
import { toLocalDateTime } from '../utils/timeZone';

/** Returns a function that formats an instant in the device's zone, such as "12 Jan, 09:41". */
export const useInstantFormat = (): ((instant: Instant) => string) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  return (instant) => {
    const dateTime = toLocalDateTime(instant, clock.getTimeZone());
    return t('backup.dateTime', {
      date: formatter.formatNearDate(getDatePart(dateTime), today),
      time: formatter.formatTime(getTimePart(dateTime)),
    });
  };
};
