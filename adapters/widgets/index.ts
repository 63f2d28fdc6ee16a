import { Platform } from 'react-native';
import { rondelNative } from '../../modules/rondel-native';
import type { WidgetDependencies } from '../../types/dependencies/widgets';
import { createAndroidWidgetHost } from './createAndroidWidgetHost';
import { createIosWidgetHost } from './createIosWidgetHost';

export const createWidgetAdapters = (): WidgetDependencies => ({
  widgetHost: Platform.OS === 'ios' ? createIosWidgetHost() : createAndroidWidgetHost(),
  watchLink: {
    // The Wear OS Data Layer relays through Google's servers when Bluetooth is out of range.
    isPrivate: Platform.OS === 'ios',
    publishTimeline: (timeline) => rondelNative.publishWatchTimeline(JSON.stringify(timeline)),
  },
});
