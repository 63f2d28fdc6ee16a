import type { SnapshotStyle } from '../../types/widget';
import type { DoseTextContext } from '../../utils/describeOccurrence';
import type { RingTextContext } from '../../utils/describeRing';

export type SnapshotContext = RingTextContext & DoseTextContext & { style: SnapshotStyle };
