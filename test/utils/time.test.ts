import fc from 'fast-check';
import { DateTime } from 'luxon';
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

test.each([
  ['2027-02-30T10:00', 'Europe/Berlin'],
  ['2027-02-10T25:00', 'UTC'],
  ['', 'UTC'],
  ['2027-02-10T10:00', 'Europe/Atlantis'],
])('toInstant rejects dateTime=%s in zone=%s', (dateTime, zone) => {
  expect(() => toInstant(dateTime, zone)).toThrow(RangeError);
});

describe.each([
  ['Europe/Berlin', '2027-03-28T01:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00Z'],
  ['America/Los_Angeles', '2027-03-14T10:00Z'],
  ['America/Los_Angeles', '2027-11-07T09:00Z'],
  ['America/Santiago', '2026-09-06T04:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Pacific/Chatham', '2026-09-26T14:00Z'],
  ['Pacific/Apia', '2011-12-30T10:00Z'],
  ['Asia/Kathmandu', '1985-12-31T18:30Z'],
])('around the transition of %s at %s', (zone, transition) => {
  const FORMAT = "yyyy-MM-dd'T'HH:mm";
  // Every quarter of an hour from 50 hours before to 50 hours after.
  const instants = Array.from(
    { length: 401 },
    (_, index) => Date.parse(transition) + (index - 200) * 900_000,
  );

  test('toLocalDateTime agrees with Luxon', () => {
    expect(instants.map((instant) => toLocalDateTime(instant, zone))).toEqual(
      instants.map((instant) => DateTime.fromMillis(instant, { zone }).toFormat(FORMAT)),
    );
  });

  test("toInstant agrees with Luxon's earliest candidate", () => {
    const dateTimes = instants.map((instant) =>
      DateTime.fromMillis(instant, { zone: 'UTC' }).toFormat(FORMAT),
    );

    expect(dateTimes.map((dateTime) => toInstant(dateTime, zone))).toEqual(
      dateTimes.map((dateTime) =>
        Math.min(...DateTime.fromISO(dateTime, { zone }).getPossibleOffsets().map(Number)),
      ),
    );
  });
});
