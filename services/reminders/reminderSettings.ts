import { readReminderSettings, updateReminderSettings } from '../../database/reminderSettings';
import { isIntegerInRange } from '../../domain/schedule/validatePhases';
import type { NotificationStyle, ReminderSettings } from '../../types/reminder';
import type { Services } from '../createServices';
import { snoozeMovedDoses } from './snoozeMovedDoses';

const MAX_SNOOZE_MINUTES = 240;

export const loadReminderSettings = ({ database }: Services): Promise<ReminderSettings> =>
  database.read(readReminderSettings);

export const updateNotificationStyle = async (
  { database }: Services,
  changes: Partial<NotificationStyle>,
): Promise<void> => {
  const { snoozeMinutes } = changes;
  if (snoozeMinutes !== undefined && !isIntegerInRange(snoozeMinutes, 1, MAX_SNOOZE_MINUTES)) {
    throw new RangeError(`snoozeMinutes=${snoozeMinutes} is outside 1 to ${MAX_SNOOZE_MINUTES}`);
  }
  await database.write((sql) => updateReminderSettings(sql, changes));
};

/** "Use 21:00 here": doses keep their times of day, now in the device's zone. */
export const adoptDeviceTimeZone = ({ database, clock }: Services): Promise<void> =>
  database.write((sql) =>
    snoozeMovedDoses(sql, { clock }, () =>
      updateReminderSettings(sql, { timeZone: clock.getTimeZone(), declinedTimeZone: null }),
    ),
  );

/** "Keep Berlin time": the question returns in another zone, or on the next trip. */
export const keepReminderTimeZone = ({ database, clock }: Services): Promise<void> =>
  database.write((sql) => updateReminderSettings(sql, { declinedTimeZone: clock.getTimeZone() }));

/** Forgets the answer once the device is back in the reminder zone. */
export const forgetDeclinedTimeZone = async (services: Services): Promise<void> => {
  const { timeZone, declinedTimeZone } = await loadReminderSettings(services);
  if (declinedTimeZone === null || timeZone !== services.clock.getTimeZone()) return;
  await services.database.write((sql) => updateReminderSettings(sql, { declinedTimeZone: null }));
};
