// The watch apps decode these types (targets/_shared/Snapshot.swift, targets/wear/…/Snapshot.kt), and iOS stores
// them as a property list. No field may be null or undefined.
import type { Instant } from './time';

export type SnapshotDot = 'filled' | 'empty' | 'current' | 'pause' | 'bleeding' | 'estimated' | 'fertile';

export type SnapshotRing = {
  /** Clockwise from the top. */
  dots: SnapshotDot[];
  /** From 0 to 1, for the surfaces that draw a gauge. */
  progress: number;
  /** The day number, or an empty string when no ring applies. */
  value: string;
  caption: string;
  accessibilityLabel: string;
};

export type SnapshotItem = {
  occurrenceId: string;
  title: string;
  detail: string;
  /** When the item is due, for the surfaces that show no name. */
  shortDetail: string;
};

/** What a surface shows from `startsAt` until the next snapshot starts. */
export type Snapshot = {
  startsAt: Instant;
  ring: SnapshotRing;
  /** The due items in order. A surface shows the first one that has no queued Done. */
  items: SnapshotItem[];
  /** `title` and `detail` are shown when no item is left. */
  title: string;
  detail: string;
  showsCheckmark: boolean;
  /** False for a notice, which has no buttons. */
  acceptsInput: boolean;
};

export type SnapshotLabels = {
  done: string;
  doneConfirmation: string;
  levelConfirmation: string;
  mood: string;
  pain: string;
  save: string;
  close: string;
  /** Index 0 names mood level 1. */
  moodLevels: string[];
  /** Index 0 names pain level 0. */
  painLevels: string[];
};

export type SnapshotTimeline = {
  datasetId: string;
  labels: SnapshotLabels;
  /** In ascending order of `startsAt`, and never empty. The last one is a notice. */
  snapshots: Snapshot[];
  /** A watch shows its own Done until the id of that action appears here. */
  appliedActionIds: string[];
};
