import { saveBleeding } from '../../services/cycle/bleeding';
import { addSource } from '../../services/sources/addSource';
import { addLocalDays, listDates } from '../../utils/localDate';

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
    type: 'pill',
    purpose: 'contraception',
    form: 'tablet',
    regimen,
    phases: [
      {
        startsAt: `${startDate}T00:00`,
        endsAt: null,
        dose: '',
        schedule: {
          kind: 'cyclic',
          anchorDate: startDate,
          lengthDays: 28,
          steps: [
            {
              id: '',
              firstDayNumber: 1,
              lastDayNumber: regimen === 'break' ? 21 : 28,
              time: '21:00',
              action: 'dose',
            },
          ],
          ...(regimen === 'break' && { breakStartDay: 22 }),
        },
      },
    ],
  });
