import { MAX_NOTICE_DAYS, MAX_REPEAT_MINUTES } from '../../constants/schedule';
import type { PhaseInput } from '../../types/schedule';
import type { SourceDetails, SourceReminderSettings, Supply } from '../../types/source';
import type { LocalDate } from '../../types/time';
import { isLocalDate } from '../../utils/localDate';
import { isIntegerInRange, validatePhases } from '../schedule/validatePhases';
import { SourceError } from './errors';

const isValidSupply = ({ remainingUnits, unitsPerDose, refillAtDoseCount }: Supply): boolean =>
  Number.isFinite(remainingUnits) &&
  remainingUnits >= 0 &&
  Number.isFinite(unitsPerDose) &&
  unitsPerDose > 0 &&
  (refillAtDoseCount === null || isIntegerInRange(refillAtDoseCount, 0, Infinity));

const areValidReminders = ({ repeatAfterMinutes, noticeDays }: SourceReminderSettings): boolean =>
  (repeatAfterMinutes === null || isIntegerInRange(repeatAfterMinutes, 1, MAX_REPEAT_MINUTES)) &&
  noticeDays.every((dayCount) => isIntegerInRange(dayCount, 1, MAX_NOTICE_DAYS));

export const assertValidDetails = ({ supply, reminders, surgeryDate }: Partial<SourceDetails>): void => {
  if (supply && !isValidSupply(supply))
    throw new SourceError('invalidDetails', `supply=${JSON.stringify(supply)}`);
  if (reminders && !areValidReminders(reminders)) {
    const detail = `repeatAfterMinutes=${reminders.repeatAfterMinutes}, noticeDays=${reminders.noticeDays.join()}`;
    throw new SourceError('invalidDetails', detail);
  }
  assertValidDates({ surgeryDate });
};

export const assertValidPhases = (phases: PhaseInput[]): void => {
  const issues = validatePhases(phases);
  if (issues.length > 0) throw new SourceError('invalidPhases', `issues=${JSON.stringify(issues)}`, issues);
};

/** Each key of `dates` is the name of a parameter. An absent date is valid. */
export const assertValidDates = (dates: Record<string, LocalDate | null | undefined>): void => {
  for (const [name, date] of Object.entries(dates)) {
    if (typeof date === 'string' && !isLocalDate(date))
      throw new SourceError('invalidDate', `${name}=${date}`);
  }
};
