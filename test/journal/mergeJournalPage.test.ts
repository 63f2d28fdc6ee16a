import { mergeJournalPage } from '../../domain/journal/mergeJournalPage';

const createDays = (...dayNumbers) => dayNumbers.map((dayNumber) => ({ date: `2027-01-${dayNumber}` }));

const LOADED_DAYS = createDays(20, 18, 16, 14, 12);

test('a page replaces its own dates and keeps the days around it', () => {
  const page = { days: createDays(17, 14), nextCursor: '2027-01-14' };

  expect(mergeJournalPage(LOADED_DAYS, page, '2027-01-18')).toEqual(createDays(20, 18, 17, 14, 12));
});

test('a page that reaches past the loaded days extends them', () => {
  const page = { days: createDays(12, 11, 10), nextCursor: '2027-01-10' };

  expect(mergeJournalPage(LOADED_DAYS, page, '2027-01-14')).toEqual(createDays(20, 18, 16, 14, 12, 11, 10));
});

test('the last page drops the deleted days after it', () => {
  const page = { days: createDays(16), nextCursor: null };

  expect(mergeJournalPage(LOADED_DAYS, page, '2027-01-18')).toEqual(createDays(20, 18, 16));
});
