import { fromPickerDate, toPickerDate } from '../../adapters/core/pickerDates';

const ZONE = 'Pacific/Auckland';

test('toPickerDate places a time in the given zone', () => {
  expect(toPickerDate('time', '08:00', ZONE).toISOString()).toBe('2020-01-14T19:00:00.000Z');
});

test('toPickerDate places a date at noon in the given zone', () => {
  expect(toPickerDate('date', '2027-01-12', ZONE).toISOString()).toBe('2027-01-11T23:00:00.000Z');
});

test.each([
  ['time', '08:00'],
  ['date', '2027-01-12'],
])('fromPickerDate reads the %s in the given zone', (mode, expectedValue) => {
  expect(fromPickerDate(mode, new Date('2027-01-11T19:00:00Z'), ZONE)).toBe(expectedValue);
});
