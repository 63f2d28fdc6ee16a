import { screen } from '@testing-library/react-native';
import { createInjection, createPill } from '../../dev/fixtures/sampleSources';
import { saveAppointment } from '../../services/care/appointments';
import { saveCheckup } from '../../services/care/checkups';
import { setJournalReminderTime } from '../../services/journal/journalReminder';
import { setPin } from '../../services/lock/lockSettings';
import { listReminderTimes } from '../support/listReminderTimes';
import { getControl, press, queryControls, restartApp, runInApp, setAppTime } from '../support/renderApp';
import { renderToday } from '../support/renderToday';

const renderPill = (arrange?) =>
  renderToday([createPill('2027-01-10')], { arrange: async (services) => arrange?.(services) });

const returnToForeground = (services, change) =>
  runInApp(() => {
    change();
    services.lifecycle.setState('active');
  });

const tapNextReminder = ({ reminderScheduler }) =>
  runInApp(() => reminderScheduler.tap(reminderScheduler.getPending()[0].id));

describe('banners', () => {
  test('denied notifications link to the system settings', async () => {
    const { reminderScheduler } = await renderPill((services) =>
      services.reminderScheduler.setPermission('denied'),
    );

    await press('Open settings');

    expect(reminderScheduler.getOpenedSettings()).toEqual(['notifications']);
  });

  test('a permission granted in the system settings removes the banner and schedules the reminders', async () => {
    const services = await renderPill(({ reminderScheduler }) => reminderScheduler.setPermission('denied'));

    await returnToForeground(services, () => services.reminderScheduler.setPermission('granted'));

    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(listReminderTimes(services)).toContain('2027-01-12T21:00');
  });

  test('a permission that was never asked for can be granted from Today', async () => {
    const services = await renderPill(({ reminderScheduler }) =>
      reminderScheduler.setPermission('undetermined'),
    );

    await press('Allow notifications');

    expect(listReminderTimes(services)).toContain('2027-01-12T21:00');
  });

  test('denied exact alarms link to their own setting', async () => {
    const { reminderScheduler } = await renderPill((services) =>
      services.reminderScheduler.setExactAlarms(false),
    );

    await press('Open settings');

    expect(reminderScheduler.getOpenedSettings()).toEqual(['exactAlarms']);
  });

  test('failed scheduling is shown until a retry succeeds', async () => {
    const services = await renderPill(({ reminderScheduler }) =>
      reminderScheduler.setFailure(new Error('refused')),
    );
    expect(screen.getByText('Some reminders are not set')).toBeOnTheScreen();

    services.reminderScheduler.setFailure(null);
    await press('Try again');

    expect(screen.queryByText('Some reminders are not set')).toBeNull();
    expect(listReminderTimes(services)).toContain('2027-01-12T21:00');
  });

  test('Done on an expired notification leaves a notice and completes nothing', async () => {
    const services = await renderPill();
    await setAppTime(services, '2027-01-12T21:01');
    const [{ id }] = services.reminderScheduler.getDelivered();

    await runInApp(() => {
      services.clock.setLocalTime('2027-01-13T12:00');
      return services.reminderScheduler.pressAction(id, 'done');
    });

    expect(screen.getByText('That Done was not recorded')).toBeOnTheScreen();
    expect(getControl('Done, Pill')).toBeOnTheScreen();
    expect(getControl('Yesterday: not recorded, Pill')).toBeOnTheScreen();
  });
});

describe('time zone', () => {
  const travelToNewYork = async () => {
    const services = await renderPill();
    await returnToForeground(services, () => services.clock.setTimeZone('America/New_York'));
    return services;
  };

  test.each([
    ['Keep Berlin time (15:00 here)', '15:00'],
    ['Use 21:00 here', '21:00'],
  ])('"%s" reminds at %s local time', async (answer, expectedTime) => {
    const services = await travelToNewYork();

    await press(answer);

    expect(listReminderTimes(services)[0]).toBe(`2027-01-12T${expectedTime}`);
    expect(getControl(`Pill, ${expectedTime} · 3 of 21`)).toBeOnTheScreen();
    expect(queryControls(answer)).toEqual([]);
  });

  test('a kept zone can be changed later in the settings', async () => {
    const services = await travelToNewYork();

    await press(/^Keep Berlin/, 'Settings', /^Notifications/, 'Use New York time', 'Move reminders');

    expect(listReminderTimes(services)[0]).toBe('2027-01-12T21:00');
  });
});

test('the chosen text and sound apply to the pending reminders', async () => {
  const { reminderScheduler, i18n } = await renderPill();
  const text = i18n.t('notifications.texts.moment');

  await press('Settings', /^Notifications/, text, 'Sound');

  expect(reminderScheduler.getPending()[0]).toMatchObject({ body: text, hasSound: false });
});

describe('notification taps', () => {
  test('an appointment reminder opens the appointment', async () => {
    const input = { label: 'Endocrinology', date: '2027-02-03', time: '10:00' };
    const services = await renderToday([], { arrange: (arranged) => saveAppointment(arranged, input) });

    await tapNextReminder(services);

    expect(screen.getByText('Endocrinology')).toBeOnTheScreen();
    expect(getControl('Back')).toBeOnTheScreen();
  });

  test('a checkup reminder opens the checkups', async () => {
    const input = { type: 'skin', name: '', date: null, result: '', nextDate: '2027-06-01' };
    const services = await renderToday([], { arrange: (arranged) => saveCheckup(arranged, input) });

    await tapNextReminder(services);

    expect(screen.getByRole('heading', { name: 'Checkups' })).toBeOnTheScreen();
  });

  test('the journal reminder opens the journal', async () => {
    const services = await renderToday([], {
      arrange: (arranged) => setJournalReminderTime(arranged, '20:00'),
    });

    await tapNextReminder(services);

    expect(getControl('Journal')).toBeSelected();
  });

  test('an advance notice opens its source', async () => {
    const reminders = { isEnabled: true, label: '', repeatAfterMinutes: null, noticeDays: [14] };
    const services = await renderToday([
      { ...createInjection('2027-01-04', 84), lastDoneDate: '2027-01-04', reminders },
    ]);

    await tapNextReminder(services);

    expect(screen.getByRole('heading', { name: 'Testosterone' })).toBeOnTheScreen();
  });

  test('while the app is locked, the dose opens only after the PIN', async () => {
    const services = await restartApp(await renderPill((arranged) => setPin(arranged, '246813')));

    await tapNextReminder(services);
    expect(screen.queryByText(/Pill/)).toBeNull();
    await press(...'246813');

    expect(screen.getByText('Due: Today, 21:00')).toBeOnTheScreen();
  });
});
