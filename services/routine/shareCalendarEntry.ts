import { buildCalendarEntry } from '../../domain/presets/buildCalendarEntry';
import type { LocalDate } from '../../types/time';
import type { Services } from '../createServices';
import { runWithoutAutoLock } from '../lock/runWithoutAutoLock';

/** Offers an event on `date` to the user's calendar. Its title and its file name say nothing about health. */
export const shareCalendarEntry = async (services: Services, date: LocalDate): Promise<void> => {
  const { fileStore, clock, i18n, createId } = services;
  const entry = {
    uid: createId(),
    createdAt: clock.getNow(),
    date,
    title: i18n.t('routine.longTerm.eventTitle'),
  };
  const file = await fileStore.writeTemporaryFile('reminder.ics', buildCalendarEntry(entry));
  await runWithoutAutoLock(services, () => fileStore.shareFile(file, 'text/calendar'));
};
