import type { LocalDate } from '../../types/time';
import { isLocalDate } from '../../utils/localDate';

export type JournalErrorCode =
  'invalidDate' | 'futureDate' | 'invalidTime' | 'emptyEntry' | 'invalidTemperature' | 'emptyName';

/** A refused write to the journal or the bleeding log. Nothing has been written. */
export class JournalError extends Error {
  override name = 'JournalError';

  constructor(
    readonly code: JournalErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export const assertLoggableDate = (date: LocalDate, today: LocalDate): void => {
  if (!isLocalDate(date)) throw new JournalError('invalidDate', 'date must be an existing YYYY-MM-DD date');
  if (date > today) throw new JournalError('futureDate', `date must not be after today=${today}`);
};
