import type {
  NotificationPermission,
  QueuedAction,
  Reminder,
  ReminderPayload,
  ReminderPlan,
  SchedulerStatus,
} from '../reminder';
import type { Unsubscribe } from './core';

export type ActionLabels = { done: string; snooze: string; channelName: string; silentChannelName: string };

export interface ReminderScheduler {
  /** The most reminders that may be pending: 64 on iOS, 400 on Android. */
  readonly capacity: number;
  /** Registers the channels and the Done and Snooze actions. Called before `schedule`, and when a label changes. */
  configure(labels: ActionLabels): Promise<void>;
  /** Replaces a pending reminder with the same id. Without permission, it schedules nothing. */
  schedule(reminder: Reminder): Promise<'scheduled' | 'denied'>;
  cancel(id: string): Promise<void>;
  cancelForSource(sourceId: string): Promise<void>;
  listPending(): Promise<{ id: string }[]>;
  /** Lists the notifications that are still shown. */
  listDelivered(): Promise<{ id: string }[]>;
  dismiss(id: string): Promise<void>;
  /** Stores the plan from which native code refills the pending list. Null deletes it. Absent on Android. */
  saveRefillPlan?(plan: ReminderPlan | null): Promise<void>;
  getStatus(): Promise<SchedulerStatus>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(page: 'notifications' | 'exactAlarms'): Promise<void>;
  /** Reports taps on a notification's body. The tap that launched the app goes to the first subscriber, once. */
  subscribeToTaps(listener: (payload: ReminderPayload) => void): Unsubscribe;
}

/** `content` should be a QueuedAction, but native code wrote it, so the reader validates it. */
export type QueueEntry = { entryId: string; content: unknown };

/** Durable: an entry survives the end of the process until it is acknowledged. */
export interface ActionQueue {
  append(action: QueuedAction): Promise<void>;
  list(): Promise<QueueEntry[]>;
  acknowledge(entryIds: string[]): Promise<void>;
  /** Reports entries that arrive while the app runs. */
  subscribe(listener: () => void): Unsubscribe;
}

export type ReminderDependencies = { reminderScheduler: ReminderScheduler; actionQueue: ActionQueue };
