import { createIosWidget } from './createIosWidget';
import { loadIosRuntime } from './loadIosRuntime';
import { setUpWidgets } from './setUpWidgets';

export const HOME_FAMILIES = ['systemSmall', 'systemMedium'];

let runtimePromise;

/** Loads the runtime once for each test file. */
export const getIosRuntime = () => (runtimePromise ??= loadIosRuntime());

export const setUpIosWidget = async ({ widgetFamily = 'systemMedium', ...options } = {}) => {
  const services = await setUpWidgets(options);
  return { services, widget: createIosWidget(await getIosRuntime(), services, { widgetFamily }) };
};
