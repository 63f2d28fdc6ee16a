import type { WidgetSettings } from '../../types/widget';
import type { Services } from '../createServices';
import { publishSnapshots } from './publishSnapshots';
import { loadWidgetSettings, saveWidgetSettings } from './widgetSettings';

/** Rejects when a surface could not be updated, so that the screen never claims that names are hidden while they show. */
export const updateWidgetSettings = async (
  services: Services,
  changes: Partial<WidgetSettings>,
): Promise<void> => {
  await saveWidgetSettings(services, { ...(await loadWidgetSettings(services)), ...changes });
  services.events.emit('statusChanged');
  await services.synchronizationQueue(() => publishSnapshots(services));
};
