import { insertAppliedAction } from '../../database/appliedActions';
import { readReversalTime } from '../../database/doseReversals';
import { insertJournalEntry } from '../../database/journalEntries';
import { readDatasetId } from '../../database/reminderSettings';
import { readSource } from '../../database/sources';
import { writeStaleDoneNotice } from '../../database/staleDoneNotices';
import { createJournalEntry } from '../../domain/journal/createJournalEntry';
import { createScheduleContext } from '../../domain/schedule/context';
import type { QueuedAction } from '../../types/reminder';
import type { ScheduleContext } from '../../types/schedule';
import type { SqlExecutor } from '../../types/sql';
import { getDatePart, getTimePart, isLocalDate } from '../../utils/localDate';
import { parseOccurrenceId } from '../../utils/occurrenceId';
import { toLocalDateTime } from '../../utils/timeZone';
import type { Services } from '../createServices';
import { readIsCurrent } from '../doses/readCurrentOccurrences';
import { readOccurrence, writeWithContext } from '../doses/readOccurrences';
import { completeOccurrence } from '../doses/recordDose';
import { snoozeOccurrence } from '../reminders/snoozeDose';

/** `context` is that of the tap. Done completes only what was one of today's items then. */
const applyDone = async (sql: SqlExecutor, occurrenceId: string, context: ScheduleContext): Promise<void> => {
  const { sourceId, key } = parseOccurrenceId(occurrenceId);
  const occurrence = await readOccurrence(sql, occurrenceId, context);
  const lastChangeAt = occurrence?.event?.updatedAt ?? (await readReversalTime(sql, occurrenceId));
  if (occurrence?.status === 'done' || context.now < (lastChangeAt ?? 0)) return;

  if (occurrence && (await readIsCurrent(sql, occurrence, context))) {
    await completeOccurrence(sql, occurrence, { doneAt: context.now }, context);
  } else if (await readSource(sql, sourceId)) {
    const dueDate = occurrence?.dueDate ?? (isLocalDate(key) ? key : context.today);
    await writeStaleDoneNotice(sql, { id: occurrenceId, sourceId, dueDate, tappedAt: context.now });
  }
};

/** Applies `action` as of its tap, once. An action for other data, from before a restore or a deletion, is discarded. */
export const applyAction = (services: Services, action: QueuedAction): Promise<void> =>
  writeWithContext(services, async (sql, { now, timeZone }) => {
    if (action.datasetId !== (await readDatasetId(sql))) return;
    if (!(await insertAppliedAction(sql, action.actionId, now))) return;
    // A watch's clock can be ahead of the phone's.
    const context = createScheduleContext(Math.min(action.tappedAt, now), timeZone);

    switch (action.type) {
      case 'done':
        return applyDone(sql, action.occurrenceId, context);
      case 'snooze': {
        const occurrence = await readOccurrence(sql, action.occurrenceId, context);
        return occurrence ? snoozeOccurrence(sql, occurrence, context.now) : undefined;
      }
      case 'mood':
      case 'pain': {
        const dateTime = toLocalDateTime(context.now, services.clock.getTimeZone());
        const values = {
          date: getDatePart(dateTime),
          time: getTimePart(dateTime),
          [action.type]: action.value,
        };
        return insertJournalEntry(
          sql,
          createJournalEntry({ id: services.createId(), createdAt: context.now, ...values }),
        );
      }
    }
  });
