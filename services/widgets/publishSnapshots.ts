import { SNAPSHOT_DAY_COUNT } from '../../constants/widgets';
import { limitTimelineSize } from '../../domain/widgets/limitTimelineSize';
import { createNoticeTimeline } from '../../domain/widgets/notices';
import type { SnapshotTimeline } from '../../types/snapshot';
import type { SnapshotStyle } from '../../types/widget';
import { runAll } from '../../utils/runAll';
import type { Services } from '../createServices';
import { loadPremiumTimeline } from './loadTimeline';
import { redrawWidgets } from './redrawWidgets';
import { loadWidgetSettings } from './widgetSettings';

/** Updates every surface, even when one fails. Call it on `synchronizationQueue`. */
export const publishSnapshots = async (services: Services): Promise<void> => {
  const { widgetHost, watchLink, i18n } = services;
  const { areWidgetsEnabled, isWatchEnabled, style: chosenStyle } = await loadWidgetSettings(services);

  const timelineByStyle: Partial<Record<SnapshotStyle, SnapshotTimeline>> = {};
  const loadOnce = async (isEnabled: boolean, style: SnapshotStyle): Promise<SnapshotTimeline> => {
    if (!isEnabled) return createNoticeTimeline('off', i18n.t);
    return (timelineByStyle[style] ??= await loadPremiumTimeline(services, {
      style,
      dayCount: SNAPSHOT_DAY_COUNT,
    }));
  };

  await runAll([
    async () => widgetHost.storeTimeline?.(await loadOnce(areWidgetsEnabled, chosenStyle)),
    () => redrawWidgets(services),
    async () => {
      const timeline = await loadOnce(isWatchEnabled, watchLink.isPrivate ? chosenStyle : 'discreet');
      await watchLink.publishTimeline(limitTimelineSize(timeline, i18n.t));
    },
  ]);
};
