import type { QueuedAction } from '../../types/reminder';
import type { OpenPicker } from '../../types/widget';
import { createSerialQueue, type SerialQueue } from '../../utils/createSerialQueue';

type WidgetRuntime = {
  /** Keeps an older view from replacing a newer one. */
  drawQueue: SerialQueue;
  /** Android: the tap to confirm and the open picker. On iOS, the widget extension holds both. */
  lastAction?: QueuedAction;
  picker?: OpenPicker;
};

/** In-memory state that lives as long as the process. */
export const createWidgetRuntime = (): WidgetRuntime => ({ drawQueue: createSerialQueue() });
