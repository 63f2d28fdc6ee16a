import type { SnapshotTimeline } from '../snapshot';
import type { WidgetView } from '../widget';

export type WidgetPlatform = 'ios' | 'android';

export interface WidgetHost {
  readonly platform: WidgetPlatform;
  /** iOS: stores the timeline, from which the widget extension renders without the app. */
  storeTimeline?(timeline: SnapshotTimeline): Promise<void>;
  /** Android: draws `view` on every widget that is on the home screen. */
  drawView?(view: WidgetView): Promise<void>;
}

export interface WatchLink {
  /** False when the timeline may pass through a server. It is then always discreet. */
  readonly isPrivate: boolean;
  /** Replaces the watch's timeline, now or when the watch is next in reach. */
  publishTimeline(timeline: SnapshotTimeline): Promise<void>;
}

export type WidgetDependencies = { widgetHost: WidgetHost; watchLink: WatchLink };
