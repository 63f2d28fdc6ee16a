import type { RingPoint } from '../../types/ring';

export const RING_SIZE = 248;
export const RING_CENTER = RING_SIZE / 2;
export const RING_RADIUS = 105;
export const TODAY_MARKER_RADIUS = 16;

const roundCoordinate = (value: number): number => Math.round(value * 100) / 100;

/** `fraction` is the part of a full turn, clockwise from the top. */
export const getRingPoint = (fraction: number): RingPoint => ({
  x: roundCoordinate(RING_CENTER + RING_RADIUS * Math.sin(2 * Math.PI * fraction)),
  y: roundCoordinate(RING_CENTER - RING_RADIUS * Math.cos(2 * Math.PI * fraction)),
});

/** The middle of the day's sector. */
export const getDayFraction = (dayNumber: number, dayCount: number): number => (dayNumber - 0.5) / dayCount;

/** Consists of two halves, because one SVG arc cannot end where it starts. */
export const createArcPath = (startFraction: number, endFraction: number): string => {
  const start = getRingPoint(startFraction);
  const segments = [(startFraction + endFraction) / 2, endFraction]
    .map(getRingPoint)
    .map(({ x, y }) => `A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${x} ${y}`);
  return `M${start.x} ${start.y}${segments.join('')}`;
};
