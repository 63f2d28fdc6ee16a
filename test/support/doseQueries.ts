import { applyQueuedActions } from '../../services/actions/applyQueuedActions';
import { loadDoseOverview } from '../../services/doses/loadDoseOverview';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { completeDose } from '../../services/doses/recordDose';
import { syncReminders } from '../../services/reminders/syncReminders';
import { addSource } from '../../services/sources/addSource';
import { loadSourceSummary } from '../../services/sources/loadSources';
import type { Reminder } from '../../types/reminder';
import type { SourceInput } from '../../types/source';
import { toInstant, toLocalDateTime } from '../../utils/timeZone';
import { createTestServices, type TestServices } from './createTestServices';

export const toBerlinInstant = (dateTime: string) => toInstant(dateTime, 'Europe/Berlin');

/** A phone in Berlin at `now`, with one source, and queries about that source. */
export const setUpSource = async (now: string, input: SourceInput) => {
  const services = createTestServices({ now });
  const sourceId = await addSource(services, input);
  const listBetween = (startDate: string, endDate = startDate) =>
    loadOccurrences(services, { startDate, endDate }, sourceId);
  const getOccurrence = async (date: string) => (await listBetween(date))[0];
  const getSummary = async () => (await loadSourceSummary(services, sourceId))!;
  return {
    services,
    sourceId,
    listBetween,
    getOccurrence,
    getSummary,
    listDatesBetween: async (startDate: string, endDate: string) =>
      (await listBetween(startDate, endDate)).map(({ date }) => date),
    getNextDate: async () => (await getSummary()).nextOccurrence?.dueDate,
    getOverview: () => loadDoseOverview(services),
    /** Moves the clock, taps Done on the first open item of Today, and returns its id. */
    completeAt: async (dateTime: string) => {
      services.clock.setLocalTime(dateTime);
      const { id } = (await loadDoseOverview(services)).upNext.find(({ status }) => status === 'due')!;
      await completeDose(services, id);
      return id;
    },
  };
};

/** The reminder steps of a synchronization, without the error handling. */
export const syncPending = async (services: TestServices) => {
  await applyQueuedActions(services);
  await syncReminders(services);
  return services.reminderScheduler.getPending();
};

export const formatFireTimes = (reminders: Reminder[], timeZone = 'Europe/Berlin') =>
  reminders.map(({ fireAt }) => toLocalDateTime(fireAt, timeZone));

/** The pending times of the reminders that belong to a source, in Berlin. */
export const syncFireTimes = async (services: TestServices) =>
  formatFireTimes((await syncPending(services)).filter(({ sourceId }) => sourceId !== null));
