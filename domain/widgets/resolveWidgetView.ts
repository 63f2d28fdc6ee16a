import { CONFIRMATION_DURATION_MILLISECONDS, PICKER_DURATION_MILLISECONDS } from '../../constants/widgets';
import type { QueuedAction } from '../../types/reminder';
import type { SnapshotLabels, SnapshotTimeline } from '../../types/snapshot';
import type { Instant } from '../../types/time';
import type { MessageView, OpenPicker, QueueState, WidgetView } from '../../types/widget';

type Interaction = QueueState & { picker?: OpenPicker };

export const isBeingConfirmed = (action: QueuedAction, now: Instant): boolean =>
  now >= action.tappedAt && now < action.tappedAt + CONFIRMATION_DURATION_MILLISECONDS;

const createConfirmation = (action: QueuedAction, labels: SnapshotLabels): MessageView => {
  if (!('value' in action)) return { kind: 'confirmation', title: labels.doneConfirmation, detail: '' };
  const levelName =
    action.type === 'mood' ? labels.moodLevels[action.value - 1] : labels.painLevels[action.value];
  return { kind: 'confirmation', title: labels.levelConfirmation, detail: levelName ?? '' };
};

/** widgets/ios/RondelWidget.tsx makes the same choice, because its code cannot import this function. */
export const resolveWidgetView = (
  { datasetId, labels, snapshots }: SnapshotTimeline,
  now: Instant,
  { completedOccurrenceIds, lastAction, picker }: Interaction = { completedOccurrenceIds: [] },
): WidgetView => {
  const snapshot = snapshots.filter(({ startsAt }) => startsAt <= now).at(-1) ?? snapshots[0];
  if (!snapshot) throw new RangeError('The timeline has no snapshots');
  if (!snapshot.acceptsInput) return { kind: 'notice', title: snapshot.title, detail: snapshot.detail };
  if (lastAction && isBeingConfirmed(lastAction, now)) return createConfirmation(lastAction, labels);
  if (picker && now < picker.openedAt + PICKER_DURATION_MILLISECONDS) {
    return { kind: 'picker', datasetId, labels, levelType: picker.levelType };
  }
  const dueItem = snapshot.items.find(({ occurrenceId }) => !completedOccurrenceIds.includes(occurrenceId));
  return { kind: 'summary', datasetId, labels, snapshot, dueItem: dueItem ?? null };
};
