import { CONFIRMATION_DURATION_MILLISECONDS, PICKER_DURATION_MILLISECONDS } from '../../constants/widgets';
import { applyQueuedActions } from '../../services/actions/applyQueuedActions';
import { undoDose } from '../../services/doses/recordDose';
import { refreshPremiumStatus } from '../../services/premium/subscription';
import { deleteSource } from '../../services/sources/deleteSource';
import { loadSourceSummaries } from '../../services/sources/loadSources';
import { synchronize } from '../../services/synchronize';
import { createTimelineEntries } from '../../widgets/ios/createTimelineEntries';
import { readSource } from '../native/nativeSources';
import { advanceClock } from '../support/advanceClock';
import { createIosWidget } from './support/createIosWidget';
import { getIosRuntime, HOME_FAMILIES, setUpIosWidget } from './support/setUpIosWidget';
import {
  loadDoneDates,
  loadDoseEvents,
  loadJournalEntries,
  PILL,
  setUpWidgets,
  VITAMIN,
} from './support/setUpWidgets';
import { listNodes } from './support/treeQueries';

const LOCK_FAMILIES = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];

let runtime;
beforeAll(async () => {
  runtime = await getIosRuntime();
});

const lapsePremium = async (services) => {
  services.billing.setState('lapsed');
  await refreshPremiumStatus(services);
  await synchronize(services);
};

describe('states', () => {
  const STATES = {
    'nothing set up': { options: { sources: [] }, expectedText: 'A fresh start' },
    due: { expectedText: 'Due 21:00' },
    'nothing due': { now: '2027-01-18T09:00', expectedText: 'Nothing due today' },
    'out of date': { now: '2027-02-09T00:00', expectedText: 'Out of date' },
    lapsed: { arrange: lapsePremium, expectedText: 'Needs Premium' },
  };

  test.each(Object.keys(STATES))('each family with text shows the state "%s"', async (stateName) => {
    const { options, now, arrange, expectedText } = STATES[stateName];
    const services = await setUpWidgets(options);
    await arrange?.(services);
    if (now) services.clock.setLocalTime(now);

    for (const widgetFamily of [...HOME_FAMILIES, 'accessoryRectangular', 'accessoryInline']) {
      const { texts } = await createIosWidget(runtime, services, { widgetFamily }).render();
      expect(texts).toContain(expectedText);
    }
  });

  test('the circular family shows the day number', async () => {
    const { widget } = await setUpIosWidget({ widgetFamily: 'accessoryCircular' });

    expect((await widget.render()).texts).toEqual(['17']);
  });

  test('the layout renders before the app has stored any props', () => {
    expect(runtime.render({}, { widgetFamily: 'systemSmall', timestamp: 1 }).type).toBe('ImageView');
  });

  test('a notice has no buttons', async () => {
    const { services, widget } = await setUpIosWidget();
    await lapsePremium(services);

    expect((await widget.render()).buttonLabels).toEqual([]);
  });

  test('the detailed medium widget names the item', async () => {
    const { widget } = await setUpIosWidget({ sources: [VITAMIN], style: 'detailed' });

    expect((await widget.render()).texts).toEqual(expect.arrayContaining(['Vitamin D', '08:00 · 1000 IU']));
  });

  test.each(['systemSmall', ...LOCK_FAMILIES])(
    '%s names no item in the detailed style',
    async (widgetFamily) => {
      const { widget } = await setUpIosWidget({ sources: [VITAMIN], style: 'detailed', widgetFamily });

      expect((await widget.render()).texts.join()).not.toMatch(/Vitamin|IU/);
    },
  );

  test('the next day is shown without the app running', async () => {
    const { services, widget } = await setUpIosWidget();
    await widget.press('Done');

    services.clock.setLocalTime('2027-01-13T00:00');

    expect((await widget.render()).texts).toEqual(expect.arrayContaining(['18', 'Due 21:00']));
  });
});

describe('native contract', () => {
  test('the layout uses only views that the extension can draw', async () => {
    const services = await setUpWidgets({ style: 'detailed' });
    const trees = [];
    for (const widgetFamily of [...LOCK_FAMILIES, ...HOME_FAMILIES]) {
      trees.push((await createIosWidget(runtime, services, { widgetFamily }).render()).tree);
    }
    const widget = createIosWidget(runtime, services);
    await widget.press('Mood');
    trees.push((await widget.render()).tree);

    const renderer = readSource('node_modules/expo-widgets/ios/Widgets/DynamicView.swift');
    const viewTypes = new Set(listNodes(trees).map(({ type }) => type));
    expect([...viewTypes].filter((type) => !renderer.includes(`case "${type}":`))).toEqual([]);
  });

  test('the entries hold no null or undefined, which a property list rejects', async () => {
    const services = await setUpWidgets({ sources: [PILL, VITAMIN], style: 'detailed' });
    const emptyKeys = [];

    JSON.stringify(createTimelineEntries(services.widgetHost.getTimeline()), (key, value) => {
      if (value === null || value === undefined) emptyKeys.push(key);
      return value;
    });

    expect(emptyKeys).toEqual([]);
  });

  test('Swift redraws after the confirmation and the picker have ended', () => {
    const source = readSource('modules/rondel-native/ios-shared/WidgetBridge.swift');
    const [, confirmationDelay, pickerDelay] = JSON.parse(source.match(/redrawDelays.* = (\[.*\])/)[1]);

    expect(confirmationDelay * 1000).toBeGreaterThanOrEqual(CONFIRMATION_DURATION_MILLISECONDS);
    expect(pickerDelay * 1000).toBeGreaterThanOrEqual(PICKER_DURATION_MILLISECONDS);
  });
});

