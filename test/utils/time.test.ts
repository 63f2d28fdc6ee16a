import fc from 'fast-check';
import { addLocalDays, addLocalMonths, countDaysBetween, isLocalDate } from '../../utils/localDate';
import { toInstant, toLocalDateTime } from '../../utils/timeZone';

test('countDaysBetween inverts addLocalDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
      expect(countDaysBetween('2027-03-28', addLocalDays('2027-03-28', dayCount))).toBe(dayCount);
    }),
  );
});

test('addLocalMonths clamps to the end of a shorter month', () => {
  expect(addLocalMonths('2027-03-31', 1)).toBe('2027-04-30');
});

test('isLocalDate rejects a day that does not exist', () => {
  expect(isLocalDate('2027-02-29')).toBe(false);
});

test('toInstant moves a skipped time forward by the gap', () => {
  expect(toLocalDateTime(toInstant('2027-03-28T02:30', 'Europe/Berlin'), 'Europe/Berlin')).toBe(
    '2027-03-28T03:30',
  );
});

test('toInstant resolves a repeated time to its first occurrence', () => {
  expect(toInstant('2027-10-31T02:30', 'Europe/Berlin')).toBe(Date.parse('2027-10-31T00:30Z'));
});
