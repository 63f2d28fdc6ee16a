import { buildFertilityChartDays, buildTemperatureAxis } from '../../domain/cycle/buildFertilityChart';
import { estimateFertileWindow } from '../../domain/cycle/estimateFertileWindow';
import { createJournalEntry } from '../../domain/journal/createJournalEntry';

const toTests = (results) => results.map(([day, result]) => ({ date: `2027-01-${day}`, result }));

test('without a positive test, the window runs from 19 to 13 days before the estimate', () => {
  expect(estimateFertileWindow('2027-01-29', toTests([[11, 'neg']]))).toEqual({
    startDate: '2027-01-10',
    ovulationDate: '2027-01-15',
    endDate: '2027-01-16',
    isFromTest: false,
  });
});

test.each([
  ['one positive test', [[17, 'pos']], 18],
  [
    'a run of positive and peak tests',
    [
      [17, 'pos'],
      [18, 'peak'],
      [19, 'pos'],
    ],
    18,
  ],
  [
    'a run with one untested day',
    [
      [17, 'pos'],
      [19, 'peak'],
    ],
    18,
  ],
  [
    'a second run after a negative day',
    [
      [11, 'pos'],
      [12, 'neg'],
      [13, 'pos'],
    ],
    14,
  ],
  [
    'a second run a week later',
    [
      [11, 'pos'],
      [18, 'pos'],
    ],
    19,
  ],
  [
    'a day with both results inside a run',
    [
      [17, 'pos'],
      [18, 'neg'],
      [18, 'pos'],
    ],
    18,
  ],
  [
    'a negative test after the run',
    [
      [17, 'peak'],
      [18, 'neg'],
    ],
    18,
  ],
])('%s sets the ovulation date', (_, results, expectedDay) => {
  expect(estimateFertileWindow('2027-01-29', toTests(results)).ovulationDate).toBe(`2027-01-${expectedDay}`);
});

const buildDay = (values) =>
  buildFertilityChartDays(
    { startDate: '2027-01-01', endDate: '2027-01-01' },
    {
      cycleDays: [],
      entries: values.map((value) =>
        createJournalEntry({ id: '', date: '2027-01-01', time: '07:00', createdAt: 0, ...value }),
      ),
    },
    'celsius',
  )[0];

test('the chart takes the earliest temperature of a day, in its own unit', () => {
  const day = buildDay([
    { basalTemp: { value: 97.7, unit: 'fahrenheit' } },
    { basalTemp: { value: 37.2, unit: 'celsius' } },
  ]);
  expect(day.temperature).toBeCloseTo(36.5);
});

test('the chart takes the highest test of a day', () => {
  expect(buildDay([{ ovulationTest: 'peak' }, { ovulationTest: 'neg' }]).ovulationTest).toBe('peak');
});

test('the temperature axis grows to hold a fever with few ticks', () => {
  const axis = buildTemperatureAxis([{ temperature: 39.7 }], 'celsius');
  expect(axis.ticks).toEqual([36, 36.6, 37.2, 37.8, 38.4, 39, 39.6, 40.2]);
});
