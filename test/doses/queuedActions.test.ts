import { readDatasetId } from '../../database/reminderSettings';
import { applyQueuedActions } from '../../services/actions/applyQueuedActions';
import { dismissStaleDoneNotice } from '../../services/doses/loadDoseOverview';
import { completeDose, skipDose, undoDose } from '../../services/doses/recordDose';
import { deleteSource } from '../../services/sources/deleteSource';
import { startServices } from '../../services/startServices';
import { waitForSynchronization } from '../support/createTestServices';
import { setUpSource, toBerlinInstant } from '../support/doseQueries';
import { createContinuousPill } from '../support/sourceInputs';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';

const setUpQueue = async () => {
  const setup = await setUpSource(`${MONDAY}T07:00`, createContinuousPill(MONDAY, '20:00'));
  const { services } = setup;
  const datasetId = await services.database.read(readDatasetId);
  const occurrenceId = (await setup.getOccurrence(MONDAY)).id;
  const appendAction = (tappedAt: string, fields: object = {}) =>
    services.actionQueue.append({
      actionId: services.createId(),
      datasetId,
      tappedAt: toBerlinInstant(tappedAt),
      type: 'done',
      occurrenceId,
      ...fields,
    });
  const applyAt = (now: string) => {
    services.clock.setLocalTime(now);
    return applyQueuedActions(services);
  };
  const listStatuses = async () => (await setup.listBetween(MONDAY, TUESDAY)).map(({ status }) => status);
  const listJournalRows = () =>
    services.database.read((sql) => sql.getAll('SELECT date, time, mood, pain FROM journal_entries'));
  return { ...setup, occurrenceId, appendAction, applyAt, listStatuses, listJournalRows };
};

