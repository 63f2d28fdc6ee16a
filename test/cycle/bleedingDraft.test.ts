import { applyDayTap, EMPTY_BLEEDING_DRAFT } from '../../domain/cycle/bleedingDraft';

const tapDays = (days, recorded = new Set()) =>
  Object.fromEntries(
    days.reduce((draft, day) => applyDayTap(draft, recorded, `2027-01-${day}`), EMPTY_BLEEDING_DRAFT).edits,
  );

const listMarkedDays = (edits) =>
  Object.keys(edits)
    .map((date) => Number(date.slice(8)))
    .sort();

test.each([
  ['a first and a last day mark the range', [10, 13], [10, 11, 12, 13]],
  ['the last day can come first', [13, 10], [10, 11, 12, 13]],
  ['two days a cycle apart stay single days', [10, 24], [10, 24]],
  ['a third tap starts a new range', [10, 11, 15], [10, 11, 15]],
  ['a tap on a marked day clears it', [10, 12, 11], [10, 12]],
])('%s', (_, tappedDays, expectedDays) => {
  expect(listMarkedDays(tapDays(tappedDays))).toEqual(expectedDays);
});

test('a range leaves a recorded day as it is', () => {
  expect(listMarkedDays(tapDays([10, 12], new Set(['2027-01-11'])))).toEqual([10, 12]);
});

test('a tap on a recorded day removes it', () => {
  expect(tapDays([11], new Set(['2027-01-11']))).toEqual({ '2027-01-11': 'remove' });
});

test('a second tap on a recorded day leaves it as recorded', () => {
  expect(tapDays([11, 11], new Set(['2027-01-11']))).toEqual({});
});
