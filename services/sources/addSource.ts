import { insertDoseEvents } from '../../database/doseEvents';
import { updateReminderSettings } from '../../database/reminderSettings';
import { listSources, writeSource } from '../../database/sources';
import { getSourceStatus } from '../../domain/schedule/phases';
import { createSource } from '../../domain/sources/createSource';
import type { Clock } from '../../types/dependencies/core';
import type { SourceInput } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';
import type { Services } from '../createServices';
import { readScheduleContext } from '../doses/readOccurrences';

/** While no source is in use, no dose depends on the reminder zone, so it follows the device. */
const adoptTimeZoneIfUnused = async (sql: SqlExecutor, clock: Clock): Promise<void> => {
  const { localNow } = await readScheduleContext(sql, clock);
  const statuses = (await listSources(sql)).map((source) => getSourceStatus(source, localNow));
  if (statuses.every((status) => status === 'stopped' || status === 'finished')) {
    await updateReminderSettings(sql, { timeZone: clock.getTimeZone(), declinedTimeZone: null });
  }
};

/** Returns the id of the new source. */
export const addSource = ({ database, clock, createId }: Services, input: SourceInput): Promise<string> =>
  database.write(async (sql) => {
    await adoptTimeZoneIfUnused(sql, clock);
    const { source, events } = createSource(input, await readScheduleContext(sql, clock), createId);
    await writeSource(sql, source);
    await insertDoseEvents(sql, events);
    return source.id;
  });
