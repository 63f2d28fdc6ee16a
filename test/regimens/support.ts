import { screen } from '@testing-library/react-native';
import { addPresetSource, type PresetSample } from '../../dev/fixtures/addPresetSource';
import { completeDose } from '../../services/doses/recordDose';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { loadDoseHistory, loadSourceSummaries } from '../../services/sources/loadSources';
import { synchronize } from '../../services/synchronize';
import type { LocalDate, LocalDateTime } from '../../types/time';
import { addLocalDays, getDatePart } from '../../utils/localDate';
import { toInstant, toLocalDateTime } from '../../utils/timeZone';
import type { TestServices } from '../support/createTestServices';
import { press, renderApp } from '../support/renderApp';

const HISTORY_LIMIT = 1000;

/** A card's accessible name is its title followed by its subtitle. */
export const getCardPattern = (title: string) => new RegExp(`^${title}(,|$)`);

export const openPreset = (...titles: string[]) =>
  press('Add to your routine', ...titles.map(getCardPattern));

export const renderRoutineTab = async (options: Parameters<typeof renderApp>[0] = {}) => {
  const services = await renderApp(options);
  await press('Routine');
  return services;
};

/** Adds `sample` on the morning of 2027-01-12, completes its doses until `now`, and opens its detail screen. */
export const renderSourceDetail = async (name: string, sample: PresetSample, now = '2027-01-12T07:00') => {
  const arrange = async (services: TestServices) => {
    await addPresetSource(services, sample);
    services.clock.setLocalTime(now);
    const range = { startDate: '2027-01-12', endDate: addLocalDays(getDatePart(now), -1) };
    const occurrences = range.endDate < range.startDate ? [] : await loadOccurrences(services, range);
    for (const { id, dueAt } of occurrences) await completeDose(services, id, { doneAt: dueAt });
  };
  const services = await renderRoutineTab({ now: '2027-01-12T07:00', arrange });
  await press(getCardPattern(name));
  return services;
};

export const renderMedication = (dose: string, laterTime?: string) =>
  renderSourceDetail(
    'Sertraline',
    { presetId: 'medication', values: { name: 'Sertraline' }, phases: [{ rhythm: 'daily', dose }] },
    laterTime,
  );

const toLocalTime = (services: TestServices, instant: number) =>
  toLocalDateTime(instant, services.clock.getTimeZone());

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
 * Closes the app, and presses Done in every notification that offers it until `endTime`. As on iOS, the app runs
 * only when a notification asks for that or none is left. Returns the local times of the completed notifications.
 */
export const completeRemindersUntil = async (services: TestServices, endTime: LocalDateTime) => {
  screen.unmount();
  const { clock, reminderScheduler } = services;
  const endAt = toInstant(endTime, clock.getTimeZone());
  const times: LocalDateTime[] = [];
  await synchronize(services);
  for (;;) {
    const [reminder] = reminderScheduler.getPending();
    if (!reminder || reminder.fireAt > endAt) break;
    clock.setNow(reminder.fireAt);
    for (const { id, fireAt } of reminderScheduler.getDelivered().filter(({ hasActions }) => hasActions)) {
      await reminderScheduler.pressAction(id, 'done');
      times.push(toLocalTime(services, fireAt));
    }
    if (reminder.kind === 'keepAlive' || reminderScheduler.getPending().length === 0)
      await synchronize(services);
  }
  clock.setNow(endAt);
  await synchronize(services);
  return times;
};

export const listNotificationTexts = (services: TestServices) => [
  ...new Set(
    services.reminderScheduler
      .getFired()
      .filter(({ hasActions }) => hasActions)
      .map(({ title, body }) => `${title}: ${body}`),
  ),
];

export const listDailyTimes = (dates: LocalDate[], times: string[]) =>
  dates.flatMap((date) => times.map((time) => `${date}T${time}`));
