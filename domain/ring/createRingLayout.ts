import { MINUTES_PER_DAY } from '../../constants/time';
import type {
  DayRing,
  HotFlashRing,
  RingArc,
  RingColor,
  RingDot,
  RingLayout,
  RingMark,
  RingModel,
  RingTone,
} from '../../types/ring';
import { getMinuteOfDay } from '../../utils/localDate';
import { createArcPath, getDayFraction, getRingPoint, RING_RADIUS } from './geometry';

const MAX_DOT_COUNT = 42;
/** So few dots no longer read as a circle, so a line joins them. */
const MAX_JOINED_DOT_COUNT = 14;
const JOINING_LINE_WIDTH = 6;
const EMPTY_DOT_COUNT = 28;
const MAX_DOT_RADIUS = 11;
/** The radius of a dot relative to the distance between two dots. */
const DOT_RADIUS_RATIO = 0.36;
const OFF_DOT_RADIUS = 4;
const BAND_PADDING = 4.5;
const ARC_WIDTH = 17;

const ARC_COLOR_BY_MARK: Partial<Record<RingMark, RingColor>> = {
  bleeding: 'bleeding',
  estimatedBleeding: 'bleedingTint',
  fertile: 'fertileTint',
  ovulation: 'fertile',
};

const getTrackColor = (tone: RingTone): RingColor => (tone === 'accent' ? 'track' : `${tone}Tint`);

const getDotRadius = (dayCount: number): number =>
  Math.min(MAX_DOT_RADIUS, (DOT_RADIUS_RATIO * 2 * Math.PI * RING_RADIUS) / dayCount);

const createDot = (dayNumber: number, dayCount: number, mark: RingMark, tone: RingTone): RingDot => {
  const styleByMark: Record<RingMark, Partial<RingDot> & Pick<RingDot, 'fill'>> = {
    upcoming: { fill: getTrackColor(tone) },
    done: { fill: tone },
    elapsed: { fill: tone, opacity: 0.45 },
    notDone: { fill: null, stroke: tone },
    off: { fill: 'breakDay', radius: OFF_DOT_RADIUS },
    change: { fill: 'changeTint', stroke: 'change' },
    bleeding: { fill: 'bleeding' },
    estimatedBleeding: { fill: 'bleedingTint', stroke: 'bleeding', isDashed: true },
    fertile: { fill: 'fertileTint', stroke: 'fertile', isDashed: true },
    ovulation: { fill: 'fertile' },
  };
  const center = getRingPoint(getDayFraction(dayNumber, dayCount));
  return { ...center, radius: getDotRadius(dayCount), ...styleByMark[mark] };
};

const createTrack = (color: RingColor, width = ARC_WIDTH): RingArc => ({
  path: createArcPath(0, 1),
  color,
  width,
});

const createDayArcPath = (firstDayNumber: number, lastDayNumber: number, dayCount: number): string =>
  createArcPath(getDayFraction(firstDayNumber, dayCount), getDayFraction(lastDayNumber, dayCount));

const listBreakArcs = (ring: DayRing, color: RingColor, width: number): RingArc[] => {
  if (ring.kind !== 'pack' || ring.breakStartDay === null) return [];
  return [{ path: createDayArcPath(ring.breakStartDay, ring.dayCount, ring.dayCount), color, width }];
};

export const getRingMark = ({ spans }: DayRing, dayNumber: number): RingMark =>
  spans.filter((span) => span.firstDayNumber <= dayNumber && dayNumber <= span.lastDayNumber).at(-1)?.mark ??
  'upcoming';

const createDotShapes = (ring: DayRing): Pick<RingLayout, 'arcs' | 'dots'> => ({
  arcs: [
    ...(ring.dayCount <= MAX_JOINED_DOT_COUNT
      ? [createTrack(getTrackColor(ring.tone), JOINING_LINE_WIDTH)]
      : []),
    ...listBreakArcs(ring, 'divider', 2 * (getDotRadius(ring.dayCount) + BAND_PADDING)),
  ],
  dots: Array.from({ length: ring.dayCount }, (_, index) =>
    createDot(index + 1, ring.dayCount, getRingMark(ring, index + 1), ring.tone),
  ),
});

const createArcShapes = (ring: DayRing, todayFraction: number): Pick<RingLayout, 'arcs' | 'dots'> => {
  const progress: RingArc = { path: createArcPath(0, todayFraction), color: ring.tone, width: ARC_WIDTH };
  const spanArcs = ring.spans.flatMap(({ firstDayNumber, lastDayNumber, mark }) => {
    const color = ARC_COLOR_BY_MARK[mark];
    const path = createDayArcPath(firstDayNumber, lastDayNumber, ring.dayCount);
    return color ? [{ path, color, width: ARC_WIDTH }] : [];
  });
  return {
    arcs: [
      createTrack(getTrackColor(ring.tone)),
      ...listBreakArcs(ring, 'divider', ARC_WIDTH + 2 * BAND_PADDING),
      ...listBreakArcs(ring, 'breakDay', 2 * OFF_DOT_RADIUS),
      ...(ring.kind === 'cycle' ? [] : [progress]),
      ...spanArcs,
    ],
    dots: ring.spans
      .filter(({ mark }) => mark === 'estimatedBleeding')
      .map(({ firstDayNumber, mark }) => ({
        ...createDot(firstDayNumber, ring.dayCount, mark, ring.tone),
        radius: ARC_WIDTH / 2,
      })),
  };
};

const createDayLayout = (ring: DayRing): RingLayout => {
  const todayFraction = ring.dayNumber > ring.dayCount ? 1 : getDayFraction(ring.dayNumber, ring.dayCount);
  return {
    ...(ring.dayCount <= MAX_DOT_COUNT ? createDotShapes(ring) : createArcShapes(ring, todayFraction)),
    todayMarker: { ...getRingPoint(todayFraction), dayNumber: ring.dayNumber },
  };
};

/** A 24-hour clock with midnight at the top. */
const createHotFlashLayout = ({ times }: HotFlashRing): RingLayout => ({
  arcs: [createTrack('changeTint')],
  dots: times.map((time) => ({
    ...getRingPoint(getMinuteOfDay(time) / MINUTES_PER_DAY),
    radius: ARC_WIDTH / 2,
    fill: 'change',
  })),
  todayMarker: null,
});

const createEmptyLayout = (): RingLayout => ({
  arcs: [],
  dots: Array.from({ length: EMPTY_DOT_COUNT }, (_, index) =>
    createDot(index + 1, EMPTY_DOT_COUNT, 'upcoming', 'accent'),
  ),
  todayMarker: null,
});

export const createRingLayout = (ring: RingModel): RingLayout => {
  if (ring.kind === 'empty' || ring.kind === 'inactive') return createEmptyLayout();
  return ring.kind === 'hotFlashes' ? createHotFlashLayout(ring) : createDayLayout(ring);
};
