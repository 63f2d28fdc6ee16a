import { saveBleeding } from '../../services/cycle/bleeding';
import { addSource } from '../../services/sources/addSource';
import { addLocalDays, listDates } from '../../utils/localDate';
import { createContinuousPill, createPill } from '../support/sourceInputs';

/** The start dates of cycles with the given lengths, followed by `lastStartDate`. */
const listStartDates = (lengths, lastStartDate) =>
  lengths.reduceRight((dates, length) => [addLocalDays(dates[0], -length), ...dates], [lastStartDate]);

const listEdits = (startDate, dayCount, bleeding) =>
  listDates({ startDate, endDate: addLocalDays(startDate, dayCount - 1) }).map((date) => ({
    date,
    bleeding,
  }));

export const logBleeding = (services, startDate, dayCount = 1, bleeding = 'medium') =>
  saveBleeding(services, listEdits(startDate, dayCount, bleeding));

/** Logs four days of bleeding at each start, and returns the start dates. */
export const logCycles = async (services, lengths, lastStartDate = '2027-01-01') => {
  const startDates = listStartDates(lengths, lastStartDate);
  await saveBleeding(
    services,
    startDates.flatMap((startDate) => listEdits(startDate, 4, 'medium')),
  );
  return startDates;
};

export const addPill = (services, startDate, regimen = 'break') =>
  addSource(services, {
    ...(regimen === 'break' ? createPill(startDate) : createContinuousPill(startDate)),
    regimen,
  });
