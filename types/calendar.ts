import type { BleedingLevel } from './cycle';
import type { LocalDate } from './time';

export const MARKER_KINDS = ['use', 'therapy', 'change', 'appointment', 'entry'] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

/** The status of a dose marker is `done` only when all of its doses are. Other markers are always `done`. */
export type CalendarMarker = { kind: MarkerKind; status: 'done' | 'planned' | 'notDone' };

export type CalendarDay = {
  date: LocalDate;
  bleeding: BleedingLevel | null;
  isEstimatedBleeding: boolean;
  fertility: 'window' | 'ovulation' | null;
  isBreak: boolean;
  /** In the order of MARKER_KINDS. */
  markers: CalendarMarker[];
};
