import { deleteJournalEntry, insertJournalEntry, readJournalEntry } from '../../database/journalEntries';
import { createJournalEntry } from '../../domain/journal/createJournalEntry';
import { hasJournalContent } from '../../domain/journal/hasJournalContent';
import { isPlausibleTemperature } from '../../domain/journal/temperature';
import type { JournalEntry, JournalEntryInput } from '../../types/journal';
import { getDatePart, getTimePart, isLocalTime } from '../../utils/localDate';
import type { Services } from '../createServices';
import { getLocalNow, getLocalToday } from '../getLocalNow';
import { assertLoggableDate, JournalError } from './errors';

/** The table's constraints check the scales. The messages omit the values, which are health data. */
const assertValidValues = (input: JournalEntryInput): void => {
  if (!isLocalTime(input.time)) throw new JournalError('invalidTime', 'time must be HH:mm');
  if (!hasJournalContent(input)) throw new JournalError('emptyEntry', 'An entry needs at least one value');
  if (input.basalTemp && !isPlausibleTemperature(input.basalTemp)) {
    throw new JournalError(
      'invalidTemperature',
      `basalTemp is out of range for unit=${input.basalTemp.unit}`,
    );
  }
};

export const loadJournalEntry = (services: Services, id: string): Promise<JournalEntry | null> =>
  services.database.read((sql) => readJournalEntry(sql, id));

/** The date and time default to now. */
export const addJournalEntry = (
  services: Services,
  input: Partial<JournalEntryInput>,
): Promise<JournalEntry> =>
  services.database.write(async (sql) => {
    const localNow = getLocalNow(services.clock);
    const entry = createJournalEntry({
      date: getDatePart(localNow),
      time: getTimePart(localNow),
      ...input,
      id: services.createId(),
      createdAt: services.clock.getNow(),
    });
    assertLoggableDate(entry.date, getDatePart(localNow));
    assertValidValues(entry);
    await insertJournalEntry(sql, entry);
    return entry;
  });

/** An edited entry belongs to the user, so undoing its import no longer deletes it. */
export const updateJournalEntry = (
  services: Services,
  entry: JournalEntry,
  input: JournalEntryInput,
): Promise<void> =>
  services.database.write(async (sql) => {
    // After travel to the west, a recorded date can lie after today. The entry stays editable.
    if (input.date !== entry.date) assertLoggableDate(input.date, getLocalToday(services.clock));
    assertValidValues(input);
    await deleteJournalEntry(sql, entry.id);
    await insertJournalEntry(sql, { ...entry, ...input, importId: null });
  });

export const removeJournalEntry = (services: Services, id: string): Promise<void> =>
  services.database.write((sql) => deleteJournalEntry(sql, id));

/** Undoes an edit or a removal of `entry`. */
export const restoreJournalEntry = (services: Services, entry: JournalEntry): Promise<void> =>
  services.database.write(async (sql) => {
    await deleteJournalEntry(sql, entry.id);
    await insertJournalEntry(sql, entry);
  });
