import { createWidget } from 'expo-widgets';
import type { WidgetHost } from '../../types/dependencies/widgets';
import { createTimelineEntries } from '../../widgets/ios/createTimelineEntries';
import { RondelWidget } from '../../widgets/ios/RondelWidget';
import { IOS_WIDGET_NAME } from '../../widgets/widgetNames';

export const createIosWidgetHost = (): WidgetHost => {
  // This stores the layout's code in the App Group, and nothing about the user.
  const widget = createWidget(IOS_WIDGET_NAME, RondelWidget);
  return {
    platform: 'ios',
    storeTimeline: async (timeline) => widget.updateTimeline(createTimelineEntries(timeline)),
  };
};
