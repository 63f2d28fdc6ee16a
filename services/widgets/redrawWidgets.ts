import { parseQueuedAction } from '../../domain/reminders/parseQueuedAction';
import { createNoticeTimeline } from '../../domain/widgets/notices';
import { resolveWidgetView } from '../../domain/widgets/resolveWidgetView';
import type { WidgetView } from '../../types/widget';
import type { Services } from '../createServices';
import { loadPremiumTimeline } from './loadTimeline';
import { loadWidgetSettings } from './widgetSettings';

/** The second day covers a draw that runs across midnight. */
const DAY_COUNT = 2;

const loadWidgetView = async (services: Services): Promise<WidgetView> => {
  // The queue is read first. An action that is applied in between is then in both, and never in neither.
  const queuedActions = (await services.actionQueue.list()).map(({ content }) => parseQueuedAction(content));
  const { areWidgetsEnabled, style } = await loadWidgetSettings(services);
  const timeline = areWidgetsEnabled
    ? await loadPremiumTimeline(services, { style, dayCount: DAY_COUNT })
    : createNoticeTimeline('off', services.i18n.t);
  const { lastAction, picker } = services.widgetRuntime;
  const completedOccurrenceIds = queuedActions.flatMap((action) =>
    action?.type === 'done' ? [action.occurrenceId] : [],
  );
  return resolveWidgetView(timeline, services.clock.getNow(), { completedOccurrenceIds, lastAction, picker });
};

/** Android: draws the current view. When the data cannot be read, a notice replaces the view of an earlier day. */
export const redrawWidgets = (services: Services): Promise<void> =>
  services.widgetRuntime.drawQueue(async () => {
    if (!services.widgetHost.drawView) return;
    const view = await loadWidgetView(services).catch((error: unknown) => {
      services.log.record('loadWidgetView.failed', error);
      return resolveWidgetView(createNoticeTimeline('outOfDate', services.i18n.t), services.clock.getNow());
    });
    await services.widgetHost.drawView(view);
  });
