import { AppRegistry, Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import type { Services } from '../../services/createServices';
import { synchronizeHeadless } from '../../services/synchronizeHeadless';
import { createWidgetTaskHandler } from './createWidgetTaskHandler';
import { registerNotificationTask } from './registerNotificationTask';

/** SynchronizationWorker.kt starts this task after it has queued a watch's action. */
const SYNCHRONIZATION_TASK_NAME = 'RondelSynchronize';

/**
 * The entry point calls this at module scope, because Android runs these tasks without mounting the app.
 * iOS needs none: modules/rondel-native queues its actions in Swift.
 */
export const registerHeadlessTasks = (services: Services): void => {
  if (Platform.OS !== 'android') return;
  registerNotificationTask(services);
  registerWidgetTaskHandler(createWidgetTaskHandler(services));
  AppRegistry.registerHeadlessTask(SYNCHRONIZATION_TASK_NAME, () => () => synchronizeHeadless(services));
};
