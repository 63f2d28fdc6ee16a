import { screen } from '@testing-library/react-native';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { loadDoseHistory, loadSourceSummaries } from '../../services/sources/loadSources';
import { synchronize } from '../../services/synchronize';
import type { LocalDate, LocalDateTime } from '../../types/time';
import { toInstant, toLocalDateTime } from '../../utils/timeZone';
import type { TestServices } from '../support/createTestServices';
import { press, renderApp } from '../support/renderApp';

const HISTORY_LIMIT = 1000;

/** A card's accessible name is its title followed by its subtitle. */
export const card = (title: string) => new RegExp(`^${title}(,|$)`);

export const openPreset = (...titles: string[]) => press('Add to your routine', ...titles.map(card));

export const renderRoutineTab = async (options: Parameters<typeof renderApp>[0] = {}) => {
  const services = await renderApp(options);
  await press('Routine');
  return services;
};

const toLocalTime = (services: TestServices, instant: number) =>
  toLocalDateTime(instant, services.clock.getTimeZone());

export const listPendingTimes = (services: TestServices) =>
  services.reminderScheduler.getPending().map(({ fireAt }) => toLocalTime(services, fireAt));

export const listDueDates = async (services: TestServices, startDate: LocalDate, endDate: LocalDate) =>
  (await loadOccurrences(services, { startDate, endDate })).map(
    ({ dueDate, action }) => `${dueDate} ${action}`,
  );

/** The records of the source at `sourceIndex`, oldest first. */
export const listHistory = async (services: TestServices, sourceIndex = 0) => {
  const { source } = (await loadSourceSummaries(services))[sourceIndex];
  return (await loadDoseHistory(services, source.id, { limit: HISTORY_LIMIT })).reverse();
};

/**
 * Closes the app, and presses Done in every notification that offers it until `endTime`.
 * Returns the local times of those notifications.
 */
export const completeRemindersUntil = async (services: TestServices, endTime: LocalDateTime) => {
  screen.unmount();
  const { clock, reminderScheduler } = services;
  const endAt = toInstant(endTime, clock.getTimeZone());
  const times: LocalDateTime[] = [];
  for (;;) {
    await synchronize(services);
    const reminder = reminderScheduler.getPending().find(({ hasActions }) => hasActions);
    if (!reminder || reminder.fireAt > endAt) break;
    clock.setNow(reminder.fireAt);
    const delivered = reminderScheduler.getDelivered().filter(({ hasActions }) => hasActions);
    for (const { id, fireAt } of delivered) {
      await reminderScheduler.pressAction(id, 'done');
      times.push(toLocalTime(services, fireAt));
    }
  }
  clock.setNow(endAt);
  return times;
};

export const listNotificationTexts = (services: TestServices) => [
  ...new Set(services.reminderScheduler.getFired().map(({ title, body }) => `${title}: ${body}`)),
];

export const listDailyTimes = (dates: LocalDate[], times: string[]) =>
  dates.flatMap((date) => times.map((time) => `${date}T${time}`));