describe('a queued Done', () => {
  test('is applied as of its tap, days later, without a site', async () => {
    const { services, appendAction, applyAt, getOccurrence } = await setUpQueue();
    await appendAction(`${MONDAY}T20:05`);

    await applyAt('2027-01-09T10:00');

    expect((await getOccurrence(MONDAY)).event).toMatchObject({
      status: 'done',
      doneAt: toBerlinInstant(`${MONDAY}T20:05`),
      site: null,
    });
    expect(await services.actionQueue.list()).toEqual([]);
  });

  test('is applied at once while the app runs', async () => {
    const { services, appendAction, listStatuses } = await setUpQueue();
    await startServices(services);
    await waitForSynchronization(services);

    await appendAction(`${MONDAY}T07:00`);
    await waitForSynchronization(services);

    expect(await listStatuses()).toEqual(['done', 'due']);
  });

  test('on a stale notification completes nothing and leaves a notice', async () => {
    const { appendAction, applyAt, listStatuses, getOverview } = await setUpQueue();
    await appendAction(`${TUESDAY}T09:00`);

    await applyAt(`${TUESDAY}T09:00`);

    expect(await listStatuses()).toEqual(['due', 'due']);
    expect((await getOverview()).staleDoneNotices).toMatchObject([{ dueDate: MONDAY }]);
  });

  test.each([
    ['dismissed', dismissStaleDoneNotice],
    ['answered by recording the dose', completeDose],
  ])('leaves no notice once it is %s', async (_name, resolveNotice) => {
    const { services, appendAction, applyAt, getOverview } = await setUpQueue();
    await appendAction(`${TUESDAY}T09:00`);
    await applyAt(`${TUESDAY}T09:00`);

    await resolveNotice(services, (await getOverview()).staleDoneNotices[0].id);

    expect((await getOverview()).staleDoneNotices).toEqual([]);
  });

  test('never completes a future day, even from a clock that is ahead', async () => {
    const { appendAction, applyAt, listStatuses, getOccurrence } = await setUpQueue();
    await appendAction(`${TUESDAY}T20:00`, { occurrenceId: (await getOccurrence(TUESDAY)).id });

    await applyAt(`${MONDAY}T21:00`);

    expect(await listStatuses()).toEqual(['due', 'due']);
  });

  test.each([
    ['due', undoDose],
    ['skipped', skipDose],
  ])('that is older than the last change leaves the dose %s', async (status, change) => {
    const { services, occurrenceId, completeAt, appendAction, applyAt, listStatuses } = await setUpQueue();
    await completeAt(`${MONDAY}T20:10`);
    await change(services, occurrenceId);
    await appendAction(`${MONDAY}T20:05`);

    await applyAt(`${MONDAY}T20:15`);

    expect(await listStatuses()).toEqual([status, 'due']);
  });

  test('that is newer than an Undo completes the dose', async () => {
    const { services, occurrenceId, completeAt, appendAction, applyAt, listStatuses } = await setUpQueue();
    await completeAt(`${MONDAY}T20:10`);
    await undoDose(services, occurrenceId);
    await appendAction(`${MONDAY}T20:12`);

    await applyAt(`${MONDAY}T20:15`);

    expect(await listStatuses()).toEqual(['done', 'due']);
  });

  test('for another dataset is discarded', async () => {
    const { appendAction, applyAt, listStatuses } = await setUpQueue();
    await appendAction(`${MONDAY}T20:05`, { datasetId: 'other' });

    await applyAt(`${MONDAY}T20:15`);

    expect(await listStatuses()).toEqual(['due', 'due']);
  });

  test('for a deleted method is discarded', async () => {
    const { services, sourceId, appendAction, applyAt, getOverview } = await setUpQueue();
    await appendAction(`${MONDAY}T20:05`);
    await deleteSource(services, sourceId);

    await applyAt(`${MONDAY}T20:15`);

    expect((await getOverview()).staleDoneNotices).toEqual([]);
    expect(await services.actionQueue.list()).toEqual([]);
  });

  test('stays queued when its transaction fails', async () => {
    const { services, appendAction, applyAt, listStatuses } = await setUpQueue();
    await appendAction(`${MONDAY}T20:05`);
    jest.spyOn(services.database, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(applyAt(`${MONDAY}T20:15`)).rejects.toThrow('SQLITE_FULL');

    await applyAt(`${TUESDAY}T12:00`);

    expect(await listStatuses()).toEqual(['done', 'due']);
  });
});

describe('the queue', () => {
  test('malformed entries are dropped and block no valid one', async () => {
    const { services, appendAction, applyAt, listStatuses, listJournalRows } = await setUpQueue();
    for (const content of [null, undefined, 'text', [], { type: 'done' }])
      await services.actionQueue.append(content);
    await appendAction(`${MONDAY}T20:00`, { type: 'mood', value: 6 });
    await appendAction(`${MONDAY}T20:05`);

    await applyAt(`${MONDAY}T20:15`);

    expect(await listStatuses()).toEqual(['done', 'due']);
    expect(await listJournalRows()).toEqual([]);
    expect(await services.actionQueue.list()).toEqual([]);
  });

  test('a pain level of 0 is logged at the time of the tap', async () => {
    const { appendAction, applyAt, listJournalRows } = await setUpQueue();
    await appendAction(`${MONDAY}T23:50`, { type: 'pain', value: 0 });

    await applyAt(`${TUESDAY}T08:00`);

    expect(await listJournalRows()).toEqual([{ date: MONDAY, time: '23:50', mood: null, pain: 0 }]);
  });

  test('an action that is delivered twice is applied once', async () => {
    const { appendAction, applyAt, listJournalRows } = await setUpQueue();
    const mood = { actionId: 'same', type: 'mood', value: 4 };
    await appendAction(`${MONDAY}T09:00`, mood);
    await appendAction(`${MONDAY}T09:00`, mood);

    await applyAt(`${MONDAY}T10:00`);

    expect(await listJournalRows()).toHaveLength(1);
  });
});
