import fc from 'fast-check';
import { parseLabRange, parseLabValue } from '../../domain/insights/labNumbers';
import { listLabSeries } from '../../domain/insights/labSeries';

const createResult = (fields) => ({
  test: 'Estradiol',
  value: '1',
  unit: 'pg/mL',
  range: '',
  date: '2027-01-04',
  ...fields,
});

test.each([
  ['164', 164],
  ['0,5', 0.5],
  ['0.125', 0.125],
  ['36.55', 36.55],
  ['-1,5', -1.5],
  ['1.204,5', 1204.5],
  ['1,204.5', 1204.5],
  ['1,250,000', 1_250_000],
  ['150 000', 150_000],
])('the value %s is %d', (value, expected) => {
  expect(parseLabValue(createResult({ value }))).toBe(expected);
});

test.each(['<0,05', '> 90', '5,100', '5.100', 'negative', '1:160', '2+', '2-4', '1.2.3', '12 H', ''])(
  'the value "%s" is not guessed',
  (value) => {
    expect(parseLabValue(createResult({ value }))).toBeNull();
  },
);

test('a range that proves the decimal separator settles three decimals', () => {
  expect(parseLabValue(createResult({ value: '1.250', range: '0.450 - 4.500' }))).toBe(1.25);
});

test.each([
  ['100 - 200', { min: 100, max: 200 }],
  ['(0,27–4,20)', { min: 0.27, max: 4.2 }],
  ['-2 to 2', { min: -2, max: 2 }],
  ['<200 pg/mL', { min: null, max: 200 }],
  ['> OR = 50', { min: 50, max: null }],
  ['4,800 - 10,800', null],
  ['45 - 854 pmol/L', null],
  ['Follicular: 12.5 - 166; Luteal: 43.8 - 211', null],
  ['200 - 100', null],
])('the range "%s" is %j', (range, expected) => {
  expect(parseLabRange(createResult({ range }))).toEqual(expected);
});

test('spellings of one unit share a series', () => {
  const results = ['µg/L', 'ug/l', 'μg / L'].map((unit) => createResult({ unit }));

  expect(listLabSeries(results)).toHaveLength(1);
});

test('a series never mixes tests or units, and lists every result that it does not draw', () => {
  const result = fc.record({
    test: fc.constantFrom('Estradiol', 'LH'),
    unit: fc.constantFrom('pg/mL', 'pmol/L', 'g/L', 'G/L', ''),
    value: fc.constantFrom('164', '0,5', '<5', '5,100', 'negative'),
  });

  fc.assert(
    fc.property(fc.array(result.map(createResult)), (results) => {
      for (const { test, unit, points, unreadResults } of listLabSeries(results)) {
        const expected = results.filter((candidate) => candidate.test === test && candidate.unit === unit);
        const isNumber = ({ value }) => value === '164' || value === '0,5';
        expect(points.map((point) => point.result)).toEqual(expected.filter(isNumber));
        expect(unreadResults).toEqual(expected.filter((candidate) => !isNumber(candidate)));
      }
    }),
  );
});
