import type { Source } from './source';
import type { LocalDate, LocalTime } from './time';

export type RingTone = 'accent' | 'therapy' | 'fertile';

/**
 * `elapsed` is a past day for which no record is expected, and `notDone` one whose dose was not recorded as done.
 * `off` has nothing scheduled. `change` is a coming ring or patch change.
 */
export type RingMark =
  | 'upcoming'
  | 'done'
  | 'elapsed'
  | 'notDone'
  | 'off'
  | 'change'
  | 'bleeding'
  | 'estimatedBleeding'
  | 'fertile'
  | 'ovulation';

/** Day numbers are 1-based and inclusive. */
export type RingSpan = { firstDayNumber: number; lastDayNumber: number; mark: RingMark };

export type RingDays = {
  date: LocalDate;
  dayNumber: number;
  dayCount: number;
  tone: RingTone;
  /** A later span covers an earlier one. A day in no span is `upcoming`. */
  spans: RingSpan[];
};

export type PackRing = RingDays & { kind: 'pack'; source: Source; breakStartDay: number | null };

export type CycleRing = RingDays & {
  kind: 'cycle';
  estimatedStartDate: LocalDate | null;
  isInFertileWindow: boolean;
};

/** The time between two injections or changes. `dayNumber` exceeds `dayCount` once the next one is due. */
export type IntervalRing = RingDays & { kind: 'interval'; source: Source; nextDueDate: LocalDate };

/** A course with a fixed end, such as PEP. */
export type CourseRing = RingDays & { kind: 'course'; source: Source };

/** A contraceptive before its first day, or in a break that the user started. */
export type InactiveRing = {
  kind: 'inactive';
  source: Source;
  reason: 'upcoming' | 'break';
  date: LocalDate;
  startDate: LocalDate;
};

export type HotFlashRing = { kind: 'hotFlashes'; times: LocalTime[] };

export type EmptyRing = { kind: 'empty'; hasSources: boolean; doneCount: number; doseCount: number };

export type DayRing = PackRing | CycleRing | IntervalRing | CourseRing;

export type RingModel = DayRing | InactiveRing | HotFlashRing | EmptyRing;

/** The names of theme colors. */
export type RingColor =
  | RingTone
  | `${RingTone}Tint`
  | 'track'
  | 'divider'
  | 'breakDay'
  | 'bleeding'
  | 'bleedingTint'
  | 'change'
  | 'changeTint';

export type RingPoint = { x: number; y: number };

export type RingDot = RingPoint & {
  radius: number;
  fill: RingColor | null;
  stroke?: RingColor;
  isDashed?: boolean;
  opacity?: number;
};

/** An SVG path that is stroked with round caps. */
export type RingArc = { path: string; color: RingColor; width: number };

/** Drawn in this order, in a square of RING_SIZE. */
export type RingLayout = {
  arcs: RingArc[];
  dots: RingDot[];
  todayMarker: (RingPoint & { dayNumber: number }) | null;
};
