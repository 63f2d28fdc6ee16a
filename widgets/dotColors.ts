import type { ColorName } from '../theme/colors';
import type { SnapshotDot } from '../types/snapshot';

/** An `estimated` dot is an outline. The others are filled. */
export const COLOR_NAME_BY_DOT = {
  filled: 'accent',
  empty: 'track',
  current: 'text',
  pause: 'breakDay',
  bleeding: 'bleeding',
  estimated: 'bleeding',
  fertile: 'fertile',
} as const satisfies Record<SnapshotDot, ColorName>;
