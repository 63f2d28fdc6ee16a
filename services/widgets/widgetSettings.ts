import type { WidgetSettings } from '../../types/widget';
import type { Services } from '../createServices';

/** The settings belong to this phone, so a restored backup never turns a widget on. */
const STORAGE_KEY = 'widgetSettings';

const DEFAULT_SETTINGS: WidgetSettings = {
  areWidgetsEnabled: false,
  isWatchEnabled: false,
  style: 'discreet',
};

export const loadWidgetSettings = async ({ keyValueStore }: Services): Promise<WidgetSettings> => ({
  ...DEFAULT_SETTINGS,
  ...(JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? '{}') as Partial<WidgetSettings>),
});

export const saveWidgetSettings = (services: Services, settings: WidgetSettings): Promise<void> =>
  services.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(settings));

export const deleteWidgetSettings = (services: Services): Promise<void> =>
  services.keyValueStore.removeItem(STORAGE_KEY);
