import { toLocalDateTime } from '../../utils/timeZone';
import type { TestServices } from './createTestServices';

/** The fire times in the device's zone. `reminders` defaults to the pending ones. */
export const listReminderTimes = (
  services: TestServices,
  reminders = services.reminderScheduler.getPending(),
) => reminders.map(({ fireAt }) => toLocalDateTime(fireAt, services.clock.getTimeZone()));