describe('Done', () => {
  test.each([...HOME_FAMILIES, 'accessoryRectangular'])(
    'in %s is stored with the time of the tap',
    async (widgetFamily) => {
      const { services, widget } = await setUpIosWidget({ widgetFamily });
      const tappedAt = services.clock.getNow();

      await widget.press('Done');
      services.clock.setLocalTime('2027-01-15T10:00');
      await synchronize(services);

      expect(await loadDoseEvents(services)).toMatchObject([
        { dueDate: '2027-01-12', status: 'done', doneAt: tappedAt },
      ]);
    },
  );

  test('is confirmed at once', async () => {
    const { widget } = await setUpIosWidget();

    await widget.press('Done');

    expect((await widget.render()).texts).toEqual(['Marked as done']);
  });

  test('leads to "Done for today" without the app running', async () => {
    const { services, widget } = await setUpIosWidget();

    await widget.press('Done');
    advanceClock(services, CONFIRMATION_DURATION_MILLISECONDS);

    expect((await widget.render()).texts).toContain('Done for today');
  });

  test('in a notification shows in the widget without the app running', async () => {
    const { services, widget } = await setUpIosWidget();
    services.clock.setLocalTime('2027-01-12T21:01');

    await services.reminderScheduler.pressAction(services.reminderScheduler.getDelivered()[0].id, 'done');
    advanceClock(services, CONFIRMATION_DURATION_MILLISECONDS);

    expect((await widget.render()).texts).toContain('Done for today');
  });

  test('pressed twice on one frame does not complete a second item', async () => {
    const { services, widget } = await setUpIosWidget({ sources: [PILL, VITAMIN] });
    const frame = await widget.render();

    await frame.press('Done');
    await frame.press('Done');
    await applyQueuedActions(services);

    expect(await loadDoseEvents(services)).toMatchObject([{ dueTime: '08:00' }]);
  });

  test.each([...HOME_FAMILIES, 'accessoryRectangular'])(
    'leaves no button in %s for a second tap',
    async (widgetFamily) => {
      const { widget } = await setUpIosWidget({ sources: [PILL, VITAMIN], widgetFamily });

      await widget.press('Done');

      expect((await widget.render()).buttonLabels).toEqual([]);
    },
  );

  test('says how many items follow', async () => {
    const { widget } = await setUpIosWidget({ sources: [PILL, VITAMIN] });

    expect((await widget.render()).texts).toContain('Due 08:00 · 1 more');
  });

  test('offers the next item after the confirmation', async () => {
    const { services, widget } = await setUpIosWidget({ sources: [PILL, VITAMIN] });

    await widget.press('Done');
    advanceClock(services, CONFIRMATION_DURATION_MILLISECONDS);

    expect((await widget.render()).texts).toContain('Due 21:00');
  });

  test('after midnight completes the dose of last night', async () => {
    const { services, widget } = await setUpIosWidget();
    services.clock.setLocalTime('2027-01-13T00:20');

    await widget.press('Done');
    await applyQueuedActions(services);

    expect(await loadDoneDates(services)).toEqual(['2027-01-12']);
  });

  test('on a frame from yesterday completes nothing', async () => {
    const { services, widget } = await setUpIosWidget();
    const frame = await widget.render();
    services.clock.setLocalTime('2027-01-13T12:00');

    await frame.press('Done');
    await applyQueuedActions(services);

    expect(await loadDoneDates(services)).toEqual([]);
  });

  test('is offered again after Undo in the app', async () => {
    const { services, widget } = await setUpIosWidget();
    await widget.press('Done');
    await synchronize(services);

    await undoDose(services, (await loadDoseEvents(services))[0].id);
    await synchronize(services);

    expect((await widget.render()).buttonLabels).toContain('Done');
  });

  test('tapped before a lapse is applied after it', async () => {
    const { services, widget } = await setUpIosWidget();
    await widget.press('Done');

    await lapsePremium(services);

    expect(await loadDoneDates(services)).toEqual(['2027-01-12']);
  });

  test('for a method that was deleted since does not block a later tap', async () => {
    const { services, widget } = await setUpIosWidget();
    await widget.press('Done');
    advanceClock(services, CONFIRMATION_DURATION_MILLISECONDS);
    await widget.press('Check in', 'Good');

    await deleteSource(services, (await loadSourceSummaries(services))[0].source.id);
    await applyQueuedActions(services);

    expect(await loadJournalEntries(services)).toMatchObject([{ mood: 4 }]);
    expect(await services.actionQueue.list()).toEqual([]);
  });
});
