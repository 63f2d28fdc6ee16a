import type { Services } from '../createServices';
import { publishSnapshots } from './publishSnapshots';
import { deleteWidgetSettings } from './widgetSettings';

/** Turns every surface off and replaces its data with a notice. It does not open the database. */
export const clearSnapshots = async (services: Services): Promise<void> => {
  await deleteWidgetSettings(services);
  services.widgetRuntime.lastAction = undefined;
  services.widgetRuntime.picker = undefined;
  await publishSnapshots(services);
};
