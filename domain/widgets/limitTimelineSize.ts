import type { TFunction } from 'i18next';
import type { SnapshotTimeline } from '../../types/snapshot';
import { createNotice } from './notices';

/** A Wear OS data item holds 100 KB, which includes the labels and the applied action ids. */
const MAX_WATCH_SNAPSHOT_BYTES = 85_000;

/** Ends `timeline` with an out-of-date notice before the first snapshot that a watch has no room for. */
export const limitTimelineSize = (timeline: SnapshotTimeline, t: TFunction): SnapshotTimeline => {
  const encoder = new TextEncoder();
  let byteCount = 0;
  for (const [index, snapshot] of timeline.snapshots.entries()) {
    byteCount += encoder.encode(JSON.stringify(snapshot)).length;
    if (byteCount > MAX_WATCH_SNAPSHOT_BYTES) {
      const notice = createNotice('outOfDate', snapshot.startsAt, t);
      return { ...timeline, snapshots: [...timeline.snapshots.slice(0, index), notice] };
    }
  }
  return timeline;
};
