import { requestWidgetUpdate } from 'react-native-android-widget';
import type { WidgetHost } from '../../types/dependencies/widgets';
import { renderAndroidWidget } from '../../widgets/android/renderAndroidWidget';
import { ANDROID_WIDGET_NAMES } from '../../widgets/widgetNames';

export const createAndroidWidgetHost = (): WidgetHost => ({
  platform: 'android',
  drawView: async (view) => {
    for (const widgetName of ANDROID_WIDGET_NAMES) {
      await requestWidgetUpdate({ widgetName, renderWidget: (info) => renderAndroidWidget(view, info) });
    }
  },
});
