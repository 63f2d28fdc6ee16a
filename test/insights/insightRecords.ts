import { insertCycleDays } from '../../database/cycleDays';
import { insertJournalEntries } from '../../database/journalEntries';
import { createJournalEntry } from '../../domain/journal/createJournalEntry';
import { updateProfile } from '../../services/profile';
import { addLocalDays } from '../../utils/localDate';

/** Six completed cycles of 28, 30, 27, 29, 31 and 28 days. */
const CYCLE_STARTS = [
  '2026-07-15',
  '2026-08-12',
  '2026-09-11',
  '2026-10-08',
  '2026-11-06',
  '2026-12-07',
  '2027-01-04',
];

export const addEntries = (services, days) => {
  const entries = days.map((day) =>
    createJournalEntry({ id: services.createId(), time: '20:00', createdAt: 0, ...day }),
  );
  return services.database.write((sql) => insertJournalEntries(sql, entries));
};

/** Four days of bleeding at each start, and a headache on the two days before it. */
export const addCyclesWithHeadaches = async (services) => {
  await updateProfile(services, { cycleFeatures: true, lifeStage: 'cycling' });
  const listOffsetDates = (offsets) =>
    CYCLE_STARTS.flatMap((date) => offsets.map((offset) => addLocalDays(date, offset)));
  const days = listOffsetDates([0, 1, 2, 3]).map((date) => ({
    date,
    bleeding: 'medium',
    isMenstrual: true,
    importId: null,
  }));
  await services.database.write((sql) => insertCycleDays(sql, days));
  await addEntries(
    services,
    listOffsetDates([-2, -1]).map((date) => ({ date, bodySigns: ['headache'] })),
  );
};
