import { CONFIRMATION_DURATION_MILLISECONDS, PICKER_DURATION_MILLISECONDS } from '../../constants/widgets';
import { refreshPremiumStatus } from '../../services/premium/subscription';
import { ANDROID_WIDGET_NAMES } from '../../widgets/widgetNames';
import { system } from '../native/mockAndroidLibraries';
import { setUpAndroidPhone } from '../native/setUpAndroidPhone';
import { loadDoneDates, loadDoseEvents, loadJournalEntries, PILL, VITAMIN } from './support/setUpWidgets';
import { listNodes, listTexts } from './support/treeQueries';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getTree = (widgetName) => system.widgetTrees.get(widgetName).light;

const listButtons = (widgetName) =>
  listNodes(getTree(widgetName)).filter(({ props }) => props.clickAction === 'PRESS');

const getButton = (widgetName, label) =>
  listButtons(widgetName).find(({ props }) => props.accessibilityLabel === label).props;

const advanceTime = (services, milliseconds) => {
  services.clock.setNow(services.clock.getNow() + milliseconds);
  return jest.advanceTimersByTimeAsync(milliseconds);
};

/** Starts the library's headless task, and returns when it has finished or waits for a timer. */
const startTask = (data) => {
  void system.headlessTasks.get('RNWidgetBackgroundTask')(data);
  return jest.advanceTimersByTimeAsync(0);
};

const updateWidgets = () => startTask({ widgetAction: 'WIDGET_UPDATE' });

const sendClick = ({ clickAction, clickActionData }, tappedAt) =>
  startTask({
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData: JSON.stringify({ ...clickActionData, tappedAt }),
  });

describe.each(ANDROID_WIDGET_NAMES)('%s', (widgetName) => {
  const listWidgetTexts = () => listTexts(getTree(widgetName));
  const press = async (services, ...labels) => {
    for (const label of labels) await sendClick(getButton(widgetName, label), services.clock.getNow());
  };

  test.each([
    ['nothing set up', { sources: [] }, '2027-01-12T10:00', 'A fresh start'],
    ['the next day', {}, '2027-01-13T10:00', '18'],
    ['nothing due', {}, '2027-01-18T10:00', 'Nothing due today'],
    ['out of date', {}, '2027-03-01T10:00', 'Out of date'],
  ])('the periodic update draws %s', async (_state, options, now, expectedText) => {
    const services = await setUpAndroidPhone(options);
    services.clock.setLocalTime(now);

    await updateWidgets();

    expect(listWidgetTexts()).toContain(expectedText);
  });

  test('a lapse replaces the buttons with a notice', async () => {
    const services = await setUpAndroidPhone();
    services.billing.setState('lapsed');
    await refreshPremiumStatus(services);

    await updateWidgets();

    expect(listWidgetTexts()).toContain('Needs Premium');
    expect(listButtons(widgetName)).toEqual([]);
  });

  test('Done is confirmed at once, and then reads "Done for today"', async () => {
    const services = await setUpAndroidPhone();

    await press(services, 'Done');
    expect(listWidgetTexts()).toEqual(['Marked as done']);
    await advanceTime(services, CONFIRMATION_DURATION_MILLISECONDS);

    expect(listWidgetTexts()).toContain('Done for today');
    expect(await loadDoneDates(services)).toEqual(['2027-01-12']);
  });

  test('each mood and pain button stores its level', async () => {
    const services = await setUpAndroidPhone({ sources: [], style: 'detailed' });
    const painLevels = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
    const presses = [
      ...['Awful', 'Low', 'Okay', 'Good', 'Great'].map((name) => ['Mood', name]),
      ...painLevels.map((level) => ['Pain', `${level} of 10`]),
    ];

    for (const labels of presses) {
      await press(services, ...labels);
      await advanceTime(services, CONFIRMATION_DURATION_MILLISECONDS);
    }

    const entries = (await loadJournalEntries(services)).sort(
      (first, second) => first.createdAt - second.createdAt,
    );
    expect(entries.map(({ mood, pain }) => mood ?? pain)).toEqual([1, 2, 3, 4, 5, ...painLevels]);
  });

  test('a level is confirmed at once', async () => {
    const services = await setUpAndroidPhone();

    await press(services, 'Check in', 'Good');

    expect(listWidgetTexts()).toEqual(['Saved', 'Good']);
  });

  test('Close returns to the summary', async () => {
    const services = await setUpAndroidPhone();

    await press(services, 'Level', 'Close');

    expect(listWidgetTexts()).toContain('Done');
  });
});

