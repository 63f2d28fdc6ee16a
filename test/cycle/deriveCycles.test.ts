import fc from 'fast-check';
import { deriveCycles } from '../../domain/cycle/deriveCycles';
import { addLocalDays } from '../../utils/localDate';

const toDate = (dayIndex) => addLocalDays('2026-01-01', dayIndex);

const deriveFromDayIndexes = (dayIndexes, records = {}) =>
  deriveCycles({
    flowDates: dayIndexes.map(toDate),
    overrides: [],
    reviews: [],
    isTruncated: false,
    ...records,
  });

const getStartDates = (cycles) => cycles.map((cycle) => cycle.startDate);

test.each([
  ['bleeding 14 days after a start starts a cycle', [0, 14], [0, 14]],
  ['bleeding 13 days after a start does not', [0, 13], [0]],
  ['bleeding with flow 3 days before it does not', [0, 12, 15], [0]],
  ['bleeding with flow 4 days before it does', [0, 11, 15], [0, 15]],
])('%s', (_, flowIndexes, startIndexes) => {
  expect(getStartDates(deriveFromDayIndexes(flowIndexes))).toEqual(startIndexes.map(toDate));
});

test('a cycle has its length and the length of its first bleeding', () => {
  expect(deriveFromDayIndexes([0, 1, 3, 10, 28])).toMatchObject([
    { lengthDays: 28, bleedingLengthDays: 4 },
    { lengthDays: null, bleedingLengthDays: 1 },
  ]);
});

test('a forced start needs neither bleeding nor 14 days', () => {
  const cycles = deriveFromDayIndexes([0], { overrides: [{ date: toDate(10), kind: 'forced' }] });
  expect(cycles).toMatchObject([{ lengthDays: 10 }, { startDate: toDate(10), bleedingLengthDays: 0 }]);
});

test('a removed start joins its cycle to the one before', () => {
  const cycles = deriveFromDayIndexes([0, 15, 16, 28], {
    overrides: [{ date: toDate(15), kind: 'removed' }],
  });
  expect(getStartDates(cycles)).toEqual([toDate(0), toDate(28)]);
});

test.each([-2, 2])('an exclusion stays with its cycle when the start moves by %i days', (offsetDays) => {
  const reviews = [{ startDate: toDate(28), status: 'excluded', importId: null }];
  const cycles = deriveFromDayIndexes([0, 28 + offsetDays, 56], { reviews });
  expect(cycles.map((cycle) => cycle.reviewStatus)).toEqual([null, 'excluded', null]);
});

test('truncated records give the same latest cycles as the whole history', () => {
  const dayIndex = fc.integer({ min: 0, max: 300 });
  const overrides = fc.uniqueArray(
    fc.record({ date: dayIndex.map(toDate), kind: fc.constantFrom('forced', 'removed') }),
    { selector: ({ date }) => date, maxLength: 8 },
  );
  const flowIndexes = fc.uniqueArray(dayIndex, { minLength: 10, maxLength: 50, size: 'max' });
  fc.assert(
    fc.property(flowIndexes, overrides, fc.nat(9), (indexes, allOverrides, cutIndex) => {
      const sortedIndexes = [...indexes].sort((first, second) => first - second);
      const allCycles = deriveFromDayIndexes(sortedIndexes, { overrides: allOverrides });
      const latestCycles = deriveFromDayIndexes(sortedIndexes.slice(cutIndex), {
        overrides: allOverrides.filter(({ date }) => date >= toDate(sortedIndexes[cutIndex])),
        isTruncated: true,
      });
      expect(latestCycles).toEqual(allCycles.slice(allCycles.length - latestCycles.length));
    }),
    { numRuns: 200 },
  );
});
