import type { QueuedAction } from './reminder';
import type { Snapshot, SnapshotItem, SnapshotLabels } from './snapshot';
import type { Instant } from './time';

export type SnapshotStyle = 'discreet' | 'detailed';

export type WidgetSettings = { areWidgetsEnabled: boolean; isWatchEnabled: boolean; style: SnapshotStyle };

export type LevelType = 'mood' | 'pain';

/** What a button records. It becomes a QueuedAction once it has an id and a time. */
export type WidgetTap = { datasetId: string } & (
  { type: 'done'; occurrenceId: string } | { type: LevelType; value: number }
);

export type WidgetPress = WidgetTap | { type: 'openPicker'; levelType: LevelType } | { type: 'closePicker' };

/** The taps that a snapshot does not reflect yet. */
export type QueueState = { completedOccurrenceIds: string[]; lastAction?: QueuedAction };

export type OpenPicker = { levelType: LevelType; openedAt: Instant };

export type SummaryView = {
  kind: 'summary';
  datasetId: string;
  labels: SnapshotLabels;
  snapshot: Snapshot;
  dueItem: SnapshotItem | null;
};

export type PickerView = { kind: 'picker'; datasetId: string; labels: SnapshotLabels; levelType: LevelType };

export type MessageView = { kind: 'notice' | 'confirmation'; title: string; detail: string };

/** What a widget shows at one instant. */
export type WidgetView = SummaryView | PickerView | MessageView;
