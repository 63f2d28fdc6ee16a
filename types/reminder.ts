import type { Instant, TimeZone } from './time';

export type ReminderKind =
  | 'dose'
  | 'change'
  | 'followup'
  | 'repeat'
  | 'snooze'
  | 'notice'
  | 'refill'
  | 'appt'
  | 'checkup'
  | 'journal'
  | 'keepAlive';

/**
 * The system stores routes unencrypted, so they name nothing medical.
 * `today`: the id is an occurrence id or null. `item`: a source id. `event`: an appointment id.
 * `dates` opens the checkups, and `journal` the journal.
 */
export const REMINDER_ROUTES = ['today', 'item', 'event', 'dates', 'journal'] as const;
export type ReminderRoute = (typeof REMINDER_ROUTES)[number];

export type ReminderPayload = { id: string | null; route: ReminderRoute };

export type Reminder = {
  /** See utils/reminderId.ts for the format. */
  id: string;
  sourceId: string | null;
  fireAt: Instant;
  kind: ReminderKind;
  repeatIndex: number;
  title: string;
  body: string;
  hasSound: boolean;
  /** Whether it offers Done and Snooze. If so, `payload.id` is the occurrence id. */
  hasActions: boolean;
  payload: ReminderPayload;
};

/** A reminder for something other than a dose. `targetId` is the id of the appointment or the checkup. */
export type ReminderRequest = {
  kind: 'appt' | 'checkup' | 'journal';
  targetId: string | null;
  fireAt: Instant;
};

/**
 * More reminders than can be pending, so that iOS can refill the pending list without running JavaScript.
 * `selectPendingReminders` in domain/reminders defines which of them are pending.
 */
export type ReminderPlan = {
  /** In priority order. */
  reminders: Reminder[];
  /** The time of the first reminder that the list leaves out. */
  cutoffAt: Instant | null;
  /** The content of "Open the app to keep your reminders coming". Its `fireAt` is a placeholder. */
  keepAlive: Reminder;
  snoozeMinutes: number;
};

export const NEUTRAL_TEXT_IDS = ['reminder', 'moment', 'note', 'routine'] as const;
export type NeutralTextId = (typeof NEUTRAL_TEXT_IDS)[number];

export type NotificationStyle = { textId: NeutralTextId; hasSound: boolean; snoozeMinutes: number };

export type ReminderSettings = NotificationStyle & {
  /** Null until the first source is added. Reminders then follow the device. */
  timeZone: TimeZone | null;
  /** The device zone for which the user chose to keep `timeZone`. */
  declinedTimeZone: TimeZone | null;
};

export type Snooze = { occurrenceId: string; sourceId: string; fireAt: Instant };

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type SchedulerStatus = {
  permission: NotificationPermission;
  /** False when Android may deliver reminders late. Always true on iOS. */
  canScheduleExactAlarms: boolean;
};

export type ReminderStatus = SchedulerStatus & { hasSyncFailure: boolean };

/** A tap outside the app: in a notification, in a widget or on a watch. */
export type QueuedAction = { actionId: string; datasetId: string; tappedAt: Instant } & (
  { type: 'done' | 'snooze'; occurrenceId: string } | { type: 'mood' | 'pain'; value: number }
);
