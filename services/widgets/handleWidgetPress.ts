import { CONFIRMATION_DURATION_MILLISECONDS, PICKER_DURATION_MILLISECONDS } from '../../constants/widgets';
import { isBeingConfirmed } from '../../domain/widgets/resolveWidgetView';
import type { QueuedAction } from '../../types/reminder';
import type { Instant } from '../../types/time';
import type { WidgetPress, WidgetTap } from '../../types/widget';
import { waitMilliseconds } from '../../utils/waitMilliseconds';
import type { Services } from '../createServices';
import { synchronize } from '../synchronize';
import { redrawWidgets } from './redrawWidgets';

const getTapKey = (tap: WidgetTap | QueuedAction): string =>
  `${tap.type}:${'value' in tap ? tap.value : tap.occurrenceId}`;

/** Draws a temporary view, and the regular one after `duration` milliseconds. */
const drawTemporaryView = async (services: Services, duration: number): Promise<void> => {
  await redrawWidgets(services);
  await waitMilliseconds(duration);
  await redrawWidgets(services);
};

const recordTap = async (services: Services, tap: WidgetTap, tappedAt: Instant): Promise<void> => {
  const runtime = services.widgetRuntime;
  const now = services.clock.getNow();
  const { lastAction } = runtime;
  const isDoubleTap =
    lastAction && isBeingConfirmed(lastAction, now) && getTapKey(lastAction) === getTapKey(tap);
  if (isDoubleTap) return;

  const action = { ...tap, actionId: services.createId(), tappedAt };
  // Set before the first await, because the task of a second tap runs concurrently.
  // The confirmation counts from now, since starting the process can take longer than it lasts.
  runtime.lastAction = { ...action, tappedAt: now };
  runtime.picker = undefined;
  try {
    await services.actionQueue.append(action);
  } catch (error) {
    runtime.lastAction = undefined;
    throw error;
  }
  await Promise.all([drawTemporaryView(services, CONFIRMATION_DURATION_MILLISECONDS), synchronize(services)]);
};

/** Android: handles a button of a widget. Resolves once the widget shows its regular view again. */
export const handleWidgetPress = (
  services: Services,
  press: WidgetPress,
  tappedAt: Instant,
): Promise<void> => {
  const runtime = services.widgetRuntime;
  switch (press.type) {
    case 'openPicker':
      runtime.picker = { levelType: press.levelType, openedAt: services.clock.getNow() };
      return drawTemporaryView(services, PICKER_DURATION_MILLISECONDS);
    case 'closePicker':
      runtime.picker = undefined;
      return redrawWidgets(services);
    default:
      return recordTap(services, press, tappedAt);
  }
};
