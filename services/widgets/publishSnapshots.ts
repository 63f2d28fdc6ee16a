import { SNAPSHOT_DAY_COUNT } from '../../constants/widgets';
import { limitTimelineSize } from '../../domain/widgets/limitTimelineSize';
import { runAll } from '../../utils/runAll';
import type { Services } from '../createServices';
import { loadSurfaceTimeline } from './loadTimeline';
import { redrawWidgets } from './redrawWidgets';
import { loadWidgetSettings } from './widgetSettings';

const storeWidgetTimeline = async (services: Services): Promise<void> => {
  if (!services.widgetHost.storeTimeline) return;
  const { areWidgetsEnabled: isEnabled, style } = await loadWidgetSettings(services);
  await services.widgetHost.storeTimeline(
    await loadSurfaceTimeline(services, { isEnabled, style, dayCount: SNAPSHOT_DAY_COUNT }),
  );
};

const publishWatchTimeline = async (services: Services): Promise<void> => {
  const { watchLink, i18n } = services;
  const settings = await loadWidgetSettings(services);
  const timeline = await loadSurfaceTimeline(services, {
    isEnabled: settings.isWatchEnabled,
    style: watchLink.isPrivate ? settings.style : 'discreet',
    dayCount: SNAPSHOT_DAY_COUNT,
  });
  await watchLink.publishTimeline(limitTimelineSize(timeline, i18n.t));
};

/** Updates every surface, even when one fails. Call it on `synchronizationQueue`. */
export const publishSnapshots = (services: Services): Promise<void> =>
  runAll(
    [storeWidgetTimeline, redrawWidgets, publishWatchTimeline].map((publish) => () => publish(services)),
  );
