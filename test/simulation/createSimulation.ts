import { loadDoseOverview } from '../../services/doses/loadDoseOverview';
import { addOnDemandDay, startOnDemandDose } from '../../services/doses/onDemand';
import { completeDose, skipDose, undoDose } from '../../services/doses/recordDose';
import { adoptDeviceTimeZone, keepReminderTimeZone } from '../../services/reminders/reminderSettings';
import { addSource } from '../../services/sources/addSource';
import { deleteSource } from '../../services/sources/deleteSource';
import { pauseSource, restartPack } from '../../services/sources/pauseSource';
import { updateSource } from '../../services/sources/updateSource';
import { createTestServices, restartServices } from '../support/createTestServices';
import { syncPending } from '../support/doseQueries';
import {
  getAnchorDay,
  getDayAt,
  getMinuteAt,
  HOUR,
  isPausedAt,
  listExpectedReminders,
  listOpenDoses,
  MINUTE,
  toDate,
  type Dose,
  type Model,
} from './oracle';
import { REGIMENS, type Regimen } from './regimens';

export const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'];
const SOURCE_COUNT = 5;
const SNOOZE_DELAY = 15 * MINUTE;

type SimulatedSource = { regimen: Regimen; model: Model };

/** The minimal standard generator of Park and Miller. */
const createRandom = (seed: number) => {
  let state = seed;
  const getFraction = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const getInteger = (count: number) => Math.floor(getFraction() * count);
  return {
    getInteger,
    hasChance: (chance: number) => getFraction() < chance,
    pick: <Item>(items: Item[]) => items[getInteger(items.length)],
  };
};

