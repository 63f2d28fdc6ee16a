import fc from 'fast-check';
import { estimateCycleLength } from '../../domain/cycle/estimateCycleLength';

const cycleLengths = fc.array(fc.integer({ min: 14, max: 120 }), { minLength: 2, maxLength: 20 });

test.each([
  [[], 28, []],
  [[35], 28, []],
  [[28, 29], 29, []],
  [[28, 60], 44, []],
  [[28, 29, 57, 28, 27, 29], 33, [2]],
  [[28, 29, 28, 27, 29], 28, []],
  [[50, 52, 49], 50, []],
  [[28, 30, 26, 32, 29, 45], 32, []],
  [[28, 28, 49], 35, [2]],
  [[28, 28, 48], 35, []],
  [[28, 28, 56, 56], 42, [2, 3]],
])('%j gives %i days and the gap indexes %j', (lengths, lengthDays, suspectedGapIndexes) => {
  expect(estimateCycleLength(lengths)).toMatchObject({ lengthDays, suspectedGapIndexes });
});

test('gap indexes point into the argument when it is longer than the counted cycles', () => {
  expect(estimateCycleLength([90, 30, 28, 29, 57, 28, 27, 29]).suspectedGapIndexes).toEqual([4]);
});

test.each([
  [[], 23, 33],
  [[28, 28, 28, 28, 28, 28], 26, 30],
  [[26, 32], 24, 34],
  [[28, 29, 57, 28, 27, 29], 20, 46],
])('%j has the likely range %i to %i', (lengths, minDays, maxDays) => {
  expect(estimateCycleLength(lengths)).toMatchObject({ minDays, maxDays });
});

test('the estimate lies between the shortest and the longest counted cycle', () => {
  fc.assert(
    fc.property(cycleLengths, (lengths) => {
      const { lengthDays } = estimateCycleLength(lengths);
      expect(lengthDays).toBeGreaterThanOrEqual(Math.min(...lengths.slice(-6)));
      expect(lengthDays).toBeLessThanOrEqual(Math.max(...lengths.slice(-6)));
    }),
  );
});

test('the likely range surrounds the estimate and starts after the cycle start', () => {
  fc.assert(
    fc.property(cycleLengths, (lengths) => {
      const { minDays, lengthDays, maxDays } = estimateCycleLength(lengths);
      expect(0 < minDays && minDays < lengthDays && lengthDays < maxDays).toBe(true);
    }),
  );
});
