import fc from 'fast-check';
import * as samples from '../../dev/fixtures/sampleSources';
import { resolveWidgetView } from '../../domain/widgets/resolveWidgetView';
import { saveBleeding } from '../../services/cycle/bleeding';
import { deleteAllData } from '../../services/deleteAllData';
import { loadDoseOverview } from '../../services/doses/loadDoseOverview';
import { completeDose, skipDose } from '../../services/doses/recordDose';
import { addHotFlash } from '../../services/journal/hotFlashes';
import { refreshPremiumStatus } from '../../services/premium/subscription';
import { addSource } from '../../services/sources/addSource';
import { synchronize } from '../../services/synchronize';
import { updateWidgetSettings } from '../../services/widgets/updateWidgetSettings';
import { loadWidgetSettings } from '../../services/widgets/widgetSettings';
import { createFakeWatchLink } from '../fakes/widgets';
import { activatePremium } from '../support/activatePremium';
import { createTestServices } from '../support/createTestServices';
import { toBerlinInstant } from '../support/doseQueries';
import { PILL, setUpWidgets, VITAMIN } from './support/setUpWidgets';

const HEALTH_TERMS =
  /pill|pack|patch|iud|inject|testosterone|progesterone|vitamin|scar|\bpep\b|prep|dose|\bmg\b|\bIU\b|break|placebo|cycle|period|bleed|fertile|ovulat|flash|mood|pain/i;

const ALL_SOURCES = [
  PILL,
  VITAMIN,
  samples.createPatch('2027-01-05'),
  samples.createIud('2022-01-20', '2027-01-20'),
  samples.createInjection('2027-01-12', 84, '1000 mg'),
  samples.createProgesterone('2026-12-27'),
  samples.createScarCare('2027-01-05'),
  samples.createPep('2027-01-10'),
];

const getViewAt = (services, dateTime) =>
  resolveWidgetView(services.widgetHost.getTimeline(), toBerlinInstant(dateTime));

const listValues = (value) =>
  typeof value === 'object' ? Object.values(value).flatMap(listValues) : [value];

const listDotKinds = ({ snapshots }) => [...new Set(snapshots.flatMap(({ ring }) => ring.dots))].sort();

const logBleeding = async (services) => {
  await saveBleeding(
    services,
    ['2027-01-01', '2027-01-02'].map((date) => ({ date, bleeding: 'medium' })),
  );
  await synchronize(services);
};

