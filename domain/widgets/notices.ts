import type { TFunction } from 'i18next';
import { MOOD_LEVELS } from '../../constants/journal';
import type { Snapshot, SnapshotLabels, SnapshotTimeline } from '../../types/snapshot';
import type { Instant } from '../../types/time';
import type { SnapshotStyle } from '../../types/widget';
import { createBlankRing } from './createSnapshotRing';

export type NoticeReason = 'off' | 'outOfDate' | 'lapsed';

const PAIN_LEVEL_COUNT = 11;

export const createLabels = (t: TFunction, style: SnapshotStyle): SnapshotLabels => ({
  done: t('widgets.surface.done'),
  doneConfirmation: t('widgets.surface.doneConfirmation'),
  levelConfirmation: t('widgets.surface.levelConfirmation'),
  mood: t(`widgets.surface.${style}.mood`),
  pain: t(`widgets.surface.${style}.pain`),
  save: t('widgets.surface.save'),
  close: t('widgets.surface.close'),
  moodLevels: MOOD_LEVELS.map((level) => t(`journal.moods.${level}`)),
  painLevels: Array.from({ length: PAIN_LEVEL_COUNT }, (_, level) =>
    t('widgets.surface.painLevel', { level }),
  ),
});

export const createNotice = (reason: NoticeReason, startsAt: Instant, t: TFunction): Snapshot => ({
  startsAt,
  ring: createBlankRing(),
  items: [],
  title: t(`widgets.surface.notices.${reason}.title`),
  detail: t(`widgets.surface.notices.${reason}.detail`),
  showsCheckmark: false,
  acceptsInput: false,
});

/** A timeline that holds nothing of the user's. */
export const createNoticeTimeline = (reason: NoticeReason, t: TFunction): SnapshotTimeline => ({
  datasetId: '',
  labels: createLabels(t, 'discreet'),
  snapshots: [createNotice(reason, 0, t)],
  appliedActionIds: [],
});
