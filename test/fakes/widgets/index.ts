import type { WatchLink, WidgetHost, WidgetPlatform } from '../../../types/dependencies/widgets';
import type { SnapshotTimeline } from '../../../types/snapshot';
import type { WidgetView } from '../../../types/widget';
import type { CoreFakes } from '../core';

/** Unlike a phone, it both stores the timeline (iOS) and draws the view (Android), so one test can see both. */
const createFakeWidgetHost = (platform: WidgetPlatform) => {
  let timeline: SnapshotTimeline | null = null;
  let view: WidgetView | null = null;
  const host = {
    platform,
    storeTimeline: async (newTimeline) => {
      timeline = newTimeline;
    },
    drawView: async (newView) => {
      view = newView;
    },
  } satisfies WidgetHost;
  return { ...host, getTimeline: () => timeline, getView: () => view };
};

const MAX_DATA_ITEM_BYTES = 100 * 1024;

export const createFakeWatchLink = (isPrivate: boolean) => {
  let timeline: SnapshotTimeline | null = null;
  const link = {
    isPrivate,
    publishTimeline: async (newTimeline) => {
      const json = JSON.stringify(newTimeline);
      const byteCount = new TextEncoder().encode(json).length;
      if (byteCount > MAX_DATA_ITEM_BYTES)
        throw new RangeError(`DATA_ITEM_TOO_LARGE: byteCount=${byteCount}`);
      timeline = JSON.parse(json) as SnapshotTimeline;
    },
  } satisfies WatchLink;
  return { ...link, getTimeline: () => timeline };
};

export const createWidgetFakes = (_core: CoreFakes) => ({
  widgetHost: createFakeWidgetHost('ios'),
  watchLink: createFakeWatchLink(true),
});
