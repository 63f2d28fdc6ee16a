import './mockAndroidLibraries';
import { registerHeadlessTasks } from '../../adapters/headless';
import { createReminderAdapters } from '../../adapters/reminders';
import { createAndroidWidgetHost } from '../../adapters/widgets/createAndroidWidgetHost';
import { restartServices } from '../support/createTestServices';
import { setUpWidgets } from '../widgets/support/setUpWidgets';

/** The real Android adapters in a process that has started for a headless task, after the app was set up and killed. */
export const setUpAndroidPhone = async (options = {}) => {
  const overrides = { ...createReminderAdapters(), widgetHost: createAndroidWidgetHost() };
  const services = await restartServices(await setUpWidgets({ ...options, overrides }));
  registerHeadlessTasks(services);
  return services;
};
