import fc from 'fast-check';
import { resolveWidgetView } from '../../domain/widgets/resolveWidgetView';
import { applyQueuedActions } from '../../services/actions/applyQueuedActions';
import { synchronize } from '../../services/synchronize';
import { MILLISECONDS_PER_HOUR } from '../../utils/timeZone';
import { toBerlinInstant } from '../support/doseQueries';
import { loadDoneDates, loadJournalEntries, setUpWidgets } from './support/setUpWidgets';

describe('watch actions', () => {
  const createDone = (services, dateTime) => {
    const timeline = services.watchLink.getTimeline();
    const tappedAt = toBerlinInstant(dateTime);
    const { occurrenceId } = resolveWidgetView(timeline, tappedAt).dueItem;
    return {
      actionId: services.createId(),
      datasetId: timeline.datasetId,
      tappedAt,
      type: 'done',
      occurrenceId,
    };
  };

  test('late, duplicate, out-of-order and malformed deliveries store each tap once, on its own day', async () => {
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray([0, 0, 1, 1, 2, 2, 3, 4], { minLength: 8 }), async (order) => {
        const services = await setUpWidgets();
        const tuesday = createDone(services, '2027-01-12T21:05');
        const thursday = createDone(services, '2027-01-14T21:05');
        const { datasetId, tappedAt } = tuesday;
        const pain = {
          actionId: 'pain',
          datasetId,
          tappedAt: tappedAt + MILLISECONDS_PER_HOUR,
          type: 'pain',
          value: 0,
        };
        const messages = [tuesday, thursday, pain, { ...pain, actionId: 'invalid', value: 11 }, '{"actionId'];
        services.clock.setLocalTime('2027-01-16T12:00');

        for (const index of order) {
          await services.actionQueue.append(messages[index]);
          await applyQueuedActions(services);
        }

        expect((await loadDoneDates(services)).sort()).toEqual(['2027-01-12', '2027-01-14']);
        expect(await loadJournalEntries(services)).toMatchObject([
          { date: '2027-01-12', time: '22:05', pain: 0 },
        ]);
      }),
      { numRuns: 4 },
    );
  });

  test('the next timeline lists an applied action, so that the watch can drop its own record of it', async () => {
    const services = await setUpWidgets();
    const action = createDone(services, '2027-01-12T09:41');

    await services.actionQueue.append(action);
    await synchronize(services);

    expect(services.watchLink.getTimeline().appliedActionIds).toEqual([action.actionId]);
  });
});