/** A user who acts at random. Each action is applied to the engine and to the oracle, and each step compares them. */
export const createSimulation = (homeZone: string, seed: number) => {
  const { getInteger, hasChance, pick } = createRandom(seed);
  let services = createTestServices({ now: '2027-01-04T09:41', timeZone: homeZone });
  const { clock, reminderScheduler: scheduler } = services;
  const sources: SimulatedSource[] = [];
  const addedRegimens = new Set<string>();
  const movedKeys = new Set<string>();
  let zone = homeZone;
  let firedCount = 0;
  let addedCount = seed;
  let lastZoneChangeAt = 0;

  const getToday = () => getDayAt(clock.getNow(), zone);
  const listDoses = (today = getToday()) => sources.flatMap(({ model }) => listOpenDoses(model, today, zone));
  const listReminders = (endAt: number) =>
    listDoses()
      .flatMap((dose) => listExpectedReminders(dose, zone))
      .filter(({ fireAt }) => fireAt > clock.getNow() && fireAt <= endAt);
  const describeItem = (sourceId: string | null, ...parts: string[]) =>
    [sources.find(({ model }) => model.id === sourceId)?.regimen.name, ...parts].join(' ');

  /** The snooze of a moved dose has the id of its old reminder, so the pending one can be of either kind. */
  const describeReminder = (sourceId: string | null, kind: string, fireAt: number) =>
    describeItem(
      sourceId,
      movedKeys.has(`${sourceId} ${fireAt}`) ? 'moved' : kind,
      getMinuteAt(fireAt, zone),
    );

  const recordDose = ({ model, key, day, dueAt }: Dose, status: 'done' | 'skipped') => {
    model.recordedDueTimes.set(key, dueAt);
    if (model.rolling)
      model.rolling.dueDay = (status === 'done' ? getToday() : day) + model.rolling.intervalDays;
  };

  const advanceTo = (instant: number) => {
    const expected = listReminders(instant).map(({ dose, kind, fireAt }) =>
      describeReminder(dose.model.id, kind, fireAt),
    );
    clock.setNow(instant);
    const fired = scheduler.getFired().slice(firedCount);
    firedCount += fired.length;
    const actual = fired
      .filter(({ kind }) => kind !== 'keepAlive')
      .map(({ sourceId, kind, fireAt }) => describeReminder(sourceId, kind, fireAt));
    expect(actual.sort()).toEqual(expected.sort());
    return fired;
  };

  /** Taps Done or Snooze in one notification before `endAt`, while the app stays closed. */
  const pressNotificationAction = async (endAt: number) => {
    const reminder = pick(
      listReminders(endAt - HOUR).filter(
        ({ kind, dose, fireAt }) => kind !== 'notice' && fireAt + HOUR < dose.expiresAt,
      ),
    );
    if (!reminder) return;
    const { dose, fireAt } = reminder;
    const { id } = advanceTo(fireAt + MINUTE).find(
      (fired) => fired.sourceId === dose.model.id && fired.fireAt === fireAt,
    )!;
    const type = hasChance(0.8) ? 'done' : 'snooze';
    await scheduler.pressAction(id, type);
    if (type === 'done') recordDose(dose, 'done');
    else dose.model.snoozes.push({ key: dose.key, fireAt: clock.getNow() + SNOOZE_DELAY });
  };

  const checkAndRecordTodaysItems = async () => {
    const today = getToday();
    const [now, deviceZone] = [clock.getNow(), clock.getTimeZone()];
    const isOffered = ({ dueAt }: Dose) =>
      getDayAt(dueAt, deviceZone) <= getDayAt(now, deviceZone) || dueAt - now <= 6 * HOUR;
    const doses = listDoses().filter((dose) => dose.day <= today && now < dose.expiresAt && isOffered(dose));
    const items = (await loadDoseOverview(services)).upNext.filter(({ status }) => status === 'due');
    const itemNames = items.map(({ sourceId, dueDate, dueTime }) => describeItem(sourceId, dueDate, dueTime));
    const doseNames = doses.map(({ model, day, time }) => describeItem(model.id, toDate(day), time));
    expect([...itemNames].sort()).toEqual([...doseNames].sort());

    for (const [index, dose] of doses.entries()) {
      if (hasChance(0.5)) continue;
      const { id } = items[itemNames.indexOf(doseNames[index])];
      const status = hasChance(0.9) ? 'done' : 'skipped';
      await (status === 'done' ? completeDose(services, id) : skipDose(services, id));
      if (hasChance(0.1)) await undoDose(services, id);
      else recordDose(dose, status);
    }
  };

  const addNextRegimen = async () => {
    const regimen = REGIMENS[(addedCount += 1) % REGIMENS.length];
    const today = getToday();
    const anchorDay = today + getInteger(3);
    const times = pick(regimen.timeChoices);
    const model: Model = {
      id: await addSource(services, regimen.createInput(anchorDay, times)),
      isChange: false,
      isPill: false,
      countDoses: () => 0,
      anchors: [{ fromDay: anchorDay, anchorDay }],
      times: [{ fromDay: anchorDay, times }],
      addedDay: today,
      pauses: [],
      noticeDays: [],
      recordedDueTimes: new Map(),
      snoozes: [],
      ...regimen.createRule(anchorDay),
    };
    sources.push({ regimen, model });
    addedRegimens.add(regimen.name);
  };

  const startCourse = async ({ regimen, model }: SimulatedSource) => {
    const now = clock.getNow();
    await startOnDemandDose(services, model.id);
    const addsDay = regimen.name === '2-1-1' && hasChance(0.5);
    if (addsDay) await addOnDemandDay(services, model.id);
    const length = regimen.name === '2-1-1' ? 2 + Number(addsDay) : 0;
    model.onDemandTimes = Array.from({ length }, (_, index) => now + (index + 1) * 24 * HOUR);
  };

  /** A dose that `move` puts into the past is reminded at its old time, unless a later one is due by then. */
  const moveDoses = (move: () => void) => {
    const upcoming = listDoses().filter(({ dueAt }) => dueAt > clock.getNow());
    move();
    for (const { model, key, dueAt: fireAt } of upcoming) {
      const latest = listOpenDoses(model, getToday(), zone).findLast(({ dueAt }) => dueAt <= fireAt);
      if (latest?.key !== key || latest.dueAt > clock.getNow()) continue;
      model.snoozes.push({ key, fireAt });
      movedKeys.add(`${model.id} ${fireAt}`);
    }
  };

  const editSource = async ({ regimen, model }: SimulatedSource) => {
    const today = getToday();
    const operation = pick(regimen.operations);
    const isPaused = isPausedAt(model, today, '23:59');
    const startPack = (day: number) => {
      model.anchors = [
        ...model.anchors.filter(({ fromDay }) => fromDay <= today),
        { fromDay: day, anchorDay: day },
      ];
    };
    if (operation === 'editTime') {
      const times = pick(regimen.timeChoices);
      const { schedule } = regimen.createInput(getAnchorDay(model, today), times).phases[0];
      await updateSource(services, model.id, { change: { dose: `${getInteger(3)} mg`, schedule } });
      moveDoses(() => model.times.push({ fromDay: today, times }));
    } else if (operation === 'pause' && !isPaused) {
      const untilDay = today + 1 + getInteger(9);
      await pauseSource(services, model.id, { restartDate: toDate(untilDay) });
      model.pauses.push({ from: getMinuteAt(clock.getNow(), zone), untilDay });
      if (regimen.createInput(today, []).purpose === 'contraception') startPack(untilDay);
    } else if (operation === 'restartPack' && !isPaused) {
      const day = today + 1 + getInteger(4);
      await restartPack(services, model.id, toDate(day));
      startPack(day);
    }
  };

  const travel = async () => {
    clock.setTimeZone(pick(ZONES));
    if (hasChance(0.5)) return keepReminderTimeZone(services);
    await adoptDeviceTimeZone(services);
    moveDoses(() => (zone = clock.getTimeZone()));
    lastZoneChangeAt = clock.getNow();
  };

  const changeRoutine = async () => {
    if (sources.length === SOURCE_COUNT && hasChance(0.12))
      await deleteSource(services, sources.shift()!.model.id);
    while (sources.length < SOURCE_COUNT) await addNextRegimen();
    const source = pick(sources);
    if (source.model.onDemandTimes) await startCourse(source);
    else if (source.model.anchors[0].fromDay < getToday() && hasChance(0.6)) await editSource(source);
    else if (hasChance(0.08)) await travel();
  };

  const openApp = async () => {
    if (hasChance(0.05)) services = await restartServices(services);
    if ((await services.actionQueue.list()).length > 0) await syncPending(services);
    await checkAndRecordTodaysItems();
    // After a change of zone, the date can be one that has already been edited.
    if (clock.getNow() > lastZoneChangeAt + 48 * HOUR) await changeRoutine();
    expect((await syncPending(services)).length).toBeLessThanOrEqual(64);
  };

  return {
    runDays: async (dayCount: number) => {
      const endAt = clock.getNow() + dayCount * 24 * HOUR;
      while (clock.getNow() < endAt) {
        await openApp();
        const nextOpenAt = clock.getNow() + (2 * 60 + getInteger(88 * 60)) * MINUTE;
        if (hasChance(0.5)) await pressNotificationAction(nextOpenAt);
        advanceTo(nextOpenAt);
      }
      return { fired: scheduler.getFired(), addedRegimens };
    },
  };
};