test('the small widget names no item in the detailed style, and the medium one does', async () => {
  await setUpAndroidPhone({ sources: [VITAMIN], style: 'detailed' });

  expect(listTexts(getTree('RondelSmall'))).not.toContain('Vitamin D');
  expect(listTexts(getTree('RondelMedium'))).toContain('Vitamin D');
});

test('the dark tree has the same text in other colors', async () => {
  await setUpAndroidPhone();

  const { light, dark } = system.widgetTrees.get('RondelMedium');

  expect(listTexts(dark)).toEqual(listTexts(light));
  expect(dark).not.toEqual(light);
});

test('Done cancels the pending reminder of its dose', async () => {
  const services = await setUpAndroidPhone();
  const button = getButton('RondelSmall', 'Done');
  const listReminderIds = () =>
    [...system.pendingRequests.keys()].filter((id) => id.includes(button.clickActionData.occurrenceId));
  expect(listReminderIds()).toHaveLength(1);

  await sendClick(button, services.clock.getNow());

  expect(listReminderIds()).toEqual([]);
});

test('a double tap on Done completes one of two items', async () => {
  const services = await setUpAndroidPhone({ sources: [PILL, VITAMIN] });
  const button = getButton('RondelSmall', 'Done');

  await Promise.all([0, 150].map((delay) => sendClick(button, services.clock.getNow() + delay)));

  expect(await loadDoseEvents(services)).toMatchObject([{ dueTime: '08:00' }]);
  expect(listButtons('RondelSmall')).toEqual([]);
});

test('a double tap on a mood stores one entry', async () => {
  const services = await setUpAndroidPhone();
  await sendClick(getButton('RondelSmall', 'Check in'), services.clock.getNow());
  const button = getButton('RondelSmall', 'Low');

  await Promise.all([0, 150].map((delay) => sendClick(button, services.clock.getNow() + delay)));

  expect(await loadJournalEntries(services)).toHaveLength(1);
});

test('a task that starts late records the time of the tap and still confirms it', async () => {
  const services = await setUpAndroidPhone();
  const tappedAt = services.clock.getNow();
  services.clock.setLocalTime('2027-01-12T09:50');

  await sendClick(getButton('RondelSmall', 'Done'), tappedAt);

  expect(await loadDoseEvents(services)).toMatchObject([{ doneAt: tappedAt }]);
  expect(listTexts(getTree('RondelSmall'))).toEqual(['Marked as done']);
});

test('Done on a widget from yesterday completes no day', async () => {
  const services = await setUpAndroidPhone();
  services.clock.setLocalTime('2027-01-13T12:00');

  await sendClick(getButton('RondelSmall', 'Done'), services.clock.getNow());

  expect(await loadDoneDates(services)).toEqual([]);
});

test('an unused picker closes by itself', async () => {
  const services = await setUpAndroidPhone();

  await sendClick(getButton('RondelSmall', 'Level'), services.clock.getNow());
  await advanceTime(services, PICKER_DURATION_MILLISECONDS);

  expect(listTexts(getTree('RondelSmall'))).toContain('Done');
});

test('a tap that cannot be queued is not confirmed', async () => {
  const services = await setUpAndroidPhone();
  jest.spyOn(services.actionQueue, 'append').mockRejectedValue(new Error('ENOSPC'));

  await sendClick(getButton('RondelSmall', 'Done'), services.clock.getNow());
  await updateWidgets();

  expect(listTexts(getTree('RondelSmall'))).toContain('Done');
});

test('an unreadable database replaces the view with a notice', async () => {
  const services = await setUpAndroidPhone();
  jest.spyOn(services.database, 'read').mockRejectedValue(new Error('SQLITE_NOTADB'));

  await updateWidgets();

  expect(listTexts(getTree('RondelSmall'))).toContain('Out of date');
});

test('a tap beside the buttons opens the app without a deep link', async () => {
  await setUpAndroidPhone();

  const clickActions = listNodes(getTree('RondelMedium')).flatMap(({ props }) => props.clickAction ?? []);

  expect([...new Set(clickActions)]).toEqual(['OPEN_APP', 'PRESS']);
});
