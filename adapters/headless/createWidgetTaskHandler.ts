import type { WidgetTaskHandler } from 'react-native-android-widget';
import type { Services } from '../../services/createServices';
import { loadPreferences } from '../../services/preferences';
import { handleWidgetPress } from '../../services/widgets/handleWidgetPress';
import { redrawWidgets } from '../../services/widgets/redrawWidgets';
import type { Instant } from '../../types/time';
import type { WidgetPress } from '../../types/widget';

/** The data of a button in renderAndroidWidget. patches/react-native-android-widget adds `tappedAt`. */
type ClickData = WidgetPress & { tappedAt: Instant };

export const createWidgetTaskHandler =
  (services: Services): WidgetTaskHandler =>
  async ({ widgetAction, clickActionData }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    // The process may have started for this task, so the language is not applied yet.
    await loadPreferences(services).catch((error: unknown) =>
      services.log.record('loadPreferences.failed', error),
    );
    try {
      if (widgetAction === 'WIDGET_CLICK') {
        const { tappedAt, ...press } = clickActionData as ClickData;
        await handleWidgetPress(services, press, tappedAt);
      } else {
        await redrawWidgets(services);
      }
    } catch (error) {
      services.log.record('widgetTask.failed', error);
    }
  };
