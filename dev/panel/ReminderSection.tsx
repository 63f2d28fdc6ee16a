import { useState } from 'react';
import type { NotificationPermission, Reminder } from '../../types/reminder';
import { toLocalDateTime } from '../../utils/timeZone';
import { PanelSection, type SectionProps } from './PanelSection';

const LISTED_REMINDER_COUNT = 5;

const LABEL_BY_PERMISSION: Record<NotificationPermission, string> = {
  granted: 'Allowed',
  denied: 'Denied',
  undetermined: 'Not asked yet',
};

const PermissionControls = ({ services: { reminderScheduler, lifecycle } }: SectionProps) => {
  const [isFailing, setIsFailing] = useState(false);
  const openedSettingsPage = reminderScheduler.getOpenedSettings().at(-1);

  // The app reads the permissions again when it returns from the system settings.
  const changeSettings = (change: () => void) => {
    change();
    lifecycle.setState('active');
  };

  const changeFailure = (shouldFail: boolean) => {
    setIsFailing(shouldFail);
    reminderScheduler.setFailure(
      shouldFail ? new Error('Scheduling failure simulated by the preview panel') : null,
    );
  };

  return (
    <div className="row">
      <select
        aria-label="Notification permission"
        value={reminderScheduler.getPermission()}
        onChange={({ target }) =>
          changeSettings(() => reminderScheduler.setPermission(target.value as NotificationPermission))
        }
      >
        {Object.entries(LABEL_BY_PERMISSION).map(([permission, label]) => (
          <option key={permission} value={permission}>
            {label}
          </option>
        ))}
      </select>
      <label>
        <input
          type="checkbox"
          checked={reminderScheduler.canScheduleExactAlarms()}
          onChange={({ target }) => changeSettings(() => reminderScheduler.setExactAlarms(target.checked))}
        />
        Exact alarms
      </label>
      <label>
        <input type="checkbox" checked={isFailing} onChange={({ target }) => changeFailure(target.checked)} />
        Scheduling fails
      </label>
      {openedSettingsPage && <small>The app last opened the system settings for: {openedSettingsPage}</small>}
    </div>
  );
};

export const ReminderSection = ({ services }: SectionProps) => {
  const { reminderScheduler, clock, lifecycle } = services;
  const pendingReminders = reminderScheduler.getPending();

  const renderLabel = ({ fireAt, kind, body }: Reminder) => (
    <span style={{ flex: '1 1 170px' }}>
      {toLocalDateTime(fireAt, clock.getTimeZone()).replace('T', ' ')} · {kind}
      <br />
      <small>{body}</small>
    </span>
  );

  const advanceClockTo = ({ fireAt }: Reminder) => {
    clock.setNow(fireAt);
    lifecycle.setState('active');
  };

  return (
    <PanelSection title="Notifications">
      <PermissionControls services={services} />
      {reminderScheduler
        .getDelivered()
        .slice(-LISTED_REMINDER_COUNT)
        .map((reminder) => (
          <div
            key={reminder.id}
            role="group"
            aria-label="Shown notification"
            className="row"
            style={{ fontWeight: 600 }}
          >
            {renderLabel(reminder)}
            <button onClick={() => reminderScheduler.tap(reminder.id)}>Tap</button>
            {reminder.hasActions && (
              <>
                <button onClick={() => reminderScheduler.pressAction(reminder.id, 'done')}>Done</button>
                <button onClick={() => reminderScheduler.pressAction(reminder.id, 'snooze')}>Snooze</button>
              </>
            )}
          </div>
        ))}
      <div className="row">
        {pendingReminders.length} pending. Fire moves the clock to the reminder’s time.
      </div>
      {pendingReminders.slice(0, LISTED_REMINDER_COUNT).map((reminder) => (
        <div key={reminder.id} role="group" aria-label="Pending notification" className="row">
          {renderLabel(reminder)}
          <button onClick={() => advanceClockTo(reminder)}>Fire</button>
        </div>
      ))}
    </PanelSection>
  );
};
