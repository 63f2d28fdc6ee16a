import { parseQueuedAction } from '../../domain/reminders/parseQueuedAction';
import { runAll } from '../../utils/runAll';
import type { Services } from '../createServices';
import { applyAction } from './applyAction';

/** Applies the queue in the order of the taps. An entry is acknowledged after its commit, so a failed one stays queued. */
export const applyQueuedActions = async (services: Services): Promise<void> => {
  const { actionQueue, log } = services;
  const entries = (await actionQueue.list())
    .map(({ entryId, content }) => ({ entryId, action: parseQueuedAction(content) }))
    .sort((first, second) => (first.action?.tappedAt ?? 0) - (second.action?.tappedAt ?? 0));
  await runAll(
    entries.map(({ entryId, action }) => async () => {
      if (action) await applyAction(services, action);
      else log.record('queuedAction.malformed');
      await actionQueue.acknowledge([entryId]);
    }),
  );
};