describe('privacy', () => {
  test('the style is discreet and both surfaces are off by default', async () => {
    expect(await loadWidgetSettings(createTestServices())).toEqual({
      areWidgetsEnabled: false,
      isWatchEnabled: false,
      style: 'discreet',
    });
  });

  test('nothing of the user is published before a surface is turned on', async () => {
    const services = createTestServices();
    await addSource(services, PILL);
    await activatePremium(services);

    await synchronize(services);

    const expected = { datasetId: '', snapshots: [{ title: 'Turned off', items: [], ring: { value: '' } }] };
    expect(services.widgetHost.getTimeline()).toMatchObject(expected);
    expect(services.watchLink.getTimeline()).toMatchObject(expected);
  });

  test.each(['cycling', 'tryingToConceive', 'menopause'])(
    'a discreet timeline holds no method name or health term in the life stage %s',
    async (lifeStage) => {
      const services = await setUpWidgets({ sources: ALL_SOURCES, profile: { lifeStage } });
      await logBleeding(services);

      const values = listValues([services.widgetHost.getTimeline(), services.watchLink.getTimeline()]);

      expect(values.filter((value) => HEALTH_TERMS.test(String(value)))).toEqual([]);
    },
  );

  test.each([
    ['pack', [PILL]],
    ['cycle', []],
  ])('a discreet %s ring marks no break, bleeding or fertile day', async (_kind, sources) => {
    const services = await setUpWidgets({ sources, profile: { lifeStage: 'tryingToConceive' } });
    await logBleeding(services);

    expect(listDotKinds(services.widgetHost.getTimeline())).toEqual(['current', 'empty', 'filled']);
  });

  test('a discreet item carries the label that the user wrote for its notifications', async () => {
    const reminders = {
      isEnabled: true,
      label: 'Water the plants',
      repeatAfterMinutes: null,
      noticeDays: [],
    };
    const services = await setUpWidgets({ sources: [{ ...PILL, reminders }] });

    expect(services.widgetHost.getView().dueItem.title).toBe('Water the plants');
  });

  test('with cycle features off, no cycle day is shown', async () => {
    const services = await setUpWidgets({
      sources: [],
      style: 'detailed',
      profile: { cycleFeatures: false },
    });
    await logBleeding(services);

    const { snapshots } = services.widgetHost.getTimeline();

    expect(snapshots.filter(({ ring }) => ring.value !== '')).toEqual([]);
  });

  test('with cycle features off, a pack shows its break without a bleeding estimate', async () => {
    const services = await setUpWidgets({ style: 'detailed', profile: { cycleFeatures: false } });

    expect(listDotKinds(services.widgetHost.getTimeline())).toEqual(['current', 'empty', 'filled', 'pause']);
  });

  test('a watch whose data may be relayed stays discreet in the detailed style', async () => {
    const overrides = { watchLink: createFakeWatchLink(false) };
    const services = await setUpWidgets({ sources: [VITAMIN], style: 'detailed', overrides });

    expect(JSON.stringify(services.widgetHost.getTimeline())).toContain('Vitamin D');
    expect(JSON.stringify(services.watchLink.getTimeline())).not.toContain('Vitamin D');
  });

  test('changing the style to discreet removes the names before it resolves', async () => {
    const services = await setUpWidgets({ sources: [VITAMIN], style: 'detailed' });

    await updateWidgetSettings(services, { style: 'discreet' });

    const published = [
      services.widgetHost.getTimeline(),
      services.widgetHost.getView(),
      services.watchLink.getTimeline(),
    ];
    expect(JSON.stringify(published)).not.toContain('Vitamin D');
  });

  test('deleting all data clears every surface', async () => {
    const services = await setUpWidgets({ sources: [VITAMIN], style: 'detailed' });

    await deleteAllData(services);

    const expected = { datasetId: '', appliedActionIds: [], snapshots: [{ title: 'Turned off', items: [] }] };
    expect(services.widgetHost.getTimeline()).toMatchObject(expected);
    expect(services.watchLink.getTimeline()).toMatchObject(expected);
    expect(services.widgetHost.getView()).toMatchObject({ kind: 'notice', title: 'Turned off' });
  });
});

