import { resolveWidgetView } from '../../domain/widgets/resolveWidgetView';
import type { SnapshotStyle, WidgetSettings, WidgetView } from '../../types/widget';
import type { Services } from '../createServices';
import { loadTimeline } from './loadTimeline';
import { loadWidgetSettings } from './widgetSettings';

export type WidgetOverview = { settings: WidgetSettings; previews: Record<SnapshotStyle, WidgetView> };

const loadPreview = async (services: Services, style: SnapshotStyle): Promise<WidgetView> =>
  resolveWidgetView(await loadTimeline(services, { style, dayCount: 1 }), services.clock.getNow());

/** The settings, and today's widget in each style. It publishes nothing. */
export const loadWidgetOverview = async (services: Services): Promise<WidgetOverview> => ({
  settings: await loadWidgetSettings(services),
  previews: {
    discreet: await loadPreview(services, 'discreet'),
    detailed: await loadPreview(services, 'detailed'),
  },
});
