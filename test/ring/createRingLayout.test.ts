import fc from 'fast-check';
import { createRingLayout } from '../../domain/ring/createRingLayout';
import { RING_CENTER, RING_RADIUS, RING_SIZE, TODAY_MARKER_RADIUS } from '../../domain/ring/geometry';

const createPack = (dayCount, overrides = {}) => ({
  kind: 'pack',
  dayNumber: 1,
  dayCount,
  tone: 'accent',
  breakStartDay: null,
  spans: [],
  ...overrides,
});

test('a ring of up to 42 days has one dot per day', () => {
  expect(createRingLayout(createPack(42))).toMatchObject({ arcs: [], dots: { length: 42 } });
});

test('a longer ring is a track with a progress arc', () => {
  const { arcs, dots } = createRingLayout(createPack(43));

  expect(dots).toEqual([]);
  expect(arcs.map(({ color }) => color)).toEqual(['track', 'accent']);
});

test('a break adds the shaded band', () => {
  expect(createRingLayout(createPack(28, { breakStartDay: 22 })).arcs).toMatchObject([{ color: 'divider' }]);
});

test('a hot flash at 06:00 lies a quarter turn from the top', () => {
  const { dots } = createRingLayout({ kind: 'hotFlashes', times: ['06:00'] });

  expect(dots).toMatchObject([{ x: RING_CENTER + RING_RADIUS, y: RING_CENTER }]);
});

test('neighboring dots never overlap', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 42 }), (dayCount) => {
      const [first, second] = createRingLayout(createPack(dayCount)).dots;

      expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeGreaterThan(
        first.radius + second.radius,
      );
    }),
  );
});

test('the marker of today stays inside the square, also when overdue', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 3660 }),
      fc.integer({ min: 1, max: 4000 }),
      (dayCount, dayNumber) => {
        const { x, y } = createRingLayout(createPack(dayCount, { dayNumber })).todayMarker;

        expect(Math.min(x, y, RING_SIZE - x, RING_SIZE - y)).toBeGreaterThanOrEqual(TODAY_MARKER_RADIUS);
      },
    ),
  );
});