describe('timeline', () => {
  test.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'in %s, the items of any instant are those that Today lists as due then',
    async (timeZone) => {
      const services = await setUpWidgets({ sources: ALL_SOURCES });
      services.clock.setTimeZone(timeZone);
      await synchronize(services);
      const timeline = services.widgetHost.getTimeline();
      const instants = fc.integer({
        min: services.clock.getNow(),
        max: timeline.snapshots.at(-1).startsAt - 1,
      });

      await fc.assert(
        fc.asyncProperty(instants, async (instant) => {
          services.clock.setNow(instant);
          const expectedIds = (await loadDoseOverview(services)).upNext
            .filter(({ status }) => status === 'due')
            .map(({ id }) => id);

          expect(
            resolveWidgetView(timeline, instant).snapshot.items.map(({ occurrenceId }) => occurrenceId),
          ).toEqual(expectedIds);
        }),
        { numRuns: 40 },
      );
    },
  );

  test('it covers 28 days and is out of date after them', async () => {
    const services = await setUpWidgets();

    expect(getViewAt(services, '2027-02-08T23:59').kind).toBe('summary');
    expect(getViewAt(services, '2027-02-09T00:00')).toMatchObject({ kind: 'notice', title: 'Out of date' });
  });

  test('it is out of date from the day of a dose whose date depends on an earlier Done', async () => {
    const services = await setUpWidgets({ sources: [samples.createInjection('2027-01-12', 7)] });

    expect(getViewAt(services, '2027-01-18T23:59').kind).toBe('summary');
    expect(getViewAt(services, '2027-01-19T00:00')).toMatchObject({ kind: 'notice', title: 'Out of date' });
  });

  test('a day starts at local midnight after the change to summer time', async () => {
    const services = await setUpWidgets({
      now: '2027-03-27T09:00',
      sources: [samples.createPill('2027-03-20')],
    });

    expect(getViewAt(services, '2027-03-28T23:59').snapshot.ring.value).toBe('9');
    expect(getViewAt(services, '2027-03-29T00:00').snapshot.ring.value).toBe('10');
  });

  test('a cancelled subscription ends it with the Premium notice', async () => {
    const services = await setUpWidgets();
    services.billing.setState('cancelled');
    await refreshPremiumStatus(services);
    services.clock.setLocalTime('2027-02-01T09:00');

    await synchronize(services);

    expect(getViewAt(services, '2027-02-11T09:40').kind).toBe('summary');
    expect(getViewAt(services, '2027-02-11T09:41')).toMatchObject({ title: 'Needs Premium' });
  });

  test('a renewing subscription that the store has not confirmed is out of date, not lapsed', async () => {
    const services = await setUpWidgets();
    services.clock.setLocalTime('2027-03-01T09:00');

    await synchronize(services);

    expect(services.widgetHost.getView()).toMatchObject({ kind: 'notice', title: 'Out of date' });
  });

  test('a day with a skipped dose is not called done', async () => {
    const services = await setUpWidgets({ sources: [PILL, VITAMIN] });
    const [vitamin, pill] = (await loadDoseOverview(services)).upNext;
    await skipDose(services, vitamin.id);
    await completeDose(services, pill.id);

    await synchronize(services);

    expect(services.widgetHost.getView().snapshot).toMatchObject({
      title: 'Nothing more due',
      showsCheckmark: false,
    });
  });

  test('a long interval is scaled to 28 dots', async () => {
    const injection = { ...samples.createInjection('2026-12-01', 84), lastDoneDate: '2026-12-01' };
    const services = await setUpWidgets({ sources: [injection] });

    const { dots, value } = services.widgetHost.getView().snapshot.ring;

    expect({ value, dotCount: dots.length, currentIndex: dots.indexOf('current') }).toEqual({
      value: '43',
      dotCount: 28,
      currentIndex: 14,
    });
  });

  test('the detailed ring counts hot flashes in menopause', async () => {
    const services = await setUpWidgets({
      sources: [],
      style: 'detailed',
      profile: { lifeStage: 'menopause' },
    });
    await addHotFlash(services);

    await synchronize(services);

    expect(services.widgetHost.getView().snapshot.ring.value).toBe('1');
  });

  test('a watch gets fewer days when all of them exceed a Data Layer item', async () => {
    const sources = Array.from({ length: 12 }, (_, index) =>
      samples.createDailyMedication(`Medication ${index}`, '2027-01-12', `${10 + index}:00`),
    );
    const services = await setUpWidgets({ sources, style: 'detailed' });

    const { startsAt, title } = services.watchLink.getTimeline().snapshots.at(-1);

    expect(title).toBe('Out of date');
    expect(startsAt).toBeGreaterThan(toBerlinInstant('2027-01-19T00:00'));
    expect(startsAt).toBeLessThan(toBerlinInstant('2027-02-09T00:00'));
  });

  test('a failure of the widgets does not keep the watch from its update', async () => {
    const services = await setUpWidgets();
    services.widgetHost.storeTimeline = () => Promise.reject(new Error('The App Group is unavailable'));

    await expect(updateWidgetSettings(services, { isWatchEnabled: false })).rejects.toThrow('App Group');

    expect(services.watchLink.getTimeline().snapshots).toMatchObject([{ title: 'Turned off' }]);
  });
});
